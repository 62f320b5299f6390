import { tapButton } from '@/dev/pageActions';
import {
	buildComplaint,
	CENTRE_LINK,
	EMPTY_DIARY,
	LINKED_DIARY,
	NOW,
} from '@/dev/screenshots/diaries';

const HOUR_MS = 3_600_000;

const SYNC_RUNS = [
	{ startedAt: Date.parse('2027-01-02T19:06Z'), sent: 9 },
	{ startedAt: Date.parse('2027-01-06T20:31Z'), error: 'offline' },
	{ startedAt: Date.parse('2027-01-07T08:15Z'), sent: 12 },
];

const PENDING_ENTRIES = [
	buildComplaint('nausea', 1, { id: 'nausea', recordedAt: NOW - 4 * HOUR_MS }),
	{ entryType: 'medication', name: 'metoclopramide', dose: 10, unit: 'mg', takenAt: NOW - HOUR_MS },
	{ entryType: 'note', text: 'Ask about tingling in fingertips', recordedAt: NOW - 2 * HOUR_MS },
	{ entryType: 'wellbeing', score: 6, recordedAt: NOW },
].map((entry) => ({ ...entry, syncState: 'pending' }));

const OTHER_ENTRIES = [
	{ entryType: 'event', type: 'hospital_visit', text: 'Blood test', occurredAt: NOW - 9 * HOUR_MS },
	{
		id: 'local',
		entryType: 'wellbeing',
		score: 5,
		recordedAt: NOW - 11 * HOUR_MS,
		syncState: 'local',
	},
];

const PENDING_DIARY = {
	settings: { centreLink: CENTRE_LINK },
	entries: PENDING_ENTRIES,
	syncRuns: SYNC_RUNS,
};
const MIXED_DIARY = { ...PENDING_DIARY, entries: [...PENDING_ENTRIES, ...OTHER_ENTRIES] };
const LARGE_DIARY = { ...PENDING_DIARY, entries: Array(240).fill(PENDING_ENTRIES[2]) };

/** A scenario that taps "Sync now" while the centre has `centreFaults`. */
function tapSync(centreFaults = {}, diary = PENDING_DIARY) {
	return {
		diary,
		path: '/sync',
		faults: { centre: JSON.stringify(centreFaults) },
		act: (page) => tapButton(page, 'Sync now'),
	};
}

export const scenarios = [
	{ name: 'sync-today', diary: MIXED_DIARY, expectedText: '4 not sent yet' },
	{ name: 'sync-settings', diary: PENDING_DIARY, path: '/settings', expectedText: 'Signed in' },
	{
		name: 'sync-unlink',
		diary: PENDING_DIARY,
		path: '/settings',
		act: (page) => tapButton(page, 'Unlink'),
		expectedText: '4 entries will not be sent',
	},
	{
		name: 'sync-local-entry',
		diary: MIXED_DIARY,
		path: '/wellbeing?id=local',
		expectedText: 'This entry is only on this phone',
	},
	{ name: 'sync-pending', diary: MIXED_DIARY, path: '/sync', expectedText: 'Include my earlier' },
	{ name: 'sync-empty', diary: LINKED_DIARY, path: '/sync', expectedText: 'New entries wait here' },
	{ name: 'sync-unlinked', diary: EMPTY_DIARY, path: '/sync', expectedText: 'No centre linked' },
	{
		name: 'sync-error',
		diary: PENDING_DIARY,
		path: '/sync',
		faults: { failSql: 'AS startedAt' },
		expectedText: 'This could not be loaded',
	},
	{ name: 'sync-progress', ...tapSync({ stallAfter: 6 }, LARGE_DIARY), expectedText: '100 of 240' },
	{ name: 'sync-ok', ...tapSync(), expectedText: '4 sent' },
	{ name: 'sync-refused', ...tapSync({ refusedIds: ['nausea'] }), expectedText: '3 sent, but not' },
	{
		name: 'sync-timeout',
		...tapSync({ errorCodes: { writeItems: 'timeout' } }),
		expectedText: 'Sync did not finish',
	},
	{
		name: 'sync-offline',
		...tapSync(),
		faults: { offline: 'true' },
		expectedText: 'Try again when you have Wi-Fi',
	},
	{ name: 'sync-revoked', ...tapSync({ isRevoked: true }), expectedText: 'Your link has ended' },
];
