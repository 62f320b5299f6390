import { splitIntoChunks } from './arrays';
import { listRecordedPoints } from './trends';

const MAX_DAILY_CELL_COUNT = 30;
const DAYS_PER_WEEK = 7;

export function isWeeklyGrid(dayCount) {
	return dayCount > MAX_DAILY_CELL_COUNT;
}

/**
 * Returns `[{ days, grade }]`, oldest first: a cell per day, or per week if `isWeeklyGrid`. Weeks
 * are counted back from the last day, so only the first is short. `grade` is the highest or `null`.
 */
export function buildGridCells(series) {
	const daysPerCell = isWeeklyGrid(series.length) ? DAYS_PER_WEEK : 1;
	return splitIntoChunks([...series].reverse(), daysPerCell)
		.reverse()
		.map((points) => {
			const grades = listRecordedPoints(points).map(({ value }) => value);
			return {
				days: points.map(({ day }) => day).reverse(),
				grade: grades.length > 0 ? Math.max(...grades) : null,
			};
		});
}

/** Joins neighbouring `cells` of equal `grade` into one. */
export function mergeEqualCells(cells) {
	const mergedCells = [];
	for (const { days, grade } of cells) {
		if (mergedCells.at(-1)?.grade === grade) {
			mergedCells.at(-1).days.push(...days);
		} else {
			mergedCells.push({ days: [...days], grade });
		}
	}
	return mergedCells;
}
