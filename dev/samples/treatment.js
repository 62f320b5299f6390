import { subDays } from 'date-fns/subDays';

import { setClockTime } from '@/lib/days';

import { createRandom } from './random';

const DAY_COUNT = 90;
const CYCLE_LENGTH = 21;
const TODAY_CYCLE_DAY = 5;

/** Indexed by cycle day − 1. A symptom is recorded only on the days that its list covers. */
const GRADES_BY_SYMPTOM = {
	nausea: [1, 2, 2, 2, 1, 1, 0, 0],
	fatigue: [1, 1, 2, 1, 1, 2, 2, 1, 1, 1, 1, 0, 0, 1, 1, 0, 1, 1, 0, 1, 1],
	mouth_sores: [0, 0, 1, 1, 1, 1, 2, 2, 1, 1, 0],
};
const SCORES = [6, 4, 3, 5, 5, 5, 5, 6, 6, 7, 7, 8, 7, 8, 8, 7, 8, 8, 8, 8, 7];

/** `[daysAgo, clockTime, draft]`, without the draft's time field. */
const SINGLE_ENTRIES = [
	[57, '02:40', { entryType: 'complaint', symptomCode: 'fever', grade: 1, temperatureC: 38.4 }],
	[57, '04:10', { entryType: 'event', type: 'emergency_visit', text: 'Antibiotics, two nights' }],
	[38, '18:20', { entryType: 'complaint', symptomCode: 'constipation', grade: 2 }],
	[23, '16:45', { entryType: 'complaint', symptomCode: 'nausea', grade: 3 }],
	[22, '10:15', { entryType: 'note', text: 'The nurse says to take metoclopramide before meals.' }],
	[18, '19:10', { entryType: 'complaint', symptomCode: 'diarrhoea', grade: 1 }],
	[16, '19:10', { entryType: 'complaint', symptomCode: 'neuropathy', grade: 1 }],
	[
		2,
		'16:45',
		{ entryType: 'complaint', symptomCode: 'nausea', grade: 3, text: 'Kept no lunch down' },
	],
	[0, '08:30', { entryType: 'event', type: 'hospital_visit', text: 'Blood test' }],
	[0, '11:40', { entryType: 'note', text: 'Ask about tingling in fingertips' }],
	[0, '14:20', { entryType: 'complaint', symptomCode: 'nausea', grade: 2 }],
];

function buildMedication(name, rxcui, dose) {
	return { entryType: 'medication', name, rxcui, dose, unit: 'mg' };
}

function listCheckIn(cycleDay, getRandom) {
	const score = SCORES[cycleDay - 1] + (getRandom() < 0.3 ? 1 : 0);
	const complaints = Object.entries(GRADES_BY_SYMPTOM)
		.filter(([, grades]) => cycleDay <= grades.length)
		.map(([symptomCode, grades]) => ({
			entryType: 'complaint',
			symptomCode,
			grade: grades[cycleDay - 1],
		}));
	return [...complaints, { entryType: 'wellbeing', score }];
}

function listRoutineEntries(daysAgo, getRandom) {
	const cycleDay = ((TODAY_CYCLE_DAY - 1 - daysAgo + CYCLE_LENGTH * DAY_COUNT) % CYCLE_LENGTH) + 1;
	const isCheckedIn = daysAgo > 1 && (daysAgo < 7 || getRandom() > 0.12);
	return [
		cycleDay === 1 && ['09:30', { entryType: 'event', type: 'therapy_cycle_start' }],
		cycleDay <= 3 && ['08:40', buildMedication('dexamethasone', '3264', 4)],
		cycleDay <= 3 && ['09:00', buildMedication('ondansetron', '26225', 8)],
		cycleDay <= 3 && ['21:00', buildMedication('ondansetron', '26225', 8)],
		cycleDay >= 4 && cycleDay <= 6 && ['13:05', buildMedication('metoclopramide', '6915', 10)],
		...(isCheckedIn ? listCheckIn(cycleDay, getRandom).map((draft) => ['19:10', draft]) : []),
	]
		.filter(Boolean)
		.map(([clockTime, draft]) => [daysAgo, clockTime, draft]);
}

/** Returns `[{ time, draft }]`: three months of three-weekly chemotherapy that end at `now`. */
export function buildTreatmentSample(now) {
	const getRandom = createRandom(20270111);
	const routineEntries = Array.from({ length: DAY_COUNT }, (_, daysAgo) =>
		listRoutineEntries(daysAgo, getRandom),
	).flat();
	return [...routineEntries, ...SINGLE_ENTRIES]
		.map(([daysAgo, clockTime, draft]) => ({
			time: setClockTime(subDays(now, daysAgo), clockTime).getTime(),
			draft,
		}))
		.filter(({ time }) => time <= now);
}
