import { settingsSchema } from '@/schemas/settings';

export async function readSettings(connection) {
	const rows = await connection.getAllAsync('SELECT key, value FROM settings');
	return settingsSchema.parse(
		Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)])),
	);
}

/** Validates and stores each key of `changes`; other settings keep their values. */
export async function writeSettings(connection, changes) {
	for (const [key, value] of Object.entries(changes)) {
		await connection.runAsync('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [
			key,
			JSON.stringify(settingsSchema.shape[key].parse(value)),
		]);
	}
}
