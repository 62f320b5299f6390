import Syringe from 'lucide-react-native/icons/syringe';
import { View } from 'react-native';

import { StatusChip } from '@/components/ui/Chip';

export function TodayChips({ cycleDay }) {
	if (cycleDay === null) {
		return null;
	}
	return (
		<View className="flex-row flex-wrap items-center gap-2">
			<StatusChip icon={Syringe} tone="event" label={`Cycle day ${cycleDay}`} />
		</View>
	);
}
