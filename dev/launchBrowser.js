import { chromium } from 'playwright-core';
import which from 'which';

/** Launches the installed Chromium: `CHROMIUM_PATH`, or `chromium` on `PATH`. */
export function launchBrowser(extraArguments = []) {
	return chromium.launch({
		executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
		args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none', ...extraArguments],
	});
}
