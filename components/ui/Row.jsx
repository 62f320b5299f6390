import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Icon, IconTile } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASSES = 'min-h-[60px] flex-row items-center gap-3 px-3.5 py-2.5';

/**
 * A list row; it is a button if `onPress` is given. `value` stands on the right and wraps below a
 * long title. `trailing` replaces the chevron, and `null` removes it. `children` go under the text.
 */
export function Row({
	icon,
	tone,
	title,
	titleColor,
	subtitle,
	value,
	trailing,
	onPress,
	children,
	label = [title, subtitle, value].filter(Boolean).join(', '),
	...props
}) {
	const hasChevron = onPress && trailing === undefined && !value;
	const content = (
		<>
			{icon && <IconTile icon={icon} tone={tone} />}
			<View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
				<View className="max-w-full grow">
					<Text variant="strong" color={titleColor}>
						{title}
					</Text>
					{Boolean(subtitle) && <Text variant="secondary">{subtitle}</Text>}
					{children}
				</View>
				{Boolean(value) && (
					<Text variant="strong" color={onPress ? 'primary' : 'mutedForeground'} className="shrink">
						{value}
					</Text>
				)}
			</View>
			{hasChevron ? <Icon icon={ChevronRight} size={20} /> : trailing}
		</>
	);

	return onPress ? (
		<Touchable label={label} onPress={onPress} className={ROW_CLASSES} {...props}>
			{content}
		</Touchable>
	) : (
		<View className={ROW_CLASSES}>{content}</View>
	);
}
