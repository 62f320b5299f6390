import { getDay, listRecentDays } from './days';

function buildDailySeries(entries, { now, dayCount }, aggregateDay) {
	const entriesByDay = new Map(listRecentDays({ now, dayCount }).map((day) => [day, []]));
	for (const entry of entries) {
		entriesByDay.get(getDay(entry.recordedAt))?.push(entry);
	}
	return Array.from(entriesByDay, ([day, dayEntries]) => ({
		day,
		value: dayEntries.length > 0 ? aggregateDay(dayEntries) : null,
	}));
}

/** Returns `[{ day, value }]`, oldest first: the highest grade of one symptom, or `null`. */
export function buildGradeSeries(complaints, { now, dayCount }) {
	return buildDailySeries(complaints, { now, dayCount }, (dayComplaints) =>
		dayComplaints.reduce((highestGrade, { grade }) => Math.max(highestGrade, grade), 0),
	);
}

/** Returns `[{ day, value }]`, oldest first: the unrounded mean score, or `null`. */
export function buildWellbeingSeries(entries, { now, dayCount }) {
	return buildDailySeries(
		entries,
		{ now, dayCount },
		(dayEntries) => dayEntries.reduce((sum, { score }) => sum + score, 0) / dayEntries.length,
	);
}
