import { countEntriesByRange, listEntries, searchEntries } from '@/db/entries';
import { listMonthDays } from '@/lib/calendar';
import { getDay, getDayRange } from '@/lib/days';
import { parseDiaryQuery } from '@/lib/diarySearch';
import { ENTRY_TYPES } from '@/lib/entries';
import { isWarningEntry } from '@/lib/warning';

import { readCycleDay } from './cycleDay';

/** Returns `{ [day]: { entryCount, entryTypes, hasWarning } }` for every day of `month`. */
export function loadMonthSummaries({ database }, month) {
	return database.read(async (connection) => {
		const days = listMonthDays(month);
		const counts = await countEntriesByRange(
			connection,
			days.map((day) => getDayRange(day)),
		);
		const complaints = await listEntries(connection, {
			...getDayRange(days[0], days.at(-1)),
			entryType: 'complaint',
		});
		const warningDays = new Set(
			complaints.filter(isWarningEntry).map(({ recordedAt }) => getDay(recordedAt)),
		);

		function summarizeDay(day, dayIndex) {
			const dayCounts = counts.filter(({ rangeIndex }) => rangeIndex === dayIndex);
			return {
				entryCount: dayCounts.reduce((total, { entryCount }) => total + entryCount, 0),
				entryTypes: ENTRY_TYPES.filter((type) => dayCounts.some((row) => row.entryType === type)),
				hasWarning: warningDays.has(day),
			};
		}
		return Object.fromEntries(days.map((day, dayIndex) => [day, summarizeDay(day, dayIndex)]));
	});
}

/** Returns the `entries` of `day`, newest first, and its `cycleDay` or `null`. */
export function loadDiaryDay({ database }, day) {
	return database.read(async (connection) => ({
		entries: await listEntries(connection, getDayRange(day)),
		cycleDay: await readCycleDay(connection, day),
	}));
}

/** Returns `query`, the newest `limit` `entries` that match it, and whether it `hasMore`. */
export async function searchDiary({ database }, { query, limit }) {
	const terms = parseDiaryQuery(query);
	const matches =
		terms.length === 0
			? []
			: await database.read((connection) => searchEntries(connection, { terms, limit: limit + 1 }));
	return { query, entries: matches.slice(0, limit), hasMore: matches.length > limit };
}
