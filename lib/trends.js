import { getDay, listRecentDays } from './days';

/** The values of `dayCount` that the patient can choose. */
export const PERIOD_DAY_COUNTS = [7, 30, 90];

export const DEFAULT_PERIOD_DAY_COUNT = 30;

/** `period` is `{ now, dayCount }`. A caller that builds many series adds the period's `days`. */
function buildDailySeries(entries, period, aggregateDay) {
	const days = period.days ?? listRecentDays(period);
	const entriesByDay = new Map(days.map((day) => [day, []]));
	for (const entry of entries) {
		entriesByDay.get(getDay(entry.recordedAt))?.push(entry);
	}
	return Array.from(entriesByDay, ([day, dayEntries]) => ({
		day,
		value: dayEntries.length > 0 ? aggregateDay(dayEntries) : null,
	}));
}

/** Returns `[{ day, value }]`, oldest first: the highest grade of one symptom, or `null`. */
export function buildGradeSeries(complaints, period) {
	return buildDailySeries(complaints, period, (dayComplaints) =>
		dayComplaints.reduce((highestGrade, { grade }) => Math.max(highestGrade, grade), 0),
	);
}

/** Returns `[{ day, value }]`, oldest first: the unrounded mean score, or `null`. */
export function buildWellbeingSeries(entries, period) {
	return buildDailySeries(
		entries,
		period,
		(dayEntries) => dayEntries.reduce((sum, { score }) => sum + score, 0) / dayEntries.length,
	);
}

/** Returns the points of `series` that have a value; 0 is a value. */
export function listRecordedPoints(series) {
	return series.filter(({ value }) => value !== null);
}
