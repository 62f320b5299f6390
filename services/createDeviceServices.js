import { Appearance } from 'react-native';

import { createDatabase } from '@/db/database';

import { camera } from './camera';
import { createCentre } from './centre';
import { clock } from './clock';
import { crypto } from './crypto';
import { DateTimePicker } from './DateTimePicker';
import { encryptedDatabaseStore } from './encryptedDatabaseStore';
import { files } from './files';
import { haptics } from './haptics';
import { launcher } from './launcher';
import { readLocale } from './locale';
import { network } from './network';
import { createNotifier } from './notifier';
import { printer } from './printer';
import { secureStore } from './secureStore';

export function createDeviceServices() {
	return {
		camera,
		centre: createCentre({
			projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
			apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
			functionsRegion: process.env.EXPO_PUBLIC_FIREBASE_FUNCTIONS_REGION,
		}),
		clock,
		crypto,
		database: createDatabase(encryptedDatabaseStore),
		DateTimePicker,
		files,
		haptics,
		launcher,
		locale: readLocale(),
		network,
		notifier: createNotifier(clock),
		printer,
		secureStore,
		/** Makes the keyboard and native pickers follow the profile's `appearance`. */
		setSystemColorScheme(appearance) {
			Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
		},
	};
}
