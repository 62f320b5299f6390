import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';

import { getDay, listRecentDays, parseDay, shiftDay } from './days';
import { formatEntryCount, formatLongDate } from './format';
import { MAX_BACKDATE_DAYS } from './limits';

// A month is written 'yyyy-MM'.

/** Stored times are not negative, so no entry is older. */
const EARLIEST_DAY = '1970-01-01';

export function getMonth(day) {
	return day.slice(0, 7);
}

export function listMonthDays(month) {
	const lastDate = endOfMonth(parseDay(month));
	return listRecentDays({ now: lastDate, dayCount: lastDate.getDate() });
}

/** "January 2027" */
export function formatMonth(month) {
	return format(parseDay(month), 'MMMM yyyy');
}

/** Returns `requestedDay`, or `today` if it is missing, malformed or in the future. */
export function resolveSelectedDay(requestedDay, today) {
	const isDay = typeof requestedDay === 'string' && getDay(parseDay(requestedDay)) === requestedDay;
	return isDay && requestedDay >= EARLIEST_DAY && requestedDay < today ? requestedDay : today;
}

/** Returns the same date `monthCount` months from `day`, or the last day of a shorter month. */
export function shiftMonth(day, monthCount) {
	return getDay(addMonths(parseDay(day), monthCount));
}

export function canAddEntryOn(day, today) {
	return day >= shiftDay(today, -MAX_BACKDATE_DAYS);
}

/** Returns a calendar day's name for screen readers. `summary` is `undefined` until it is loaded. */
export function describeCalendarDay({ day, today, isSelected, summary }) {
	const hasCount = summary !== undefined && day <= today;
	return [
		day === today && 'Today',
		formatLongDate(parseDay(day), parseDay(today)),
		hasCount && (summary.entryCount === 0 ? 'no entries' : formatEntryCount(summary.entryCount)),
		summary?.hasWarning && 'warning',
		isSelected && 'selected',
	]
		.filter(Boolean)
		.join(', ');
}
