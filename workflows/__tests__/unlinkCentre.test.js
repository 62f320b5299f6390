import { buildNote, createDiary, readAllEntries } from '@/test/support/diary';
import { createLinkedDiary } from '@/test/support/linkedDiary';
import { deleteEntry } from '@/workflows/deleteEntry';
import { loadSettings } from '@/workflows/settings';
import { syncEntries } from '@/workflows/syncEntries';
import { loadSyncStatus } from '@/workflows/syncStatus';
import { releaseLink, unlinkCentre } from '@/workflows/unlinkCentre';

test('unlinkCentre keeps the entries as local and drops tombstones, runs and the link', async () => {
	const services = await createLinkedDiary({
		entries: [buildNote({ id: 'kept' }), buildNote({ id: 'deleted' })],
	});
	await syncEntries(services);
	await deleteEntry(services, 'deleted');

	await unlinkCentre(services);

	expect(await readAllEntries(services)).toMatchObject([{ id: 'kept', syncState: 'local' }]);
	expect(await loadSyncStatus(services)).toMatchObject({
		isSignedIn: false,
		pendingCount: 0,
		runs: [],
	});
	expect((await loadSettings(services)).centreLink).toBeNull();
});

test('unlinkCentre works offline, without a call', async () => {
	const services = await createLinkedDiary();
	services.network.isConnected = false;

	await unlinkCentre(services);

	expect((await loadSettings(services)).centreLink).toBeNull();
	expect(services.centre.calls).toEqual([]);
});

test('releaseLink waits for a running sync', async () => {
	const services = await createLinkedDiary({ entries: [buildNote()] });

	await Promise.all([syncEntries(services), releaseLink(services)]);

	expect(services.centre.calls).toEqual(['signIn', 'writeItems', 'signIn', 'revokeLink']);
});

test('releaseLink deletes the credential when revokeLink fails', async () => {
	const services = await createLinkedDiary();
	services.centre.errorCodes.revokeLink = 'timeout';

	await releaseLink(services);

	expect(services.secureStore.items.size).toBe(0);
	expect(services.centre.isSignedIn).toBe(false);
});

test('releaseLink deletes the credential in a build without a centre service', async () => {
	const services = await createLinkedDiary({ services: { centre: null } });

	await releaseLink(services);

	expect(services.secureStore.items.size).toBe(0);
});

test('releaseLink makes no call for a solo diary', async () => {
	const services = await createDiary();

	await releaseLink(services);

	expect(services.centre.calls).toEqual([]);
});
