const palette = require('./lib/palette.json');
const { version } = require('./package.json');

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
		permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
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
