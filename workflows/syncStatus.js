import {
	countLocalEntries,
	countOutbox,
	hasLocalEntries,
	listRefusedItems,
	markLocalEntriesPending,
	withdrawItems,
} from '@/db/outbox';
import { readSettings } from '@/db/settings';
import { listSyncRuns } from '@/db/syncRuns';
import { isLinkRevoked } from '@/lib/syncRuns';

import { readCredential } from './linkCredential';

const MAX_LISTED_REFUSALS = 20;

/** Returns what the chip, Settings and the Sync screen show of a linked diary. Makes no request. */
export async function loadSyncStatus(services) {
	const isSignedIn = (await readCredential(services)) !== null;
	return services.database.read(async (connection) => {
		const { entryCount, deletionCount } = await countOutbox(connection);
		const runs = await listSyncRuns(connection);
		return {
			isSignedIn,
			isRevoked: isLinkRevoked(runs),
			entryCount,
			deletionCount,
			pendingCount: entryCount + deletionCount,
			isEverythingSent: runs.some(({ sent }) => sent > 0) && !(await hasLocalEntries(connection)),
			refusedItems: await listRefusedItems(connection, MAX_LISTED_REFUSALS),
			runs,
		};
	});
}

export function loadLocalEntryCount({ database }) {
	return database.read(countLocalEntries);
}

/** Makes every `local` entry pending. They are sent at the next tap on "Sync now". */
export function includeEarlierEntries({ database, clock }) {
	return database.write(async (connection) => {
		if ((await readSettings(connection)).centreLink) {
			await markLocalEntriesPending(connection, clock.getNow());
		}
	});
}

/** Stops offering the refused `item` to the centre. */
export function withdrawItem({ database }, item) {
	return database.write((connection) => withdrawItems(connection, [item]));
}
