import {
	buildComplaint,
	buildNote,
	buildWellbeing,
	CENTRE_LINK,
	createDiary,
	readAllEntries,
} from '@/test/support/diary';

import { saveEntries } from '../saveEntries';
import { acknowledgeWarning, loadUnacknowledgedComplaints } from '../warnings';

async function editOnlyEntry(services, changes) {
	const [entry] = await readAllEntries(services);
	return saveEntries(services, [{ ...entry, ...changes }]);
}

test('a severe complaint is stored with warned true', async () => {
	const services = await createDiary();

	await saveEntries(services, [buildComplaint({ grade: 3 })]);

	expect(await readAllEntries(services)).toMatchObject([{ grade: 3, warned: true }]);
});

test('warned stays true after the grade is corrected', async () => {
	const services = await createDiary({ entries: [buildComplaint({ grade: 3 })] });

	await editOnlyEntry(services, { grade: 1 });

	expect(await readAllEntries(services)).toMatchObject([{ grade: 1, warned: true }]);
});

test('score 0 and grade 0 are stored as 0', async () => {
	const services = await createDiary();

	await saveEntries(services, [buildWellbeing({ score: 0 }), buildComplaint({ grade: 0 })]);

	expect(await readAllEntries(services)).toMatchObject([{ grade: 0 }, { score: 0 }]);
});

test('text with markup, SQL and a NUL character is stored unchanged', async () => {
	const text = "<img src=x> '); -- \u0000 end";
	const services = await createDiary({ entries: [buildNote({ text })] });

	expect(await readAllEntries(services)).toMatchObject([{ text }]);
});

test('one invalid draft saves none of the drafts', async () => {
	const services = await createDiary();

	await expect(
		saveEntries(services, [buildWellbeing(), buildComplaint({ grade: 5 })]),
	).rejects.toThrow('grade');

	expect(await readAllEntries(services)).toEqual([]);
});

test('a failure to store the unacknowledged warning rolls the entry back', async () => {
	const services = await createDiary();
	services.databaseStore.shouldFail = (sql) => sql.includes('INTO settings');

	await expect(saveEntries(services, [buildComplaint({ grade: 3 })])).rejects.toThrow();

	expect(await readAllEntries(services)).toEqual([]);
});

test('an edit raises updatedAt although the clock was set back', async () => {
	const services = await createDiary({ entries: [buildNote()] });
	services.clock.setNow('2026-06-01T12:00:00Z');

	const { entries } = await editOnlyEntry(services, { text: 'Changed' });

	expect(entries[0].updatedAt).toBe(Date.parse('2027-01-11T19:04:00.001Z'));
});

test.each([
	['local', null],
	['pending', CENTRE_LINK],
])('syncState is %s for centreLink %#', async (syncState, centreLink) => {
	const services = await createDiary({ entries: [buildNote()], settings: { centreLink } });

	expect(await readAllEntries(services)).toMatchObject([{ syncState }]);
});

test('a warning stays unacknowledged after the save', async () => {
	const services = await createDiary();

	await saveEntries(services, [buildComplaint({ grade: 3 }), buildWellbeing()]);

	expect(await loadUnacknowledgedComplaints(services)).toMatchObject([{ grade: 3 }]);
});

test('acknowledgeWarning clears the unacknowledged complaints', async () => {
	const services = await createDiary();
	await saveEntries(services, [buildComplaint({ grade: 3 })]);

	await acknowledgeWarning(services);

	expect(await loadUnacknowledgedComplaints(services)).toEqual([]);
});

test('editing only the text of a severe complaint raises no second warning', async () => {
	const services = await createDiary({ entries: [buildComplaint({ grade: 3 })] });

	const { warningEntries } = await editOnlyEntry(services, { text: 'After lunch' });

	expect(warningEntries).toEqual([]);
});
