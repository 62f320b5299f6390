import pLimit from 'p-limit';

import { migrateDatabase } from './migrations';
import { runTransaction } from './transaction';

/**
 * Puts all work on the database file of `store` through one queue, because SQLite transactions on
 * one connection cannot overlap. The file is opened and migrated on first use; after a failure,
 * the next task tries again.
 *
 * `store` is `{ open, quarantine, destroy }`. A task receives the open connection, which has the
 * async methods of expo-sqlite, and must not call `read` or `write` itself.
 */
export function createDatabase(store) {
	const enqueue = pLimit(1);
	let connection = null;

	async function openConnection() {
		const newConnection = await store.open();
		try {
			await migrateDatabase(newConnection);
		} catch (error) {
			await newConnection.closeAsync();
			throw error;
		}
		return newConnection;
	}

	async function closeConnection() {
		const closingConnection = connection;
		connection = null;
		await closingConnection?.closeAsync();
	}

	function read(task) {
		return enqueue(async () => {
			connection ??= await openConnection();
			return task(connection);
		});
	}

	function runClosed(task) {
		return enqueue(async () => {
			await closeConnection();
			await task();
		});
	}

	return {
		read,
		/** Runs `task` in one transaction, and resolves after the commit. */
		write: (task) => read((openedConnection) => runTransaction(openedConnection, task)),
		close: () => enqueue(closeConnection),
		/** Sets the file aside with its key. The next task starts an empty diary. */
		quarantine: () => runClosed(store.quarantine),
		/** Deletes the file, quarantined files and all keys. The next task starts an empty diary. */
		destroy: () => runClosed(store.destroy),
	};
}
