import { Platform } from 'react-native';

import { createDatabase } from '@/db/database';

import { createBrowserServices } from './browser/createBrowserServices';
import { plainDatabaseStore } from './plainDatabaseStore';

export function createDevServices() {
	if (Platform.OS === 'web') {
		return createBrowserServices();
	}
	// Required here, since the device adapters evaluate native modules that a browser lacks.
	const { createDeviceServices } = require('@/services/createDeviceServices');
	return { ...createDeviceServices(), database: createDatabase(plainDatabaseStore) };
}
