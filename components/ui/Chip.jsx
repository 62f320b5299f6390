import { View } from 'react-native';

import { useTheme } from '@/context/ThemeProvider';

import { Icon } from './Icon';
import { mergeClasses } from './mergeClasses';
import { Text } from './Text';
import { RadioOption } from './Touchable';

/** A small status label. `tone` is a palette token that has a `Soft` twin. */
export function StatusChip({ icon, label, tone }) {
	const { colors } = useTheme();
	return (
		<View
			className="min-h-8 max-w-full flex-row items-center gap-1.5 rounded-full px-3 py-1"
			style={{ backgroundColor: colors[`${tone}Soft`] }}
		>
			<Icon icon={icon} color={tone} size={16} />
			<Text variant="label" color={tone} className="shrink">
				{label}
			</Text>
		</View>
	);
}

export function ChoiceChip({ label, isSelected, onSelect }) {
	return (
		<RadioOption
			label={label}
			isSelected={isSelected}
			onSelect={onSelect}
			className={mergeClasses(
				'min-h-12 min-w-12 max-w-full items-center justify-center rounded-xl px-4 py-1',
				isSelected ? 'bg-primary' : 'bg-card',
			)}
		>
			<Text className="font-medium" color={isSelected ? 'primaryForeground' : 'foreground'}>
				{label}
			</Text>
		</RadioOption>
	);
}
