// Captures each scenario into screenshots/. Usage: capture.js [--layout small] [name pattern]
import { parseArgs } from 'node:util';
import pLimit from 'p-limit';

import { PHONE_VIEWPORT, startPreview } from '@/dev/preview';

import { loadScenarios } from './loadScenarios';
import { openScenario } from './openScenario';

const LAYOUTS = {
	default: { viewport: PHONE_VIEWPORT },
	small: { viewport: { width: 320, height: 568 } },
	large: { viewport: { width: 430, height: 932 } },
	'large-text': { viewport: { width: 320, height: 568 }, hasLargeText: true },
};

const SETTLE_DELAY_MS = 350;

async function captureScenario(preview, scenario, layoutName) {
	const page = await openScenario(preview, scenario, {
		...LAYOUTS[layoutName],
		deviceScaleFactor: 2,
	});
	for (const colorScheme of ['light', 'dark']) {
		await page.emulateMedia({ colorScheme });
		await page.waitForTimeout(SETTLE_DELAY_MS);
		await page.screenshot({
			path: `screenshots/${layoutName}/${scenario.name}-${colorScheme}.png`,
		});
	}
	await page.context().close();
}

async function captureScreenshots() {
	const { values, positionals } = parseArgs({
		options: { layout: { type: 'string', default: 'default' } },
		allowPositionals: true,
	});
	if (!LAYOUTS[values.layout]) {
		throw new Error(`--layout is ${values.layout}, expected one of ${Object.keys(LAYOUTS)}`);
	}
	const namePattern = new RegExp(positionals[0] ?? '');
	const scenarios = loadScenarios().filter(({ name }) => namePattern.test(name));
	const preview = await startPreview();
	const enqueue = pLimit(3);

	await Promise.all(
		scenarios.map((scenario) =>
			enqueue(() => captureScenario(preview, scenario, values.layout)).catch((error) => {
				console.error(`${scenario.name}: ${error.message}`);
				process.exitCode = 1;
			}),
		),
	);
	await preview.stop();
	console.log(`Ran ${scenarios.length} scenarios into screenshots/${values.layout}/`);
}

captureScreenshots();
