import { useEffect } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { WarningHost } from '@/components/warning/WarningHost';
import { useServices } from '@/context/ServicesProvider';
import { SettingsContext } from '@/context/SettingsContext';
import { useQueryRefresh } from '@/hooks/useQueryRefresh';
import { useReminderSchedule, useReminderUnblocking } from '@/hooks/useReminder';
import { useSettingsQuery } from '@/hooks/useStoredSettings';

import { AppFrame } from './AppFrame';
import { DatabaseErrorScreen } from './DatabaseErrorScreen';
import { useAppFonts } from './useAppFonts';

function BackgroundEffects({ appearance }) {
	const { setSystemColorScheme } = useServices();
	useEffect(() => setSystemColorScheme(appearance), [appearance, setSystemColorScheme]);
	useQueryRefresh();
	useReminderSchedule();
	useReminderUnblocking();
	return null;
}

/** Keeps the splash screen up until the database has opened or failed, then shows `children`. */
export function AppShell({ children }) {
	const areFontsReady = useAppFonts();
	const { data: settings, error, isFetched, isFetching, refetch } = useSettingsQuery();
	if (!areFontsReady || !isFetched) {
		return null;
	}

	// A failed refetch keeps `settings`, so an open form is never replaced by the error screen.
	return (
		<KeyboardProvider>
			{/* Outside AppFrame, whose portal host renders the Warning. */}
			<SettingsContext value={settings}>
				<AppFrame appearance={settings?.profile.appearance}>
					{settings ? (
						<>
							<BackgroundEffects appearance={settings.profile.appearance} />
							<WarningHost>{children}</WarningHost>
						</>
					) : (
						<DatabaseErrorScreen error={error} isRetrying={isFetching} onRetry={() => refetch()} />
					)}
				</AppFrame>
			</SettingsContext>
		</KeyboardProvider>
	);
}
