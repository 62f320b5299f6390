import { listRecordedPoints } from './trends';

/** A touch within this distance of a recorded day selects it rather than an empty day. */
const SNAP_DISTANCE = 22;

/** The distances between labelled days, in ascending order. */
const TICK_STEPS = [1, 2, 7, 14, 21, 28, 42];

/** The warning band starts this far below `warnAtGrade`, so that a dot on it lies inside. */
const BAND_MARGIN_GRADES = 0.35;

function clampNumber(value, minimum, maximum) {
	return Math.min(Math.max(value, minimum), maximum);
}

/**
 * Returns the plot area of a chart with the fixed value axis 0 to `maxValue`. Each of `days` has
 * a column of `dayWidth`, and `getX(day)` is its centre.
 */
export function createPlot({ days, maxValue, width, height, padding }) {
	const { left, top } = padding;
	const right = width - padding.right;
	const bottom = height - padding.bottom;
	const dayWidth = (right - left) / days.length;
	return {
		days,
		maxValue,
		width,
		height,
		left,
		right,
		top,
		bottom,
		dayWidth,
		getX: (day) => left + (days.indexOf(day) + 0.5) * dayWidth,
		getY: (value) => bottom - (value / maxValue) * (bottom - top),
	};
}

export function getDotRadius(plot) {
	return clampNumber(plot.dayWidth * 0.32, 2, 4.5);
}

/** Returns the rectangle that covers `warnAtGrade` and all higher grades. */
export function getWarningBand(plot, warnAtGrade) {
	return {
		x: plot.left,
		y: plot.top,
		width: plot.right - plot.left,
		height: plot.getY(warnAtGrade - BAND_MARGIN_GRADES) - plot.top,
	};
}

function formatPoint(plot, { day, value }) {
	return `${plot.getX(day).toFixed(1)} ${plot.getY(value).toFixed(1)}`;
}

/** Returns SVG path data that joins consecutive recorded days and breaks at each gap. */
export function buildLinePath(plot, series) {
	return series
		.map((point, index) => {
			const command = index > 0 && series[index - 1].value !== null ? 'L' : 'M';
			return point.value === null ? '' : command + formatPoint(plot, point);
		})
		.join('');
}

/** Returns SVG path data with a circle per recorded day: one node instead of up to 90. */
export function buildDotPath(plot, series, radius) {
	const arc = `a${radius} ${radius} 0 1 0`;
	const circle = `m${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
	return listRecordedPoints(series)
		.map((point) => `M${formatPoint(plot, point)}${circle}`)
		.join('');
}

/** Returns the day that a touch at `x` selects. */
export function findDayAt(plot, series, x) {
	const getDistance = ({ day }) => Math.abs(plot.getX(day) - x);
	const points = [...series].sort((first, second) => getDistance(first) - getDistance(second));
	const [recordedPoint] = listRecordedPoints(points);
	const isInReach = recordedPoint && getDistance(recordedPoint) <= SNAP_DISTANCE;
	return (isInReach ? recordedPoint : points[0]).day;
}

/**
 * Returns `[{ day, left }]`: boxes of `labelWidth`, centred on `days` (oldest first) and kept
 * inside the chart. Where two would overlap, the later day keeps its label.
 */
export function layOutLabels(plot, days, labelWidth) {
	return days.reduceRight((labels, day) => {
		const left = clampNumber(plot.getX(day) - labelWidth / 2, 0, plot.width - labelWidth);
		const isOverlapping = labels.length > 0 && left + labelWidth > labels[0].left;
		return isOverlapping ? labels : [{ day, left }, ...labels];
	}, []);
}

/** Returns the boxes of the time axis: evenly spaced days, counted back from the last day. */
export function layOutDayTicks(plot, labelWidth) {
	const { days, dayWidth } = plot;
	for (const step of TICK_STEPS.filter((dayCount) => dayCount * dayWidth >= labelWidth)) {
		const tickDays = days.filter((_day, index) => (days.length - 1 - index) % step === 0);
		const labels = layOutLabels(plot, tickDays, labelWidth);
		if (labels.length === tickDays.length) {
			return labels;
		}
	}
	return layOutLabels(plot, days.slice(-1), labelWidth);
}

export function buildGridPath(plot, tickValues) {
	return tickValues.map((value) => `M${plot.left} ${plot.getY(value)}H${plot.right}`).join('');
}

/** Returns a vertical line for each of `days`, from `top` to the bottom of the plot. */
export function buildDayLinePath(plot, days, top) {
	return days.map((day) => `M${plot.getX(day)} ${top}V${plot.bottom}`).join('');
}
