import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { MAX_BACKDATE_DAYS } from '@/lib/limits';

const LIMIT_MESSAGE = `You can add entries only to the last ${MAX_BACKDATE_DAYS} days.`;

/** What stands under a loaded day's entries: that there are none, or that none can be added. */
export function DayStatus({ isEmpty, canAdd }) {
	if (isEmpty) {
		return (
			<RowGroup>
				<Row
					icon={CalendarDays}
					title="Nothing recorded"
					subtitle={canAdd ? 'Tap Add to make an entry for this day.' : LIMIT_MESSAGE}
				/>
			</RowGroup>
		);
	}
	return (
		!canAdd && (
			<View className="px-1 pt-1">
				<IconLine icon={Info} variant="secondary">
					{LIMIT_MESSAGE} Older ones can still be changed or deleted.
				</IconLine>
			</View>
		)
	);
}
