import { CodedError } from '@/lib/errors';

/**
 * Returns the value of the session-storage item `fault.<name>`, or `null`. These items make the
 * stand-ins fail, so that error states can be seen; docs/testing.md lists them.
 */
export function getFault(name) {
	return sessionStorage.getItem(`fault.${name}`);
}

function matchesFault(name, sql) {
	const pattern = getFault(name);
	return pattern !== null && sql.includes(pattern);
}

function wrapStatement(connection, methodName) {
	return async (sql, parameters = []) => {
		if (matchesFault('failSql', sql)) {
			throw new Error(`fault.failSql matches: ${sql.slice(0, 60)}`);
		}
		if (matchesFault('stallSql', sql)) {
			await new Promise(() => {});
		}
		return connection[methodName](sql, parameters);
	};
}

/** Returns a database store that obeys `fault.open`, `fault.failSql` and `fault.stallSql`. */
export function addFaultInjection(store) {
	return {
		...store,

		async open() {
			const errorCode = getFault('open');
			if (errorCode) {
				throw new CodedError(errorCode, `fault.open is ${errorCode}`);
			}
			const connection = await store.open();
			return {
				execAsync: wrapStatement(connection, 'execAsync'),
				runAsync: wrapStatement(connection, 'runAsync'),
				getAllAsync: wrapStatement(connection, 'getAllAsync'),
				getFirstAsync: wrapStatement(connection, 'getFirstAsync'),
				isInTransactionAsync: () => connection.isInTransactionAsync(),
				closeAsync: () => connection.closeAsync(),
			};
		},

		async quarantine() {
			sessionStorage.removeItem('fault.open');
			// Opening creates the file if the fault kept it from ever being created.
			await (await store.open()).closeAsync();
			await store.quarantine();
		},
	};
}
