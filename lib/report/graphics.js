import {
	buildDayLinePath,
	buildDotPath,
	buildGridPath,
	buildLinePath,
	createPlot,
	getDotRadius,
	layOutDayTicks,
	layOutLabels,
} from '@/lib/chartGeometry';
import { buildGridCells } from '@/lib/gradeGrid';
import { MAX_SCORE } from '@/lib/limits';
import { formatShortDay } from '@/lib/trendText';

import { renderHtml } from './markup';
import { COLORS } from './styles';
import { getRangeMark } from './text';

// The grid is SVG because a fill always prints, whereas a CSS background may be dropped.

const GRID_WIDTH = 300;
const GRID_ROW_HEIGHT = 15;
const DATE_LABEL_WIDTH = 36;
const CYCLE_LABEL_WIDTH = 52;

const CHART_LAYOUT = {
	maxValue: MAX_SCORE,
	width: 690,
	padding: { top: 15, right: 14, bottom: 17, left: 18 },
};

function renderLabel(x, y, text, fill = COLORS.mutedForeground) {
	return renderHtml`<text x="${x}" y="${y}" fill="${fill}" font-size="10" text-anchor="middle">${text}</text>`;
}

function renderDateLabels(plot, { labelY, tickY }) {
	return layOutDayTicks(plot, DATE_LABEL_WIDTH).map(({ day, left }) => [
		renderHtml`<path d="M${plot.getX(day)} ${tickY}v3" stroke="${COLORS.mutedForeground}"/>`,
		renderLabel(left + DATE_LABEL_WIDTH / 2, labelY, formatShortDay(day)),
	]);
}

function createGridPlot(days) {
	const padding = { top: 0, right: 0, bottom: 0, left: 0 };
	return createPlot({ days, width: GRID_WIDTH, height: GRID_ROW_HEIGHT, padding });
}

/** The dates above the grid, with a diamond at each of `cycleStartDays`. */
export function renderGridAxis({ days, cycleStartDays }) {
	const plot = createGridPlot(days);
	const cyclePath = cycleStartDays.map((day) => `M${plot.getX(day)} 1l4 4-4 4-4-4z`);
	return renderHtml`<svg viewBox="0 0 ${GRID_WIDTH} 23" height="23">
		<path d="${cyclePath}" fill="${COLORS.event}"/>${renderDateLabels(plot, { labelY: 19, tickY: 22 })}
	</svg>`;
}

function renderGridCell(plot, symptom, { days, grade, isWarning }) {
	const x = plot.getX(days[0]) - plot.dayWidth / 2;
	const width = days.length * plot.dayWidth;
	if (grade === null) {
		return renderHtml`<circle cx="${x + width / 2}" cy="7.5" r="0.7" fill="${COLORS.input}"/>`;
	}
	const stroke = isWarning ? COLORS.foreground : 'none';
	const text = `${grade}${getRangeMark(symptom.code, grade)}`;
	return renderHtml`<rect x="${x + 0.5}" y="0.75" width="${width - 1}" height="13.5" rx="2"
		fill="${COLORS[`grade${grade}`]}" stroke="${stroke}"/>${renderLabel(x + width / 2, 11, text, COLORS[`grade${grade}Foreground`])}`;
}

export function renderGridRow(days, symptom) {
	const plot = createGridPlot(days);
	return renderHtml`<svg viewBox="0 0 ${GRID_WIDTH} ${GRID_ROW_HEIGHT}" height="${GRID_ROW_HEIGHT}" font-weight="700">
		${buildGridCells(symptom).map((cell) => renderGridCell(plot, symptom, cell))}
	</svg>`;
}

export function renderWellbeingChart({ days, wellbeing, cycleStartDays }, height) {
	const plot = createPlot({ days, height, ...CHART_LAYOUT });
	const tickValues = [0, 5, MAX_SCORE];
	const dotRadius = Math.min(getDotRadius(plot), 3);
	return renderHtml`<svg viewBox="0 0 ${plot.width} ${plot.height}">
		<path d="${buildGridPath(plot, tickValues)}" stroke="${COLORS.input}" stroke-width="0.5"/>
		<path d="${buildDayLinePath(plot, cycleStartDays, 11)}" stroke="${COLORS.event}" stroke-dasharray="3 3"/>
		<path d="${buildLinePath(plot, wellbeing.series)}" fill="none" stroke="${COLORS.primary}" stroke-width="1.6"/>
		<path d="${buildDotPath(plot, wellbeing.series, dotRadius)}" fill="${COLORS.primary}"/>
		${tickValues.map((value) => renderLabel(6, plot.getY(value) + 3, value))}
		${layOutLabels(plot, cycleStartDays, CYCLE_LABEL_WIDTH).map(({ left }) =>
			renderLabel(left + CYCLE_LABEL_WIDTH / 2, 8, 'New cycle', COLORS.event),
		)}
		${renderDateLabels(plot, { labelY: plot.height - 3, tickY: plot.bottom })}
	</svg>`;
}
