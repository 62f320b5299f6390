import Moon from 'lucide-react-native/icons/moon';
import { useController } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

/** Offers to move the check-in to `yesterdayTime`, until its time is that or earlier. */
export function YesterdayOffer({ yesterdayTime }) {
	const { field } = useController({ name: 'recordedAt' });
	if (field.value !== null && field.value <= yesterdayTime) {
		return null;
	}
	return (
		<Notice
			tone="event"
			icon={Moon}
			title="Is this about yesterday?"
			message="It is after midnight, and yesterday has no check-in."
		>
			<Button
				label="Record for yesterday"
				variant="card"
				color="event"
				onPress={() => field.onChange(yesterdayTime)}
			/>
		</Notice>
	);
}
