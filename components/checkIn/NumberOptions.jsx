import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RadioOption } from '@/components/ui/Touchable';
import { useTheme } from '@/context/ThemeProvider';

/**
 * One button for each index of `optionLabels`, `columnCount` to a line. Tapping the selected one
 * clears it. `getSelectedColor(number)` returns a palette token that has a `Foreground` twin.
 */
export function NumberOptions({
	label,
	optionLabels,
	columnCount,
	value,
	onChange,
	getSelectedColor,
}) {
	const { colors } = useTheme();
	return (
		<View role="radiogroup" aria-label={label} className="-m-[3px] flex-row flex-wrap">
			{optionLabels.map((optionLabel, number) => {
				const isSelected = number === value;
				const color = isSelected ? getSelectedColor(number) : 'muted';
				return (
					<RadioOption
						key={number}
						label={optionLabel}
						isSelected={isSelected}
						onSelect={() => onChange(isSelected ? null : number)}
						className="min-w-12 p-[3px]"
						style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}
					>
						<View
							className="h-12 items-center justify-center rounded-xl border-2"
							style={{
								backgroundColor: colors[color],
								borderColor: isSelected ? colors.foreground : colors.muted,
							}}
						>
							<Text variant="fixed" color={`${color}Foreground`}>
								{number}
							</Text>
						</View>
					</RadioOption>
				);
			})}
		</View>
	);
}
