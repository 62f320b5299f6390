import { launchApp, screen, tapButton, typeText } from '@/test/support/app';
import { buildNote, createDiary, getTimeDaysAgo } from '@/test/support/diary';

const MARKUP = "<img src=x> '); --";

async function openSearch(entries) {
	const services = await createDiary({ entries });
	await launchApp(services, '/diary');
	await tapButton('Search the diary');
	return services;
}

test('edge case Markup in text: a note shows its markup as text in the Diary', async () => {
	await launchApp(await createDiary({ entries: [buildNote({ text: MARKUP })] }), '/diary');

	expect(screen.getByText(MARKUP)).toBeOnTheScreen();
});

test('edge case Markup in text: a search for markup finds the note under its date', async () => {
	await openSearch([buildNote({ text: MARKUP, recordedAt: getTimeDaysAgo(14) }), buildNote()]);

	await typeText('Search your diary', MARKUP);

	expect(screen.getByText('1 match')).toBeOnTheScreen();
	expect(screen.getByText('Monday 28 December 2026')).toBeOnTheScreen();
	expect(screen.getByText(MARKUP)).toBeOnTheScreen();
});

test('a result that is shown as an excerpt opens with its whole text', async () => {
	const text = `${'word '.repeat(20)}Málaga`;
	await openSearch([buildNote({ text })]);
	await typeText('Search your diary', 'malaga');

	await tapButton('Note, 19:04, …word word word Málaga');

	expect(screen.getByLabelText('Your note')).toHaveDisplayValue(text);
});

test('"Show older matches" loads the matches beyond the newest 50', async () => {
	await openSearch(Array.from({ length: 51 }, () => buildNote()));
	await typeText('Search your diary', 'tingling');
	expect(screen.getByText('The newest 50 matches')).toBeOnTheScreen();

	await tapButton('Show older matches');

	expect(screen.getByText('51 matches')).toBeOnTheScreen();
});

test('edge case Years of data: a loading search never reads as no matches', async () => {
	const services = await openSearch([]);
	services.database.read(() => new Promise(() => {}));

	await typeText('Search your diary', 'tea');

	expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
	expect(screen.queryByText('No matches')).toBeNull();
});
