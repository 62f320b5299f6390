import Syringe from 'lucide-react-native/icons/syringe';
import { View } from 'react-native';

import { SyncChip } from '@/components/sync/SyncChip';
import { StatusChip } from '@/components/ui/Chip';
import { useSettings } from '@/context/SettingsContext';

export function TodayChips({ cycleDay }) {
	const { centreLink } = useSettings();
	if (cycleDay === null && !centreLink) {
		return null;
	}
	return (
		<View className="flex-row flex-wrap items-center gap-2">
			{cycleDay !== null && (
				<StatusChip icon={Syringe} tone="event" label={`Cycle day ${cycleDay}`} />
			)}
			{centreLink && <SyncChip />}
		</View>
	);
}
