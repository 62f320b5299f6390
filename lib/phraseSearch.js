import { matchesWordPrefixes, splitSearchWords } from './searchText';

/** Words that carry no meaning in a query such as "I have a sore throat". */
const STOP_WORDS = new Set('i im am have has had got a an the my in on of is it very'.split(' '));

function splitMeaningfulWords(text) {
	const words = splitSearchWords(text);
	const meaningfulWords = words.filter((word) => !STOP_WORDS.has(word));
	return meaningfulWords.length > 0 ? meaningfulWords : words;
}

/** Returns the length of the longest phrase that the query contains, as "bad chest pains" does "chest pain". */
function getContainedLength(phrases, queryWords) {
	const containedPhrases = phrases.filter((words) => matchesWordPrefixes(queryWords, words));
	return Math.max(0, ...containedPhrases.map((words) => words.join(' ').length));
}

/** Returns `rank`, from 0 (best) or -1 for no match, and `containedLength` to break ties. */
function rankMatch(phrases, queryWords) {
	const containedLength = getContainedLength(phrases, queryWords);
	const rank = [
		phrases.some((words) => words.join(' ') === queryWords.join(' ')),
		matchesWordPrefixes(phrases[0], queryWords),
		phrases.some((words) => matchesWordPrefixes(words, queryWords)),
		containedLength > 0 || matchesWordPrefixes(phrases.flat(), queryWords),
	].indexOf(true);
	return { rank, containedLength };
}

/**
 * Returns `searchItems(query)`, which lists the matching `items`, best first. `listPhrases(item)`
 * returns the item's name followed by its synonyms. The index is built on the first search.
 */
export function createPhraseSearch(items, listPhrases) {
	let index;
	return function searchItems(query) {
		index ??= items.map((item) => ({ item, phrases: listPhrases(item).map(splitMeaningfulWords) }));
		const queryWords = splitMeaningfulWords(query);
		return index
			.map(({ item, phrases }) => ({ item, ...rankMatch(phrases, queryWords) }))
			.filter(({ rank }) => rank >= 0)
			.sort(
				(first, second) =>
					first.rank - second.rank || second.containedLength - first.containedLength,
			)
			.map(({ item }) => item);
	};
}
