import fc from 'fast-check';

import {
	buildDotPath,
	buildLinePath,
	createPlot,
	findDayAt,
	getWarningBand,
	layOutDayTicks,
	layOutLabels,
} from '@/lib/chartGeometry';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

/** Returns a series and its plot of height 100 for the grades 0 to 4. Day n is named "dn". */
function createChart(values, width = values.length * 10) {
	const series = values.map((value, index) => ({ day: `d${index}`, value }));
	const days = series.map(({ day }) => day);
	return {
		series,
		plot: createPlot({ days, maxValue: 4, width, height: 100, padding: NO_PADDING }),
	};
}

function createEmptyPlot(dayCount, width) {
	return createChart(Array(dayCount).fill(null), width).plot;
}

test('createPlot centres each day in its column inside the padding', () => {
	const padding = { top: 10, right: 10, bottom: 10, left: 30 };
	const plot = createPlot({ days: ['a', 'b'], maxValue: 10, width: 140, height: 120, padding });

	expect([plot.getX('a'), plot.getX('b')]).toEqual([55, 105]);
	expect([plot.getY(0), plot.getY(5), plot.getY(10)]).toEqual([110, 60, 10]);
});

test('buildLinePath joins consecutive days and breaks at a gap', () => {
	const { plot, series } = createChart([1, 2, null, 4, 0]);

	expect(buildLinePath(plot, series)).toBe('M5.0 75.0L15.0 50.0M35.0 0.0L45.0 100.0');
});

test('edge case Zero: buildDotPath draws a dot for 0 and none for a missing day', () => {
	const { plot, series } = createChart([null, 0, null]);

	expect(buildDotPath(plot, series, 2)).toBe('M15.0 100.0m-2 0a2 2 0 1 0 4 0a2 2 0 1 0 -4 0');
});

test('getWarningBand covers warnAtGrade and not the grade below', () => {
	expect(getWarningBand(createEmptyPlot(7), 3)).toEqual({ x: 0, y: 0, width: 70, height: 33.75 });
});

test.each([
	['a recorded day within reach rather than the empty day under the touch', 25, 'd0'],
	['the empty day under the touch when no recorded day is near', 45, 'd4'],
	['the last day for a touch beyond the plot', 500, 'd6'],
])('findDayAt returns %s', (_description, x, expectedDay) => {
	const { plot, series } = createChart([0, null, null, null, null, null, null]);

	expect(findDayAt(plot, series, x)).toBe(expectedDay);
});

test('layOutLabels keeps the later of two overlapping labels', () => {
	expect(layOutLabels(createEmptyPlot(30), ['d0', 'd10', 'd12'], 60)).toEqual([
		{ day: 'd0', left: 0 },
		{ day: 'd12', left: 95 },
	]);
});

test('layOutDayTicks labels every seventh of 30 days on a phone', () => {
	const ticks = layOutDayTicks(createEmptyPlot(30, 300), 44);

	expect(ticks.map(({ day }) => day)).toEqual(['d1', 'd8', 'd15', 'd22', 'd29']);
});

test('layOutDayTicks ends at the last day, stays inside the chart and never overlaps', () => {
	const widthArbitrary = fc.integer({ min: 100, max: 1200 });
	const property = fc.property(fc.constantFrom(7, 30, 90), widthArbitrary, (dayCount, width) => {
		const ticks = layOutDayTicks(createEmptyPlot(dayCount, width), 44);
		const edges = [0, ...ticks.flatMap(({ left }) => [left, left + 44]), width];

		expect(ticks.at(-1).day).toBe(`d${dayCount - 1}`);
		expect(edges).toEqual(edges.toSorted((first, second) => first - second));
	});
	fc.assert(property, { seed: 20270111 });
});
