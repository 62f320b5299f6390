import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { parseDay } from './days';

export const MAX_CYCLE_DAY = 42;

/**
 * Returns the 1-based day of the latest cycle that started on or before `day`, or `null` if none
 * started within `MAX_CYCLE_DAY` days.
 */
export function getCycleDay(events, day) {
	const cycleDays = events
		.filter(({ type }) => type === 'therapy_cycle_start')
		.map(({ occurredAt }) => differenceInCalendarDays(parseDay(day), occurredAt) + 1)
		.filter((cycleDay) => cycleDay >= 1 && cycleDay <= MAX_CYCLE_DAY);
	return cycleDays.length > 0 ? Math.min(...cycleDays) : null;
}
