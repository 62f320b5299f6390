import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Phone from 'lucide-react-native/icons/phone';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/Notice';
import { SheetStatus } from '@/components/ui/SheetStatus';
import { useSettings } from '@/context/SettingsContext';

export function Linked() {
	const { centreLink } = useSettings();
	return (
		<>
			<SheetStatus
				icon={Check}
				title="Linked"
				message={`Your diary is linked to ${centreLink.centreName}.`}
			/>
			<Card>
				<IconLine icon={CloudUpload} color="primary">
					Nothing is sent until you tap Sync now, in Settings or from Today.
				</IconLine>
				<IconLine icon={Phone} color="primary">
					Your centre’s phone numbers are now under Get help.
				</IconLine>
				<IconLine icon={BellOff} color="primary">
					Sending an entry alerts nobody. Always call if you feel unwell.
				</IconLine>
			</Card>
		</>
	);
}

export function LinkedActions({ onClose }) {
	const { isOnboarded } = useSettings();

	function continueOnboarding() {
		onClose();
		router.navigate('/reminder-setup');
	}

	return isOnboarded ? (
		<Button label="Done" onPress={onClose} />
	) : (
		<Button label="Continue" onPress={continueOnboarding} />
	);
}
