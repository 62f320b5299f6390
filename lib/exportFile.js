import { getDay } from './days';
import { TIME_FIELDS } from './entries';
import { getSymptom } from './symptoms';

// Writes the export file of docs/data-formats.md. schemas/exportFile.js reads it.

export const EXPORT_FORMAT = 'linden-diary';
export const EXPORT_VERSION = 1;
export const MAX_EXPORT_BYTE_COUNT = 50_000_000;

export function getExportFileName(now) {
	return `linden-diary-${getDay(now)}.json`;
}

function formatIsoTime(time) {
	return new Date(time).toISOString();
}

/** Returns `entry` as the file holds it: ISO times, a `symptomName`, and no `syncState`. */
function toExportedEntry({ id, entryType, updatedAt, syncState, ...fields }) {
	const timeField = TIME_FIELDS[entryType];
	return {
		entryType,
		symptomName: getSymptom(fields.symptomCode)?.name,
		...fields,
		[timeField]: formatIsoTime(fields[timeField]),
		id,
		updatedAt: formatIsoTime(updatedAt),
	};
}

/** Escapes U+FFFD, which a reader takes for a sign of a wrong text encoding. */
function formatJson(value, indentation) {
	return JSON.stringify(value, null, indentation).replace(/\uFFFD/g, '\\ufffd');
}

/** Returns one line for each of `entries`, as an item of `entryBlocks`. */
export function formatEntryBlock(entries) {
	return entries.map((entry) => `\n\t\t${formatJson(toExportedEntry(entry))}`).join(',');
}

/** Returns the text of the file. Only the header is indented, which keeps the file small. */
export function formatExportFile({ profile, entryBlocks, now }) {
	const header = {
		format: EXPORT_FORMAT,
		version: EXPORT_VERSION,
		exportedAt: formatIsoTime(now),
		profile: { ...profile, createdAt: formatIsoTime(profile.createdAt) },
	};
	const openHeader = formatJson(header, '\t').slice(0, -'\n}'.length);
	return `${openHeader},\n\t"entries": [${entryBlocks.join(',')}\n\t]\n}\n`;
}
