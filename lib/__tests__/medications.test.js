import medications from '@/content/medications.json';
import { searchMedications } from '@/lib/medications';

function searchNames(query) {
	return searchMedications(query).map((medication) => medication.name);
}

describe('searchMedications results', () => {
	test('returns metoclopramide with rxcui 6915 first for "metoclo"', () => {
		expect(searchMedications('metoclo')[0]).toEqual({ name: 'metoclopramide', rxcui: '6915' });
	});

	test('returns a brand with its own rxcui and its genericName', () => {
		expect(searchMedications('enhertu')).toEqual([
			{ name: 'Enhertu', rxcui: '2267577', genericName: 'trastuzumab deruxtecan' },
		]);
	});

	test('returns a name that has no rxcui', () => {
		expect(searchMedications('macrogol')[0]).toEqual({ name: 'macrogol' });
	});

	test('returns at most 8 items', () => {
		expect(searchMedications('a')).toHaveLength(8);
	});

	test('returns an item once when it satisfies several match rules', () => {
		expect(searchNames('domperidone')).toEqual(['domperidone', 'Motilium']);
	});

	test.each(['', '   ', '-', '.*', '('])('returns [] for %j, which has no word', (query) => {
		expect(searchMedications(query)).toEqual([]);
	});

	test('returns [] for an unknown name', () => {
		expect(searchMedications('ginger tea')).toEqual([]);
	});

	test('does not match inside a word', () => {
		expect(searchMedications('clopramide')).toEqual([]);
	});
});

describe('searchMedications normalisation', () => {
	test.each([
		['PARACETAMOL', 'paracetamol'],
		['paracétamol', 'paracetamol'],
		['  folic   acid ', 'folic acid'],
		['cocodamol', 'co-codamol'],
		['co codamol', 'co-codamol'],
		['co–codamol', 'co-codamol'],
		['5fu', '5-FU'],
		['5-FU', '5-FU'],
		['oxy norm', 'OxyNorm'],
	])('resolves %j to %s', (query, expectedName) => {
		expect(searchNames(query)[0]).toBe(expectedName);
	});
});

describe('searchMedications ranking', () => {
	test.each([
		['para', 'paracetamol'],
		['ond', 'ondansetron'],
		['dex', 'dexamethasone'],
		['lo', 'loperamide'],
	])('ranks the most common medicine first for %j', (query, expectedName) => {
		expect(searchNames(query)[0]).toBe(expectedName);
	});

	test('ranks an exact name above a more common name with the same prefix', () => {
		expect(searchNames('cipro').slice(0, 2)).toEqual(['Cipro', 'ciprofloxacin']);
	});

	test('ranks a name prefix, then a later word, then a genericName', () => {
		expect(searchNames('pacli')).toEqual([
			'paclitaxel',
			'nab-paclitaxel',
			'Taxol',
			'Abraxane',
			'Pazenir',
		]);
	});

	test('ranks every name of the list first for its own text', () => {
		const names = medications.map((medication) => medication.name);

		expect(names.filter((name) => searchNames(name)[0] !== name)).toEqual([]);
	});
});

describe('searchMedications word matching', () => {
	test('matches prefixes of several words in any order', () => {
		expect(searchNames('sul ferr')).toEqual(['ferrous sulfate']);
	});

	test('matches a brand name followed by its genericName', () => {
		expect(searchNames('zofran ondan')).toEqual(['Zofran']);
	});

	test('matches a combination by its ingredients', () => {
		expect(searchNames('paracetamol and codeine')[0]).toBe('co-codamol');
	});

	test('does not match a combination by the word "and" alone', () => {
		expect(searchMedications('and')).toEqual([]);
	});
});

describe('searchMedications with a strength', () => {
	test.each([
		'paracetamol 500mg',
		'paracetamol 500 m',
		'Paracetamol 500 mg tablets',
		'paracetamol 0,5 g',
		'2 x paracetamol',
		'para 500',
	])('resolves %j to paracetamol', (query) => {
		expect(searchNames(query)[0]).toBe('paracetamol');
	});

	test('resolves a name with a two-part strength', () => {
		expect(searchNames('co-codamol 30/500')[0]).toBe('co-codamol');
	});

	test('returns [] for a strength alone', () => {
		expect(searchMedications('500 mg')).toEqual([]);
	});
});
