import { adminFirestore } from '@/dev/emulators/admin';
import { registerCentre, revokePatient } from '@/functions/centres';
import { buildComplaint, buildNote, buildWellbeing } from '@/test/support/diary';
import { buildNotes } from '@/test/support/linkedDiary';
import { deleteEntry } from '@/workflows/deleteEntry';
import { loadToday } from '@/workflows/loadToday';
import { saveEntries } from '@/workflows/saveEntries';
import { loadSettings } from '@/workflows/settings';
import { syncEntries } from '@/workflows/syncEntries';
import { includeEarlierEntries, loadSyncStatus } from '@/workflows/syncStatus';
import { unlinkCentre } from '@/workflows/unlinkCentre';

import { closePhones, countSyncStates, createLinkedPhone, linkPhone } from './support/phone';
import {
	createCentreWithCode,
	expireCode,
	readDocuments,
	storeNewerVersion,
	TEST_CENTRE,
} from './support/server';

const NOW = Date.parse('2027-01-11T19:04:00Z');

afterEach(closePhones);

test('edge case Zero: a sync stores the documented format, with 0 as a value and absent fields omitted', async () => {
	const { phone, patientRef } = await createLinkedPhone();
	await saveEntries(phone, [
		buildWellbeing({ id: 'wellbeing', score: 0 }),
		buildComplaint({ id: 'complaint', symptomCode: 'fever', grade: 0, temperatureC: 38.4 }),
	]);

	const run = await syncEntries(phone);

	expect(run).toMatchObject({ result: 'ok', sent: 2 });
	expect(await readDocuments(patientRef)).toEqual({
		wellbeing: {
			type: 'wellbeing',
			updatedAt: NOW,
			deleted: false,
			fields: { score: 0, recordedAt: NOW },
		},
		complaint: {
			type: 'complaint',
			updatedAt: NOW,
			deleted: false,
			fields: { symptomCode: 'fever', grade: 0, temperatureC: 38.4, warned: true, recordedAt: NOW },
		},
	});
});

test('acceptance 10: after deleting an entry and syncing, the server no longer shows it', async () => {
	const { phone, patientRef } = await createLinkedPhone({ entries: buildNotes(1) });
	await syncEntries(phone);
	await deleteEntry(phone, 'note-0');

	await syncEntries(phone);

	expect(await readDocuments(patientRef)).toEqual({
		'note-0': { type: 'note', updatedAt: NOW + 2, deleted: true },
	});
});

test('no request is made without the tap', async () => {
	const { phone } = await createLinkedPhone({ entries: buildNotes(2) });

	await saveEntries(phone, [buildNote({ id: 'note-0', text: 'Edited' }), buildWellbeing()]);
	await deleteEntry(phone, 'note-1');
	await includeEarlierEntries(phone);
	await loadToday(phone);
	await loadSyncStatus(phone);

	expect(phone.proxy.requestNames).toEqual([]);
});

test('one refused entry among 500 stays pending and is listed', async () => {
	const { phone, patientRef } = await createLinkedPhone({ entries: buildNotes(500) });
	await storeNewerVersion(patientRef, 'note-137');

	const run = await syncEntries(phone);

	expect(run).toMatchObject({ result: 'partial', sent: 499, error: 'refused' });
	expect(await countSyncStates(phone)).toEqual({ synced: 499, pending: 1 });
	expect((await loadSyncStatus(phone)).refusedItems).toMatchObject([{ id: 'note-137' }]);
	expect(phone.proxy.countRequests('read')).toBe(1);
});

test('a link revoked before the sync sends nothing', async () => {
	const { phone, ...patient } = await createLinkedPhone({ entries: buildNotes(1) });
	await revokePatient(adminFirestore, patient);

	const run = await syncEntries(phone);

	expect(run).toMatchObject({ result: 'failed', error: 'revoked' });
	expect(phone.proxy.requestNames).toEqual(['issueLinkToken']);
});

test('a link revoked after sign-in is reported as revoked, not as refused entries', async () => {
	const { phone, ...patient } = await createLinkedPhone({ entries: buildNotes(20) });
	phone.proxy.chooseFault = async (name) => {
		if (name === 'commit') {
			await revokePatient(adminFirestore, patient);
		}
	};

	await syncEntries(phone);

	expect(await loadSyncStatus(phone)).toMatchObject({
		isRevoked: true,
		pendingCount: 20,
		refusedItems: [],
	});
	expect(phone.proxy.countRequests('commit')).toBe(1);
});

test('a sync works after the expiry of the code that made the link', async () => {
	const { phone, code } = await createLinkedPhone({ entries: buildNotes(1) });
	await expireCode(code);

	expect(await syncEntries(phone)).toMatchObject({ result: 'ok', sent: 1 });
});

test('a sync refreshes the contacts of the centre', async () => {
	const { phone, centreId } = await createLinkedPhone();
	const contacts = [{ label: 'New helpline', phone: '020 7946 0777' }];
	await registerCentre(adminFirestore, { ...TEST_CENTRE, id: centreId, contacts });

	await syncEntries(phone);

	expect((await loadSettings(phone)).centreLink.contacts).toEqual(contacts);
});

test('an edit after the clock was set back replaces the stored version', async () => {
	const { phone, patientRef } = await createLinkedPhone({ entries: buildNotes(1) });
	await syncEntries(phone);
	phone.clock.setNow('2026-01-01T00:00:00Z');
	await saveEntries(phone, [buildNote({ id: 'note-0', text: 'Edited' })]);

	await syncEntries(phone);

	expect((await readDocuments(patientRef))['note-0'].fields.text).toBe('Edited');
});

test('a second centre receives nothing from the first link', async () => {
	const { phone, patientRef } = await createLinkedPhone({ entries: buildNotes(3) });
	await syncEntries(phone);
	await saveEntries(phone, [buildNote({ id: 'note-0', text: 'Unsent edit' })]);
	await deleteEntry(phone, 'note-1');
	await unlinkCentre(phone);
	const secondCentre = await createCentreWithCode();
	await linkPhone(phone, secondCentre.code);
	await saveEntries(phone, [buildNote({ id: 'new' })]);

	await syncEntries(phone);

	expect(Object.keys(await readDocuments(secondCentre.patientRef))).toEqual(['new']);
	expect(Object.keys(await readDocuments(patientRef))).toEqual(['note-0', 'note-1', 'note-2']);
});

test('a second centre receives the earlier entries once they are included', async () => {
	const { phone } = await createLinkedPhone({ entries: buildNotes(2) });
	await syncEntries(phone);
	await unlinkCentre(phone);
	const { code, patientRef } = await createCentreWithCode();
	await linkPhone(phone, code);
	await includeEarlierEntries(phone);

	await syncEntries(phone);

	expect(Object.keys(await readDocuments(patientRef))).toEqual(['note-0', 'note-1']);
});
