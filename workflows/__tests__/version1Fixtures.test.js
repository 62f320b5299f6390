import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readSettings } from '@/db/settings';
import { listSyncRuns } from '@/db/syncRuns';
import { createTestServices } from '@/test/fakes/services';
import { createSqliteStore } from '@/test/fakes/sqliteStore';
import { VERSION_1_ENTRIES, VERSION_1_PROFILE } from '@/test/fixtures/version1';
import { readAllEntries } from '@/test/support/diary';
import {
	EXPORT_FIXTURE_TEXT,
	exportText,
	FIXTURE_DIRECTORY,
	restoreText,
} from '@/test/support/ownData';

describe('the version 1 database', () => {
	let directory;
	let services;

	beforeEach(() => {
		directory = mkdtempSync(path.join(tmpdir(), 'linden-fixture-'));
		const filePath = path.join(directory, 'diary.db');
		copyFileSync(path.join(FIXTURE_DIRECTORY, 'diary-v1.db'), filePath);
		services = createTestServices({ databaseStore: createSqliteStore(filePath) });
	});

	afterEach(async () => {
		await services.database.close();
		rmSync(directory, { recursive: true });
	});

	test('opens with every entry and its syncState', async () => {
		const syncStates = ['pending', 'pending', 'pending', 'synced', 'synced', 'local'];

		expect(await readAllEntries(services)).toEqual(
			VERSION_1_ENTRIES.map((entry, index) => ({ ...entry, syncState: syncStates[index] })),
		);
	});

	test('opens with every setting', async () => {
		expect(await services.database.read(readSettings)).toMatchObject({
			profile: VERSION_1_PROFILE,
			isOnboarded: true,
			isReminderBlocked: true,
			dismissedAdviceKeys: ['00000000-0000-4000-8000-000000000003:fever:1:38.4::'],
			unacknowledgedEntryIds: ['00000000-0000-4000-8000-000000000003'],
			centreLink: {
				centreId: 'riverside',
				centreName: 'Riverside Cancer Centre',
				studyId: 'RCC-2027-04',
				patientRef: 'patient-1',
				linkedAt: Date.parse('2027-01-05T10:00Z'),
				status: 'linked',
				contacts: [{ label: '24-hour helpline', phone: '020 7946 0100' }],
			},
			lastExportAt: Date.parse('2027-01-11T19:04Z'),
			isExportSuggestionDismissed: false,
		});
	});

	test('opens with its tombstone', async () => {
		const tombstones = await services.database.read((connection) =>
			connection.getAllAsync('SELECT entry_id, entry_type, deleted_at FROM deletions'),
		);

		expect(tombstones).toEqual([
			{
				entry_id: '00000000-0000-4000-8000-000000000007',
				entry_type: 'note',
				deleted_at: Date.parse('2027-01-10T12:00Z'),
			},
		]);
	});

	test('opens with its sync run', async () => {
		expect(await services.database.read(listSyncRuns)).toEqual([
			{
				id: '00000000-0000-4000-8000-000000000008',
				startedAt: Date.parse('2027-01-07T10:00:00Z'),
				finishedAt: Date.parse('2027-01-07T10:00:02Z'),
				sent: 2,
				result: 'ok',
				error: null,
			},
		]);
	});

	test('exports as the version 1 export, byte for byte', async () => {
		expect(await exportText(services)).toBe(EXPORT_FIXTURE_TEXT);
	});
});

test('the version 1 export restores every entry and the profile', async () => {
	const services = createTestServices();

	await restoreText(services, EXPORT_FIXTURE_TEXT);

	expect(await readAllEntries(services)).toEqual(
		VERSION_1_ENTRIES.map((entry) => ({ ...entry, syncState: 'local' })),
	);
	expect((await services.database.read(readSettings)).profile).toEqual(VERSION_1_PROFILE);
});
