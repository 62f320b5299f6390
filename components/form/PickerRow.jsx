import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { useServices } from '@/context/ServicesProvider';

/** A row that shows `valueText` and opens the device's date or time picker. */
export function PickerRow({ title, valueText, tone, ...pickerProps }) {
	const { DateTimePicker } = useServices();
	const [isOpen, setIsOpen] = useState(false);

	function togglePicker() {
		Keyboard.dismiss();
		setIsOpen(!isOpen);
	}

	return (
		<View>
			<Row
				icon={Clock}
				tone={tone}
				title={title}
				value={valueText}
				aria-expanded={isOpen}
				onPress={togglePicker}
			/>
			{isOpen && (
				<DateTimePicker
					label={pickerProps.mode === 'time' ? 'Choose a time' : 'Choose a date and time'}
					onClose={() => setIsOpen(false)}
					{...pickerProps}
				/>
			)}
		</View>
	);
}
