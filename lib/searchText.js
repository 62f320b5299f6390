const COMBINING_MARKS = /[\u0300-\u036f]/g;
const TYPOGRAPHIC_APOSTROPHES = /[\u2018\u2019\u02bc\u2032\u00b4`]/g;
const TYPOGRAPHIC_QUOTES = /[\u201c-\u201e]/g;
const WORD_SEPARATORS = /[^\p{L}\p{M}\p{N}]+/u;

/** Returns `text` in lower case, without accents, with plain quotation marks and single spaces. */
export function normalizeSearchText(text) {
	return text
		.toLowerCase()
		.normalize('NFD')
		.replace(COMBINING_MARKS, '')
		.replace(TYPOGRAPHIC_APOSTROPHES, "'")
		.replace(TYPOGRAPHIC_QUOTES, '"')
		.replace(/\s+/g, ' ')
		.trim();
}

/**
 * Returns the normalised words of `text`: runs of letters and digits in any script.
 * An apostrophe is dropped instead of splitting a word, so "cant" matches "can't".
 */
export function splitSearchWords(text) {
	return normalizeSearchText(text).replace(/'/g, '').split(WORD_SEPARATORS).filter(Boolean);
}

/** Returns whether each of `queryWords` is a prefix of one of `words`; true for no `queryWords`. */
export function matchesWordPrefixes(words, queryWords) {
	return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
}
