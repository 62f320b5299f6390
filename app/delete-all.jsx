import { Redirect } from 'expo-router';

import { DeleteAllFlow } from '@/components/ownData/DeleteAllFlow';
import { useSettings } from '@/context/SettingsContext';

export default function DeleteAllScreen() {
	// Deleting resets `isOnboarded`, which removes the tabs below this route.
	return useSettings().isOnboarded ? <DeleteAllFlow /> : <Redirect href="/welcome" />;
}
