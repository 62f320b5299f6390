import { writeTombstone } from '@/db/tombstones';
import { readEntriesByIds, removeEntry } from '@/db/entries';
import { readSettings } from '@/db/settings';
import { getNextUpdatedAt } from '@/lib/entries';

/** Deletes the entry `id`. While linked it leaves a tombstone, which the next sync sends. */
export function deleteEntry({ database, clock }, id) {
	return database.write(async (connection) => {
		const [entry] = await readEntriesByIds(connection, [id]);
		const { centreLink } = await readSettings(connection);
		await removeEntry(connection, id);
		if (entry && centreLink) {
			await writeTombstone(connection, {
				entryId: id,
				entryType: entry.entryType,
				deletedAt: getNextUpdatedAt(entry.updatedAt, clock.getNow()),
			});
		}
	});
}
