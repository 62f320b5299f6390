import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';

import { filterEntries, getEntryTime } from './entries';
import { normalizeSearchText } from './searchText';
import { getSymptom, OTHER_SYMPTOM_CODE } from './symptoms';
import { FEVER_TEMPERATURE_C, isWarningEntry } from './warning';

/** How far back `getAdvice` reads: 24 hours of reasons, and the week before each. */
export const ADVICE_HISTORY_MS = millisecondsInDay + millisecondsInWeek;

export const RAISED_TEMPERATURE_C = 37.5;
export const LOW_TEMPERATURE_C = 36;
const LOW_SCORE = 2;

/** Whether `temperatureC` needs a call although it is below the fever threshold. */
export function isBorderlineTemperature(temperatureC) {
	const isRaised = temperatureC >= RAISED_TEMPERATURE_C && temperatureC < FEVER_TEMPERATURE_C;
	return isRaised || temperatureC < LOW_TEMPERATURE_C;
}

/** Two complaints with the same key are about the same thing. Other complaints differ by text. */
function getSymptomKey({ symptomCode, text = '' }) {
	return symptomCode === OTHER_SYMPTOM_CODE ? `other:${normalizeSearchText(text)}` : symptomCode;
}

function findModerateComplaints(complaints) {
	const moderateComplaints = complaints.filter(({ grade }) => grade === 2);
	return new Set(moderateComplaints.map(getSymptomKey)).size >= 2 ? moderateComplaints : [];
}

function getPreviousGrade(complaint, history) {
	const symptomKey = getSymptomKey(complaint);
	const previousComplaint = history.find(
		(earlier) =>
			earlier.recordedAt < complaint.recordedAt &&
			earlier.recordedAt >= complaint.recordedAt - millisecondsInWeek &&
			getSymptomKey(earlier) === symptomKey,
	);
	return previousComplaint?.grade ?? 0;
}

export function filterLast24Hours(entries, now) {
	return entries.filter((entry) => now - getEntryTime(entry) <= millisecondsInDay);
}

/** Returns every `{ kind, entries }` that applies, most urgent first. `entries` is newest first. */
function findAdviceReasons(entries, now) {
	const recentEntries = filterLast24Hours(entries, now);
	const complaints = filterEntries(recentEntries, 'complaint');
	const acuteComplaints = complaints.filter(
		({ symptomCode }) => getSymptom(symptomCode).emergencyAtGrade !== null,
	);
	const history = filterEntries(entries, 'complaint');

	return Object.entries({
		warning: complaints.filter(isWarningEntry),
		temperature: complaints.filter(({ temperatureC }) => isBorderlineTemperature(temperatureC)),
		// A fever that has fallen, perhaps after paracetamol, has a grade but a normal reading.
		fallenFever: complaints.filter(
			(complaint) =>
				complaint.symptomCode === 'fever' && complaint.grade >= 1 && !isWarningEntry(complaint),
		),
		lowScore: filterEntries(recentEntries, 'wellbeing').filter(({ score }) => score <= LOW_SCORE),
		fall: filterEntries(recentEntries, 'event').filter(({ type }) => type === 'fall'),
		moderateComplaints: findModerateComplaints(acuteComplaints),
		gradeIncrease: acuteComplaints.filter(
			(complaint) => complaint.grade - getPreviousGrade(complaint, history) >= 2,
		),
	})
		.map(([kind, reasonEntries]) => ({ kind, entries: reasonEntries }))
		.filter((reason) => reason.entries.length > 0);
}

/** Identifies an entry with its clinical values, so that changing one of them advises again. */
function getAdviceKey({ id, symptomCode, grade, temperatureC, score, type }) {
	return [id, symptomCode, grade, temperatureC, score, type].join(':');
}

/**
 * Returns `{ kind, entries, keys }` for the most urgent reason that has an entry outside
 * `dismissedKeys`, or `null`. Storing `keys` as `dismissedKeys` hides all current reasons.
 */
export function getAdvice({ entries, now, dismissedKeys }) {
	const reasons = findAdviceReasons(entries, now);
	const openReason = reasons.find((reason) =>
		reason.entries.some((entry) => !dismissedKeys.includes(getAdviceKey(entry))),
	);
	if (!openReason) {
		return null;
	}
	const keys = reasons.flatMap((reason) => reason.entries.map(getAdviceKey));
	return { ...openReason, keys: [...new Set(keys)] };
}
