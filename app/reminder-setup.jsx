import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';
import { View } from 'react-native';

import { ReminderRows } from '@/components/settings/ReminderRows';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/Icon';
import { Page } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/context/SettingsContext';
import { useSwitchReminder } from '@/hooks/useReminder';
import { useChangeSettings } from '@/hooks/useStoredSettings';

export default function ReminderSetupScreen() {
	const { profile, lastExportAt } = useSettings();
	// Before onboarding, only a restore sets `lastExportAt`; it also brings the patient's choice.
	const [isOn, setIsOn] = useState(lastExportAt === null || profile.reminderOn);
	const reminderSwitch = useSwitchReminder();
	const changeSettings = useChangeSettings();

	function finishOnboarding() {
		// A reminder that fails must not keep the patient out of her diary.
		reminderSwitch.mutate(isOn, { onSettled: () => changeSettings({ isOnboarded: true }) });
	}

	return (
		<Page
			footer={
				<Button label="Continue" isBusy={reminderSwitch.isPending} onPress={finishOnboarding} />
			}
		>
			<View className="items-center gap-3 px-2 pb-4 pt-12">
				<IconTile icon={BellRing} tone="event" size={104} isRound />
				<Text variant="title" className="max-w-full pt-2 text-center">
					An evening reminder
				</Text>
				<Text color="mutedForeground" className="text-center">
					Linden can remind you to check in. It stays quiet on days when you already have.
				</Text>
			</View>
			<ReminderRows isOn={isOn} onSwitch={setIsOn} />
			<Text variant="secondary" className="px-1">
				{isOn
					? 'Your phone will ask you to allow notifications. The reminder never mentions your illness.'
					: 'You can turn the reminder on later in Settings.'}
			</Text>
		</Page>
	);
}
