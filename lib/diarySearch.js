import { EVENT_TYPES } from './entries';
import { EVENT_TYPE_LABELS } from './labels';
import { normalizeSearchText } from './searchText';
import { SYMPTOMS } from './symptoms';

export const MAX_QUERY_LENGTH = 200;

/** A match among this many leading words is visible in a row without an excerpt. */
const VISIBLE_WORD_COUNT = 8;
const CONTEXT_WORD_COUNT = 3;

function splitQuery(query) {
	return [...new Set(normalizeSearchText(query).split(' '))].filter(Boolean);
}

/** Returns the codes of the symptoms for which the whole `query` is an everyday name. */
function findSynonymCodes(query) {
	const normalizedQuery = normalizeSearchText(query);
	return SYMPTOMS.filter(({ hint, synonyms }) =>
		[hint, ...synonyms].some((phrase) => normalizeSearchText(phrase) === normalizedQuery),
	).map(({ code }) => code);
}

/**
 * Returns one `{ word, codesByType }` for each word of `query`. An entry matches a term if its text
 * or medicine name contains `word`, or if its symptom or event type is in `codesByType`.
 */
export function parseDiaryQuery(query) {
	const synonymCodes = findSynonymCodes(query);
	return splitQuery(query).map((word) => {
		const containsWord = (name) => normalizeSearchText(name).includes(word);
		const symptoms = SYMPTOMS.filter(
			({ code, name }) => containsWord(name) || synonymCodes.includes(code),
		);
		return {
			word,
			codesByType: {
				complaint: symptoms.map(({ code }) => code),
				event: EVENT_TYPES.filter((type) => containsWord(EVENT_TYPE_LABELS[type])),
			},
		};
	});
}

/** Returns `text` on one line, starting just before the first match of `query` if that comes late. */
export function getExcerpt(text, query) {
	const queryWords = splitQuery(query);
	const words = text.split(/\s+/);
	const matchIndex = words.findIndex((word) =>
		queryWords.some((queryWord) => normalizeSearchText(word).includes(queryWord)),
	);
	return matchIndex < VISIBLE_WORD_COUNT
		? words.join(' ')
		: `…${words.slice(matchIndex - CONTEXT_WORD_COUNT).join(' ')}`;
}
