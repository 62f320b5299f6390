import { Text as NativeText } from 'react-native';

import { useTheme } from '@/context/ThemeProvider';

import { mergeClasses } from './mergeClasses';

export const MAX_FONT_SCALE = 2;

/**
 * Headings scale less, so that a long word still fits a line. The `fixed` variants are for grids
 * and the tab bar, whose cells cannot grow with the text.
 */
const VARIANTS = {
	title: { className: 'font-serif text-3xl', role: 'heading', maxFontScale: 1.5 },
	heading: { className: 'font-serif text-xl', role: 'heading', maxFontScale: 1.7 },
	body: { className: 'font-normal text-base' },
	strong: { className: 'font-semibold text-base' },
	secondary: { className: 'font-normal text-sm', color: 'mutedForeground' },
	label: { className: 'font-semibold text-sm', color: 'mutedForeground' },
	caption: { className: 'font-normal text-xs', color: 'mutedForeground' },
	fixed: { className: 'font-bold text-[17px] leading-[22px]', maxFontScale: 1.3 },
	fixedCaption: {
		className: 'font-medium text-[12px] leading-[16px]',
		color: 'mutedForeground',
		maxFontScale: 1.15,
	},
};

/** `color` is a token of lib/palette.json. */
export function Text({ variant = 'body', color, className, style, ...props }) {
	const { colors } = useTheme();
	const defaults = VARIANTS[variant];
	return (
		<NativeText
			role={defaults.role}
			maxFontSizeMultiplier={defaults.maxFontScale ?? MAX_FONT_SCALE}
			className={mergeClasses(defaults.className, className)}
			style={[{ color: colors[color ?? defaults.color ?? 'foreground'] }, style]}
			{...props}
		/>
	);
}
