import { useWindowDimensions, View } from 'react-native';

import { IconTile } from './Icon';
import { mergeClasses } from './mergeClasses';
import { Text } from './Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** A longer title would take three lines in the large size. */
const MAX_LARGE_TITLE_LENGTH = 20;

/** Below this window height per unit of font scale, the large size pushes the message out of view. */
const MIN_REGULAR_HEIGHT = 640;

/** The headline of a step or result in a sheet. A new `title` is announced. */
export function SheetStatus({ icon, tone = 'primary', title, message }) {
	const { height, fontScale } = useWindowDimensions();
	const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;
	const isLong = title.length > MAX_LARGE_TITLE_LENGTH;
	useAnnouncement(title);
	return (
		<View className={mergeClasses('items-center gap-1.5 px-2', !isCompact && 'pb-3 pt-4')}>
			<View className="pb-2.5">
				<IconTile icon={icon} tone={tone} size={isCompact ? 56 : 96} isRound />
			</View>
			<Text
				variant={isLong || isCompact ? 'heading' : 'title'}
				className={isLong ? 'w-full max-w-[280px] text-center' : 'max-w-full text-center'}
			>
				{title}
			</Text>
			<Text color="mutedForeground" className="max-w-full text-center">
				{message}
			</Text>
		</View>
	);
}
