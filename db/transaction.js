export async function runTransaction(connection, task) {
	await connection.execAsync('BEGIN IMMEDIATE');
	try {
		const result = await task(connection);
		await connection.execAsync('COMMIT');
		return result;
	} catch (error) {
		// After some errors, such as a full disk, SQLite has already rolled back.
		if (await connection.isInTransactionAsync()) {
			await connection.execAsync('ROLLBACK');
		}
		throw error;
	}
}
