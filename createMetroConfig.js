const os = require('node:os');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Returns the Metro configuration of the Expo project in `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
	const config = getDefaultConfig(projectRoot);
	// By default Metro uses a single worker on two cores.
	config.maxWorkers = os.availableParallelism();
	// A module is evaluated at its first use instead of at launch.
	config.transformer.getTransformOptions = async () => ({
		transform: { experimentalImportSupport: true, inlineRequires: true },
	});
	return withNativeWind(config, {
		input: path.join(__dirname, 'global.css'),
		configPath: path.join(__dirname, 'tailwind.config.js'),
		inlineRem: 16,
		disableTypeScriptGeneration: true,
	});
};
