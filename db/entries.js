import { splitIntoChunks } from '@/lib/arrays';
import { getEntryFields, getEntryTime } from '@/lib/entries';
import { normalizeSearchText } from '@/lib/searchText';

const ROWS_PER_INSERT = 500;

/**
 * Returns the entries that `sqlClause` selects, such as 'WHERE time > ? LIMIT 5'. `sqlClause` is a
 * constant; every value goes in `parameters`.
 */
export async function selectEntries(connection, sqlClause, parameters = []) {
	const rows = await connection.getAllAsync(
		`SELECT id, entry_type, updated_at, sync_state, fields FROM entries ${sqlClause}`,
		parameters,
	);
	return rows.map((row) => ({
		id: row.id,
		entryType: row.entry_type,
		updatedAt: row.updated_at,
		syncState: row.sync_state,
		...JSON.parse(row.fields),
	}));
}

/** Returns the entries that exist among `ids`, oldest first. */
export function readEntriesByIds(connection, ids) {
	return selectEntries(
		connection,
		'WHERE id IN (SELECT value FROM json_each(?)) ORDER BY time, rowid',
		[JSON.stringify(ids)],
	);
}

/** Returns the entries in `[startTime, endTime)`, newest first, of one `entryType` if given. */
export function listEntries(
	connection,
	{ startTime, endTime = Number.MAX_SAFE_INTEGER, entryType },
) {
	const rangeClause = 'time >= ? AND time < ? ORDER BY time DESC, rowid DESC';
	return entryType
		? selectEntries(connection, `WHERE entry_type = ? AND ${rangeClause}`, [
				entryType,
				startTime,
				endTime,
			])
		: selectEntries(connection, `WHERE ${rangeClause}`, [startTime, endTime]);
}

/** Returns the latest entry of each medicine name since `startTime`, newest first. */
export function listLatestMedications(connection, { startTime }) {
	// With MAX(), SQLite takes the bare column `rowid` from the row that holds the maximum.
	return selectEntries(
		connection,
		`WHERE rowid IN (
			SELECT latest_rowid FROM (
				SELECT rowid AS latest_rowid, MAX(time) FROM entries
				WHERE entry_type = 'medication' AND time >= ? GROUP BY search_text
			)
		) ORDER BY time DESC, rowid DESC`,
		[startTime],
	);
}

/**
 * Returns `[{ rangeIndex, entryType, entryCount, complaints }]`, one item for each type that occurs
 * in each of `ranges` (`{ startTime, endTime }`). `complaints` holds their fields, or is empty.
 */
export async function groupEntriesByRange(connection, ranges) {
	// CROSS JOIN fixes the loop order, so that each range is one search of the time index.
	const rows = await connection.getAllAsync(
		`SELECT ranges.key AS rangeIndex, entry_type AS entryType, COUNT(*) AS entryCount,
			group_concat(fields) FILTER (WHERE entry_type = 'complaint') AS complaints
		FROM json_each(?) AS ranges CROSS JOIN entries
		WHERE time >= ranges.value ->> 'startTime' AND time < ranges.value ->> 'endTime'
		GROUP BY ranges.key, entry_type`,
		[JSON.stringify(ranges)],
	);
	return rows.map((row) => ({ ...row, complaints: JSON.parse(`[${row.complaints ?? ''}]`) }));
}

/** `instr` has no wildcards, so `%` and `_` in `word` are plain text. */
function buildTermCondition({ word, codesByType }) {
	const codeFilters = Object.entries(codesByType).filter(([, codes]) => codes.length > 0);
	const codeClause = ' OR (entry_type = ? AND code IN (SELECT value FROM json_each(?)))';
	return {
		sql: `(instr(search_text, ?) > 0${codeClause.repeat(codeFilters.length)})`,
		parameters: [word, ...codeFilters.flatMap(([type, codes]) => [type, JSON.stringify(codes)])],
	};
}

/** Returns the newest `limit` entries that match all `terms` of `parseDiaryQuery` (at least one). */
export function searchEntries(connection, { terms, limit }) {
	const conditions = terms.map(buildTermCondition);
	return selectEntries(
		connection,
		`WHERE ${conditions.map(({ sql }) => sql).join(' AND ')} ORDER BY time DESC, rowid DESC LIMIT ?`,
		[...conditions.flatMap(({ parameters }) => parameters), limit],
	);
}

export async function hasEntries(connection) {
	return (await connection.getFirstAsync('SELECT 1 FROM entries LIMIT 1')) !== null;
}

function getRowValues(entry) {
	return [
		entry.id,
		entry.entryType,
		entry.updatedAt,
		entry.syncState,
		getEntryTime(entry),
		entry.symptomCode ?? entry.type ?? null,
		normalizeSearchText(entry.name ?? entry.text ?? ''),
		JSON.stringify(getEntryFields(entry)),
	];
}

/** Inserts `entries`, replacing those with the same `id`. The caller has validated them. */
export async function writeEntries(connection, entries) {
	for (const chunk of splitIntoChunks(entries, ROWS_PER_INSERT)) {
		await connection.runAsync(
			`INSERT OR REPLACE INTO entries
				(id, entry_type, updated_at, sync_state, time, code, search_text, fields)
			VALUES ${chunk.map(() => '(?, ?, ?, ?, ?, ?, ?, ?)').join(', ')}`,
			chunk.flatMap(getRowValues),
		);
	}
}

export async function removeEntry(connection, id) {
	await connection.runAsync('DELETE FROM entries WHERE id = ?', [id]);
}
