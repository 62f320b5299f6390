import { View } from 'react-native';

import { useServices } from '@/context/ServicesProvider';

import { mergeClasses } from './mergeClasses';
import { Row } from './Row';

/** The whole row is the switch, since a native switch alone is too small a target. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
	const { haptics } = useServices();
	function handlePress() {
		haptics.signalSelection();
		onChange(!isOn);
	}
	const track = (
		<View
			className={mergeClasses(
				'h-8 w-[52px] justify-center rounded-full px-0.5',
				isOn ? 'items-end bg-primary' : 'items-start bg-input',
			)}
		>
			<View className="h-7 w-7 rounded-full bg-thumb" />
		</View>
	);
	return (
		<Row role="switch" aria-checked={isOn} onPress={handlePress} trailing={track} {...rowProps} />
	);
}
