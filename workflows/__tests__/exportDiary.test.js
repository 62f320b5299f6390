import { writeEntries } from '@/db/entries';
import { isExportSuggestionDue } from '@/lib/exportSuggestion';
import { LINK_CREDENTIAL } from '@/test/fakes/centre';
import { TEST_NOW } from '@/test/fakes/services';
import {
	buildComplaint,
	buildNote,
	buildWellbeing,
	createDiary,
	getTimeDaysAgo,
} from '@/test/support/diary';
import { buildNotes, createLinkedDiary } from '@/test/support/linkedDiary';
import { exportText, readExportText } from '@/test/support/ownData';
import { exportDiary } from '@/workflows/exportDiary';
import { loadSettings } from '@/workflows/settings';

async function exportEntries(entries) {
	return JSON.parse(await exportText(await createDiary({ entries }))).entries;
}

function storeEntries({ database }, drafts) {
	const entries = drafts.map((draft, index) => ({
		id: `entry-${index}`,
		updatedAt: 1,
		syncState: 'local',
		...draft,
	}));
	return database.write((connection) => writeEntries(connection, entries));
}

test('a complaint is exported with ISO times and its symptom name', async () => {
	expect(await exportEntries([buildComplaint({ id: 'a', grade: 2 })])).toEqual([
		{
			id: 'a',
			entryType: 'complaint',
			symptomCode: 'nausea',
			symptomName: 'Nausea',
			grade: 2,
			warned: false,
			recordedAt: '2027-01-11T19:04:00.000Z',
			updatedAt: '2027-01-11T19:04:00.000Z',
		},
	]);
});

test('edge case Zero: score 0 and grade 0 are exported as 0', async () => {
	const entries = await exportEntries([buildWellbeing({ score: 0 }), buildComplaint({ grade: 0 })]);

	expect(entries).toMatchObject([{ score: 0 }, { grade: 0 }]);
});

test('edge case Markup in text: a note is exported as it was typed', async () => {
	const entries = await exportEntries([buildNote({ text: `<img src=x> '); -- "}]` })]);

	expect(entries[0].text).toBe(`<img src=x> '); -- "}]`);
});

test('edge case Silent export failure: a failed write rejects, and nothing is shared or recorded', async () => {
	const services = await createDiary({ entries: [buildNote()] });
	services.files.writeTemporaryFile = () => Promise.reject(new Error('ENOSPC'));

	await expect(exportDiary(services)).rejects.toThrow('ENOSPC');

	expect(services.files.sharedFiles).toEqual([]);
	expect((await loadSettings(services)).lastExportAt).toBeNull();
});

test('2,500 entries of one instant are each exported once, with progress for each page', async () => {
	const services = await createDiary({ entries: buildNotes(2500) });
	const doneCounts = [];

	await exportDiary(services, { onProgress: ({ doneCount }) => doneCounts.push(doneCount) });

	const { entries } = JSON.parse(services.files.sharedFiles[0].text);
	expect(entries.map(({ id }) => id)).toEqual(buildNotes(2500).map(({ id }) => id));
	expect(doneCounts).toEqual([1000, 2000, 2500]);
});

test('an empty diary gives a file that can be restored', async () => {
	const diary = await readExportText(await exportText(await createDiary()));

	expect(diary.entries).toEqual([]);
});

test('the file holds neither the link credential nor the patientRef', async () => {
	const text = await exportText(await createLinkedDiary({ entries: [buildNote()] }));

	expect(text).not.toContain(LINK_CREDENTIAL.code);
	expect(text).not.toContain(LINK_CREDENTIAL.deviceSecret);
	expect(text).not.toContain('patient-1');
});

test('a file over 50 MB in UTF-8 is reported instead of shared', async () => {
	const services = await createDiary();
	await storeEntries(services, Array(8400).fill(buildNote({ text: '語'.repeat(2000) })));

	const { refusalCode } = await exportDiary(services);

	expect(refusalCode).toBe('too-large');
	expect(services.files.sharedFiles).toEqual([]);
	expect((await loadSettings(services)).lastExportAt).toBeNull();
});

test('a file with an entry that a restore would refuse is reported instead of shared', async () => {
	const services = await createDiary();
	await storeEntries(services, [buildComplaint({ symptomCode: 'retired', warned: false })]);

	const { refusalCode } = await exportDiary(services);

	expect(refusalCode).toBe('invalid-value');
	expect(services.files.sharedFiles).toEqual([]);
});

test('an export records its time and re-enables the suggestion', async () => {
	const services = await createDiary({ settings: { isExportSuggestionDismissed: true } });

	await exportDiary(services);

	expect(await loadSettings(services)).toMatchObject({
		lastExportAt: TEST_NOW.getTime(),
		isExportSuggestionDismissed: false,
	});
});

test.each([
	['a diary of 29 days', 29, null, false],
	['a diary of 30 days', 30, null, true],
	['an export 29 days ago', 90, getTimeDaysAgo(29), false],
	['an export 30 days ago', 90, getTimeDaysAgo(30), true],
])('isExportSuggestionDue for %s', (_title, ageInDays, lastExportAt, expected) => {
	const profile = { createdAt: getTimeDaysAgo(ageInDays) };

	expect(isExportSuggestionDue({ profile, lastExportAt }, TEST_NOW)).toBe(expected);
});
