import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';

// A day is a calendar day in the device's current time zone, written 'yyyy-MM-dd'.

function padTwoDigits(number) {
	return String(number).padStart(2, '0');
}

/**
 * Returns the day of `time`, a `Date` or epoch milliseconds. It runs once per entry in the
 * calendar and the charts, where date-fns `format` would take most of the time.
 */
export function getDay(time) {
	const date = new Date(time);
	return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

/** Returns the local start of `day`; `new Date(day)` would read it as UTC. */
export function parseDay(day) {
	return parseISO(day);
}

export function shiftDay(day, dayCount) {
	return getDay(addDays(parseDay(day), dayCount));
}

/** Returns the `dayCount` days that end with the day of `now`, oldest first. */
export function listRecentDays({ now, dayCount }) {
	const today = startOfDay(now);
	return Array.from({ length: dayCount }, (_, index) =>
		getDay(addDays(today, index + 1 - dayCount)),
	);
}

/** Returns the epoch milliseconds `[startTime, endTime)` that cover `firstDay` to `lastDay`. */
export function getDayRange(firstDay, lastDay = firstDay) {
	return {
		startTime: parseDay(firstDay).getTime(),
		endTime: parseDay(shiftDay(lastDay, 1)).getTime(),
	};
}

/** Returns the range of the `dayCount` days that end with the day of `now`. */
export function getRecentRange({ now, dayCount }) {
	const today = getDay(now);
	return getDayRange(shiftDay(today, 1 - dayCount), today);
}

/** Returns `date` at the wall-clock time `clockTime`, written 'HH:mm'. */
export function setClockTime(date, clockTime) {
	const [hours, minutes] = clockTime.split(':').map(Number);
	return set(date, { hours, minutes, seconds: 0, milliseconds: 0 });
}

/** Returns 23:59 of `day` in epoch milliseconds. */
export function getLastMinute(day) {
	return setClockTime(parseDay(day), '23:59').getTime();
}
