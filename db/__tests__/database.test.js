import { createSqliteStore } from '@/test/fakes/sqliteStore';

import { createDatabase } from '../database';
import { readSettings, writeSettings } from '../settings';

test('overlapping writes run one after the other', async () => {
	const database = createDatabase(createSqliteStore());
	const appendKey = (key) =>
		database.write(async (connection) => {
			const { dismissedAdviceKeys } = await readSettings(connection);
			await writeSettings(connection, { dismissedAdviceKeys: [...dismissedAdviceKeys, key] });
		});

	await Promise.all(['a', 'b', 'c'].map(appendKey));

	expect((await database.read(readSettings)).dismissedAdviceKeys).toEqual(['a', 'b', 'c']);
});

test('a write that throws is rolled back', async () => {
	const database = createDatabase(createSqliteStore());

	const write = database.write(async (connection) => {
		await writeSettings(connection, { isOnboarded: true });
		throw new Error('Interrupted');
	});

	await expect(write).rejects.toThrow('Interrupted');
	expect((await database.read(readSettings)).isOnboarded).toBe(false);
});

test('the task after a failed open opens again', async () => {
	const store = createSqliteStore();
	const database = createDatabase(store);
	store.openError = new Error('Locked');
	await expect(database.read(readSettings)).rejects.toThrow('Locked');

	store.openError = null;

	await expect(database.read(readSettings)).resolves.toMatchObject({ isOnboarded: false });
});

test('a database from a newer version is refused', async () => {
	const store = createSqliteStore();
	await (await store.open()).execAsync('PRAGMA user_version = 99');

	await expect(createDatabase(store).read(readSettings)).rejects.toMatchObject({
		code: 'database-newer',
	});
});
