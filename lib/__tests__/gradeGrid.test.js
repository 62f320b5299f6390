import { buildGridCells, mergeEqualCells } from '@/lib/gradeGrid';

/** Days are named by their index. */
function buildSymptom(dayCount, gradesByIndex, warningDays = []) {
	const series = Array.from({ length: dayCount }, (_, day) => ({
		day,
		value: gradesByIndex[day] ?? null,
	}));
	return { series, warningDays };
}

test('buildGridCells gives 30 days a cell each', () => {
	expect(buildGridCells(buildSymptom(30, {}))).toHaveLength(30);
});

test('buildGridCells gives 90 days 13 weeks, of which the first is short', () => {
	const cells = buildGridCells(buildSymptom(90, {}));

	expect(cells.map(({ days }) => days.length)).toEqual([6, 7, 7, 7, 7, 7, 7, 7, 7, 7, 7, 7, 7]);
});

test('a week has the highest grade of its days, and the warning of any', () => {
	const cells = buildGridCells(buildSymptom(90, { 82: 0, 83: 1, 89: 2 }, [83]));

	expect(cells.slice(-3)).toMatchObject([
		{ grade: null, isWarning: false },
		{ grade: 0, isWarning: false },
		{ days: [83, 84, 85, 86, 87, 88, 89], grade: 2, isWarning: true },
	]);
});

test('mergeEqualCells joins equal neighbours and keeps a warning day apart', () => {
	const cells = buildGridCells(buildSymptom(6, { 0: 1, 1: 1, 2: 1, 5: 0 }, [2]));

	expect(mergeEqualCells(cells)).toEqual([
		{ days: [0, 1], grade: 1, isWarning: false },
		{ days: [2], grade: 1, isWarning: true },
		{ days: [3, 4], grade: null, isWarning: false },
		{ days: [5], grade: 0, isWarning: false },
	]);
});
