import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { dependencies } from '@/package.json';

let manifest;
let infoPlist;

beforeAll(() => {
	const json = execFileSync(
		process.execPath,
		[require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
		{ env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }, encoding: 'utf8' },
	);
	const { android, ios } = JSON.parse(json)._internal.modResults;
	manifest = android.manifest.manifest;
	infoPlist = ios.infoPlist;
});

function listPermissions({ isBlocked }) {
	return manifest['uses-permission']
		.filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isBlocked)
		.map(({ $: attributes }) => attributes['android:name'])
		.sort();
}

test('Android requests only the permissions in use', () => {
	expect(listPermissions({ isBlocked: false })).toEqual([
		'android.permission.ACCESS_NETWORK_STATE',
		'android.permission.CAMERA',
		'android.permission.INTERNET',
		'android.permission.POST_NOTIFICATIONS',
		'android.permission.RECEIVE_BOOT_COMPLETED',
		'android.permission.SCHEDULE_EXACT_ALARM',
		'android.permission.VIBRATE',
	]);
});

test('every permission that an installed native module declares is either used or blocked', () => {
	const declaredPermissions = Object.keys(dependencies)
		.map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
		.filter(existsSync)
		.flatMap((filePath) => [
			...readFileSync(filePath, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
		])
		.map(([, permission]) => permission);

	expect(declaredPermissions).toContain('android.permission.CAMERA');
	expect([
		...listPermissions({ isBlocked: false }),
		...listPermissions({ isBlocked: true }),
	]).toEqual(expect.arrayContaining(declaredPermissions));
});

test('Android backup is off', () => {
	expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS asks only for the camera, in plain words', () => {
	// expo-dev-client adds the local network text, and strips it from every build but Debug.
	const { NSLocalNetworkUsageDescription, ...releasePlist } = infoPlist;
	const usageTexts = Object.entries(releasePlist).filter(([key]) =>
		key.endsWith('UsageDescription'),
	);

	expect(usageTexts).toEqual([
		[
			'NSCameraUsageDescription',
			'Linden uses the camera only to scan the code from your treatment centre.',
		],
	]);
});
