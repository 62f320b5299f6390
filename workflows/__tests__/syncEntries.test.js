import { buildNote, createDiary, readAllEntries } from '@/test/support/diary';
import { buildNotes, createLinkedDiary } from '@/test/support/linkedDiary';
import { deleteEntry } from '@/workflows/deleteEntry';
import { deleteCredential } from '@/workflows/linkCredential';
import { saveEntries } from '@/workflows/saveEntries';
import { syncEntries } from '@/workflows/syncEntries';
import { loadSyncStatus, withdrawItem } from '@/workflows/syncStatus';

async function readSyncStates(services) {
	return (await readAllEntries(services)).map(({ syncState }) => syncState);
}

test('syncEntries sends 1,001 entries in 51 requests and signs out', async () => {
	const services = await createLinkedDiary({ entries: buildNotes(1001) });

	const run = await syncEntries(services);

	expect(run).toMatchObject({ result: 'ok', sent: 1001, error: null });
	expect(services.centre.calls.filter((name) => name === 'writeItems')).toHaveLength(51);
	expect(services.centre.isSignedIn).toBe(false);
});

test('syncEntries reports progress from 0 to totalCount', async () => {
	const services = await createLinkedDiary({ entries: buildNotes(25) });
	const onProgress = jest.fn();

	await syncEntries(services, { onProgress });

	expect(onProgress.mock.calls.flat()).toEqual([
		{ doneCount: 0, totalCount: 25 },
		{ doneCount: 20, totalCount: 25 },
		{ doneCount: 25, totalCount: 25 },
	]);
});

test('syncEntries does not send what is saved after the tap', async () => {
	const services = await createLinkedDiary({ entries: buildNotes(2) });
	services.centre.beforeCall = async (name) => {
		if (name === 'signIn') {
			await saveEntries(services, [buildNote({ id: 'note-1' }), buildNote({ id: 'new' })]);
		}
	};

	await syncEntries(services);

	expect([...services.centre.items.keys()]).toEqual(['note-0']);
	expect(await loadSyncStatus(services)).toMatchObject({ pendingCount: 2 });
});

test('syncEntries with deletionsOnly sends no entry, even one queued by a failed run', async () => {
	const services = await createLinkedDiary({ entries: buildNotes(2) });
	services.network.isConnected = false;
	await syncEntries(services);
	services.network.isConnected = true;
	await deleteEntry(services, 'note-0');

	const run = await syncEntries(services, { deletionsOnly: true });

	expect(run).toMatchObject({ result: 'ok', sent: 1 });
	expect([...services.centre.items.values()]).toMatchObject([{ id: 'note-0', deleted: true }]);
});

test('syncEntries makes no call while offline', async () => {
	const services = await createLinkedDiary({ entries: buildNotes(1) });
	services.network.isConnected = false;

	const run = await syncEntries(services);

	expect(run).toMatchObject({ result: 'failed', sent: 0, error: 'offline' });
	expect(services.centre.calls).toEqual([]);
	expect(await readSyncStates(services)).toEqual(['pending']);
});

test('syncEntries reports a missing credential as a revoked link', async () => {
	const services = await createLinkedDiary();
	await deleteCredential(services);

	await syncEntries(services);

	expect(await loadSyncStatus(services)).toMatchObject({ isRevoked: true, isSignedIn: false });
});

test('syncEntries rejects for a solo diary', async () => {
	const services = await createDiary({ entries: buildNotes(1) });

	await expect(syncEntries(services)).rejects.toMatchObject({ code: 'not-linked' });
	expect(services.centre.calls).toEqual([]);
});

test('entries stay pending if the database cannot record the reply', async () => {
	const services = await createLinkedDiary({ entries: buildNotes(1) });
	services.databaseStore.shouldFail = (sql) => sql.includes("sync_state = 'synced'");

	await expect(syncEntries(services)).rejects.toThrow('Injected failure');

	expect(await loadSyncStatus(services)).toMatchObject({
		pendingCount: 1,
		runs: [{ result: 'failed', error: 'interrupted' }],
	});
});

test('withdrawItem makes a refused entry local and drops a refused tombstone', async () => {
	const services = await createLinkedDiary({ entries: buildNotes(2) });
	services.centre.refusedIds = new Set(['note-0', 'note-1']);
	await deleteEntry(services, 'note-0');
	await syncEntries(services);

	for (const item of (await loadSyncStatus(services)).refusedItems) {
		await withdrawItem(services, item);
	}

	expect(await readSyncStates(services)).toEqual(['local']);
	expect(await loadSyncStatus(services)).toMatchObject({ pendingCount: 0, refusedItems: [] });
});

test('editing a refused entry takes it off the refused list', async () => {
	const services = await createLinkedDiary({ entries: buildNotes(1) });
	services.centre.refusedIds.add('note-0');
	await syncEntries(services);

	await saveEntries(services, [buildNote({ id: 'note-0', text: 'Changed' })]);

	expect(await loadSyncStatus(services)).toMatchObject({ pendingCount: 1, refusedItems: [] });
});

test('only the latest 20 runs are kept', async () => {
	const services = await createLinkedDiary();

	for (let runIndex = 0; runIndex < 22; runIndex += 1) {
		await syncEntries(services);
	}

	expect((await loadSyncStatus(services)).runs).toHaveLength(20);
});
