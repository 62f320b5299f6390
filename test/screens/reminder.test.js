import { createTestServices } from '@/test/fakes/services';
import {
	advanceTime,
	launchApp,
	restartApp,
	resumeApp,
	screen,
	tapButton,
	tapControl,
	tapRadio,
	typeText,
} from '@/test/support/app';
import { buildWellbeing, createDiary } from '@/test/support/diary';
import { loadSettings } from '@/workflows/settings';

const TONIGHT = new Date('2027-01-11T20:00:00Z');
const TOMORROW_NIGHT = new Date('2027-01-12T20:00:00Z');

async function launchWithReminder({ entries, path } = {}) {
	const services = await createDiary({
		entries,
		settings: { profile: { reminderOn: true, reminderTime: '20:00' } },
	});
	services.notifier.permission = 'granted';
	await launchApp(services, path);
	return services;
}

async function denyDuringSetup() {
	const services = createTestServices();
	services.notifier.permissionAnswer = 'denied';
	await launchApp(services);
	await tapButton('Use on my own');
	await tapButton('Continue');
	return services;
}

test('acceptance 5: a reminder set for 20:00 with no entry today is due at 20:00', async () => {
	const services = createTestServices();
	await launchApp(services);

	await tapButton('Use on my own');
	await tapButton('Time, 19:00');
	await typeText('Choose a time', '2027-01-11T20:00:00Z');
	await tapButton('Continue');

	expect(services.notifier.pendingDates[0]).toEqual(TONIGHT);
});

test('acceptance 5: after well-being is recorded, no reminder is due that day', async () => {
	const { notifier } = await launchWithReminder({ path: '/check-in' });

	await tapRadio(/^Well-being 7/);
	await tapButton('Save check-in');

	expect(notifier.pendingDates[0]).toEqual(TOMORROW_NIGHT);
});

test('edge case Reminder after logging: deleting the well-being restores tonight and keeps tomorrow', async () => {
	const { notifier } = await launchWithReminder({ entries: [buildWellbeing()] });

	await tapButton(/^Well-being 7/);
	await tapButton('Delete entry');
	await tapButton('Delete');

	expect(notifier.pendingDates.slice(0, 2)).toEqual([TONIGHT, TOMORROW_NIGHT]);
});

test.each([
	['launch', restartApp],
	['resume', resumeApp],
])('edge case Lost reminders: a dropped schedule is rebuilt at %s', async (_name, returnToApp) => {
	const services = await launchWithReminder();
	services.notifier.pendingDates = [];

	await returnToApp(services);

	expect(services.notifier.pendingDates).toHaveLength(60);
});

test('switching the reminder off cancels it', async () => {
	const { notifier } = await launchWithReminder({ path: '/settings' });

	await tapControl('switch', 'Remind me');

	expect(notifier.pendingDates).toEqual([]);
});

test('a denied permission stores the reminder as off', async () => {
	const services = await denyDuringSetup();

	expect((await loadSettings(services)).profile.reminderOn).toBe(false);
});

test('after a denial, the banner on Today opens the system settings', async () => {
	const { launcher } = await denyDuringSetup();

	await tapButton(/^Reminders are off/);

	expect(launcher.settingsOpenCount).toBe(1);
});

test('allowing notifications in the system settings turns the blocked reminder on', async () => {
	const { notifier } = await denyDuringSetup();

	notifier.permission = 'granted';
	await resumeApp();
	await advanceTime();

	expect(notifier.pendingDates).toHaveLength(60);
});

test('a tap on the reminder opens the check-in from a cold start', async () => {
	const services = await createDiary();
	services.notifier.tapReminder();

	await launchApp(services);

	expect(await screen.findByRole('button', { name: 'Save check-in' })).toBeOnTheScreen();
});
