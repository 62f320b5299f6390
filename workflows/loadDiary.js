import { groupEntriesByRange, listEntries, searchEntries } from '@/db/entries';
import { listMonthDays } from '@/lib/calendar';
import { getDayRange } from '@/lib/days';
import { parseDiaryQuery } from '@/lib/diarySearch';
import { ENTRY_TYPES } from '@/lib/entries';
import { getWarningLevel } from '@/lib/warning';

import { readCycleDay } from './cycleDay';

function summarizeDay(groups) {
	const complaints = groups.flatMap((group) => group.complaints);
	return {
		entryCount: groups.reduce((total, { entryCount }) => total + entryCount, 0),
		entryTypes: ENTRY_TYPES.filter((type) => groups.some(({ entryType }) => entryType === type)),
		hasWarning: complaints.some((complaint) => getWarningLevel(complaint) !== 'none'),
	};
}

/** Returns `{ [day]: { entryCount, entryTypes, hasWarning } }` for every day of `month`. */
export async function loadMonthSummaries({ database }, month) {
	const days = listMonthDays(month);
	const ranges = days.map((day) => getDayRange(day));
	const groups = await database.read((connection) => groupEntriesByRange(connection, ranges));
	return Object.fromEntries(
		days.map((day, dayIndex) => [
			day,
			summarizeDay(groups.filter(({ rangeIndex }) => rangeIndex === dayIndex)),
		]),
	);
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
