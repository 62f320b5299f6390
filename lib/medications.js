import medications from '@/content/medications.json';
import { matchesWordPrefixes, splitSearchWords } from '@/lib/searchText';

const MAX_RESULT_COUNT = 8;

// Match rules in descending rank. `joinedWords` has no separators, so "5fu" equals "5-FU".
const MATCH_RULES = [matchesWholeName, matchesNamePrefix, matchesNameWords, matchesGenericName];

let searchIndex;

/**
 * Returns at most 8 items of the bundled list that match `query`, best match first, or [] if
 * `query` has no letter or digit. Items of equal rank keep the order of the list, which starts
 * with the medicines that are most common in cancer treatment.
 */
export function searchMedications(query) {
	const words = splitSearchWords(query);
	if (words.length === 0) {
		return [];
	}
	searchIndex ??= medications.map(createIndexEntry);

	const parsedQuery = { words, joinedWords: words.join('') };
	const matches = MATCH_RULES.flatMap((matchesRule) =>
		searchIndex.filter((entry) => matchesRule(entry, parsedQuery)),
	);
	return [...new Set(matches)].slice(0, MAX_RESULT_COUNT).map((entry) => entry.medication);
}

function createIndexEntry(medication) {
	const words = splitSearchWords(medication.name);
	const allWords = [...words, ...splitSearchWords(medication.genericName ?? '')];
	return {
		medication,
		words,
		joinedWords: words.join(''),
		allWords,
		keywords: allWords.filter((word) => word !== 'and'),
	};
}

function matchesWholeName(entry, query) {
	return entry.joinedWords === query.joinedWords;
}

function matchesNamePrefix(entry, query) {
	return entry.joinedWords.startsWith(query.joinedWords);
}

function matchesNameWords(entry, query) {
	return matchesWordPrefixes(entry.words, query.words);
}

/** The first query word must match a keyword, or "an" would match every "x and y" combination. */
function matchesGenericName(entry, query) {
	return (
		entry.keywords.some((keyword) => keyword.startsWith(query.words[0])) &&
		matchesWordPrefixes(entry.allWords, query.words)
	);
}
