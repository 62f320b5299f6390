import { randomBytes, randomUUID } from 'node:crypto';

import { createDatabase } from '@/db/database';

import { createFakeCamera } from './camera';
import { createFakeCentre, createFakeNetwork } from './centre';
import { createFakeFiles } from './files';
import { createFakeNotifier } from './notifier';
import { createSqliteStore } from './sqliteStore';

/** Monday 11 January 2027, 19:04 in the tests' default time zone. */
export const TEST_NOW = new Date('2027-01-11T19:04:00Z');

function createFakeClock() {
	let now = TEST_NOW;
	return {
		getNow: () => now,
		setNow(time) {
			now = new Date(time);
		},
	};
}

function createFakeSecureStore() {
	const items = new Map();
	return {
		items,
		getItem: async (key) => items.get(key) ?? null,
		setItem: async (key, value) => void items.set(key, value),
		deleteItem: async (key) => void items.delete(key),
	};
}

function createFakeLauncher() {
	const launcher = {
		openedUrls: [],
		settingsOpenCount: 0,
		openUrl: async (url) => void launcher.openedUrls.push(url),
		async openSettings() {
			launcher.settingsOpenCount += 1;
		},
	};
	return launcher;
}

/** Returns the services of a fresh install, on real SQLite. `databaseStore` injects failures. */
export function createTestServices({ databaseStore = createSqliteStore(), ...overrides } = {}) {
	const clock = createFakeClock();
	const files = createFakeFiles();
	return {
		clock,
		databaseStore,
		database: createDatabase(databaseStore),
		notifier: createFakeNotifier(clock),
		secureStore: createFakeSecureStore(),
		launcher: createFakeLauncher(),
		files,
		printer: { printToFile: files.writeTemporaryFile },
		camera: createFakeCamera(),
		centre: createFakeCentre(),
		network: createFakeNetwork(),
		crypto: {
			createId: randomUUID,
			createSecret: () => randomBytes(32).toString('hex'),
		},
		locale: { regionCode: 'GB', temperatureUnit: 'C' },
		haptics: { signalSelection() {}, signalSuccess() {}, signalWarning() {} },
		setSystemColorScheme() {},
		...overrides,
	};
}
