import { listEntryFields } from '@/db/entryFields';
import { getRecentRange } from '@/lib/days';
import { summarizePeriod } from '@/lib/periodSummary';

/** Returns the summary of the last `dayCount` days, today included. */
export async function loadTrends({ database, clock }, dayCount) {
	const period = { now: clock.getNow(), dayCount };
	const entries = await database.read((connection) =>
		listEntryFields(connection, getRecentRange(period)),
	);
	return summarizePeriod(entries, period);
}
