import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { useTheme } from '@/context/ThemeProvider';

import { Icon } from './Icon';
import { Text } from './Text';

/** A tinted card that draws attention. `tone` is a palette token that has a `Soft` twin. */
export function Notice({ tone, icon = CircleAlert, title, message, children, ...props }) {
	const { colors } = useTheme();
	return (
		<View
			className="gap-2 rounded-2xl p-4"
			style={{ backgroundColor: colors[`${tone}Soft`] }}
			{...props}
		>
			<View className="flex-row gap-2">
				{icon && <Icon icon={icon} color={tone} />}
				<Text variant="strong" role="heading" color={tone} className="flex-1">
					{title}
				</Text>
			</View>
			{message && <Text>{message}</Text>}
			{children}
		</View>
	);
}

/** A line of a list, marked with `icon`. */
export function IconLine({ icon, color, variant = 'body', textColor, role, children }) {
	return (
		<View role={role} className="flex-row gap-2.5">
			<Icon icon={icon} color={color} size={18} className="pt-0.5" />
			<Text variant={variant} color={textColor} className="flex-1">
				{children}
			</Text>
		</View>
	);
}
