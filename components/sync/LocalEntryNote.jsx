import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { View } from 'react-native';

import { IconLine } from '@/components/ui/Notice';
import { useSettings } from '@/context/SettingsContext';

/** For the form of a `local` entry: saving it while linked makes it pending. */
export function LocalEntryNote() {
	const { centreLink } = useSettings();
	if (!centreLink) {
		return null;
	}
	return (
		<View className="rounded-2xl bg-medication-soft p-3.5">
			<IconLine icon={CloudUpload} color="medication" variant="secondary" textColor="foreground">
				This entry is only on this phone. If you save it, it goes to {centreLink.centreName} the
				next time you tap Sync now.
			</IconLine>
		</View>
	);
}
