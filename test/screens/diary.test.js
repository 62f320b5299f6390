import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';

import {
	advanceTime,
	launchApp,
	openTab,
	resumeApp,
	screen,
	tapButton,
	typeText,
} from '@/test/support/app';
import {
	buildComplaint,
	buildEvent,
	buildNote,
	createDiary,
	getTimeDaysAgo,
	readAllEntries,
} from '@/test/support/diary';

async function openDiary(entries = [], path = '/diary') {
	const services = await createDiary({ entries });
	await launchApp(services, path);
	return services;
}

async function navigateTo(path) {
	act(() => router.navigate(path));
	await advanceTime();
}

function getButton(name) {
	return screen.getByRole('button', { name });
}

function getSelectedDayLabel() {
	return getButton(/, selected$/).props.accessibilityLabel;
}

test('acceptance 2: the Diary marks today after well-being is added', async () => {
	await openDiary([], '/');
	await tapButton('Add');
	await tapButton(/^Well-being/);
	await tapButton('Higher score');
	await tapButton('Save');

	await openTab('Diary');

	expect(getSelectedDayLabel()).toBe('Today, Monday 11 January, 1 entry, selected');
});

test('edge case Screen reader: a marked day has its weekday, date, entry count and selection', async () => {
	const recordedAt = getTimeDaysAgo(2);
	await openDiary([buildComplaint({ grade: 3, recordedAt }), buildNote({ recordedAt })]);

	await tapButton(/^Saturday 9 January/);

	expect(getSelectedDayLabel()).toBe('Saturday 9 January, 2 entries, warning, selected');
});

test('a day’s heading has its cycle day', async () => {
	const cycleStart = buildEvent({ type: 'therapy_cycle_start', occurredAt: getTimeDaysAgo(4) });
	await openDiary([cycleStart], '/diary?day=2027-01-09');

	expect(screen.getByText('Saturday 9 January · Cycle day 3')).toBeOnTheScreen();
});

test('future days and the next month are disabled', async () => {
	await openDiary();

	expect(getButton('Tuesday 12 January')).toBeDisabled();
	expect(getButton('Next month')).toBeDisabled();
});

test('"Go to today" returns from an earlier month', async () => {
	await openDiary();
	await tapButton('Previous month');
	expect(getSelectedDayLabel()).toBe('Friday 11 December 2026, no entries, selected');

	await tapButton('Go to today');

	expect(getSelectedDayLabel()).toBe('Today, Monday 11 January, no entries, selected');
});

test('Add records on the selected day, which stays selected', async () => {
	await openDiary([], '/diary?day=2027-01-09');

	await tapButton('Add');
	await tapButton(/^Note/);
	await typeText('Your note', 'Slept badly');
	await tapButton('Save');

	expect(getSelectedDayLabel()).toBe('Saturday 9 January, 1 entry, selected');
	expect(getButton('Note, 23:59, Slept badly')).toBeOnTheScreen();
});

test('a day beyond the 90-day limit says so and has no Add button', async () => {
	await openDiary([], '/diary?day=2026-10-12');

	expect(screen.getByText('You can add entries only to the last 90 days.')).toBeOnTheScreen();
	expect(screen.queryByRole('button', { name: 'Add' })).toBeNull();
});

test('a confirmed delete removes the entry and its mark', async () => {
	const services = await openDiary([buildNote()]);

	await tapButton(/^Note, /);
	await tapButton('Delete entry');
	await tapButton('Delete');

	expect(getSelectedDayLabel()).toBe('Today, Monday 11 January, no entries, selected');
	expect(await readAllEntries(services)).toEqual([]);
});

test('a second link to the same day opens it again', async () => {
	await openDiary([], '/');
	await navigateTo('/diary?day=2026-12-28');
	await tapButton('Previous month');
	await openTab('Today');

	await navigateTo('/diary?day=2026-12-28');

	expect(getSelectedDayLabel()).toBe('Monday 28 December 2026, no entries, selected');
});

test.each(['/diary', '/diary?day=2027-01-31'])(
	'edge case Midnight: %s shows the new day and month on resume',
	async (path) => {
		const services = await createDiary();
		services.clock.setNow('2027-01-31T23:50Z');
		await launchApp(services, path);

		services.clock.setNow('2027-02-01T07:00Z');
		await resumeApp();

		expect(getSelectedDayLabel()).toBe('Today, Monday 1 February, no entries, selected');
	},
);

test('edge case Years of data: a loading Diary never reads as empty', async () => {
	const services = await openDiary([], '/');
	services.database.read(() => new Promise(() => {}));

	await openTab('Diary');

	expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
	expect(screen.queryByText('Nothing recorded')).toBeNull();
	expect(getSelectedDayLabel()).toBe('Today, Monday 11 January, selected');
});

test('Retry loads the calendar and the day after a failed read', async () => {
	const services = await openDiary([buildNote()], '/');
	services.databaseStore.shouldFail = (sql) => sql.includes('entries');
	await openTab('Diary');
	services.databaseStore.shouldFail = () => false;

	await tapButton('Retry');

	expect(getSelectedDayLabel()).toBe('Today, Monday 11 January, 1 entry, selected');
	expect(getButton(/^Note, /)).toBeOnTheScreen();
});
