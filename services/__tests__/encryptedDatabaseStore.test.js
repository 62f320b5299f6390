import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';

import { encryptedDatabaseStore as store } from '@/services/encryptedDatabaseStore';
import { File, listFileUris, resetFileSystem } from '@/test/fakes/expoFileSystem';

jest.mock('expo-file-system', () => require('@/test/fakes/expoFileSystem'));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
	getItemAsync: jest.fn(),
	setItemAsync: jest.fn(),
	deleteItemAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
	const { randomFillSync, randomUUID } = require('node:crypto');
	return { randomUUID, getRandomValues: randomFillSync };
});

const keys = new Map();

function createConnection({ hasSqlCipher = true, uri } = {}) {
	const statements = [];
	return {
		uri,
		statements,
		execAsync: async (sql) => void statements.push(sql),
		async getFirstAsync(sql) {
			statements.push(sql);
			return hasSqlCipher ? { cipher_version: '4.7.0' } : null;
		},
		closeAsync: jest.fn(),
	};
}

beforeEach(() => {
	resetFileSystem();
	keys.clear();
	SecureStore.getItemAsync.mockImplementation(async (name) => keys.get(name) ?? null);
	SecureStore.setItemAsync.mockImplementation(async (name, key) => void keys.set(name, key));
	SecureStore.deleteItemAsync.mockImplementation(async (name) => void keys.delete(name));
	openDatabaseAsync.mockImplementation(async (fileName, _options, directoryUri) => {
		new File(directoryUri, `${fileName}-journal`).write('journal');
		return createConnection({ uri: directoryUri + fileName });
	});
});

test('the first open creates a 256-bit key and applies it before any other statement', async () => {
	const { statements } = await store.open();

	const [[keyName, key]] = keys;
	// SecureStore accepts only these characters in a name.
	expect(keyName).toMatch(/^[\w.-]+$/);
	expect(key).toMatch(/^[0-9a-f]{64}$/);
	expect(statements).toEqual([`PRAGMA key = "x'${key}'"`, 'PRAGMA cipher_version']);
});

test('a later open uses the same file and key', async () => {
	const { uri, statements } = await store.open();

	expect(await store.open()).toMatchObject({ uri, statements });
	expect(keys.size).toBe(1);
});

test('a failed first open leaves no second key behind', async () => {
	openDatabaseAsync.mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
	await expect(store.open()).rejects.toThrow('SQLITE_CANTOPEN');

	await store.open();

	expect(keys.size).toBe(1);
});

test('a file without a key rejects with database-key-missing, and gets no new key', async () => {
	const { uri } = await store.open();
	keys.clear();

	await expect(store.open()).rejects.toMatchObject({ code: 'database-key-missing' });

	expect(keys.size).toBe(0);
	expect(listFileUris()).toContain(uri);
});

test('a build without SQLCipher rejects and closes the connection', async () => {
	const connection = createConnection({ hasSqlCipher: false });
	openDatabaseAsync.mockResolvedValue(connection);

	await expect(store.open()).rejects.toThrow('this build lacks SQLCipher');

	expect(connection.closeAsync).toHaveBeenCalledTimes(1);
});

test('quarantine keeps the file, its journal and its key', async () => {
	await store.open();
	const keysBefore = new Map(keys);

	await store.quarantine();

	expect(listFileUris()).toEqual([
		expect.stringMatching(/\/diaries\/quarantined-[^/]+\/[^/]+\.db$/),
		expect.stringMatching(/\/diaries\/quarantined-[^/]+\/[^/]+\.db-journal$/),
	]);
	expect(keys).toEqual(keysBefore);
});

test('the open after a quarantine starts a new file with a key of its own', async () => {
	const { uri } = await store.open();
	await store.quarantine();

	expect((await store.open()).uri).not.toBe(uri);
	expect(new Set(keys.values()).size).toBe(2);
});

test('destroy leaves no file or key, active or quarantined', async () => {
	await store.open();
	await store.quarantine();
	await store.open();

	await store.destroy();

	expect(listFileUris()).toEqual([]);
	expect(keys.size).toBe(0);
});

test('destroy can be repeated after a key could not be deleted', async () => {
	await store.open();
	SecureStore.deleteItemAsync.mockRejectedValueOnce(new Error('Keystore unavailable'));
	await expect(store.destroy()).rejects.toThrow('Keystore unavailable');

	await store.destroy();

	expect(listFileUris()).toEqual([]);
	expect(keys.size).toBe(0);
});
