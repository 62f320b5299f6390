import { createDatabase } from '@/db/database';
import { plainDatabaseStore } from '@/dev/plainDatabaseStore';
import { clock } from '@/services/clock';
import { crypto } from '@/services/crypto';
import { readLocale } from '@/services/locale';

import { camera } from './camera';
import { createBrowserCentre, network } from './centre';
import { DateTimeInput } from './DateTimeInput';
import { addFaultInjection } from './faults';
import { files, printer } from './files';
import { launcher } from './launcher';
import { notifier } from './notifier';
import { secureStore } from './secureStore';

/** Stand-ins for what a browser lacks. */
export function createBrowserServices() {
	return {
		camera,
		centre: createBrowserCentre(),
		clock,
		crypto,
		database: createDatabase(addFaultInjection(plainDatabaseStore)),
		DateTimePicker: DateTimeInput,
		files,
		haptics: { signalSelection() {}, signalSuccess() {}, signalWarning() {} },
		launcher,
		locale: readLocale(),
		network,
		notifier,
		printer,
		secureStore,
		setSystemColorScheme(appearance) {
			document.documentElement.style.colorScheme =
				appearance === 'system' ? 'light dark' : appearance;
		},
	};
}
