import { isSameMinute } from 'date-fns/isSameMinute';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import { subDays } from 'date-fns/subDays';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { useServices } from '@/context/ServicesProvider';
import { useCurrentDay } from '@/hooks/useCurrentDay';
import { formatRelativeDateTime } from '@/lib/format';
import { MAX_BACKDATE_DAYS } from '@/lib/limits';

import { FieldError } from './FieldError';
import { PickerRow } from './PickerRow';

/** The "When" row for the field `name`, whose value is in epoch milliseconds. */
export function TimeField({ name }) {
	const { field, fieldState, formState } = useController({ name });
	// At midnight, "Today, 23:58" must become "Yesterday, 23:58".
	useCurrentDay();
	const now = useServices().clock.getNow();
	const earliestTime = startOfDay(subDays(now, MAX_BACKDATE_DAYS)).getTime();

	function changeTime(date) {
		// A picker drops the seconds, which must not turn the initial time into a changed one.
		const initialTime = formState.defaultValues[name];
		field.onChange(isSameMinute(date, initialTime) ? initialTime : startOfMinute(date).getTime());
	}

	return (
		<View className="gap-2">
			<RowGroup>
				<PickerRow
					title="When"
					tone="note"
					valueText={formatRelativeDateTime(field.value, now)}
					mode="datetime"
					value={new Date(field.value)}
					// The bounds include the current value, or the picker would move an old entry.
					minimumDate={new Date(Math.min(earliestTime, field.value))}
					maximumDate={new Date(Math.max(now.getTime(), field.value))}
					onChange={changeTime}
				/>
			</RowGroup>
			<FieldError message={fieldState.error?.message} />
		</View>
	);
}
