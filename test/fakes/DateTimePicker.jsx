import { TextInput } from 'react-native';

/** A picker that takes an ISO date and time as text. */
export function FakeDateTimePicker({ label, onChange }) {
	return <TextInput aria-label={label} onChangeText={(text) => onChange(new Date(text))} />;
}
