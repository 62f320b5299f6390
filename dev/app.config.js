const productionConfig = require('../app.config');

// The native settings and plugins apply only to builds, which are made from the repository root.
const { android, ios, plugins, ...sharedConfig } = productionConfig;

module.exports = {
	...sharedConfig,
	platforms: ['ios', 'android', 'web'],
	icon: '../assets/icon.png',
	web: { output: 'single', lang: 'en-GB' },
};
