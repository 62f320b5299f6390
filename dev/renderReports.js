// Prints the report of several sample diaries to output/reports/*.pdf in Chromium, and fails if a
// summary needs more than one page.
import { mkdirSync } from 'node:fs';

import { PAGE_MARGIN, PAGE_SIZE } from '@/lib/report/page';
import { createTestServices, TEST_NOW } from '@/test/fakes/services';
import { loadReportHtml } from '@/workflows/shareReport';

import { launchBrowser } from './launchBrowser';
import { buildFullDiary } from './samples/fullDiary';
import { seedDiary } from './samples/seedDiary';
import { CENTRE_LINK } from './screenshots/diaries';

const OUTPUT_DIRECTORY = 'output/reports';
const POINTS_PER_INCH = 72;

/** Chromium prints a CSS pixel as 0.75 points. WebKit prints it larger, so its page holds less. */
const WEBKIT_POINTS_PER_PIXEL = 0.8;

function buildSettings(displayName) {
	return { centreLink: CENTRE_LINK, profile: { displayName } };
}

const TYPICAL_DIARY = { sample: 'treatment', settings: buildSettings('Sample Patient') };
const FULL_DIARY = {
	entries: buildFullDiary(TEST_NOW.getTime()),
	settings: buildSettings('Sample Patient-With-A-Longer-Name '.repeat(6).trim()),
};

/** The most symptoms that the summary shows at its regular density, with the longest names. */
const LONG_SYMPTOM_CODES = [
	'fever',
	'other',
	'injection_site_reaction',
	'radiation_dermatitis',
	'palpitations',
	'memory_impairment',
	'dyspepsia',
];
const BUSY_DIARY = {
	...FULL_DIARY,
	entries: FULL_DIARY.entries.filter(
		({ symptomCode }) => !symptomCode || LONG_SYMPTOM_CODES.includes(symptomCode),
	),
};

const REPORTS = [
	{ name: 'empty', diary: {}, dayCount: 30 },
	{ name: 'typical-7', diary: TYPICAL_DIARY, dayCount: 7 },
	{ name: 'typical-30', diary: TYPICAL_DIARY, dayCount: 30 },
	{ name: 'typical-90', diary: TYPICAL_DIARY, dayCount: 90 },
	{ name: 'busy-90', diary: BUSY_DIARY, dayCount: 90 },
	{ name: 'full-30', diary: FULL_DIARY, dayCount: 30 },
	{ name: 'full-90', diary: FULL_DIARY, dayCount: 90 },
];

/** Returns the height of the summary as a share of the smaller page, which is WebKit's. */
async function measureSummary(page) {
	const toPixels = (points) => Math.floor((points - 2 * PAGE_MARGIN) / WEBKIT_POINTS_PER_PIXEL);
	const viewport = { width: toPixels(PAGE_SIZE.width), height: toPixels(PAGE_SIZE.height) };
	await page.setViewportSize(viewport);
	const { height } = await page.locator('.summary').boundingBox();
	return height / viewport.height;
}

async function renderReport(page, { name, diary, dayCount }) {
	const services = createTestServices();
	await seedDiary(services, diary);
	await page.setContent(await loadReportHtml(services, { dayCount, includesNotes: true }));
	const path = `${OUTPUT_DIRECTORY}/${name}.pdf`;
	await page.pdf({
		path,
		width: `${PAGE_SIZE.width / POINTS_PER_INCH}in`,
		height: `${PAGE_SIZE.height / POINTS_PER_INCH}in`,
	});
	const pageShare = await measureSummary(page);
	console.log(`${path}: the summary fills ${Math.round(pageShare * 100)}% of a page`);
	if (pageShare > 1) {
		process.exitCode = 1;
	}
}

async function renderReports() {
	mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
	const browser = await launchBrowser();
	const page = await browser.newPage();
	for (const report of REPORTS) {
		await renderReport(page, report);
	}
	await browser.close();
}

renderReports();
