import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { setClockTime } from './days';

export const DEFAULT_REMINDER_TIME = '19:00';

/** iOS keeps at most 64 pending notifications. */
const REMINDER_COUNT = 60;

/** Returns the next 60 daily occurrences of `reminderTime` ('HH:mm') after `now`, ascending. */
export function getReminderDates({ now, reminderTime, skipToday }) {
	const firstDayOffset = skipToday || setClockTime(now, reminderTime) <= now ? 1 : 0;
	return Array.from({ length: REMINDER_COUNT }, (_, index) =>
		setClockTime(addDays(startOfDay(now), firstDayOffset + index), reminderTime),
	);
}
