import { useEffect, useState } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { RecoveryScreen } from '@/components/ownData/RecoveryScreen';
import { WarningHost } from '@/components/warning/WarningHost';
import { useServices } from '@/context/ServicesProvider';
import { SettingsContext } from '@/context/SettingsContext';
import { useQueryRefresh } from '@/hooks/useQueryRefresh';
import { useReminderSchedule, useReminderUnblocking } from '@/hooks/useReminder';
import { useSettingsQuery } from '@/hooks/useStoredSettings';
import { useTemporaryFileCleanup } from '@/hooks/useTemporaryFileCleanup';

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
	const [isRecovering, setIsRecovering] = useState(false);
	useTemporaryFileCleanup();
	if (!areFontsReady || !isFetched) {
		return null;
	}

	function renderContent() {
		// A recovery makes the settings readable before it ends, and must still show its outcome.
		if (isRecovering) {
			return <RecoveryScreen onClose={() => setIsRecovering(false)} />;
		}
		// A failed refetch keeps `settings`, so an open form is never replaced by the error screen.
		if (!settings) {
			return (
				<DatabaseErrorScreen
					error={error}
					isRetrying={isFetching}
					onRetry={() => refetch()}
					onRestore={() => setIsRecovering(true)}
				/>
			);
		}
		return (
			<>
				<BackgroundEffects appearance={settings.profile.appearance} />
				<WarningHost>{children}</WarningHost>
			</>
		);
	}

	return (
		<KeyboardProvider>
			{/* Outside AppFrame, whose portal host renders the Warning. */}
			<SettingsContext value={settings}>
				<AppFrame appearance={settings?.profile.appearance}>{renderContent()}</AppFrame>
			</SettingsContext>
		</KeyboardProvider>
	);
}
