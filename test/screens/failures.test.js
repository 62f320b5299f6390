import { writeEntries } from '@/db/entries';
import { launchApp, screen, tapButton } from '@/test/support/app';
import { buildMedication, buildWellbeing, createDiary } from '@/test/support/diary';

async function launchWithUnreadableDatabase() {
	const services = await createDiary({ entries: [buildWellbeing()] });
	await services.database.close();
	services.databaseStore.openError = new Error('File is not a database');
	await launchApp(services);
	return services;
}

test('edge case Database failure: Retry opens the diary after a failed open', async () => {
	const { databaseStore } = await launchWithUnreadableDatabase();
	databaseStore.openError = null;

	await tapButton('Retry');

	expect(await screen.findByText('Well-being 7')).toBeOnTheScreen();
});

test('the database error screen dials the emergency number of the region', async () => {
	const { launcher } = await launchWithUnreadableDatabase();

	await tapButton('Call 999');

	expect(launcher.openedUrls).toEqual(['tel:999']);
});

test('Start a new diary quarantines the old file and opens Welcome', async () => {
	const { databaseStore } = await launchWithUnreadableDatabase();

	await tapButton('Start a new diary');
	await tapButton('Start new diary');

	expect(await screen.findByText('Welcome to Linden')).toBeOnTheScreen();
	expect(databaseStore.quarantinedDatabases).toHaveLength(1);
});

test('a screen that throws leaves the patient her own emergency number', async () => {
	const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
	const services = await createDiary({ settings: { profile: { emergencyNumber: '112' } } });
	const unrenderableEntry = buildMedication({
		id: '1',
		updatedAt: 1,
		syncState: 'local',
		name: null,
	});
	await services.database.write((connection) => writeEntries(connection, [unrenderableEntry]));

	await launchApp(services);

	expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Call 112' })).toBeOnTheScreen();
	consoleError.mockRestore();
});
