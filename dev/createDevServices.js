import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDatabase } from '@/db/database';

import { createBrowserServices } from './browser/createBrowserServices';
import { createEmulatorCentre } from './emulators/centre';
import { LOOPBACK_HOST } from './emulators/config';
import { plainDatabaseStore } from './plainDatabaseStore';

/** After `npm run dev -- --lan`, the emulators are on the host that serves the bundle. */
function getEmulatorHost() {
	return process.env.EXPO_PUBLIC_EMULATORS_ON_LAN === 'true'
		? Constants.expoConfig.hostUri.replace(/:\d+$/, '')
		: LOOPBACK_HOST;
}

export function createDevServices() {
	if (Platform.OS === 'web') {
		return createBrowserServices();
	}
	// Required here, since the device adapters evaluate native modules that a browser lacks.
	const { createDeviceServices } = require('@/services/createDeviceServices');
	return {
		...createDeviceServices(),
		centre: createEmulatorCentre({ host: getEmulatorHost() }),
		database: createDatabase(plainDatabaseStore),
	};
}
