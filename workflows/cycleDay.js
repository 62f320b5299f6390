import { listEntries } from '@/db/entries';
import { getCycleDay, MAX_CYCLE_DAY } from '@/lib/cycle';
import { getRecentRange, parseDay } from '@/lib/days';

/** Returns the cycle day of `day`, or `null`. Call it inside a database task. */
export async function readCycleDay(connection, day) {
	const range = getRecentRange({ now: parseDay(day), dayCount: MAX_CYCLE_DAY });
	return getCycleDay(await listEntries(connection, { ...range, entryType: 'event' }), day);
}
