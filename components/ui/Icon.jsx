import { View } from 'react-native';

import { useTheme } from '@/context/ThemeProvider';

/** A decorative lucide icon. `color` is a token of lib/palette.json. */
export function Icon({ icon: LucideIcon, color = 'mutedForeground', size = 22, className }) {
	const { colors } = useTheme();
	return (
		<View aria-hidden className={className}>
			<LucideIcon color={colors[color]} size={size} strokeWidth={1.9} />
		</View>
	);
}

/** An icon on a soft square. `tone` is a palette token that has a `Soft` twin. */
export function IconTile({ icon, tone = 'primary', size = 40, isRound = false }) {
	const { colors } = useTheme();
	return (
		<View
			className="items-center justify-center"
			style={{
				width: size,
				height: size,
				borderRadius: size * (isRound ? 0.5 : 0.3),
				backgroundColor: colors[`${tone}Soft`],
			}}
		>
			<Icon icon={icon} color={tone} size={Math.round(size * 0.54)} />
		</View>
	);
}
