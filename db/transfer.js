import { selectEntries } from './entries';

// Queries over the whole diary, for export, restore and Delete all.

export async function countEntries(connection) {
	const { entryCount } = await connection.getFirstAsync(
		'SELECT count(*) AS entryCount FROM entries',
	);
	return entryCount;
}

/** Returns the `limit` entries that follow the entry `afterId`, if given, oldest first. */
export function listEntryPage(connection, { afterId, limit }) {
	const orderClause = 'ORDER BY time, rowid LIMIT ?';
	return afterId
		? selectEntries(
				connection,
				`WHERE (time, rowid) > (SELECT time, rowid FROM entries WHERE id = ?) ${orderClause}`,
				[afterId, limit],
			)
		: selectEntries(connection, orderClause, [limit]);
}

/** Maps each stored or deleted one of `ids` to `{ updatedAt, syncState, isTombstone }`. */
export async function readStoredVersions(connection, ids) {
	const rows = await connection.getAllAsync(
		`WITH requested AS (SELECT value FROM json_each(?))
		SELECT entry_id AS id, deleted_at AS updatedAt, NULL AS syncState, 1 AS isTombstone
			FROM deletions WHERE entry_id IN requested
		UNION ALL
		SELECT id, updated_at, sync_state, 0 FROM entries WHERE id IN requested`,
		[JSON.stringify(ids)],
	);
	return new Map(rows.map((row) => [row.id, row]));
}
