import SYMPTOMS from '@/content/symptoms.json';

import { createPhraseSearch } from './phraseSearch';

export { SYMPTOMS };

export const OTHER_SYMPTOM_CODE = 'other';

const SYMPTOMS_BY_CODE = new Map(SYMPTOMS.map((symptom) => [symptom.code, symptom]));

/** Returns `undefined` for an unknown `symptomCode`. */
export function getSymptom(symptomCode) {
	return SYMPTOMS_BY_CODE.get(symptomCode);
}

/** Returns `[{ area, symptoms }]` in catalogue order. */
export function groupSymptomsByArea() {
	const areas = [...new Set(SYMPTOMS.map((symptom) => symptom.area))];
	return areas.map((area) => ({
		area,
		symptoms: SYMPTOMS.filter((symptom) => symptom.area === area),
	}));
}

/** Returns the symptoms whose name, hint or synonyms match `query`, best match first. */
export const searchSymptoms = createPhraseSearch(SYMPTOMS, ({ name, hint, synonyms }) => [
	name,
	hint,
	...synonyms,
]);
