import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** `figure` is the card's headline value, and `figureCaption` says what it is. */
export function CardHeader({ title, subtitle, figure, figureCaption }) {
	return (
		<View>
			<View className="flex-row flex-wrap items-center justify-between gap-x-3">
				<Text variant="strong" role="heading" className="max-w-full">
					{title}
				</Text>
				{figure && <View className="max-w-full">{figure}</View>}
			</View>
			<View className="flex-row flex-wrap items-center justify-between gap-x-3 pt-0.5">
				<Text variant="secondary" className="max-w-full">
					{subtitle}
				</Text>
				{figureCaption && <Text variant="caption">{figureCaption}</Text>}
			</View>
		</View>
	);
}
