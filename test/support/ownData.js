import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createFakePickedFile } from '@/test/fakes/files';
import { exportDiary } from '@/workflows/exportDiary';
import { readExportFile } from '@/workflows/readExportFile';
import { restoreDiary } from '@/workflows/restoreDiary';

export const FIXTURE_DIRECTORY = path.resolve('test/fixtures');

/** Six entries, one contact and a name. */
export const EXPORT_FIXTURE_TEXT = readFileSync(
	path.join(FIXTURE_DIRECTORY, 'export-v1.json'),
	'utf8',
);

/** Returns the text of the fixture after `editDocument` has changed its parsed form in place. */
export function editExportFixture(editDocument) {
	const document = JSON.parse(EXPORT_FIXTURE_TEXT);
	editDocument(document);
	return JSON.stringify(document);
}

/** Exports the diary and returns the text of the shared file. */
export async function exportText(services) {
	await exportDiary(services);
	return services.files.sharedFiles.at(-1).text;
}

export function readExportText(text) {
	return readExportFile(createFakePickedFile({ name: 'diary.json', text }));
}

export async function restoreText(services, text) {
	return restoreDiary(services, { diary: await readExportText(text) });
}
