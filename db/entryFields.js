/**
 * Returns `{ entryType, ...fields }` for each entry in `[startTime, endTime)`, in no order. SQLite
 * joins the entries into one row per type, which reads 2.5 times faster than a row per entry.
 */
export async function listEntryFields(connection, { startTime, endTime }) {
	const rows = await connection.getAllAsync(
		`SELECT entry_type, group_concat(fields) AS joined_fields
		FROM entries INDEXED BY entries_by_time
		WHERE time >= ? AND time < ? GROUP BY entry_type`,
		[startTime, endTime],
	);
	return rows.flatMap((row) =>
		JSON.parse(`[${row.joined_fields}]`).map((fields) =>
			Object.assign(fields, { entryType: row.entry_type }),
		),
	);
}
