import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { DialogPicker, WheelPicker } from '../DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
	__esModule: true,
	default: require('react-native').View,
	DateTimePickerAndroid: { open: jest.fn() },
}));

const VALUE = new Date('2027-01-11T19:04:00Z');
const CHOSEN_DATE = new Date('2027-01-09T19:04:00Z');
const CHOSEN_DATE_TIME = new Date('2027-01-09T08:30:00Z');

function renderPicker(Picker, mode) {
	const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
	render(<Picker label="When" mode={mode} value={VALUE} {...callbacks} />);
	return callbacks;
}

function getOpenDialog() {
	return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('WheelPicker reports the chosen date', () => {
	const { onChange } = renderPicker(WheelPicker, 'datetime');

	fireEvent(screen.getByLabelText('When'), 'valueChange', {}, CHOSEN_DATE_TIME);

	expect(onChange).toHaveBeenCalledWith(CHOSEN_DATE_TIME);
});

test('DialogPicker opens the time dialog on the chosen date', async () => {
	renderPicker(DialogPicker, 'datetime');

	await act(async () => getOpenDialog().onValueChange({}, CHOSEN_DATE));

	expect(getOpenDialog()).toMatchObject({ mode: 'time', value: CHOSEN_DATE });
});

test('DialogPicker reports the result of the time dialog', async () => {
	const { onChange } = renderPicker(DialogPicker, 'time');

	await act(async () => getOpenDialog().onValueChange({}, CHOSEN_DATE_TIME));

	expect(onChange).toHaveBeenCalledWith(CHOSEN_DATE_TIME);
});

test('DialogPicker closes without a change when a dialog is dismissed', async () => {
	const { onChange, onClose } = renderPicker(DialogPicker, 'datetime');

	await act(async () => getOpenDialog().onDismiss());

	expect(onClose).toHaveBeenCalledTimes(1);
	expect(onChange).not.toHaveBeenCalled();
});
