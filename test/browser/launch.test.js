import { waitForText } from '@/dev/pageActions';
import { setUpPreview } from '@/test/support/preview';

const preview = setUpPreview();

/** A string that occurs only in the modules of each part of the bundle. */
const MARKERS = {
	today: 'Nothing recorded yet',
	firebase: 'firestore.googleapis.com',
	charts: 'VictoryLine',
	markdown: 'Parser rule not found',
	calendar: 'calendarBackground',
	medicineList: 'Kadcyla',
};

/** Whether the module factory around `marker` has run. `functions[0]` is the script itself. */
function isModuleEvaluated({ source, functions }, marker) {
	const offset = source.indexOf(marker);
	const factoryRange = functions
		.slice(1)
		.map(({ ranges }) => ranges[0])
		.find(({ startOffset, endOffset }) => startOffset <= offset && offset < endOffset);
	return factoryRange?.count > 0;
}

test('Firebase, charts, markdown, the calendar and the medicine list are not evaluated before Today', async () => {
	const page = await preview.openApp({ diary: { sample: 'treatment' } });
	await waitForText(page, 'Today’s entries');

	await page.coverage.startJSCoverage();
	await page.reload();
	await waitForText(page, 'Today’s entries');
	const scripts = await page.coverage.stopJSCoverage();

	const states = Object.entries(MARKERS).map(([name, marker]) => {
		const script = scripts.findLast(({ source }) => source?.includes(marker));
		return [name, script ? isModuleEvaluated(script, marker) : 'marker not found'];
	});
	expect(Object.fromEntries(states)).toEqual({
		today: true,
		firebase: false,
		charts: false,
		markdown: false,
		calendar: false,
		medicineList: false,
	});
});
