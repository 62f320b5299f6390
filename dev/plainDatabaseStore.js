import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

const FILE_NAME = 'linden-dev.db';

/** Unencrypted, because neither Expo Go nor a browser has SQLCipher. It keeps no quarantine. */
export const plainDatabaseStore = {
	open: () => openDatabaseAsync(FILE_NAME),
	quarantine: () => deleteDatabaseAsync(FILE_NAME),
	destroy: () => deleteDatabaseAsync(FILE_NAME),
};
