import { getDay, getLastMinute, shiftDay } from './days';

const DEFAULT_SYMPTOM_CODES = ['nausea', 'fatigue', 'pain'];

/** Until this hour, the patient may still mean the evening before. */
const NIGHT_END_HOUR = 4;

export function getCheckInSymptomCodes(recentComplaints) {
	return recentComplaints.length > 0
		? recentComplaints.map(({ symptomCode }) => symptomCode)
		: DEFAULT_SYMPTOM_CODES;
}

/** Returns 23:59 of yesterday, in epoch milliseconds, if the check-in offers it, or else `null`. */
export function getOfferedYesterdayTime({ now, isYesterdayRecorded }) {
	if (now.getHours() >= NIGHT_END_HOUR || isYesterdayRecorded) {
		return null;
	}
	return getLastMinute(shiftDay(getDay(now), -1));
}
