import { getSyncResult } from '@/lib/syncRuns';

const MAX_RUN_COUNT = 20;

/**
 * Records the start of a run and drops the oldest beyond `MAX_RUN_COUNT`. Its error reads
 * 'interrupted' until `finishSyncRun`, so that it is right if the app closes first.
 */
export async function startSyncRun(connection, { id, startedAt }) {
	await connection.runAsync(
		"INSERT INTO sync_runs (id, started_at, error) VALUES (?, ?, 'interrupted')",
		[id, startedAt],
	);
	await connection.runAsync(
		'DELETE FROM sync_runs WHERE rowid <= (SELECT max(rowid) FROM sync_runs) - ?',
		[MAX_RUN_COUNT],
	);
}

export async function addSentCount(connection, id, sentCount) {
	await connection.runAsync('UPDATE sync_runs SET sent = sent + ? WHERE id = ?', [sentCount, id]);
}

export async function finishSyncRun(connection, { id, finishedAt, error }) {
	await connection.runAsync('UPDATE sync_runs SET finished_at = ?, error = ? WHERE id = ?', [
		finishedAt,
		error,
		id,
	]);
}

/** Returns the runs, latest first. The order is that of insertion, which no clock change upsets. */
export async function listSyncRuns(connection) {
	const rows = await connection.getAllAsync(
		`SELECT id, started_at AS startedAt, finished_at AS finishedAt, sent, error
		FROM sync_runs ORDER BY rowid DESC`,
	);
	return rows.map((row) => ({ ...row, result: getSyncResult(row) }));
}

export async function clearSyncRuns(connection) {
	await connection.runAsync('DELETE FROM sync_runs');
}
