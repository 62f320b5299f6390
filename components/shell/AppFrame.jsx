import { PortalHost } from '@rn-primitives/portal';
import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';

import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
import { Toast } from '@/components/ui/Toast';
import { OverlayProvider, useOverlayState } from '@/context/OverlayProvider';
import { ThemeProvider, useTheme } from '@/context/ThemeProvider';
import palette from '@/lib/palette.json';

function createNavigationTheme(baseTheme, { background }) {
	return { ...baseTheme, colors: { ...baseTheme.colors, background } };
}

// Constants, because a new theme object would render every navigator again.
const LIGHT_NAVIGATION_THEME = createNavigationTheme(DefaultTheme, palette.light);
const DARK_NAVIGATION_THEME = createNavigationTheme(DarkTheme, palette.dark);

function ThemedFrame({ children }) {
	const { isDark } = useTheme();
	const { toast, confirmation } = useOverlayState();
	return (
		<NavigationThemeProvider value={isDark ? DARK_NAVIGATION_THEME : LIGHT_NAVIGATION_THEME}>
			<StatusBar style={isDark ? 'light' : 'dark'} />
			{/* A collapsable view would re-parent the native stack whenever `aria-hidden` changes. */}
			<View
				collapsable={false}
				aria-hidden={confirmation !== null}
				className="flex-1 bg-background"
			>
				{children}
			</View>
			{confirmation && <ConfirmationDialog {...confirmation} />}
			<PortalHost />
			{toast && <Toast toast={toast} />}
		</NavigationThemeProvider>
	);
}

/** The theme and overlays that every screen needs, including the error screens. */
export function AppFrame({ appearance, children }) {
	useEffect(() => {
		hideSplashScreen();
	}, []);

	return (
		<ThemeProvider appearance={appearance}>
			<OverlayProvider>
				<ThemedFrame>{children}</ThemedFrame>
			</OverlayProvider>
		</ThemeProvider>
	);
}
