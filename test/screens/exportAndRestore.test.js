import { CodedError } from '@/lib/errors';
import { createTestServices } from '@/test/fakes/services';
import { launchApp, pressSystemBack, restartApp, screen, tapButton } from '@/test/support/app';
import { buildNote, createDiary, getTimeDaysAgo, readAllEntries } from '@/test/support/diary';
import { editExportFixture, EXPORT_FIXTURE_TEXT } from '@/test/support/ownData';

async function chooseFile(services, text) {
	services.files.pickedFile = { name: 'linden-diary-2027-01-11.json', text };
	await tapButton(/^Choose a(nother)? file/);
}

async function openRestore(services, path) {
	await launchApp(services, path);
	await tapButton('Restore from an export');
	return services;
}

describe('export', () => {
	test('Settings shares the file, shows the time, and the next launch deletes the file', async () => {
		const services = await createDiary({ entries: [buildNote()] });
		await launchApp(services, '/settings');

		await tapButton('Export my data, No export yet');
		await tapButton('Export');
		await tapButton('Done');

		expect(services.files.sharedFiles).toMatchObject([
			{ uri: 'file:///cache/linden-diary-2027-01-11.json', mimeType: 'application/json' },
		]);
		expect(screen.getByText('Last prepared: Today, 19:04')).toBeOnTheScreen();
		expect(services.files.temporaryFiles.size).toBe(1);
		await restartApp(services);
		expect(services.files.temporaryFiles.size).toBe(0);
	});

	test('edge case Silent export failure: a failed write shows an error and shares nothing', async () => {
		const services = await createDiary();
		services.files.writeTemporaryFile = () => Promise.reject(new Error('ENOSPC'));
		await launchApp(services, '/export');

		await tapButton('Export');

		expect(screen.getByText('The export did not finish')).toBeOnTheScreen();
		expect(services.files.sharedFiles).toEqual([]);
	});

	test('Today suggests an export after 30 days, and not again once declined', async () => {
		const settings = { lastExportAt: getTimeDaysAgo(30) };
		const services = await createDiary({ entries: [buildNote()], settings });
		await launchApp(services);

		await tapButton('No, thank you');
		await restartApp(services);

		expect(screen.getByText('Ask about the tingling')).toBeOnTheScreen();
		expect(screen.queryByText('Keep a copy of your diary')).toBeNull();
	});
});

describe('restore', () => {
	test('Settings shows the counts first, and restores only on confirmation', async () => {
		const services = await openRestore(await createDiary(), '/settings');

		await chooseFile(services, EXPORT_FIXTURE_TEXT);
		expect(screen.getByText('6 entries to add')).toBeOnTheScreen();
		expect(await readAllEntries(services)).toEqual([]);
		await tapButton('Restore');

		expect(screen.getByText('6 entries added')).toBeOnTheScreen();
		expect(await readAllEntries(services)).toHaveLength(6);
	});

	test('Android back does not leave a restore in progress', async () => {
		const services = await openRestore(await createDiary(), '/settings');
		await chooseFile(services, EXPORT_FIXTURE_TEXT);
		services.database.read(() => new Promise(() => {}));

		await tapButton('Restore');
		await pressSystemBack();

		expect(screen.getByText('Restoring your diary')).toBeOnTheScreen();
	});

	test('a failed restore says so, and Retry completes it', async () => {
		const services = await openRestore(await createDiary(), '/settings');
		await chooseFile(services, EXPORT_FIXTURE_TEXT);
		services.databaseStore.shouldFail = (sql) => sql.includes('INTO entries');

		await tapButton('Restore');
		expect(screen.getByText('The restore did not finish')).toBeOnTheScreen();
		services.databaseStore.shouldFail = () => false;
		await tapButton('Retry');

		expect(screen.getByText('6 entries added')).toBeOnTheScreen();
	});

	test('edge case Bad restore: an empty file and one invalid entry are named, and change nothing', async () => {
		const services = await openRestore(await createDiary(), '/settings');

		await chooseFile(services, '');
		expect(screen.getByText('This file is empty')).toBeOnTheScreen();
		await chooseFile(
			services,
			editExportFixture(({ entries }) => (entries[4].score = 11)),
		);

		expect(screen.getByText(/^Entry 5 has “11” as its “score”/)).toBeOnTheScreen();
		expect(await readAllEntries(services)).toEqual([]);
	});

	test('Welcome continues to Reminder setup, with the restored time', async () => {
		const services = await openRestore(createTestServices());

		await chooseFile(services, EXPORT_FIXTURE_TEXT);
		await tapButton('Restore');
		await tapButton('Continue');

		expect(screen.getByText('An evening reminder')).toBeOnTheScreen();
		expect(screen.getByText('20:30')).toBeOnTheScreen();
	});
});

describe('restore from DatabaseErrorScreen', () => {
	function openRecovery() {
		const services = createTestServices();
		services.databaseStore.openError = new CodedError('database-key-missing', 'No key');
		return openRestore(services);
	}

	test('a refused file and a cancelled preview quarantine nothing', async () => {
		const services = await openRecovery();

		await chooseFile(services, '');
		await chooseFile(services, EXPORT_FIXTURE_TEXT);
		await tapButton('Cancel');

		expect(screen.getByText('This phone cannot unlock your diary')).toBeOnTheScreen();
		expect(services.databaseStore.quarantinedDatabases).toHaveLength(0);
	});

	test('confirming quarantines the old file, shows the result and opens Today', async () => {
		const services = await openRecovery();

		await chooseFile(services, EXPORT_FIXTURE_TEXT);
		await tapButton('Restore');
		expect(screen.getByText('6 entries added')).toBeOnTheScreen();
		await tapButton('Continue');

		expect(screen.getByRole('button', { name: 'Get help' })).toBeOnTheScreen();
		expect(services.databaseStore.quarantinedDatabases).toHaveLength(1);
	});
});
