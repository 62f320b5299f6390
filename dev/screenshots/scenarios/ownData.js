import { readFileSync } from 'node:fs';

import { scrollToText, tapButton, waitForText } from '@/dev/pageActions';
import {
	buildComplaint,
	EMPTY_DIARY,
	LINKED_DIARY,
	NOW,
	TREATMENT_DIARY,
} from '@/dev/screenshots/diaries';

const FIXTURE = JSON.parse(readFileSync('test/fixtures/export-v1.json', 'utf8'));
const [, , FEVER_ENTRY, NAUSEA_ENTRY, WELLBEING_ENTRY] = FIXTURE.entries;

const DIARY_WITH_TOMBSTONE = {
	...LINKED_DIARY,
	entries: [
		buildComplaint('fever', 0, { id: FEVER_ENTRY.id, updatedAt: 1, recordedAt: 1 }),
		{ entryType: 'wellbeing', id: WELLBEING_ENTRY.id, score: 5, updatedAt: NOW, recordedAt: 1 },
		buildComplaint('nausea', 0, { id: NAUSEA_ENTRY.id }),
	],
};

async function chooseFile(page, changes) {
	const chooserPromise = page.waitForEvent('filechooser');
	await tapButton(page, 'Choose a file');
	const buffer = Buffer.from(
		typeof changes === 'string' ? changes : JSON.stringify({ ...FIXTURE, ...changes }),
	);
	const chooser = await chooserPromise;
	await chooser.setFiles({
		name: 'linden-diary-2027-01-11.json',
		mimeType: 'application/json',
		buffer,
	});
}

/** Deletes the nausea entry of `DIARY_WITH_TOMBSTONE`, then restarts the app at `path`. */
async function deleteNauseaEntry(page, path) {
	await tapButton(page, 'Delete');
	await waitForText(page, 'Cancel');
	await tapButton(page, /^Delete$/);
	await waitForText(page, /^Deleted$/);
	await page.goto(new URL(path, page.url()).href);
}

async function restoreFixture(page) {
	await chooseFile(page);
	await tapButton(page, /^Restore$/);
}

async function openSendOffer(page) {
	await deleteNauseaEntry(page, '/delete-all');
	await tapButton(page, 'Delete all data');
}

const EXPORT_PAGE = { diary: TREATMENT_DIARY, path: '/export' };
const RESTORE_PAGE = { diary: TREATMENT_DIARY, path: '/restore' };
const NAUSEA_FORM = { diary: DIARY_WITH_TOMBSTONE, path: `/complaint?id=${NAUSEA_ENTRY.id}` };
const KEY_MISSING = { faults: { open: 'database-key-missing' } };

const tapExport = (page) => tapButton(page, /^Export$/);

const exportScenarios = [
	{
		name: 'data-settings',
		diary: TREATMENT_DIARY,
		path: '/settings',
		act: (page) => scrollToText(page, 'Your data'),
		expectedText: 'No export yet',
	},
	{
		name: 'data-suggestion',
		diary: { ...TREATMENT_DIARY, settings: { lastExportAt: Date.UTC(2026, 11, 1) } },
		expectedText: 'Keep a copy of your diary',
	},
	{ name: 'export', ...EXPORT_PAGE, expectedText: 'With your own contacts' },
	{
		name: 'export-loading',
		...EXPORT_PAGE,
		faults: { stallSql: 'count(*) AS entryCount FROM entries' },
		expectedText: 'In the file',
	},
	{
		name: 'export-progress',
		...EXPORT_PAGE,
		diary: { sample: 2400 },
		faults: { stallSql: '(time, rowid) >' },
		act: tapExport,
		expectedText: '1,000 of 2,400 entries',
	},
	{ name: 'export-ready', ...EXPORT_PAGE, act: tapExport, expectedText: 'Your export is ready' },
	{
		name: 'export-failed',
		...EXPORT_PAGE,
		faults: { writeFile: 'true' },
		act: tapExport,
		expectedText: 'The export did not finish',
	},
	{
		name: 'export-unrestorable',
		...EXPORT_PAGE,
		diary: { entries: [{ entryType: 'wellbeing', score: 11, recordedAt: 1 }] },
		act: tapExport,
		expectedText: 'This export cannot be restored',
	},
];

const restoreScenarios = [
	{ name: 'restore', ...RESTORE_PAGE, expectedText: 'How it works' },
	{ name: 'restore-preview', ...RESTORE_PAGE, act: chooseFile, expectedText: '6 entries to add' },
	{
		name: 'restore-preview-linked',
		...NAUSEA_FORM,
		async act(page) {
			await deleteNauseaEntry(page, '/restore');
			await chooseFile(page);
		},
		expectedText: '1 entry to bring back',
	},
	{
		name: 'restore-nothing-new',
		...RESTORE_PAGE,
		act: (page) =>
			chooseFile(page, { entries: [], profile: { ...FIXTURE.profile, displayName: undefined } }),
		expectedText: 'Nothing to restore',
	},
	{
		name: 'restore-progress',
		...RESTORE_PAGE,
		faults: { stallSql: 'DELETE FROM deletions' },
		act: restoreFixture,
		expectedText: 'Restoring your diary',
	},
	{ name: 'restore-done', ...RESTORE_PAGE, act: restoreFixture, expectedText: '6 entries added' },
	{
		name: 'restore-done-welcome',
		async act(page) {
			await tapButton(page, 'Restore from an export');
			await chooseFile(page, { profile: { ...FIXTURE.profile, appearance: 'system' } });
			await tapButton(page, /^Restore$/);
		},
		expectedText: '6 entries added',
	},
	{
		name: 'restore-failed',
		...RESTORE_PAGE,
		faults: { failSql: 'DELETE FROM deletions' },
		act: restoreFixture,
		expectedText: 'The restore did not finish',
	},
	{
		name: 'restore-foreign',
		...RESTORE_PAGE,
		act: (page) => chooseFile(page, '%PDF-1.7'),
		expectedText: 'This is not a Linden export',
	},
	{
		name: 'restore-invalid-entry',
		...RESTORE_PAGE,
		act: (page) =>
			chooseFile(page, { entries: [{ ...FEVER_ENTRY, recordedAt: '2027-01-07T03:10:00' }] }),
		expectedText: 'with no time zone',
	},
	{ name: 'restore-key-missing', ...KEY_MISSING, expectedText: 'This phone cannot unlock' },
	{
		name: 'restore-recovery-preview',
		...KEY_MISSING,
		async act(page) {
			await tapButton(page, 'Restore from an export');
			await chooseFile(page);
		},
		expectedText: 'This starts a new diary',
	},
];

const deletionScenarios = [
	{ name: 'delete-all', diary: TREATMENT_DIARY, path: '/delete-all', expectedText: 'Keep a copy' },
	{
		name: 'delete-all-linked',
		diary: LINKED_DIARY,
		path: '/delete-all',
		expectedText: 'They stay at',
	},
	{
		name: 'delete-all-confirmation',
		diary: TREATMENT_DIARY,
		path: '/delete-all',
		act: (page) => tapButton(page, 'Delete all data'),
		expectedText: 'Delete your whole diary?',
	},
	{
		name: 'delete-all-offer',
		...NAUSEA_FORM,
		act: openSendOffer,
		expectedText: 'Send your deletions first?',
	},
	{
		name: 'delete-all-not-sent',
		...NAUSEA_FORM,
		async act(page) {
			await openSendOffer(page);
			await page.context().setOffline(true);
			await tapButton(page, 'Send, then delete');
			await tapButton(page, 'Delete everything');
		},
		expectedText: 'Your deletions were not sent',
	},
	{
		name: 'delete-all-done',
		diary: EMPTY_DIARY,
		path: '/delete-all',
		async act(page) {
			await tapButton(page, 'Delete all data');
			await tapButton(page, 'Delete everything');
		},
		expectedText: 'Welcome to Linden',
	},
];

export const scenarios = [...exportScenarios, ...restoreScenarios, ...deletionScenarios];
