import { hasEntries, listEntries } from '@/db/entries';
import { readSettings } from '@/db/settings';
import { ADVICE_HISTORY_MS, filterLast24Hours, getAdvice } from '@/lib/advice';
import { getDay, getDayRange } from '@/lib/days';
import { filterEntries, getEntryTime } from '@/lib/entries';
import { buildWellbeingSeries } from '@/lib/trends';

import { readCycleDay } from './cycleDay';

/** Returns everything that the Today tab shows of the diary. */
export function loadToday({ database, clock }) {
	return database.read(async (connection) => {
		const now = clock.getNow();
		const today = getDay(now);
		const { startTime, endTime } = getDayRange(today);
		const { dismissedAdviceKeys } = await readSettings(connection);
		const recentEntries = await listEntries(connection, { startTime: now - ADVICE_HISTORY_MS });

		return {
			isDiaryEmpty: !(await hasEntries(connection)),
			entries: recentEntries.filter(
				(entry) => getEntryTime(entry) >= startTime && getEntryTime(entry) < endTime,
			),
			week: buildWellbeingSeries(filterEntries(recentEntries, 'wellbeing'), { now, dayCount: 7 }),
			advice: getAdvice({ entries: recentEntries, now, dismissedKeys: dismissedAdviceKeys }),
			presentComplaints: filterLast24Hours(recentEntries, now)
				.filter(({ grade }) => grade >= 1)
				.sort((first, second) => second.grade - first.grade),
			cycleDay: await readCycleDay(connection, today),
		};
	});
}
