import SYMPTOMS from '@/content/symptoms.json';

import { matchesWordPrefixes, splitSearchWords } from './searchText';

export { SYMPTOMS };

export const OTHER_SYMPTOM_CODE = 'other';

/** Words that carry no meaning in a query such as "I have a sore throat". */
const STOP_WORDS = new Set('i m am have has had got a an the my in on of is it very'.split(' '));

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

let searchIndex;

function buildSearchIndex() {
	return SYMPTOMS.map((symptom) => ({
		symptom,
		phrases: [symptom.name, symptom.hint, ...symptom.synonyms].map(splitSearchWords),
	}));
}

/** Returns a rank from 0 (best), or -1 for no match. `phrases[0]` is the symptom's name. */
function rankMatch(phrases, queryWords) {
	return [
		phrases.some((words) => words.join(' ') === queryWords.join(' ')),
		matchesWordPrefixes(phrases[0], queryWords),
		phrases.some((words) => matchesWordPrefixes(words, queryWords)),
		matchesWordPrefixes(phrases.flat(), queryWords),
	].indexOf(true);
}

/** Returns the symptoms whose name, hint or synonyms match `query`, best match first. */
export function searchSymptoms(query) {
	const typedWords = splitSearchWords(query);
	const meaningfulWords = typedWords.filter((word) => !STOP_WORDS.has(word));
	const queryWords = meaningfulWords.length > 0 ? meaningfulWords : typedWords;
	searchIndex ??= buildSearchIndex();
	return searchIndex
		.map(({ symptom, phrases }) => ({ symptom, rank: rankMatch(phrases, queryWords) }))
		.filter(({ rank }) => rank >= 0)
		.sort((first, second) => first.rank - second.rank)
		.map(({ symptom }) => symptom);
}
