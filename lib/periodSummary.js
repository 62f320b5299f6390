import { groupItemsBy } from './arrays';
import { getDay, listRecentDays } from './days';
import { filterEntries, getEntryTime } from './entries';
import { capitalizeText } from './format';
import { GRADE_LABELS } from './labels';
import { normalizeSearchText } from './searchText';
import { getSymptom } from './symptoms';
import { buildGradeSeries, buildWellbeingSeries, listRecordedPoints } from './trends';
import { isWarningEntry } from './warning';

/** Returns the distinct days of `entries`, oldest first. */
function listEntryDays(entries) {
	return [...new Set(entries.map((entry) => getDay(getEntryTime(entry))))].sort();
}

function sumValues(points) {
	return points.reduce((sum, { value }) => sum + value, 0);
}

/** Returns an object from each day that has a temperature to its highest `temperatureC`. */
function getHighestTemperatures(complaints) {
	const readings = complaints
		.filter(({ temperatureC }) => temperatureC !== undefined)
		.sort((first, second) => first.temperatureC - second.temperatureC);
	return Object.fromEntries(
		readings.map(({ recordedAt, temperatureC }) => [getDay(recordedAt), temperatureC]),
	);
}

/** Orders by grade, then temperature, then time, worst and latest first. */
function compareComplaints(first, second) {
	return (
		second.grade - first.grade ||
		(second.temperatureC ?? 0) - (first.temperatureC ?? 0) ||
		second.recordedAt - first.recordedAt
	);
}

function summarizeSymptom(code, complaints, period) {
	const series = buildGradeSeries(complaints, period);
	const points = listRecordedPoints(series);
	const [worstComplaint] = [...complaints].sort(compareComplaints);
	const warnings = complaints.filter(isWarningEntry);
	return {
		code,
		name: getSymptom(code).name,
		series,
		worstGrade: worstComplaint.grade,
		worstDay: getDay(worstComplaint.recordedAt),
		gradeSum: sumValues(points),
		dayCountsByGrade: GRADE_LABELS.map(
			(_label, grade) => points.filter(({ value }) => value === grade).length,
		),
		temperaturesByDay: getHighestTemperatures(complaints),
		warningCount: warnings.length,
		warningDays: listEntryDays(warnings),
	};
}

function compareNames(first, second) {
	return first.name < second.name ? -1 : 1;
}

function compareSymptoms(first, second) {
	return (
		Math.sign(second.warningCount) - Math.sign(first.warningCount) ||
		second.worstGrade - first.worstGrade ||
		second.warningDays.length - first.warningDays.length ||
		second.gradeSum - first.gradeSum ||
		compareNames(first, second)
	);
}

/** `meanScore` weighs each recorded day equally, and is `null` without one. */
function summarizeWellbeing(entries, period) {
	const series = buildWellbeingSeries(entries, period);
	const points = listRecordedPoints(series);
	return {
		series,
		recordedDayCount: points.length,
		meanScore: points.length > 0 ? sumValues(points) / points.length : null,
	};
}

/**
 * Returns `[{ name, entries }]`, the medicine with the most entries first. Names that differ only
 * in case, accents or spacing are one medicine.
 */
export function groupMedications(medicationEntries) {
	// Normalising is slow, so it runs once per spelling instead of once per entry.
	const spellings = [...groupItemsBy(medicationEntries, ({ name }) => name)];
	return [...groupItemsBy(spellings, ([name]) => normalizeSearchText(name)).values()]
		.map((variants) => ({
			name: capitalizeText(variants[0][0]),
			entries: variants.flatMap(([, entries]) => entries),
		}))
		.sort(
			(first, second) =>
				second.entries.length - first.entries.length || compareNames(first, second),
		);
}

export function summarizeMedication({ name, entries }) {
	return { name, doseCount: entries.length, dayCount: listEntryDays(entries).length };
}

/**
 * Returns what the Trends tab and the report show of `entries`, which all lie in the `dayCount`
 * days that end with the day of `now`. `symptoms` is sorted worst first.
 */
export function summarizePeriod(entries, { now, dayCount }) {
	const period = { now, dayCount, days: listRecentDays({ now, dayCount }) };
	const complaintsByCode = groupItemsBy(
		filterEntries(entries, 'complaint'),
		({ symptomCode }) => symptomCode,
	);
	return {
		days: period.days,
		recordedDayCount: listEntryDays(entries).length,
		symptoms: Array.from(complaintsByCode, ([code, complaints]) =>
			summarizeSymptom(code, complaints, period),
		).sort(compareSymptoms),
		wellbeing: summarizeWellbeing(filterEntries(entries, 'wellbeing'), period),
		cycleStartDays: listEntryDays(entries.filter(({ type }) => type === 'therapy_cycle_start')),
		medications: groupMedications(filterEntries(entries, 'medication')).map(summarizeMedication),
	};
}
