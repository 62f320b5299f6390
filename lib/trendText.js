import { format } from 'date-fns/format';

import { parseDay } from './days';
import { formatCount, formatList } from './format';
import { GRADE_LABELS } from './labels';
import { MAX_SCORE } from './limits';
import { getSymptom } from './symptoms';
import { listRecordedPoints } from './trends';

const MAX_WEEKDAY_AXIS_DAY_COUNT = 7;

/** "9 Jan" */
export function formatShortDay(day) {
	return format(parseDay(day), 'd MMM');
}

/** "9 January" */
function formatSpokenDay(day) {
	return format(parseDay(day), 'd MMMM');
}

/** "13 December 2026 to 11 January 2027" */
export function formatPeriod(days) {
	return [days[0], days.at(-1)].map((day) => format(parseDay(day), 'd MMMM yyyy')).join(' to ');
}

export function hasWeekdayAxis(days) {
	return days.length <= MAX_WEEKDAY_AXIS_DAY_COUNT;
}

/** "Today" for the last of `days`; otherwise "Sat" in a week and "9 Jan" in a longer period. */
export function formatAxisDay(day, days) {
	if (day === days.at(-1)) {
		return 'Today';
	}
	return hasWeekdayAxis(days) ? format(parseDay(day), 'EEE') : formatShortDay(day);
}

/** "6.4", "7" */
export function formatScore(score) {
	return String(Math.round(score * 10) / 10);
}

/** "6 doses on 3 days" */
export function formatMedicationUse({ doseCount, dayCount }) {
	return `${formatCount(doseCount, 'dose')} on ${formatCount(dayCount, 'day')}`;
}

/** "grade 3, Severe", or "not recorded" for `null`. */
export function describeGrade(grade) {
	return grade === null ? 'not recorded' : `grade ${grade}, ${GRADE_LABELS[grade]}`;
}

/** "6.5 of 10", or "not recorded" for `null`. */
export function describeScore(score) {
	return score === null ? 'not recorded' : `${formatScore(score)} of ${MAX_SCORE}`;
}

function describeDays(label, days) {
	return days.length > 0 ? [`${label} on ${formatList(days.map(formatSpokenDay))}.`] : [];
}

function describeCoverage(series) {
	return `Recorded on ${listRecordedPoints(series).length} of ${series.length} days.`;
}

/** The text equivalent of the grade chart of `symptom`, an item of the summary's `symptoms`. */
export function describeGradeChart(symptom, cycleStartDays) {
	const latestPoint = listRecordedPoints(symptom.series).at(-1);
	return [
		`${symptom.name} chart.`,
		describeCoverage(symptom.series),
		`Worst: ${describeGrade(symptom.worstGrade)}, on ${formatSpokenDay(symptom.worstDay)}.`,
		`Latest: ${describeGrade(latestPoint.value)}, on ${formatSpokenDay(latestPoint.day)}.`,
		`The warning zone starts at grade ${getSymptom(symptom.code).warnAtGrade}.`,
		...describeDays('Warning', symptom.warningDays),
		...describeDays('New cycle', cycleStartDays),
	].join(' ');
}

/** The text equivalent of the well-being chart. `series` has at least one value. */
export function describeWellbeingChart({ series, meanScore }, cycleStartDays) {
	const points = listRecordedPoints(series);
	const lowestPoint = points.reduce((lowest, point) =>
		point.value <= lowest.value ? point : lowest,
	);
	const describePoint = ({ day, value }) => `${describeScore(value)}, on ${formatSpokenDay(day)}`;
	return [
		'Well-being chart.',
		describeCoverage(series),
		`Average: ${describeScore(meanScore)}.`,
		`Lowest: ${describePoint(lowestPoint)}.`,
		`Latest: ${describePoint(points.at(-1))}.`,
		...describeDays('New cycle', cycleStartDays),
	].join(' ');
}

/** The text equivalent of one row of the grid. Cells without a grade are left out. */
export function describeGridRow(name, cells) {
	const sentences = cells
		.filter(({ grade }) => grade !== null)
		.map(({ days, grade, isWarning }) => {
			const span = [...new Set([days[0], days.at(-1)])].map(formatSpokenDay).join(' to ');
			return `${span}: grade ${grade}${isWarning ? ', warning' : ''}.`;
		});
	return [`${name}.`, ...sentences].join(' ');
}
