import { cva } from 'class-variance-authority';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@/context/ThemeProvider';

import { Icon } from './Icon';
import { mergeClasses } from './mergeClasses';
import { Text } from './Text';
import { Touchable } from './Touchable';

const getButtonClasses = cva('flex-row items-center justify-center gap-2 py-1.5', {
	variants: {
		variant: {
			primary: 'bg-primary',
			soft: 'bg-primary-soft',
			muted: 'bg-muted',
			card: 'bg-card',
			destructive: 'bg-destructive',
			ghost: '',
		},
		size: {
			regular: 'min-h-[54px] rounded-[16px] px-4',
			pill: 'min-h-12 max-w-full rounded-full px-4',
		},
	},
});

const CONTENT_COLORS = {
	primary: 'primaryForeground',
	soft: 'primary',
	muted: 'foreground',
	card: 'primary',
	destructive: 'destructiveForeground',
	ghost: 'primary',
};

/** `detail` is a second line. `color` overrides the variant's text colour. */
export function Button({
	label,
	detail,
	icon,
	variant = 'primary',
	size = 'regular',
	color = CONTENT_COLORS[variant],
	isBusy = false,
	className,
	...props
}) {
	const { colors } = useTheme();
	return (
		<Touchable
			label={detail ? `${label}, ${detail}` : label}
			aria-busy={isBusy}
			disabled={isBusy}
			className={mergeClasses(getButtonClasses({ variant, size }), className)}
			{...props}
		>
			{isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
			{icon && !isBusy && <Icon icon={icon} color={color} size={size === 'pill' ? 18 : 21} />}
			<View className="shrink">
				<Text variant={size === 'pill' ? 'label' : 'strong'} color={color} className="text-center">
					{label}
				</Text>
				{detail && (
					<Text variant="caption" color={color} className="text-center font-medium">
						{detail}
					</Text>
				)}
			</View>
		</Touchable>
	);
}

/** A round button that shows only `icon`. */
export function IconButton({ icon, color = 'foreground', className, ...props }) {
	return (
		<Touchable
			className={mergeClasses(
				'h-12 w-12 items-center justify-center rounded-full bg-muted',
				className,
			)}
			{...props}
		>
			<Icon icon={icon} color={color} />
		</Touchable>
	);
}
