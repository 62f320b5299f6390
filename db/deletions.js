export async function writeDeletion(connection, { entryId, entryType, deletedAt }) {
	await connection.runAsync(
		'INSERT OR REPLACE INTO deletions (entry_id, entry_type, deleted_at) VALUES (?, ?, ?)',
		[entryId, entryType, deletedAt],
	);
}
