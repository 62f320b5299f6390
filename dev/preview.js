import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import serveStaticFiles from 'serve-handler';

import { launchBrowser } from './launchBrowser';
import { enlargeText } from './pageActions';

const PREVIEW_DIRECTORY = path.resolve('dev/dist');

/** Monday 11 January 2027, 19:04 in London. */
export const PREVIEW_NOW = new Date('2027-01-11T19:04:00Z');

export const PHONE_VIEWPORT = { width: 390, height: 844 };

async function startServer() {
	const server = createServer((request, response) =>
		serveStaticFiles(request, response, {
			public: PREVIEW_DIRECTORY,
			rewrites: [{ source: '**', destination: '/index.html' }],
		}),
	);
	await once(server.listen(0, '127.0.0.1'), 'listening');
	return server;
}

/** Runs in the page, before the app. It writes the items once, so a reload is a restart. */
function initializePage(sessionItems) {
	if (!sessionStorage.getItem('isInitialized')) {
		Object.entries(sessionItems).forEach(([key, value]) => sessionStorage.setItem(key, value));
		sessionStorage.setItem('isInitialized', 'true');
	}
}

function getSessionItems({ diary, faults = {} }) {
	const faultItems = Object.entries(faults).map(([name, value]) => [`fault.${name}`, value]);
	return { ...Object.fromEntries(faultItems), ...(diary && { seed: JSON.stringify(diary) }) };
}

/** Serves the output of `npm run export:preview` on loopback, and drives it in Chromium. */
export async function startPreview({ browserArguments } = {}) {
	const server = await startServer();
	const browser = await launchBrowser(browserArguments);
	const url = `http://127.0.0.1:${server.address().port}`;

	/**
	 * Opens the app as a fresh install. `diary` is passed to `seedDiary`, `faults` is read by
	 * dev/browser/faults.js, and `now` starts the clock (`null` keeps the real one). Other options
	 * go to Playwright's `newContext`. The page gains the arrays `errors` and `requestUrls`.
	 */
	async function openApp({
		path: route = '/',
		diary,
		faults,
		now = PREVIEW_NOW,
		hasLargeText = false,
		...contextOptions
	} = {}) {
		const context = await browser.newContext({
			viewport: PHONE_VIEWPORT,
			locale: 'en-GB',
			timezoneId: 'Europe/London',
			reducedMotion: 'reduce',
			...contextOptions,
		});
		context.setDefaultTimeout(20_000);
		const page = Object.assign(await context.newPage(), { errors: [], requestUrls: [] });
		page.on('pageerror', (error) => page.errors.push(error.stack));
		page.on('console', (message) => message.type() === 'error' && page.errors.push(message.text()));
		context.on('request', (request) => page.requestUrls.push(request.url()));
		if (now) {
			await context.clock.install({ time: now });
		}
		await page.addInitScript(initializePage, getSessionItems({ diary, faults }));
		await page.goto(url + route);
		if (hasLargeText) {
			await enlargeText(page);
		}
		return page;
	}

	return {
		url,
		openApp,
		closePages: () => Promise.all(browser.contexts().map((context) => context.close())),
		async stop() {
			await browser.close();
			server.close();
		},
	};
}
