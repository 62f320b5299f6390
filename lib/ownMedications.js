import { findMedication, getNameKey, removeStrengthWords, searchMedications } from './medications';
import { matchesWordPrefixes, normalizeSearchText, splitSearchWords } from './searchText';

const MAX_UNFILTERED_COUNT = 12;

/** More rows than this would put "Use as typed" and the dose far below the keyboard. */
const MAX_FILTERED_COUNT = 5;

function matchesQuery({ name }, query) {
	const typedWords = splitSearchWords(query);
	const nameWords = removeStrengthWords(typedWords);
	const queryWords = nameWords.length > 0 ? nameWords : typedWords;
	const words = splitSearchWords(name);
	return (
		queryWords.length > 0 &&
		(matchesWordPrefixes(words, queryWords) || words.join('').startsWith(queryWords.join('')))
	);
}

/**
 * Returns `[{ name, rxcui, genericName, lastEntry }]` for the text `query`: first the patient's
 * own medicines from `latestEntries`, which carry `lastEntry`, then those of the bundled list.
 */
export function listSuggestions(query, latestEntries) {
	const toSuggestion = (entry) => ({ name: entry.name, rxcui: entry.rxcui, lastEntry: entry });
	if (query.trim() === '') {
		return latestEntries.slice(0, MAX_UNFILTERED_COUNT).map(toSuggestion);
	}

	const bundledMatches = searchMedications(query);
	const hasSameName = (first) => (second) =>
		normalizeSearchText(first.name) === normalizeSearchText(second.name);
	const ownMatches = latestEntries
		.filter((entry) => matchesQuery(entry, query) || bundledMatches.some(hasSameName(entry)))
		.map((entry) => ({
			...toSuggestion(entry),
			// An own medicine hides its bundled twin, so it takes over that `rxcui`.
			rxcui: entry.rxcui ?? bundledMatches.find(hasSameName(entry))?.rxcui,
		}));
	const otherMatches = bundledMatches.filter((match) => !ownMatches.some(hasSameName(match)));
	return [...ownMatches, ...otherMatches].slice(0, MAX_FILTERED_COUNT);
}

function listIdentityKeys({ name, rxcui }) {
	const bundledMedication = findMedication(name);
	const genericName = bundledMedication?.genericName;
	const knownRxcui = rxcui ?? bundledMedication?.rxcui;
	return [
		`name:${getNameKey(name)}`,
		genericName && `name:${getNameKey(genericName)}`,
		knownRxcui && `rxcui:${knownRxcui}`,
	].filter(Boolean);
}

/** Whether two `{ name, rxcui }` share a name, an `rxcui` or a generic name. */
export function isSameMedication(first, second) {
	const firstKeys = listIdentityKeys(first);
	return listIdentityKeys(second).some((key) => firstKeys.includes(key));
}
