import { millisecondsInDay } from 'date-fns/constants';

import { EVENT_TYPES } from '@/lib/entries';
import { SYMPTOMS } from '@/lib/symptoms';

import { createRandom } from './random';

const SYMPTOM_CODES = SYMPTOMS.slice(0, 20).map(({ code }) => code);
const MEDICATION_NAMES = ['ondansetron', 'paracetamol', 'dexamethasone', 'omeprazole', 'senna'];
const WORDS = 'slept walked lunch visit tired better nurse garden phone evening tea rest'.split(
	' ',
);

function buildDraft(getRandom) {
	const pickItem = (items) => items[Math.floor(getRandom() * items.length)];
	const text = Array.from({ length: 8 }, () => pickItem(WORDS)).join(' ');
	const typeChoice = getRandom();
	if (typeChoice < 0.15) {
		return { entryType: 'wellbeing', score: pickItem([3, 4, 5, 6, 7, 8, 9]) };
	}
	if (typeChoice < 0.55) {
		const grade = pickItem([0, 0, 0, 1, 1, 1, 1, 2, 2, 3]);
		return { entryType: 'complaint', symptomCode: pickItem(SYMPTOM_CODES), grade };
	}
	if (typeChoice < 0.88) {
		return { entryType: 'medication', name: pickItem(MEDICATION_NAMES), dose: 10, unit: 'mg' };
	}
	return typeChoice < 0.9
		? { entryType: 'event', type: pickItem(EVENT_TYPES), text }
		: { entryType: 'note', text };
}

/** Returns `[{ time, draft }]`, evenly spaced up to `now`. Recent entries are the same at any size. */
export function buildGeneratedSample(now, { entryCount, entriesPerDay = 30 }) {
	const getRandom = createRandom(42);
	return Array.from({ length: entryCount }, (_, index) => ({
		time: now - Math.round((index * millisecondsInDay) / entriesPerDay),
		draft: buildDraft(getRandom),
	})).reverse();
}
