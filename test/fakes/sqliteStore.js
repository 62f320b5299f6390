import { Database } from 'node-sqlite3-wasm';

/**
 * A database store on real SQLite, with the async methods of expo-sqlite. Without `filePath` the
 * data lives in memory. It survives `closeAsync`, as a file does.
 *
 * To inject failures, set `store.openError` to an error, or `store.shouldFail` to a predicate of
 * the SQL text.
 */
export function createSqliteStore(filePath) {
	let sqlite = null;

	function run(method, sql, parameters) {
		if (store.shouldFail(sql)) {
			throw new Error(`Injected failure for: ${sql.slice(0, 60)}`);
		}
		return sqlite[method](sql, parameters);
	}

	function closeSqlite() {
		sqlite?.close();
		sqlite = null;
	}

	const connection = {
		execAsync: async (sql) => run('exec', sql),
		runAsync: async (sql, parameters) => run('run', sql, parameters),
		getAllAsync: async (sql, parameters) => run('all', sql, parameters),
		getFirstAsync: async (sql, parameters) => run('get', sql, parameters),
		isInTransactionAsync: async () => sqlite.inTransaction,
		closeAsync: async () => filePath && closeSqlite(),
	};

	const store = {
		openError: null,
		shouldFail: () => false,
		quarantinedDatabases: [],

		async open() {
			if (store.openError) {
				throw store.openError;
			}
			sqlite ??= new Database(filePath);
			return connection;
		},

		async quarantine() {
			store.quarantinedDatabases.push(sqlite);
			store.openError = null;
			sqlite = null;
		},

		async destroy() {
			closeSqlite();
			store.quarantinedDatabases = [];
		},
	};
	return store;
}
