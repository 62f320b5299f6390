import { getControl, openTab, tapButton, typeText, waitForText } from '@/dev/pageActions';
import { startPreview } from '@/dev/preview';
import { buildNote } from '@/test/support/diary';

let preview;

beforeAll(async () => {
	preview = await startPreview();
});
afterEach(() => preview.closePages());
afterAll(() => preview.stop());

function getSelectedDayLabel(page) {
	return getControl(page, 'button', /entr(y|ies), selected$/).getAttribute('aria-label');
}

test('a medicine is repeated with its dose in 4 taps from Today', async () => {
	const page = await preview.openApp({ diary: { sample: 'treatment' } });

	for (const name of [/^Add$/, 'Medicine', 'Ondansetron, Last', 'Save']) {
		await tapButton(page, name);
	}

	expect(await getControl(page, 'button', /^Ondansetron, 19/).getAttribute('aria-label')).toMatch(
		/^Ondansetron, 19:0\d, 8 mg$/,
	);
	expect(page.errors).toEqual([]);
});

test('edge case Day parsed as UTC: in Los Angeles, tapping the 28th opens the 28th', async () => {
	const note = buildNote({ text: 'Late note', recordedAt: Date.parse('2026-12-28T23:30-08:00') });
	const page = await preview.openApp({
		path: '/diary',
		diary: { entries: [note] },
		timezoneId: 'America/Los_Angeles',
	});
	await tapButton(page, 'Previous month');

	await page.getByText('28', { exact: true }).click();
	await waitForText(page, 'Late note');

	expect(await getSelectedDayLabel(page)).toBe('Monday 28 December 2026, 1 entry, selected');
});

test('edge case Travel: a note from a Los Angeles evening is edited in Tokyo', async () => {
	const note = buildNote({ text: 'Packing', recordedAt: Date.parse('2027-01-10T20:00-08:00') });
	const page = await preview.openApp({ diary: { entries: [note] }, timezoneId: 'Asia/Tokyo' });
	await openTab(page, 'Diary');
	await tapButton(page, 'Monday 11 January');

	await tapButton(page, 'Note, 13:00, Packing');
	await typeText(page, 'Your note', 'Landed');
	await tapButton(page, 'Save');
	await getControl(page, 'button', 'Note, 13:00, Landed').waitFor();

	expect(await getSelectedDayLabel(page)).toBe('Monday 11 January, 1 entry, selected');
});

test('edge case Large text: at 320 pt and 200% a calendar week is on screen and 44 pt a day', async () => {
	const page = await preview.openApp({
		path: '/diary?day=2026-12-28',
		diary: { sample: 'treatment' },
		viewport: { width: 320, height: 568 },
		textScale: 2,
	});

	const monday = await getControl(page, 'button', 'Monday 21 December').boundingBox();
	const sunday = await getControl(page, 'button', 'Sunday 27 December').boundingBox();

	expect(monday).toMatchObject({ x: 6, width: 44 });
	expect(sunday).toMatchObject({ x: 270, y: monday.y, width: 44 });
});
