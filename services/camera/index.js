import { lazy } from 'react';

import { getPermissionState } from '@/services/permissions';

/** expo-camera is evaluated when the patient first opens "Link a centre". */
export const camera = {
	/** Resolves to 'granted', 'denied' or 'undetermined'. */
	async permissionState() {
		const { Camera } = await import('expo-camera');
		return getPermissionState(await Camera.getCameraPermissionsAsync());
	},

	/** Resolves to whether the permission is granted. */
	async requestPermission() {
		const { Camera } = await import('expo-camera');
		return (await Camera.requestCameraPermissionsAsync()).granted;
	},

	Scanner: lazy(() => import('./Scanner')),
};
