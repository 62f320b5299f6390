import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RowGroup, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useServices } from '@/context/ServicesProvider';
import { useSettings } from '@/context/SettingsContext';
import { useSwitchReminder } from '@/hooks/useReminder';

import { BlockedReminderBanner } from './BlockedReminderBanner';
import { ReminderRows } from './ReminderRows';

export function ReminderSection() {
	const { launcher } = useServices();
	const { profile, isReminderBlocked } = useSettings();
	const reminderSwitch = useSwitchReminder();
	return (
		<Section title="Evening reminder">
			<ReminderRows isOn={profile.reminderOn} onSwitch={(isOn) => reminderSwitch.mutate(isOn)} />
			<BlockedReminderBanner />
			{isReminderBlocked && (
				<Button
					label="I do not want reminders"
					variant="ghost"
					size="pill"
					onPress={() => reminderSwitch.mutate(false)}
				/>
			)}
			{Platform.OS === 'android' && profile.reminderOn && (
				<RowGroup>
					<Row
						icon={AlarmClock}
						tone="event"
						title="Does the reminder come late?"
						subtitle="Allow “Alarms & reminders” for Linden in phone settings"
						onPress={() => launcher.openSettings()}
					/>
				</RowGroup>
			)}
		</Section>
	);
}
