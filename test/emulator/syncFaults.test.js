import { setTimeout as sleep } from 'node:timers/promises';

import { createDatabase } from '@/db/database';
import { buildNote } from '@/test/support/diary';
import { buildNotes } from '@/test/support/linkedDiary';
import { deleteEntry } from '@/workflows/deleteEntry';
import { saveEntries } from '@/workflows/saveEntries';
import { syncEntries } from '@/workflows/syncEntries';
import { loadSyncStatus } from '@/workflows/syncStatus';

import { closePhones, countSyncStates, createLinkedPhone } from './support/phone';
import { readDocuments } from './support/server';

afterEach(closePhones);

async function countDocuments(patientRef) {
	return Object.keys(await readDocuments(patientRef)).length;
}

/** Runs `task` while the first commit is on its way to the server. */
function runDuringCommit({ proxy }, task) {
	proxy.chooseFault = async (name, index) => {
		if (name === 'commit' && index === 0) {
			await task();
		}
	};
}

describe.each([
	['cut-before', 0],
	['cut-during', 3],
	['cut-after', 3],
	['unavailable', 0],
])('a commit that meets the fault %s', (fault, expectedDocumentCount) => {
	test('leaves the entries pending until the next sync', async () => {
		const { phone, patientRef } = await createLinkedPhone({ entries: buildNotes(3) });
		phone.proxy.injectFault('commit', fault);

		expect(await syncEntries(phone)).toMatchObject({ result: 'failed', error: 'request-failed' });
		expect(await countSyncStates(phone)).toEqual({ pending: 3 });
		expect(await countDocuments(patientRef)).toBe(expectedDocumentCount);

		phone.proxy.reset();
		expect(await syncEntries(phone)).toMatchObject({ result: 'ok', sent: 3 });
		expect(await countDocuments(patientRef)).toBe(3);
	});
});

test('one cut commit of three gives a partial run', async () => {
	const { phone } = await createLinkedPhone({ entries: buildNotes(60) });
	phone.proxy.chooseFault = (name, index) => name === 'commit' && index === 1 && 'cut-before';

	const run = await syncEntries(phone);

	expect(run).toMatchObject({ result: 'partial', sent: 40, error: 'request-failed' });
	expect(await countSyncStates(phone)).toEqual({ synced: 40, pending: 20 });
});

test('a failed commit is not sent again when the connection returns', async () => {
	const { phone } = await createLinkedPhone({ entries: buildNotes(1) });
	phone.proxy.injectFault('commit', 'cut-before');
	await syncEntries(phone);

	phone.proxy.reset();
	// The full Firestore SDK resends about 1 s after it reconnects.
	await sleep(3000);

	expect(phone.proxy.requestNames).toEqual([]);
});

test('a failed commit writes no entry to the log', async () => {
	const { phone } = await createLinkedPhone({ entries: buildNotes(1) });
	phone.proxy.injectFault('commit', 'unavailable');
	const logWarning = jest.spyOn(console, 'warn');

	await syncEntries(phone);

	expect(logWarning).not.toHaveBeenCalled();
	logWarning.mockRestore();
});

test('no batch starts after a timeout', async () => {
	const { phone } = await createLinkedPhone({ entries: buildNotes(200) });
	phone.timeouts.requestMs = 2000;
	phone.proxy.injectFault('commit', 'stall');

	const run = await syncEntries(phone);

	expect(run).toMatchObject({ result: 'failed', error: 'timeout' });
	expect(phone.proxy.countRequests('commit')).toBe(4);
	expect(await countSyncStates(phone)).toEqual({ pending: 200 });
});

test('a timed-out commit that arrives late does not replace a newer version', async () => {
	const { phone, patientRef } = await createLinkedPhone({ entries: buildNotes(1) });
	const { requestMs } = phone.timeouts;
	phone.timeouts.requestMs = 1000;
	phone.proxy.injectFault('commit', 'stall');
	await syncEntries(phone);
	phone.timeouts.requestMs = requestMs;
	phone.proxy.reset();
	await saveEntries(phone, [buildNote({ id: 'note-0', text: 'Edited' })]);
	await syncEntries(phone);

	await phone.proxy.deliverStalledRequests();

	expect((await readDocuments(patientRef))['note-0'].fields.text).toBe('Edited');
});

test('an unreachable sign-in is not mistaken for a revoked link', async () => {
	const { phone } = await createLinkedPhone({ entries: buildNotes(1) });
	phone.proxy.injectFault('issueLinkToken', 'unavailable');

	const run = await syncEntries(phone);

	expect(run).toMatchObject({ result: 'failed', error: 'sign-in-failed' });
	expect((await loadSyncStatus(phone)).isRevoked).toBe(false);
});

test('edge case Edit during sync: an entry edited in flight stays pending, and the next sync sends the edit', async () => {
	const { phone, patientRef } = await createLinkedPhone({ entries: buildNotes(2) });
	runDuringCommit(phone, () => saveEntries(phone, [buildNote({ id: 'note-0', text: 'Edited' })]));

	await syncEntries(phone);
	expect(await countSyncStates(phone)).toEqual({ pending: 1, synced: 1 });
	expect((await readDocuments(patientRef))['note-0'].fields.text).toBe('Ask about the tingling');

	await syncEntries(phone);
	expect((await readDocuments(patientRef))['note-0'].fields.text).toBe('Edited');
});

test('an entry deleted in flight leaves a tombstone, which the next sync sends', async () => {
	const { phone, patientRef } = await createLinkedPhone({ entries: buildNotes(1) });
	runDuringCommit(phone, () => deleteEntry(phone, 'note-0'));

	await syncEntries(phone);
	expect((await loadSyncStatus(phone)).deletionCount).toBe(1);

	await syncEntries(phone);
	expect((await readDocuments(patientRef))['note-0'].deleted).toBe(true);
});

test('a restart mid-sync keeps what was confirmed, and the next tap sends the rest', async () => {
	const { phone, patientRef } = await createLinkedPhone({ entries: buildNotes(40) });
	phone.proxy.chooseFault = (name, index) => name === 'commit' && index === 1 && 'stall';
	let interruptedSync;
	await new Promise((resolve) => {
		const onProgress = ({ doneCount }) => doneCount === 20 && resolve();
		interruptedSync = syncEntries(phone, { onProgress });
	});
	const restartedPhone = { ...phone, database: createDatabase(phone.databaseStore) };

	expect(await loadSyncStatus(restartedPhone)).toMatchObject({
		pendingCount: 20,
		runs: [{ result: 'partial', sent: 20, error: 'interrupted', finishedAt: null }],
	});
	expect(await syncEntries(restartedPhone)).toMatchObject({ result: 'ok', sent: 20 });
	expect(await countDocuments(patientRef)).toBe(40);

	closePhones();
	await interruptedSync;
});
