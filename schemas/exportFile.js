import { datetimeRegex, z } from 'zod/v3';

import { TIME_FIELDS } from '@/lib/entries';
import { CodedError } from '@/lib/errors';
import { EXPORT_FORMAT, EXPORT_VERSION } from '@/lib/exportFile';

import { ENTRY_FIELD_SCHEMAS, idSchema, timeSchema } from './entry';
import { contactSchema, profileSchema } from './settings';

/** A file that cannot be restored. lib/restoreText.js words each `code` from its `details`. */
export class ExportFileError extends CodedError {
	constructor(code, details = {}) {
		super(code, `The export file was refused as ${code}: ${JSON.stringify(details)}`);
		this.details = details;
	}
}

// `z.string().datetime()` would compile its pattern again for every value.
const ZONED_TIME_PATTERN = datetimeRegex({ offset: true });
const LOCAL_TIME_PATTERN = datetimeRegex({ local: true });

/** RFC 3339 allows a space between the date and the time. */
function normalizeIsoTime(value) {
	return String(value).replace(' ', 'T');
}

/** Returns `NaN` for a time without an offset, because its time zone could only be guessed. */
function parseIsoTime(value) {
	const isoTime = normalizeIsoTime(value);
	return ZONED_TIME_PATTERN.test(isoTime) ? Date.parse(isoTime) : NaN;
}

/** Other tools write `null` or '' for a value that is absent. */
function omitEmptyFields(record) {
	const fields = {};
	for (const [field, value] of Object.entries(record ?? {})) {
		if (value !== null && value !== '') {
			fields[field] = value;
		}
	}
	return fields;
}

const isoTimeSchema = z.preprocess(parseIsoTime, timeSchema);

const exportedProfileSchema = profileSchema.extend({
	emergencyContacts: z.array(z.preprocess(omitEmptyFields, contactSchema)),
	createdAt: isoTimeSchema,
});

const headerSchema = z.object({
	version: z.literal(EXPORT_VERSION),
	exportedAt: isoTimeSchema,
	profile: z.preprocess(omitEmptyFields, exportedProfileSchema),
	entries: z.custom(Array.isArray),
});

/** Strict, so that a misspelt optional field is reported instead of dropped. */
const exportedEntrySchema = z.discriminatedUnion(
	'entryType',
	Object.entries(ENTRY_FIELD_SCHEMAS).map(([entryType, fieldSchema]) =>
		fieldSchema
			.extend({
				id: idSchema,
				entryType: z.literal(entryType),
				updatedAt: isoTimeSchema,
				[TIME_FIELDS[entryType]]: isoTimeSchema,
			})
			.strict(),
	),
);

function getIssueReason(issue, value) {
	if (issue.code === 'unrecognized_keys') {
		return 'unknown';
	}
	if ([undefined, null, ''].includes(value)) {
		return 'missing';
	}
	if (issue.received === 'nan') {
		return LOCAL_TIME_PATTERN.test(normalizeIsoTime(value)) ? 'no-offset' : 'not-a-time';
	}
	return issue.code === 'too_big' && issue.type === 'string' ? 'too-long' : 'invalid';
}

function parseOrRefuse(schema, input, details) {
	const { data, error } = schema.safeParse(input);
	if (!error) {
		return data;
	}
	const [issue] = error.issues;
	const path = issue.keys?.slice(0, 1) ?? issue.path;
	const value = path.reduce((parent, key) => parent?.[key], input);
	const reason = getIssueReason(issue, value);
	throw new ExportFileError('invalid-value', { ...details, field: path.join('.'), reason, value });
}

function parseJson(text) {
	// `trim` also removes a byte-order mark.
	const json = text.trim();
	if (json === '') {
		throw new ExportFileError('empty');
	}
	// UTF-16 or a legacy code page, decoded as UTF-8, leaves U+0000 or U+FFFD.
	if (/[\0\uFFFD]/.test(json) && json.replace(/\0/g, '').includes(EXPORT_FORMAT)) {
		throw new ExportFileError('encoding');
	}
	try {
		return JSON.parse(json);
	} catch {
		const isDamagedExport = json.startsWith('{') || json.includes(`"${EXPORT_FORMAT}"`);
		throw new ExportFileError(isDamagedExport ? 'damaged' : 'foreign');
	}
}

/** Returns `{ exportedAt, profile, entries }`. Each of `entries` still needs `parseExportedEntry`. */
export function parseExportHeader(text) {
	const document = parseJson(text);
	if (document?.format !== EXPORT_FORMAT) {
		throw new ExportFileError('foreign');
	}
	if (Number.isInteger(document.version) && document.version > EXPORT_VERSION) {
		throw new ExportFileError('newer', { version: document.version });
	}
	return parseOrRefuse(headerSchema, document);
}

/** Returns an entry without `syncState`. `entryNumber` is its position in the file, from 1. */
export function parseExportedEntry(exportedEntry, entryNumber) {
	const { symptomName, ...fields } = omitEmptyFields(exportedEntry);
	return parseOrRefuse(exportedEntrySchema, fields, { entryNumber });
}
