import { vars } from 'nativewind';
import { createContext, useContext } from 'react';
import { useColorScheme, View } from 'react-native';

import palette from '@/lib/palette.json';

function createTheme(name) {
	const variables = Object.entries(palette[name]).map(([token, hex]) => [`--color-${token}`, hex]);
	return {
		isDark: name === 'dark',
		colors: palette[name],
		cssVariables: vars(Object.fromEntries(variables)),
	};
}

const THEMES = { light: createTheme('light'), dark: createTheme('dark') };

const ThemeContext = createContext(THEMES.light);

/** Returns `{ isDark, colors }`; `colors` maps each token of lib/palette.json to its value. */
export function useTheme() {
	return useContext(ThemeContext);
}

/** Defines the variables behind colour classes. Content in a portal needs a scope of its own. */
export function ThemeScope({ children }) {
	return (
		<View className="flex-1" style={useTheme().cssVariables}>
			{children}
		</View>
	);
}

/** `appearance` is 'system', 'light' or 'dark'. */
export function ThemeProvider({ appearance = 'system', children }) {
	const systemScheme = useColorScheme();
	const scheme = appearance === 'system' ? systemScheme : appearance;
	return (
		<ThemeContext value={scheme === 'dark' ? THEMES.dark : THEMES.light}>
			<ThemeScope>{children}</ThemeScope>
		</ThemeContext>
	);
}
