import { Stack } from 'expo-router';

import { AppShell } from '@/components/shell/AppShell';
import { useSettings } from '@/context/SettingsContext';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

/** A route that is opened directly, such as the check-in from a reminder, has the tabs below it. */
export const unstable_settings = { anchor: '(tabs)' };

const PAGE_OPTIONS = { headerShown: false };

/** The route only fades in its scrim; Sheet slides the panel. */
const SHEET_OPTIONS = {
	...PAGE_OPTIONS,
	presentation: 'transparentModal',
	animation: 'fade',
	animationDuration: 200,
	contentStyle: { backgroundColor: 'transparent' },
};

function getScreenOptions({ route }) {
	return route.name.startsWith('(sheets)/') ? SHEET_OPTIONS : PAGE_OPTIONS;
}

function RootStack() {
	const { isOnboarded } = useSettings();
	return (
		<Stack screenOptions={getScreenOptions}>
			<Stack.Protected guard={isOnboarded}>
				<Stack.Screen name="(tabs)" />
			</Stack.Protected>
			<Stack.Protected guard={!isOnboarded}>
				<Stack.Screen name="welcome" />
				<Stack.Screen name="reminder-setup" />
			</Stack.Protected>
		</Stack>
	);
}

export default function RootLayout() {
	return (
		<AppShell>
			<RootStack />
		</AppShell>
	);
}
