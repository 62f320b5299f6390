import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { EVENT_TYPES } from '@/lib/entries';
import { OTHER_SYMPTOM_CODE, SYMPTOMS } from '@/lib/symptoms';

import { createRandom } from './random';

const DAY_COUNT = 90;
const LONG_TEXT = 'I woke at three and could not settle, so I sat in the kitchen with some tea. '
	.repeat(26)
	.slice(0, 2000);
const MEDICATION_NAMES = [
	'Longmedicinename'.repeat(12),
	...'ondansetron dexamethasone paracetamol omeprazole senna loperamide filgrastim'.split(' '),
];

function listComplaints(recordedAt, getRandom) {
	return SYMPTOMS.filter(() => getRandom() < 0.12).map(({ code, asksTemperature }) => ({
		entryType: 'complaint',
		symptomCode: code,
		grade: Math.floor(getRandom() ** 2.5 * 5),
		recordedAt,
		...(asksTemperature && { temperatureC: 37 + Math.round(getRandom() * 25) / 10 }),
		...(code === OTHER_SYMPTOM_CODE && { text: LONG_TEXT.slice(Math.floor(getRandom() * 2000)) }),
	}));
}

/** Returns the drafts of 90 days up to `now`, with all symptoms and the longest texts. */
export function buildFullDiary(now) {
	const getRandom = createRandom(51);
	return Array.from({ length: DAY_COUNT }, (_, daysAgo) => {
		const time = now - daysAgo * millisecondsInDay - millisecondsInMinute;
		const name = MEDICATION_NAMES[daysAgo % MEDICATION_NAMES.length];
		const eventType = EVENT_TYPES[daysAgo % EVENT_TYPES.length];
		return [
			...listComplaints(time, getRandom),
			{ entryType: 'wellbeing', score: Math.floor(getRandom() * 11), recordedAt: time },
			{ entryType: 'medication', name, dose: 4 * (1 + (daysAgo % 3)), unit: 'mg', takenAt: time },
			daysAgo % 3 === 0 && {
				entryType: 'event',
				type: eventType,
				text: 'Ward 4',
				occurredAt: time,
			},
			daysAgo % 10 === 0 && { entryType: 'note', text: LONG_TEXT, recordedAt: time },
		].filter(Boolean);
	}).flat();
}
