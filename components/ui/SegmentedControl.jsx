import { View } from 'react-native';

import { mergeClasses } from './mergeClasses';
import { Text } from './Text';
import { RadioOption } from './Touchable';

/** `options` is `[{ value, label }]`. Segments wrap when large text leaves no room for one line. */
export function SegmentedControl({ label, options, value, onChange }) {
	return (
		<View
			role="radiogroup"
			aria-label={label}
			className="flex-row flex-wrap rounded-[16px] bg-muted p-[3px]"
		>
			{options.map((option) => {
				const isSelected = option.value === value;
				return (
					<RadioOption
						key={option.value}
						label={option.label}
						isSelected={isSelected}
						onSelect={() => onChange(option.value)}
						className={mergeClasses(
							'min-h-12 min-w-[30%] grow items-center justify-center rounded-[13px] border px-3',
							isSelected ? 'border-border bg-card' : 'border-transparent bg-transparent',
						)}
					>
						<Text variant="label" color={isSelected ? 'foreground' : 'mutedForeground'}>
							{option.label}
						</Text>
					</RadioOption>
				);
			})}
		</View>
	);
}
