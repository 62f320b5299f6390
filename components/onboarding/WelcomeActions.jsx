import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';

import { Button } from '@/components/ui/Button';
import { useSettings } from '@/context/SettingsContext';

function openReminderSetup() {
	router.navigate('/reminder-setup');
}

export function WelcomeActions() {
	const { centreLink } = useSettings();
	if (centreLink) {
		const detail = `Linked to ${centreLink.centreName}`;
		return <Button label="Continue" detail={detail} onPress={openReminderSetup} />;
	}
	return (
		<>
			<Button label="Link a centre" icon={QrCode} onPress={() => router.navigate('/link')} />
			<Button label="Use on my own" variant="soft" onPress={openReminderSetup} />
		</>
	);
}
