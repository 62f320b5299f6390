import { matchesWordPrefixes, normalizeSearchText, splitSearchWords } from '@/lib/searchText';

describe('normalizeSearchText', () => {
	test.each([
		['converts to lower case', 'OxyNorm', 'oxynorm'],
		['removes precomposed accents', 'Paracétamol', 'paracetamol'],
		['removes combining accents', 'Parace\u0301tamol', 'paracetamol'],
		['replaces a typographic apostrophe', 'can’t', "can't"],
		['collapses runs of white space', 'sore \t\n\u00a0mouth', 'sore mouth'],
		['trims white space', '  nausea ', 'nausea'],
		['keeps other punctuation', '5-FU (50%)', '5-fu (50%)'],
	])('%s', (_title, text, expected) => {
		expect(normalizeSearchText(text)).toBe(expected);
	});
});

describe('splitSearchWords', () => {
	test.each([
		['normalises each word', ' Sore  MÓUTH ', ['sore', 'mouth']],
		['splits on punctuation', 'co-codamol (30/500), oral', ['co', 'codamol', '30', '500', 'oral']],
		['splits on an en dash', 'hand–foot', ['hand', 'foot']],
		['drops an apostrophe without splitting', 'can’t sleep', ['cant', 'sleep']],
		['keeps non-Latin letters', 'Боль, 头痛, दर्द', ['боль', '头痛', 'दर्द']],
		['returns [] for empty text', '', []],
		['returns [] for punctuation only', ' - / ', []],
	])('%s', (_title, text, expected) => {
		expect(splitSearchWords(text)).toEqual(expected);
	});
});

describe('matchesWordPrefixes', () => {
	test.each([
		['accepts a prefix of a later word', ['aci'], true],
		['accepts query words in any order', ['acid', 'fol'], true],
		['accepts empty queryWords', [], true],
		['rejects a substring that is not a prefix', ['olic'], false],
		['rejects queryWords with one unmatched word', ['folic', 'tablet'], false],
	])('%s', (_title, queryWords, expected) => {
		expect(matchesWordPrefixes(['folic', 'acid'], queryWords)).toBe(expected);
	});
});

test('normalizeSearchText makes typographic double quotes plain', () => {
	expect(normalizeSearchText('“Rest”')).toBe('"rest"');
});
