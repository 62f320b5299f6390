import { router } from 'expo-router';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Thermometer from 'lucide-react-native/icons/thermometer';
import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';

import { AboutRow } from '@/components/info/AboutRow';
import { RowGroup, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSettings } from '@/context/SettingsContext';
import { useChangeSettings } from '@/hooks/useStoredSettings';

const TEMPERATURE_UNIT_OPTIONS = [
	{ value: 'C', label: 'Celsius' },
	{ value: 'F', label: 'Fahrenheit' },
];

const APPEARANCE_OPTIONS = [
	{ value: 'system', label: 'Automatic' },
	{ value: 'light', label: 'Light' },
	{ value: 'dark', label: 'Dark' },
];

function ProfileChoice({ fieldName, icon, title, options }) {
	const { profile } = useSettings();
	const changeSettings = useChangeSettings();
	return (
		<View>
			<Row icon={icon} tone="note" title={title} />
			<View className="px-3.5 pb-3.5">
				<SegmentedControl
					label={title}
					options={options}
					value={profile[fieldName]}
					onChange={(value) => changeSettings({ profile: { [fieldName]: value } })}
				/>
			</View>
		</View>
	);
}

export function PreferencesSection() {
	const { profile } = useSettings();
	return (
		<Section title="Preferences">
			<RowGroup>
				<Row
					icon={UserRound}
					tone="note"
					title="Your name"
					subtitle={profile.displayName ?? 'Not set'}
					onPress={() => router.navigate('/name')}
				/>
				<ProfileChoice
					fieldName="temperatureUnit"
					icon={Thermometer}
					title="Temperature"
					options={TEMPERATURE_UNIT_OPTIONS}
				/>
				<ProfileChoice
					fieldName="appearance"
					icon={SunMoon}
					title="Appearance"
					options={APPEARANCE_OPTIONS}
				/>
			</RowGroup>
			<AboutRow />
		</Section>
	);
}
