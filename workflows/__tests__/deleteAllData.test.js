import { readSettings } from '@/db/settings';
import { buildNote, createDiary, readAllEntries } from '@/test/support/diary';
import { buildNotes, createLinkedDiary } from '@/test/support/linkedDiary';
import { deleteAllData, sendPendingDeletions } from '@/workflows/deleteAllData';
import { deleteEntry } from '@/workflows/deleteEntry';
import { exportDiary } from '@/workflows/exportDiary';

const NO_DATA = {
	entries: [],
	profile: null,
	centreLink: null,
	secretCount: 0,
	temporaryFileCount: 0,
	reminderCount: 0,
	quarantinedCount: 0,
};

async function addDeviceData(services) {
	await exportDiary(services);
	await services.notifier.schedule('20:00', { skipToday: false });
	services.databaseStore.quarantinedDatabases.push('earlier database');
}

async function readRemainingData(services) {
	const { profile, centreLink } = await services.database.read(readSettings);
	return {
		entries: await readAllEntries(services),
		profile,
		centreLink,
		secretCount: services.secureStore.items.size,
		temporaryFileCount: services.files.temporaryFiles.size,
		reminderCount: services.notifier.pendingDates.length,
		quarantinedCount: services.databaseStore.quarantinedDatabases.length,
	};
}

async function createDiaryWithTombstone() {
	const services = await createLinkedDiary({ entries: buildNotes(2) });
	await deleteEntry(services, 'note-0');
	return services;
}

test('a solo diary leaves no data, and makes no request', async () => {
	const services = await createDiary({ entries: [buildNote()] });
	await addDeviceData(services);

	await deleteAllData(services);

	expect(await readRemainingData(services)).toEqual(NO_DATA);
	expect(services.centre.calls).toEqual([]);
});

test('a linked diary leaves no data, revokes the link and signs out', async () => {
	const services = await createDiaryWithTombstone();
	await addDeviceData(services);

	await deleteAllData(services);

	expect(await readRemainingData(services)).toEqual(NO_DATA);
	expect(services.centre).toMatchObject({ calls: ['signIn', 'revokeLink'], isSignedIn: false });
});

test('a linked diary leaves no data while offline', async () => {
	const services = await createDiaryWithTombstone();
	await addDeviceData(services);
	services.network.isConnected = false;

	await deleteAllData(services);

	expect(await readRemainingData(services)).toEqual(NO_DATA);
});

test('a diary that could not be deleted keeps its reminders', async () => {
	const services = await createDiary();
	await addDeviceData(services);
	services.databaseStore.destroy = () => Promise.reject(new Error('EACCES'));

	await expect(deleteAllData(services)).rejects.toThrow('EACCES');

	expect(services.notifier.pendingDates).toHaveLength(60);
});

test('sendPendingDeletions sends the tombstones and no entry', async () => {
	const services = await createDiaryWithTombstone();

	await sendPendingDeletions(services);

	expect([...services.centre.items.values()]).toMatchObject([{ id: 'note-0', deleted: true }]);
});

test('sendPendingDeletions rejects with code offline without a connection', async () => {
	const services = await createDiaryWithTombstone();
	services.network.isConnected = false;

	await expect(sendPendingDeletions(services)).rejects.toMatchObject({ code: 'offline' });
});
