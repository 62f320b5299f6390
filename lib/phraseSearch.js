import { matchesWordPrefixes, splitSearchWords } from './searchText';

/** Words that carry no meaning in a query such as "I have a sore throat". */
const STOP_WORDS = new Set('i im am have has had got a an the my in on of is it very'.split(' '));

function splitMeaningfulWords(text) {
	const words = splitSearchWords(text);
	const meaningfulWords = words.filter((word) => !STOP_WORDS.has(word));
	return meaningfulWords.length > 0 ? meaningfulWords : words;
}

/** Returns a rank from 0 (best), or -1 for no match. */
function rankMatch(phrases, queryWords) {
	return [
		phrases.some((words) => words.join(' ') === queryWords.join(' ')),
		matchesWordPrefixes(phrases[0], queryWords),
		phrases.some((words) => matchesWordPrefixes(words, queryWords)),
		matchesWordPrefixes(phrases.flat(), queryWords),
	].indexOf(true);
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
			.map(({ item, phrases }) => ({ item, rank: rankMatch(phrases, queryWords) }))
			.filter(({ rank }) => rank >= 0)
			.sort((first, second) => first.rank - second.rank)
			.map(({ item }) => item);
	};
}
