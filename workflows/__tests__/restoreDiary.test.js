import { countOutbox } from '@/db/outbox';
import { createTestServices } from '@/test/fakes/services';
import { VERSION_1_PROFILE } from '@/test/fixtures/version1';
import {
	buildComplaint,
	buildNote,
	buildWellbeing,
	createDiary,
	readAllEntries,
} from '@/test/support/diary';
import { buildNotes, createLinkedDiary } from '@/test/support/linkedDiary';
import {
	EXPORT_FIXTURE_TEXT,
	exportText,
	readExportText,
	restoreText,
} from '@/test/support/ownData';
import { deleteEntry } from '@/workflows/deleteEntry';
import { previewRestore, recoverDiary, restoreDiary } from '@/workflows/restoreDiary';
import { saveEntries } from '@/workflows/saveEntries';
import { loadSettings } from '@/workflows/settings';
import { syncEntries } from '@/workflows/syncEntries';
import { loadUnacknowledgedComplaints } from '@/workflows/warnings';

const NOTE = buildNote({ id: 'note-0', text: 'First version' });

async function exportEntries(entries) {
	return exportText(await createDiary({ entries }));
}

async function exportEditedNote() {
	const services = await createDiary({ entries: [NOTE] });
	await saveEntries(services, [{ ...NOTE, text: 'Second version' }]);
	return exportText(services);
}

async function readState(services) {
	return {
		entries: await readAllEntries(services),
		settings: await loadSettings(services),
		outbox: await services.database.read(countOutbox),
	};
}

async function restoreIntoProfile(profile) {
	const services = await createDiary({ settings: { profile } });
	await restoreText(services, EXPORT_FIXTURE_TEXT);
	return (await loadSettings(services)).profile;
}

describe('entries', () => {
	test('edge case Zero: score 0 and grade 0 are restored as 0', async () => {
		const services = await createDiary();
		const text = await exportEntries([buildWellbeing({ score: 0 }), buildComplaint({ grade: 0 })]);

		await restoreText(services, text);

		expect(await readAllEntries(services)).toMatchObject([{ grade: 0 }, { score: 0 }]);
	});

	test('edge case Equal timestamps: three complaints of one instant, restored twice, are three', async () => {
		const services = await createDiary();
		const text = await exportEntries([buildComplaint(), buildComplaint(), buildComplaint()]);

		await restoreText(services, text);
		await restoreText(services, text);

		expect(await readAllEntries(services)).toHaveLength(3);
	});

	test('an old export does not overwrite a newer edit', async () => {
		const services = await createDiary({ entries: [NOTE] });
		const text = await exportText(services);
		await saveEntries(services, [{ ...NOTE, text: 'Second version' }]);

		await restoreText(services, text);

		expect(await readAllEntries(services)).toMatchObject([{ text: 'Second version' }]);
	});

	test('a newer version replaces a local entry, which stays local', async () => {
		const services = await createDiary({ entries: [NOTE] });

		await restoreText(services, await exportEditedNote());

		expect(await readAllEntries(services)).toMatchObject([
			{ text: 'Second version', syncState: 'local' },
		]);
	});

	test('a severe complaint raises no Warning', async () => {
		const services = await createDiary();

		await restoreText(services, await exportEntries([buildComplaint({ grade: 4 })]));

		expect(await loadUnacknowledgedComplaints(services)).toEqual([]);
	});

	test('a failure in the third chunk leaves the diary as it was', async () => {
		const services = await createLinkedDiary({ entries: buildNotes(2) });
		await deleteEntry(services, 'note-1');
		const diary = await readExportText(await exportEntries(buildNotes(2500)));
		const stateBefore = await readState(services);
		function onProgress({ doneCount }) {
			services.databaseStore.shouldFail = (sql) => doneCount === 2000 && sql.includes('INSERT');
		}

		const restoring = restoreDiary(services, {
			diary: { ...diary, profile: VERSION_1_PROFILE },
			onProgress,
		});

		await expect(restoring).rejects.toThrow('Injected failure');
		expect(await readState(services)).toEqual(stateBefore);
	});
});

describe('while linked', () => {
	test('an added entry is local, and no request is made', async () => {
		const services = await createLinkedDiary();

		await restoreText(services, await exportEntries([NOTE]));

		expect(await readAllEntries(services)).toMatchObject([{ syncState: 'local' }]);
		expect(services.centre.calls).toEqual([]);
	});

	test('a replaced entry that was synced becomes pending', async () => {
		const services = await createLinkedDiary({ entries: [NOTE] });
		await syncEntries(services);

		await restoreText(services, await exportEditedNote());

		expect(await readAllEntries(services)).toMatchObject([{ syncState: 'pending' }]);
	});

	test('an unchanged entry stays synced', async () => {
		const services = await createLinkedDiary({ entries: [NOTE] });
		await syncEntries(services);

		await restoreText(services, await exportText(services));

		expect(await readAllEntries(services)).toMatchObject([{ syncState: 'synced' }]);
	});

	test('a re-added entry is local and loses its tombstone', async () => {
		const services = await createLinkedDiary({ entries: [NOTE] });
		const text = await exportText(services);
		await deleteEntry(services, NOTE.id);

		await restoreText(services, text);

		expect(await readState(services)).toMatchObject({
			entries: [{ id: 'note-0', syncState: 'local' }],
			outbox: { deletionCount: 0 },
		});
	});

	test('the preview counts each action and writes nothing', async () => {
		const source = await createDiary({ entries: buildNotes(10) });
		await saveEntries(source, buildNotes(2));
		const services = await createLinkedDiary({ entries: buildNotes(6) });
		await deleteEntry(services, 'note-5');
		const stateBefore = await readState(services);

		const diary = await readExportText(await exportText(source));
		const { entryCounts } = await previewRestore(services, { diary });

		expect(entryCounts).toEqual({ added: 4, readded: 1, replaced: 2, kept: 3 });
		expect(await readState(services)).toEqual(stateBefore);
	});
});

describe('the profile', () => {
	test('a fresh install takes all of it, and the time of the export', async () => {
		const services = createTestServices();
		services.clock.setNow('2027-03-01T12:00Z');

		await restoreText(services, EXPORT_FIXTURE_TEXT);

		expect(await loadSettings(services)).toMatchObject({
			profile: VERSION_1_PROFILE,
			lastExportAt: Date.parse('2027-01-11T19:04Z'),
			isOnboarded: false,
		});
	});

	test('a diary in use keeps its name and settings', async () => {
		expect(await restoreIntoProfile({ displayName: 'Zoë Smith' })).toMatchObject({
			displayName: 'Zoë Smith',
			reminderTime: '19:00',
			reminderOn: false,
			emergencyNumber: '999',
			temperatureUnit: 'C',
			appearance: 'system',
		});
	});

	test.each([
		['the same number, written differently', { label: 'Ward', phone: '(020) 7946-0999' }],
		['the same label and a corrected number', { label: 'chemo hotline', phone: '020 7946 0111' }],
	])('a contact with %s is not added', async (_title, contact) => {
		const profile = await restoreIntoProfile({ emergencyContacts: [contact] });

		expect(profile.emergencyContacts).toEqual([contact]);
	});

	test('a new contact goes after the stored ones', async () => {
		const profile = await restoreIntoProfile({
			emergencyContacts: [{ label: 'GP', phone: '111' }],
		});

		expect(profile.emergencyContacts.map(({ label }) => label)).toEqual(['GP', 'Chemo hotline']);
	});

	test.each([
		['a fresh install', async () => createTestServices()],
		['a diary in use', createDiary],
	])('a second restore into %s changes nothing', async (_title, createServices) => {
		const services = await createServices();
		await restoreText(services, EXPORT_FIXTURE_TEXT);
		const stateBefore = await readState(services);

		await restoreText(services, EXPORT_FIXTURE_TEXT);

		expect(await readState(services)).toEqual(stateBefore);
	});
});

test('recoverDiary does not quarantine a database that opens after all', async () => {
	const services = await createDiary({ entries: [NOTE] });

	await recoverDiary(services, { diary: await readExportText(EXPORT_FIXTURE_TEXT) });

	expect(services.databaseStore.quarantinedDatabases).toEqual([]);
	expect(await readAllEntries(services)).toHaveLength(7);
});
