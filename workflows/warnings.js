import { readEntriesByIds } from '@/db/entries';
import { readSettings } from '@/db/settings';
import { isWarningEntry } from '@/lib/warning';

import { updateSettings } from './settings';

/** Returns the saved complaints whose Warning still awaits "Understood". */
export function loadUnacknowledgedComplaints({ database }) {
	return database.read(async (connection) => {
		const { unacknowledgedEntryIds } = await readSettings(connection);
		const entries = await readEntriesByIds(connection, unacknowledgedEntryIds);
		return entries.filter(isWarningEntry);
	});
}

export function acknowledgeWarning(services) {
	return updateSettings(services, { unacknowledgedEntryIds: [] });
}
