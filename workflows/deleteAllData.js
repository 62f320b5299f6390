import { countOutbox } from '@/db/outbox';
import { countEntries } from '@/db/transfer';
import { CodedError } from '@/lib/errors';

import { syncEntries } from './syncEntries';
import { releaseLink } from './unlinkCentre';

/** Returns the counts that the patient sees before she deletes everything. */
export function loadDeletionSummary({ database }) {
	return database.read(async (connection) => {
		const outbox = await countOutbox(connection);
		return {
			entryCount: await countEntries(connection),
			unsentEntryCount: outbox.entryCount,
			unsentDeletionCount: outbox.deletionCount,
		};
	});
}

/** Sends the tombstones and no entry. Unless all arrive, it rejects with the sync run's `error`. */
export async function sendPendingDeletions(services) {
	const { error } = await syncEntries(services, { deletionsOnly: true });
	if (error) {
		throw new CodedError(error, `The sync run for the tombstones ended with error ${error}`);
	}
}

/**
 * Removes everything that the app keeps on the device. It works offline, and can be repeated after
 * a failure. Reminders go last, so that a diary that could not be deleted keeps them.
 */
export async function deleteAllData(services) {
	await services.files.deleteTemporaryFiles();
	await releaseLink(services);
	await services.database.destroy();
	await services.notifier.cancel();
}
