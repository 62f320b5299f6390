import { selectEntries } from './entries';

/*
 * The outbox is every pending entry plus every tombstone. An item of it is an entry, or a tombstone
 * `{ id, entryType, updatedAt, deleted: true }`.
 */

/** Matches the rows that still have the `id` and `updatedAt` in the JSON parameter. */
const VERSIONS = 'SELECT value ->> 0, value ->> 1 FROM json_each(?)';
// The unary + makes SQLite search by id, instead of scanning every pending row.
const ENTRY_VERSION_CLAUSE = `(id, updated_at) IN (${VERSIONS}) AND +sync_state = 'pending'`;
const TOMBSTONE_VERSION_CLAUSE = `(entry_id, deleted_at) IN (${VERSIONS})`;

async function selectTombstones(connection, sqlClause, parameters) {
	const rows = await connection.getAllAsync(
		`SELECT entry_id, entry_type, deleted_at FROM deletions ${sqlClause}`,
		parameters,
	);
	return rows.map((row) => ({
		id: row.entry_id,
		entryType: row.entry_type,
		updatedAt: row.deleted_at,
		deleted: true,
	}));
}

/**
 * Applies `entrySql` and `tombstoneSql` to the rows of `items`. A row that was edited or deleted
 * since its item was read is left as it is.
 */
async function updateVersions(connection, items, { entrySql, tombstoneSql }) {
	const statements = [
		[`${entrySql} WHERE ${ENTRY_VERSION_CLAUSE}`, items.filter((item) => !item.deleted)],
		[`${tombstoneSql} WHERE ${TOMBSTONE_VERSION_CLAUSE}`, items.filter((item) => item.deleted)],
	];
	for (const [sql, matchingItems] of statements) {
		if (matchingItems.length > 0) {
			const versions = matchingItems.map(({ id, updatedAt }) => [id, updatedAt]);
			await connection.runAsync(sql, [JSON.stringify(versions)]);
		}
	}
}

export function countOutbox(connection) {
	return connection.getFirstAsync(`SELECT
		(SELECT count(*) FROM entries WHERE sync_state = 'pending') AS entryCount,
		(SELECT count(*) FROM deletions) AS deletionCount`);
}

export async function countLocalEntries(connection) {
	const { entryCount } = await connection.getFirstAsync(
		"SELECT count(*) AS entryCount FROM entries WHERE sync_state = 'local'",
	);
	return entryCount;
}

export async function hasLocalEntries(connection) {
	const row = await connection.getFirstAsync(
		"SELECT 1 FROM entries WHERE sync_state = 'local' LIMIT 1",
	);
	return row !== null;
}

/** Fixes what a sync may send, and returns its size. A later save or deletion is not queued. */
export async function queueOutbox(connection, { deletionsOnly }) {
	await connection.runAsync("UPDATE entries SET is_queued = ? WHERE sync_state = 'pending'", [
		deletionsOnly ? 0 : 1,
	]);
	await connection.runAsync('UPDATE deletions SET is_queued = 1');
	const { entryCount, deletionCount } = await countOutbox(connection);
	return deletionsOnly ? deletionCount : entryCount + deletionCount;
}

/** Returns at most `limit` items with `flagColumn` set, tombstones first. */
async function listItems(connection, flagColumn, limit) {
	const tombstones = await selectTombstones(connection, `WHERE ${flagColumn} = 1 LIMIT ?`, [limit]);
	const entries = await selectEntries(
		connection,
		`WHERE sync_state = 'pending' AND ${flagColumn} = 1 LIMIT ?`,
		[limit - tombstones.length],
	);
	return [...tombstones, ...entries];
}

export function listQueuedItems(connection, limit) {
	return listItems(connection, 'is_queued', limit);
}

export function listRefusedItems(connection, limit) {
	return listItems(connection, 'is_refused', limit);
}

export function markItemsSynced(connection, items) {
	return updateVersions(connection, items, {
		entrySql: "UPDATE entries SET sync_state = 'synced', is_queued = 0, is_refused = 0",
		tombstoneSql: 'DELETE FROM deletions',
	});
}

export function markItemsRefused(connection, items) {
	return updateVersions(connection, items, {
		entrySql: 'UPDATE entries SET is_queued = 0, is_refused = 1',
		tombstoneSql: 'UPDATE deletions SET is_queued = 0, is_refused = 1',
	});
}

/** Takes `items` out of the outbox unsent: an entry becomes `local`, a tombstone is dropped. */
export function withdrawItems(connection, items) {
	return updateVersions(connection, items, {
		entrySql: "UPDATE entries SET sync_state = 'local', is_queued = 0, is_refused = 0",
		tombstoneSql: 'DELETE FROM deletions',
	});
}

/** Raises `updated_at` as `getNextUpdatedAt` does, above a copy that the centre may already hold. */
export async function markLocalEntriesPending(connection, now) {
	await connection.runAsync(
		`UPDATE entries SET sync_state = 'pending', updated_at = max(?, updated_at + 1)
		WHERE sync_state = 'local'`,
		[now.getTime()],
	);
}

/** Makes every entry `local` and drops the tombstones. */
export async function clearSyncStates(connection) {
	await connection.execAsync(`
		UPDATE entries SET sync_state = 'local', is_queued = 0, is_refused = 0
		WHERE sync_state IN ('pending', 'synced');
		DELETE FROM deletions;`);
}
