export async function writeTombstone(connection, { entryId, entryType, deletedAt }) {
	await connection.runAsync(
		'INSERT OR REPLACE INTO deletions (entry_id, entry_type, deleted_at) VALUES (?, ?, ?)',
		[entryId, entryType, deletedAt],
	);
}

export async function removeTombstones(connection, ids) {
	await connection.runAsync(
		'DELETE FROM deletions WHERE entry_id IN (SELECT value FROM json_each(?))',
		[JSON.stringify(ids)],
	);
}
