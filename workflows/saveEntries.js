import { readEntriesByIds, writeEntries } from '@/db/entries';
import { readSettings, writeSettings } from '@/db/settings';
import { getNextUpdatedAt } from '@/lib/entries';
import { isWarningEntry, shouldShowWarning } from '@/lib/warning';
import { entrySchema } from '@/schemas/entry';

/**
 * Saves `drafts` (`{ entryType, ...fields }`, with `id` for an edit) in one transaction and runs
 * the warning rule. Returns the stored `entries` and the `warningEntries` among them, which stay
 * unacknowledged until `acknowledgeWarning`.
 */
export function saveEntries({ database, clock, crypto }, drafts) {
	return database.write(async (connection) => {
		const { centreLink, unacknowledgedEntryIds } = await readSettings(connection);
		const editedIds = drafts.map((draft) => draft.id).filter(Boolean);
		const previousEntries = await readEntriesByIds(connection, editedIds);
		const findPreviousEntry = (entry) => previousEntries.find(({ id }) => id === entry.id);

		const entries = drafts.map((draft) => {
			const previousEntry = findPreviousEntry(draft);
			// entrySchema strips `warned` from every type but complaint.
			return entrySchema.parse({
				...draft,
				id: draft.id ?? crypto.createId(),
				updatedAt: getNextUpdatedAt(previousEntry?.updatedAt ?? 0, clock.getNow()),
				syncState: centreLink ? 'pending' : 'local',
				warned: previousEntry?.warned || isWarningEntry(draft),
			});
		});
		await writeEntries(connection, entries);

		const warningEntries = entries.filter((entry) =>
			shouldShowWarning(entry, findPreviousEntry(entry)),
		);
		if (warningEntries.length > 0) {
			await writeSettings(connection, {
				unacknowledgedEntryIds: [...unacknowledgedEntryIds, ...warningEntries.map(({ id }) => id)],
			});
		}
		return { entries, warningEntries };
	});
}
