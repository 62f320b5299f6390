import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** `items` is `[{ label, swatchClassName }]`; `false` items are left out. */
export function Legend({ items }) {
	return (
		<View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-1">
			{items.filter(Boolean).map(({ label, swatchClassName }) => (
				<View key={label} className="max-w-full flex-row items-center gap-1.5">
					<View className={swatchClassName} />
					<Text variant="caption" className="shrink">
						{label}
					</Text>
				</View>
			))}
		</View>
	);
}
