import Bell from 'lucide-react-native/icons/bell';

import { PickerRow } from '@/components/form/PickerRow';
import { RowGroup } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServices } from '@/context/ServicesProvider';
import { useSettings } from '@/context/SettingsContext';
import { useChangeSettings } from '@/hooks/useStoredSettings';
import { setClockTime } from '@/lib/days';
import { formatClockTime } from '@/lib/format';

/** The reminder's switch and time. A change of time is stored at once. */
export function ReminderRows({ isOn, onSwitch }) {
	const { clock } = useServices();
	const { reminderTime } = useSettings().profile;
	const changeSettings = useChangeSettings();
	return (
		<RowGroup>
			<SwitchRow icon={Bell} tone="event" title="Remind me" isOn={isOn} onChange={onSwitch} />
			<PickerRow
				title="Time"
				tone="event"
				valueText={reminderTime}
				mode="time"
				value={setClockTime(clock.getNow(), reminderTime)}
				onChange={(date) => changeSettings({ profile: { reminderTime: formatClockTime(date) } })}
			/>
		</RowGroup>
	);
}
