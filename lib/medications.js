import medications from '@/content/medications.json';
import { matchesWordPrefixes, normalizeSearchText, splitSearchWords } from '@/lib/searchText';

const MAX_RESULT_COUNT = 8;

const STRENGTH_UNITS =
	'mg mcg µg ug ml g iu x units micrograms milligrams tablets tabs capsules drops'.split(' ');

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
	const nameWords = removeStrengthWords(words);
	// The whole query goes first, because a number can be part of a name, as in "5-FU".
	const matches = findMatches(words);
	return matches.length === 0 && nameWords.length < words.length ? findMatches(nameWords) : matches;
}

/** Returns the item of the bundled list that is called `name`, with or without a strength. */
export function findMedication(name) {
	const [medication] = searchMedications(name);
	return medication && getNameKey(medication.name) === getNameKey(name) ? medication : undefined;
}

/** Returns `name` without case, accents, separators and strength, for comparing two names. */
export function getNameKey(name) {
	return removeStrengthWords(splitSearchWords(name)).join('') || normalizeSearchText(name);
}

/** Drops numbers ("500mg") and the units that follow one, complete or partly typed ("500 m"). */
export function removeStrengthWords(words) {
	const isNumber = (word) => /^\d/.test(word);
	const isUnit = (word) => STRENGTH_UNITS.some((unit) => unit.startsWith(word));
	return words.filter(
		(word, index) => !isNumber(word) && !(isUnit(word) && words.slice(0, index).some(isNumber)),
	);
}

function findMatches(words) {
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
