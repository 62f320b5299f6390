import { launchApp, restartApp, resumeApp, screen, tapButton } from '@/test/support/app';
import {
	buildComplaint,
	buildEvent,
	buildWellbeing,
	createDiary,
	getTimeDaysAgo,
	TEAM_CONTACT,
} from '@/test/support/diary';

async function openToday(diary) {
	const services = await createDiary(diary);
	await launchApp(services);
	return services;
}

test('once well-being is recorded, the card keeps only the week strip', async () => {
	await openToday({ entries: [buildWellbeing({ score: 0 })] });

	expect(screen.getByLabelText('Today: well-being 0 of 10')).toBeOnTheScreen();
	expect(screen.queryByText('Start check-in')).toBeNull();
});

test('Today shows the cycle day', async () => {
	const cycleStart = buildEvent({ type: 'therapy_cycle_start', occurredAt: getTimeDaysAgo(4) });

	await openToday({ entries: [cycleStart] });

	expect(screen.getByText('Cycle day 5')).toBeOnTheScreen();
});

test('edge case Midnight: Today shows the new day after a resume at 07:00', async () => {
	const services = await openToday({ entries: [buildWellbeing()] });

	services.clock.setNow('2027-01-12T07:00:00Z');
	await resumeApp();

	expect(screen.getByText('Tuesday 12 January')).toBeOnTheScreen();
	expect(screen.getByText(/^Nothing recorded today/)).toBeOnTheScreen();
});

test('the Add sheet names no date when it is opened from Today', async () => {
	await openToday();

	await tapButton('Add');

	expect(screen.getByText('What would you like to add?')).toBeOnTheScreen();
	expect(screen.queryByText(/^For /)).toBeNull();
});

test('a fall advises the emergency number after a blow to the head', async () => {
	await openToday({ entries: [buildEvent({ type: 'fall' })] });

	expect(screen.getByText(/emergency number if you hit your head/)).toBeOnTheScreen();
});

test('I have called hides the advice card, also after a restart', async () => {
	const services = await openToday({ entries: [buildComplaint({ grade: 3 })] });

	await tapButton('I have called');
	await restartApp(services);

	expect(screen.getByText('Today’s entries')).toBeOnTheScreen();
	expect(screen.queryByText('Have you called your team?')).toBeNull();
});

test('a complaint of grade 1 links to its topic', async () => {
	await openToday({ entries: [buildComplaint({ grade: 1 })] });

	await tapButton(/^Advice on nausea/);

	expect(screen.getByText('What helps')).toBeOnTheScreen();
});

test('Get help dials a contact', async () => {
	const { launcher } = await openToday({
		settings: { profile: { emergencyContacts: [TEAM_CONTACT] } },
	});

	await tapButton('Get help');
	await tapButton(/^Call Chemo hotline/);

	expect(launcher.openedUrls).toEqual(['tel:02079460999']);
});

test('a call that cannot start shows the number to dial', async () => {
	const { launcher } = await openToday();
	launcher.openUrl = () => Promise.reject(new Error('No dialler'));

	await tapButton('Get help');
	await tapButton(/^Call Emergency services/);

	expect(screen.getByText('The call did not start. Please dial 999.')).toBeOnTheScreen();
});

test('a failed read shows an error and never the empty state', async () => {
	const services = await createDiary();
	services.databaseStore.shouldFail = (sql) => sql.includes('FROM entries');

	await launchApp(services);

	expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
	expect(screen.queryByText('Nothing recorded yet')).toBeNull();
});
