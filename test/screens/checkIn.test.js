import { launchApp, screen, tapButton, tapRadio, typeText } from '@/test/support/app';
import { createDiary, readAllEntries } from '@/test/support/diary';

async function openCheckIn(now) {
	const services = await createDiary();
	if (now) {
		services.clock.setNow(now);
	}
	await launchApp(services, '/check-in');
	return services;
}

test('two severe grades share one Warning', async () => {
	await openCheckIn();

	await tapRadio(/^Nausea 3/);
	await tapRadio(/^Pain 3/);
	await tapButton('Save check-in');

	expect(screen.getAllByText(/Nobody has been alerted/)).toHaveLength(1);
	expect(screen.getAllByText('Grade 3 · Today, 19:04')).toHaveLength(2);
});

test('answers survive adding another complaint', async () => {
	const services = await openCheckIn();
	await tapRadio(/^Nausea 1/);

	await tapButton('Another complaint');
	await tapButton('Headache, Pain in the head');
	await tapRadio(/^1, Mild/);
	await tapButton('Save check-in');

	expect(await readAllEntries(services)).toMatchObject([
		{ symptomCode: 'headache', grade: 1 },
		{ symptomCode: 'nausea', grade: 1 },
	]);
});

test('a fever temperature without a grade stops the save and advises a call', async () => {
	const services = await openCheckIn();
	await tapRadio(/^Well-being 5/);
	await tapButton('Another complaint');
	await tapButton('Fever, High temperature');
	await typeText(/^Temperature/, '38,6');

	await tapButton('Save check-in');

	expect(screen.getByText('Do not wait to call')).toBeOnTheScreen();
	expect(await readAllEntries(services)).toEqual([]);
});

test('a row shows its red flag once it is graded above 0', async () => {
	await openCheckIn();

	await tapRadio(/^Fatigue 1/);

	expect(screen.getByText(/^Call your team now if .*immunotherapy/)).toBeOnTheScreen();
});

test('a check-in that was left open saves the time of the tap on Save', async () => {
	const services = await openCheckIn();
	services.clock.setNow('2027-01-12T20:00:00Z');

	await tapRadio(/^Nausea 1/);
	await tapButton('Save check-in');

	expect(await readAllEntries(services)).toMatchObject([
		{ recordedAt: Date.parse('2027-01-12T20:00:00Z') },
	]);
});

test('after midnight the check-in can be recorded for yesterday', async () => {
	const services = await openCheckIn('2027-01-12T01:20:00Z');

	await tapButton('Record for yesterday');
	await tapRadio(/^Well-being 5/);
	await tapButton('Save check-in');

	expect(await readAllEntries(services)).toMatchObject([
		{ recordedAt: Date.parse('2027-01-11T23:59:00Z') },
	]);
});
