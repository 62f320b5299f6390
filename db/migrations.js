import { CodedError } from '@/lib/errors';

import { runTransaction } from './transaction';

/** `MIGRATIONS[n]` takes `user_version` n to n + 1. A released migration never changes. */
const MIGRATIONS = [
	`
	CREATE TABLE settings (
		key TEXT PRIMARY KEY NOT NULL,
		value TEXT NOT NULL -- JSON
	);

	CREATE TABLE entries (
		id TEXT PRIMARY KEY NOT NULL,
		entry_type TEXT NOT NULL,
		updated_at INTEGER NOT NULL,
		sync_state TEXT NOT NULL,
		-- time, code and search_text are derived from fields, for queries.
		time INTEGER NOT NULL,
		code TEXT, -- symptomCode of a complaint, type of an event
		search_text TEXT NOT NULL,
		fields TEXT NOT NULL, -- JSON
		-- Both flags describe this version of a pending entry; replacing the row clears them.
		is_queued INTEGER NOT NULL DEFAULT 0, -- pending at the latest tap on "Sync now"
		is_refused INTEGER NOT NULL DEFAULT 0 -- refused by the centre's rules
	);
	CREATE INDEX entries_by_time ON entries (time);
	CREATE INDEX entries_by_type_and_time ON entries (entry_type, time);
	CREATE INDEX entries_by_sync_state ON entries (sync_state, is_refused);

	-- Tombstones that the centre has not received yet.
	CREATE TABLE deletions (
		entry_id TEXT PRIMARY KEY NOT NULL,
		entry_type TEXT NOT NULL,
		deleted_at INTEGER NOT NULL,
		is_queued INTEGER NOT NULL DEFAULT 0,
		is_refused INTEGER NOT NULL DEFAULT 0
	);

	CREATE TABLE sync_runs (
		id TEXT PRIMARY KEY NOT NULL,
		started_at INTEGER NOT NULL,
		finished_at INTEGER, -- NULL while running, or if the app closed first
		sent INTEGER NOT NULL DEFAULT 0,
		error TEXT
	);
	`,
];

export async function migrateDatabase(connection) {
	const { user_version: storedVersion } = await connection.getFirstAsync('PRAGMA user_version');
	if (storedVersion > MIGRATIONS.length) {
		throw new CodedError(
			'database-newer',
			`user_version is ${storedVersion}, expected at most ${MIGRATIONS.length}`,
		);
	}
	for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
		await runTransaction(connection, () =>
			connection.execAsync(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`),
		);
	}
}
