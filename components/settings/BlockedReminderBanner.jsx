import BellOff from 'lucide-react-native/icons/bell-off';

import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useServices } from '@/context/ServicesProvider';
import { useIsReminderBlocked, useSwitchReminder } from '@/hooks/useReminder';

/** Asks for the permission again where the system still allows that, or else opens its settings. */
export function BlockedReminderBanner() {
	const { launcher } = useServices();
	const reminderSwitch = useSwitchReminder();

	if (!useIsReminderBlocked()) {
		return null;
	}

	function requestPermission() {
		reminderSwitch.mutate(true, { onSuccess: (isOn) => isOn || launcher.openSettings() });
	}

	return (
		<RowGroup>
			<Row
				icon={BellOff}
				tone="complaint"
				title="Reminders are off"
				subtitle="Allow notifications in phone settings"
				onPress={requestPermission}
			/>
		</RowGroup>
	);
}
