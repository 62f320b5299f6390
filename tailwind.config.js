const path = require('node:path');
const defaultTheme = require('tailwindcss/defaultTheme');

const palette = require('./lib/palette.json');

/** `primarySoft` becomes the class suffix `primary-soft`. `ThemeScope` sets the variables. */
const colors = Object.fromEntries(
	Object.keys(palette.light).map((token) => [
		token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`),
		`var(--color-${token})`,
	]),
);

/** Spacing is in px and type in rem, so that a larger root font size scales only text. */
const spacing = Object.fromEntries(
	Object.entries(defaultTheme.spacing).map(([step, length]) => [
		step,
		length.endsWith('rem') ? `${parseFloat(length) * 16}px` : length,
	]),
);

function createFontSize(fontSize, lineHeight) {
	return [`${fontSize / 16}rem`, `${lineHeight / 16}rem`];
}

module.exports = {
	content: ['app', 'components'].map((directory) => path.join(__dirname, directory, '**/*.jsx')),
	presets: [require('nativewind/preset')],
	darkMode: 'class',
	// Each weight is a font file of its own, so `font-semibold` selects a family.
	corePlugins: { fontWeight: false },
	theme: {
		colors: { ...colors, transparent: 'transparent' },
		spacing,
		fontSize: {
			xs: createFontSize(13, 17),
			sm: createFontSize(15, 20),
			base: createFontSize(17, 23),
			xl: createFontSize(23, 29),
			'3xl': createFontSize(32, 38),
		},
		borderRadius: {
			none: '0px',
			sm: '4px',
			md: '8px',
			lg: '12px',
			xl: '14px',
			'2xl': '18px',
			'3xl': '26px',
			full: '9999px',
		},
		// Under `extend`, or NativeWind's native preset would replace `serif` with a system font.
		extend: {
			fontFamily: {
				normal: ['Figtree_400Regular'],
				medium: ['Figtree_500Medium'],
				semibold: ['Figtree_600SemiBold'],
				bold: ['Figtree_700Bold'],
				serif: ['Fraunces_600SemiBold'],
			},
		},
	},
};
