const palette = require('./lib/palette.json');
const { version } = require('./package.json');

function qualifyPermissions(names) {
	return names.map((name) => `android.permission.${name}`);
}

/** RECEIVE_BOOT_COMPLETED lets reminders survive a restart; VIBRATE is for haptics. */
const USED_PERMISSIONS = qualifyPermissions([
	'ACCESS_NETWORK_STATE',
	'CAMERA',
	'INTERNET',
	'POST_NOTIFICATIONS',
	'RECEIVE_BOOT_COMPLETED',
	'SCHEDULE_EXACT_ALARM',
	'VIBRATE',
]);

/** Declared by Expo's template or by a library, for a feature that Linden does not use. */
const BLOCKED_PERMISSIONS = [
	...qualifyPermissions([
		'ACCESS_WIFI_STATE',
		'READ_EXTERNAL_STORAGE',
		'RECORD_AUDIO',
		'SYSTEM_ALERT_WINDOW',
		'USE_BIOMETRIC',
		'USE_FINGERPRINT',
		'WAKE_LOCK',
		'WRITE_EXTERNAL_STORAGE',
	]),
	// Remote push and install attribution, which come with expo-notifications.
	'com.google.android.c2dm.permission.RECEIVE',
	'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
	// Launcher badges, which come with expo-notifications.
	'android.permission.READ_APP_BADGE',
	'com.anddoes.launcher.permission.UPDATE_COUNT',
	'com.htc.launcher.permission.READ_SETTINGS',
	'com.htc.launcher.permission.UPDATE_SHORTCUT',
	'com.huawei.android.launcher.permission.CHANGE_BADGE',
	'com.huawei.android.launcher.permission.READ_SETTINGS',
	'com.huawei.android.launcher.permission.WRITE_SETTINGS',
	'com.majeur.launcher.permission.UPDATE_BADGE',
	'com.oppo.launcher.permission.READ_SETTINGS',
	'com.oppo.launcher.permission.WRITE_SETTINGS',
	'com.sec.android.provider.badge.permission.READ',
	'com.sec.android.provider.badge.permission.WRITE',
	'com.sonyericsson.home.permission.BROADCAST_BADGE',
	'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
	'me.everything.badger.permission.BADGE_COUNT_READ',
	'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

module.exports = {
	name: 'Linden',
	slug: 'linden',
	description: 'Cancer symptom diary',
	version,
	scheme: 'linden',
	platforms: ['ios', 'android'],
	orientation: 'portrait',
	userInterfaceStyle: 'automatic',
	icon: './assets/icon.png',
	ios: {
		bundleIdentifier: 'app.linden.diary',
	},
	android: {
		package: 'app.linden.diary',
		allowBackup: false,
		predictiveBackGestureEnabled: false,
		adaptiveIcon: {
			foregroundImage: './assets/adaptive-icon.png',
			monochromeImage: './assets/adaptive-icon.png',
			backgroundColor: palette.light.primary,
		},
		permissions: USED_PERMISSIONS,
		blockedPermissions: BLOCKED_PERMISSIONS,
	},
	plugins: [
		'expo-router',
		'expo-font',
		'expo-localization',
		'@react-native-community/datetimepicker',
		['expo-sqlite', { useSQLCipher: true }],
		['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
		[
			'expo-notifications',
			{ icon: './assets/notification-icon.png', color: palette.light.primary },
		],
		[
			'expo-camera',
			{
				cameraPermission:
					'Linden uses the camera only to scan the code from your treatment centre.',
				microphonePermission: false,
				recordAudioAndroid: false,
			},
		],
		[
			'expo-splash-screen',
			{
				image: './assets/splash.png',
				imageWidth: 180,
				backgroundColor: palette.light.background,
				dark: { image: './assets/splash-dark.png', backgroundColor: palette.dark.background },
			},
		],
	],
};
