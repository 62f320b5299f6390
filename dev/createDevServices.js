import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDatabase } from '@/db/database';

import { createEmulatorCentre } from './emulators/centre';
import { LOOPBACK_HOST } from './emulators/config';
import { plainDatabaseStore } from './plainDatabaseStore';

/** After `npm run dev -- --lan`, the emulators are on the host that serves the bundle. */
function getEmulatorHost() {
	return process.env.EXPO_PUBLIC_EMULATORS_ON_LAN === 'true'
		? Constants.expoConfig.hostUri.replace(/:\d+$/, '')
		: LOOPBACK_HOST;
}

/** Each branch requires its own modules, which use globals that the other platform lacks. */
export function createDevServices() {
	if (Platform.OS === 'web') {
		return require('./browser/createBrowserServices').createBrowserServices();
	}
	const { createDeviceServices } = require('@/services/createDeviceServices');
	return {
		...createDeviceServices(),
		centre: createEmulatorCentre({ host: getEmulatorHost() }),
		database: createDatabase(plainDatabaseStore),
	};
}
