import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { CodedError } from '@/lib/errors';

import { crypto } from './crypto';
import { secureStore } from './secureStore';

// Each diary is a directory under `diaries/` that holds one randomly named `.db` file and its
// journal. The key is stored under the file's name, so it follows the file into quarantine.

function getRootDirectory() {
	return new Directory(Paths.document, 'diaries');
}

function getActiveDirectory() {
	return new Directory(getRootDirectory(), 'active');
}

function findDatabaseFileName(directory) {
	return directory.list().find(({ name }) => name.endsWith('.db'))?.name;
}

function getKeyName(fileName) {
	return `databaseKey.${fileName}`;
}

/** Stores the key, then creates the empty file, by which `open` and `destroy` find that key. */
async function createKeyedFile(directory) {
	const fileName = `${crypto.createId()}.db`;
	await secureStore.setItem(getKeyName(fileName), crypto.createSecret());
	new File(directory, fileName).create();
	return fileName;
}

async function unlockConnection(connection, key) {
	// A raw hexadecimal key skips SQLCipher's key derivation, which would slow every launch.
	await connection.execAsync(`PRAGMA key = "x'${key}'"`);
	// Plain SQLite ignores `PRAGMA key` and would store the diary unencrypted.
	if (!(await connection.getFirstAsync('PRAGMA cipher_version'))) {
		throw new Error('PRAGMA cipher_version is empty: this build lacks SQLCipher');
	}
}

export const encryptedDatabaseStore = {
	async open() {
		const directory = getActiveDirectory();
		directory.create({ intermediates: true, idempotent: true });
		const fileName = findDatabaseFileName(directory) ?? (await createKeyedFile(directory));
		const key = await secureStore.getItem(getKeyName(fileName));
		if (key === null) {
			throw new CodedError('database-key-missing', `SecureStore holds no key for ${fileName}`);
		}

		const connection = await openDatabaseAsync(fileName, { useNewConnection: true }, directory.uri);
		try {
			await unlockConnection(connection, key);
		} catch (error) {
			await connection.closeAsync();
			throw error;
		}
		return connection;
	},

	async quarantine() {
		const directory = getActiveDirectory();
		if (directory.exists) {
			// Before Android 8, `rename` leaves the contents of a directory where they were.
			await directory.move(new Directory(getRootDirectory(), `quarantined-${crypto.createId()}`));
		}
	},

	async destroy() {
		const rootDirectory = getRootDirectory();
		for (const directory of rootDirectory.exists ? rootDirectory.list() : []) {
			const fileName = findDatabaseFileName(directory);
			// The key goes first: without the file's name, a retry could not find it.
			if (fileName) {
				await secureStore.deleteItem(getKeyName(fileName));
			}
			directory.delete();
		}
	},
};
