import { getControl } from '@/dev/pageActions';
import { startPreview } from '@/dev/preview';
import { buildComplaint, NOW } from '@/dev/screenshots/diaries';

const MILLISECONDS_PER_DAY = 86_400_000;

/** Grades by days ago: one run of three days, and one day between two gaps. */
const ENTRIES = Object.entries({ 20: 2, 11: 0, 10: 3, 9: 1 }).map(([daysAgo, grade]) =>
	buildComplaint('nausea', grade, { recordedAt: NOW - daysAgo * MILLISECONDS_PER_DAY }),
);

let preview;

beforeAll(async () => {
	preview = await startPreview();
});

afterAll(() => preview.stop());

async function openChart() {
	const page = await preview.openApp({
		path: '/trends',
		diary: { entries: ENTRIES },
		hasTouch: true,
	});
	const chart = getControl(page, 'button', 'Nausea chart').locator('..');
	await chart.waitFor();
	return { page, chart };
}

/** Returns the rounded `[x, y]` of each absolute move or line command of the path at `selector`. */
async function readPathPoints(chart, selector) {
	const pathData = await chart.locator(selector).getAttribute('d');
	return Array.from(pathData.matchAll(/[ML]([\d.]+)[ ,]([\d.]+)/g), ([, x, y]) =>
		[x, y].map((coordinate) => Number(Number(coordinate).toFixed(1))),
	);
}

test('the line runs through the dots and breaks at the gap', async () => {
	const { chart } = await openChart();
	const lineSelector = 'g path';

	const dotPoints = await readPathPoints(chart, 'g + path');

	expect(dotPoints).toHaveLength(4);
	expect(await readPathPoints(chart, lineSelector)).toEqual(dotPoints);
	expect((await chart.locator(lineSelector).getAttribute('d')).match(/M/g)).toHaveLength(2);
});

test('a touch beside a dot selects its day', async () => {
	const { page, chart } = await openChart();
	const [[x, y]] = await readPathPoints(chart, 'g + path');

	await chart.tap({ position: { x: x + 15, y } });

	await getControl(page, 'heading', 'Tue 22 Dec').waitFor();
	expect(await page.getByLabel('Nausea: grade 2, Moderate').count()).toBe(1);
	expect(page.errors).toEqual([]);
});
