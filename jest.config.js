process.env.TZ = 'Europe/London';

const UNTRANSPILED_PACKAGES = [
	'(jest-)?react-native',
	'@react-native',
	'expo',
	'@expo',
	'standard-navigation',
	'nativewind',
	'victory',
	'lucide-react-native',
	'@rn-primitives',
	'@shopify/flash-list',
	'@?firebase',
	'p-limit',
	'yocto-queue',
];

const sharedConfig = {
	moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
	transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
};

function createNodeProject(displayName, testMatch) {
	const babelOptions = {
		configFile: false,
		presets: [['@babel/preset-env', { targets: { node: 'current' } }]],
	};
	return {
		...sharedConfig,
		displayName,
		testMatch,
		testEnvironment: '<rootDir>/test/support/TimeZoneEnvironment.js',
		transform: { '\\.m?js$': ['babel-jest', babelOptions] },
	};
}

function createPhoneProject(platform) {
	const babelOptions = { caller: { name: 'metro', bundler: 'metro', platform } };
	return {
		...sharedConfig,
		displayName: platform,
		preset: `jest-expo/${platform}`,
		testMatch: ['<rootDir>/test/screens/**/*.test.js', '<rootDir>/services/**/*.test.js?(x)'],
		setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhone.js'],
		transform: { '\\.(mjs|[jt]sx?)$': ['babel-jest', babelOptions] },
	};
}

module.exports = {
	// With an empty cache, the first screen test also pays for transforming React Native.
	testTimeout: 180000,
	maxWorkers: '100%',
	projects: [
		createNodeProject('unit', ['<rootDir>/{content,lib,schemas,db,workflows}/**/*.test.js']),
		createPhoneProject('ios'),
		createPhoneProject('android'),
		createNodeProject('emulator', ['<rootDir>/test/emulator/**/*.test.js']),
		createNodeProject('browser', ['<rootDir>/test/browser/**/*.test.js']),
	],
};
