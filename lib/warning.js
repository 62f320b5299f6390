import { millisecondsInDay } from 'date-fns/constants';

import { getSymptom } from './symptoms';

export const FEVER_TEMPERATURE_C = 38;

/** In ascending order of urgency. */
const WARNING_LEVELS = ['none', 'call', 'emergency'];

/** Symptoms for which an existing plan never replaces a call. */
const ALWAYS_CALL_SYMPTOM_CODES = new Set([
	'fever',
	'chills',
	'diarrhoea',
	'bruising',
	'epistaxis',
	'haematuria',
	'rectal_bleeding',
]);

/** Returns the highest level that applies: `'none'`, `'call'` or `'emergency'`. */
export function getWarningLevel({ symptomCode, grade, temperatureC }) {
	const { warnAtGrade, emergencyAtGrade } = getSymptom(symptomCode);
	if (emergencyAtGrade !== null && grade >= emergencyAtGrade) {
		return 'emergency';
	}
	const isUnmeasuredFever = symptomCode === 'fever' && grade >= 1 && !Number.isFinite(temperatureC);
	if (grade >= warnAtGrade || temperatureC >= FEVER_TEMPERATURE_C || isUnmeasuredFever) {
		return 'call';
	}
	return 'none';
}

function getUrgency(complaint) {
	return WARNING_LEVELS.indexOf(getWarningLevel(complaint));
}

export function getHighestWarningLevel(complaints) {
	return WARNING_LEVELS[Math.max(0, ...complaints.map(getUrgency))];
}

/** Whether `entry` is a complaint whose current values warn, whatever its `warned` history. */
export function isWarningEntry(entry) {
	return entry.entryType === 'complaint' && getWarningLevel(entry) !== 'none';
}

/** Whether saving `entry` over `previousEntry` (undefined for a new entry) shows the Warning. */
export function shouldShowWarning(entry, previousEntry) {
	if (!isWarningEntry(entry)) {
		return false;
	}
	return (
		previousEntry === undefined ||
		entry.symptomCode !== previousEntry.symptomCode ||
		entry.grade > previousEntry.grade ||
		(entry.temperatureC ?? 0) > (previousEntry.temperatureC ?? 0) ||
		getUrgency(entry) > getUrgency(previousEntry)
	);
}

function canFollowExistingPlan(complaint) {
	return (
		complaint.grade < 3 &&
		getWarningLevel(complaint) !== 'emergency' &&
		!ALWAYS_CALL_SYMPTOM_CODES.has(complaint.symptomCode)
	);
}

/** Decides the variant of the one Warning that `complaints` share. */
export function describeWarning(complaints, now) {
	const redFlagTexts = complaints.map(({ symptomCode }) => getSymptom(symptomCode).redFlagText);
	return {
		isEmergency: getHighestWarningLevel(complaints) === 'emergency',
		isBackdated: complaints.every(({ recordedAt }) => now - recordedAt > millisecondsInDay),
		allowsExistingPlan: complaints.every(canFollowExistingPlan),
		redFlagTexts: [...new Set(redFlagTexts.filter(Boolean))],
	};
}
