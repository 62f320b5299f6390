const { TestEnvironment } = require('jest-environment-node');

const DEFAULT_TIME_ZONE = process.env.TZ;

function setTimeZone(timeZone) {
	process.env.TZ = timeZone;
}

/**
 * Adds a global `setTimeZone(timeZone)` that lasts until the end of the current test. A test cannot
 * assign `process.env.TZ` itself, because Jest gives it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
	async setup() {
		await super.setup();
		this.global.setTimeZone = setTimeZone;
	}

	handleTestEvent(event) {
		if (event.name === 'test_done') {
			setTimeZone(DEFAULT_TIME_ZONE);
		}
	}
};
