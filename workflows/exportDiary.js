import { readSettings } from '@/db/settings';
import { countEntries, listEntryPage } from '@/db/transfer';
import {
	formatEntryBlock,
	formatExportFile,
	getExportFileName,
	MAX_EXPORT_BYTE_COUNT,
} from '@/lib/exportFile';
import { entrySchema } from '@/schemas/entry';

import { runInChunks } from './runInChunks';
import { updateSettings } from './settings';

export function loadEntryCount({ database }) {
	return database.read(countEntries);
}

/** Runs as one task of the database queue, so no save can fall between two pages. */
async function formatDiary(connection, { now, onProgress }) {
	const { profile } = await readSettings(connection);
	const entryCount = await countEntries(connection);
	const entryBlocks = [];
	let hasInvalidEntry = false;
	let afterId;

	await runInChunks({ totalCount: entryCount, onProgress }, async (startIndex, endIndex) => {
		const entries = await listEntryPage(connection, { afterId, limit: endIndex - startIndex });
		// A restore checks the same field schemas.
		hasInvalidEntry ||= entries.some((entry) => !entrySchema.safeParse(entry).success);
		entryBlocks.push(formatEntryBlock(entries));
		afterId = entries.at(-1).id;
	});
	return { text: formatExportFile({ profile, entryBlocks, now }), entryCount, hasInvalidEntry };
}

function getRefusalCode({ byteCount, hasInvalidEntry }) {
	if (byteCount > MAX_EXPORT_BYTE_COUNT) {
		return 'too-large';
	}
	return hasInvalidEntry ? 'invalid-value' : null;
}

/** Opens the share sheet for a result of `exportDiary`. */
export function shareExport({ files }, { uri }) {
	return files.shareFile(uri, 'application/json');
}

/**
 * Writes the diary to a temporary file, shares it, and records the time. Returns
 * `{ uri, fileName, entryCount, byteCount, refusalCode }`. If a restore would refuse the file,
 * `refusalCode` says why, and the file is neither shared nor recorded.
 */
export async function exportDiary(services, { onProgress } = {}) {
	const now = services.clock.getNow();
	const { text, entryCount, hasInvalidEntry } = await services.database.read((connection) =>
		formatDiary(connection, { now, onProgress }),
	);
	const fileName = getExportFileName(now);
	const byteCount = new TextEncoder().encode(text).length;
	const uri = await services.files.writeTemporaryFile(fileName, text);
	const refusalCode = getRefusalCode({ byteCount, hasInvalidEntry });

	if (!refusalCode) {
		await shareExport(services, { uri });
		await updateSettings(services, {
			lastExportAt: now.getTime(),
			isExportSuggestionDismissed: false,
		});
	}
	return { uri, fileName, entryCount, byteCount, refusalCode };
}
