import { MAX_EXPORT_BYTE_COUNT } from '@/lib/exportFile';
import { ExportFileError, parseExportedEntry, parseExportHeader } from '@/schemas/exportFile';

import { runInChunks } from './runInChunks';

async function readText(file) {
	if (file.byteCount > MAX_EXPORT_BYTE_COUNT) {
		throw new ExportFileError('too-large', { byteCount: file.byteCount });
	}
	try {
		return await file.readText();
	} catch (error) {
		throw new ExportFileError('unreadable', { cause: error.message });
	}
}

/** Of two entries with one `id`, the higher `updatedAt` wins. A tie must be an exact copy. */
function addEntry(entriesById, entry, entryNumber) {
	const earlierEntry = entriesById.get(entry.id);
	if (!earlierEntry || entry.updatedAt > earlierEntry.updatedAt) {
		entriesById.set(entry.id, entry);
	} else if (
		entry.updatedAt === earlierEntry.updatedAt &&
		// Parsing has put the keys of both in schema order.
		JSON.stringify(entry) !== JSON.stringify(earlierEntry)
	) {
		throw new ExportFileError('conflicting-id', { entryNumber });
	}
}

/**
 * Validates all of `file`, a result of `files.pickFile`, without touching the database. Returns
 * `{ fileName, exportedAt, profile, entries }`, or rejects with an `ExportFileError`.
 */
export async function readExportFile(file, { onProgress } = {}) {
	const { exportedAt, profile, entries } = parseExportHeader(await readText(file));
	const entriesById = new Map();
	await runInChunks({ totalCount: entries.length, onProgress }, (startIndex, endIndex) => {
		for (let index = startIndex; index < endIndex; index += 1) {
			addEntry(entriesById, parseExportedEntry(entries[index], index + 1), index + 1);
		}
	});
	return { fileName: file.name, exportedAt, profile, entries: [...entriesById.values()] };
}
