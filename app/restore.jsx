import { router } from 'expo-router';

import { RestoreFlow } from '@/components/ownData/RestoreFlow';
import { useSettings } from '@/context/SettingsContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useNavigationLock } from '@/hooks/useNavigationLock';
import { useRestore } from '@/hooks/useRestore';

export default function RestoreScreen() {
	const { isOnboarded, centreLink } = useSettings();
	const restore = useRestore();
	const goBack = useGoBack();
	useNavigationLock(restore.isRestoring);

	return (
		<RestoreFlow
			restore={restore}
			isLinked={centreLink !== null}
			backLabel={isOnboarded ? 'Settings' : 'Welcome'}
			onDone={isOnboarded ? goBack : () => router.replace('/reminder-setup')}
		/>
	);
}
