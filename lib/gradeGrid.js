import { splitIntoChunks } from './arrays';
import { listRecordedPoints } from './trends';

const MAX_DAILY_CELL_COUNT = 30;
const DAYS_PER_WEEK = 7;

export function isWeeklyGrid(dayCount) {
	return dayCount > MAX_DAILY_CELL_COUNT;
}

/**
 * Returns `[{ days, grade, isWarning }]`, oldest first: a cell per day, or per week if
 * `isWeeklyGrid`. Weeks are counted back from the last day, so only the first is short. `grade` is
 * the highest, or `null`.
 */
export function buildGridCells({ series, warningDays }) {
	const daysPerCell = isWeeklyGrid(series.length) ? DAYS_PER_WEEK : 1;
	return splitIntoChunks([...series].reverse(), daysPerCell)
		.reverse()
		.map((points) => {
			const days = points.map(({ day }) => day).reverse();
			const grades = listRecordedPoints(points).map(({ value }) => value);
			return {
				days,
				grade: grades.length > 0 ? Math.max(...grades) : null,
				isWarning: days.some((day) => warningDays.includes(day)),
			};
		});
}

/** Joins neighbouring `cells` of equal `grade` and `isWarning` into one. */
export function mergeEqualCells(cells) {
	const mergedCells = [];
	for (const cell of cells) {
		const previousCell = mergedCells.at(-1);
		if (previousCell?.grade === cell.grade && previousCell.isWarning === cell.isWarning) {
			previousCell.days.push(...cell.days);
		} else {
			mergedCells.push({ ...cell, days: [...cell.days] });
		}
	}
	return mergedCells;
}
