import { getControl, tapButton, tapRadio, typeText, waitForText } from '@/dev/pageActions';
import { setUpPreview } from '@/test/support/preview';

const preview = setUpPreview();

async function recordFirstDayAndRestart() {
	const page = await preview.openApp();
	await tapButton(page, 'Use on my own');
	await tapButton(page, 'Continue');

	await tapButton(page, /^Add$/);
	await tapButton(page, 'Well-being, How you feel');
	await tapButton(page, 'Higher score');
	await tapButton(page, 'Save');
	await waitForText(page, 'Well-being 6');

	await tapButton(page, /^Add$/);
	await tapButton(page, 'Complaint');
	await tapButton(page, 'Nausea, Feeling sick');
	await tapRadio(page, '3, Severe');
	await tapButton(page, 'Save');
	await tapButton(page, 'Understood');
	await tapButton(page, 'I have called');
	// Writes are queued, so once the card has gone, "Understood" is stored too.
	await page.getByText('Have you called your team?').waitFor({ state: 'detached' });

	await page.reload();
	await waitForText(page, 'Today’s entries');
	return page;
}

test('well-being and a severe complaint are there after a restart', async () => {
	const page = await recordFirstDayAndRestart();

	expect(await getControl(page, 'button', 'Well-being 6').isVisible()).toBe(true);
	expect(await getControl(page, 'button', /^Nausea, .*3 · Severe, warning$/).isVisible()).toBe(
		true,
	);
});

test('a first day logs no error', async () => {
	const page = await recordFirstDayAndRestart();

	expect(page.errors).toEqual([]);
});

test('a first day makes no request to any server but the preview', async () => {
	const page = await recordFirstDayAndRestart();

	expect(page.requestUrls.filter((url) => !url.startsWith(preview.url))).toEqual([]);
});

test('the check-in records well-being and three symptoms in 6 taps from Today', async () => {
	const page = await preview.openApp({ diary: {} });

	await tapButton(page, 'Start check-in');
	await tapRadio(page, 'Well-being 6');
	await tapRadio(page, 'Nausea 1');
	await tapRadio(page, 'Fatigue 1');
	await tapRadio(page, 'Pain 0');
	await tapButton(page, 'Save check-in');

	await waitForText(page, 'Today’s entries');
	await page.getByRole('dialog').waitFor({ state: 'detached' });
	const entryRows = page.getByRole('button', { name: /, 19:0\d, / });
	expect(
		await entryRows.evaluateAll((rows) => rows.map((row) => row.ariaLabel.replace(/, 19:0\d/, ''))),
	).toEqual([
		'Pain, 0 · None',
		'Fatigue, 1 · Mild',
		'Nausea, 1 · Mild',
		'Well-being 6, Fairly good',
	]);
});

test('edge case Keyboard: Save stays in view beside 15 lines on a small phone', async () => {
	// The height that a keyboard leaves of a 320 × 568 screen.
	const viewport = { width: 320, height: 310 };
	const page = await preview.openApp({ diary: {}, path: '/wellbeing', viewport });

	await typeText(page, 'Anything to add', 'A line\n'.repeat(15));

	const { y, height } = await getControl(page, 'button', 'Save').boundingBox();
	expect(y + height).toBeLessThanOrEqual(310);
});
