import { isSameMinute } from 'date-fns/isSameMinute';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import { subDays } from 'date-fns/subDays';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { useNow } from '@/hooks/useClock';
import { formatRelativeDateTime } from '@/lib/format';
import { MAX_BACKDATE_DAYS } from '@/lib/limits';

import { FieldError } from './FieldError';
import { PickerRow } from './PickerRow';

/** The "When" row for the field `name`, whose value is epoch milliseconds, or `null` for now. */
export function TimeField({ name }) {
	const { field, fieldState, formState } = useController({ name });
	const now = useNow();
	const time = field.value ?? now.getTime();
	const earliestTime = startOfDay(subDays(now, MAX_BACKDATE_DAYS)).getTime();

	function changeTime(date) {
		// A picker drops the seconds, which must not turn the initial time into a changed one.
		const initialTime = formState.defaultValues[name];
		const isUnchanged = initialTime !== null && isSameMinute(date, initialTime);
		field.onChange(isUnchanged ? initialTime : startOfMinute(date).getTime());
	}

	return (
		<View className="gap-2">
			<RowGroup>
				<PickerRow
					title="When"
					tone="note"
					valueText={formatRelativeDateTime(time, now)}
					mode="datetime"
					value={new Date(time)}
					// The bounds include the current value, or the picker would move an old entry.
					minimumDate={new Date(Math.min(earliestTime, time))}
					maximumDate={new Date(Math.max(now.getTime(), time))}
					onChange={changeTime}
				/>
			</RowGroup>
			<FieldError message={fieldState.error?.message} />
		</View>
	);
}
