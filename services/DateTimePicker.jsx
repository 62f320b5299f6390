import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** iOS: a wheel below the field. It reports each change, and stays until the field closes it. */
export function WheelPicker({ label, mode, value, minimumDate, maximumDate, onChange }) {
	return (
		<NativePicker
			accessibilityLabel={label}
			display="spinner"
			locale="en-GB"
			mode={mode}
			value={value}
			minimumDate={minimumDate}
			maximumDate={maximumDate}
			onValueChange={(_event, date) => onChange(date)}
			style={{ alignSelf: 'center' }}
		/>
	);
}

/** Resolves to the chosen date, or to `null` if the dialog is dismissed. */
function openDialog(options) {
	return new Promise((resolve) => {
		DateTimePickerAndroid.open({
			...options,
			is24Hour: true,
			onValueChange: (_event, date) => resolve(date),
			onDismiss: () => resolve(null),
			onError: () => resolve(null),
		});
	});
}

/** Android has no combined mode, so 'datetime' opens the date dialog and then the time dialog. */
export function DialogPicker({ mode, value, minimumDate, maximumDate, onChange, onClose }) {
	const openDialogs = useEffectEvent(async () => {
		const date =
			mode === 'time' ? value : await openDialog({ mode: 'date', value, minimumDate, maximumDate });
		const dateTime = date && (await openDialog({ mode: 'time', value: date }));
		if (dateTime) {
			onChange(dateTime);
		}
		onClose();
	});

	useEffect(() => {
		openDialogs();
	}, []);

	return null;
}

/** Shown while mounted. `mode` is 'time' or 'datetime'; `onChange` receives a `Date`. */
export const DateTimePicker = Platform.OS === 'android' ? DialogPicker : WheelPicker;
