import { isSameMedication, listSuggestions } from '@/lib/ownMedications';

function suggestNames(query, ownNames) {
	const latestEntries = ownNames.map((name) => ({ name }));
	return listSuggestions(query, latestEntries).map(({ name }) => name);
}

describe('listSuggestions', () => {
	test('returns only the own medicines, in their order, for an empty query', () => {
		expect(suggestNames(' ', ['senna', 'Ginger tea'])).toEqual(['senna', 'Ginger tea']);
	});

	test('ranks an own medicine above the bundled names', () => {
		expect(suggestNames('para', ['senna', 'Paraffin gauze']).slice(0, 2)).toEqual([
			'Paraffin gauze',
			'paracetamol',
		]);
	});

	test('lists a name once, with its lastEntry and the bundled rxcui', () => {
		const lastEntry = { name: 'Domperidone', dose: 10 };

		expect(listSuggestions('domperi', [lastEntry])).toMatchObject([
			{ name: 'Domperidone', rxcui: '3626', lastEntry },
			{ name: 'Motilium', genericName: 'domperidone' },
		]);
	});

	test('ranks an own brand first for its generic name', () => {
		expect(suggestNames('domperi', ['Motilium'])).toEqual(['Motilium', 'domperidone']);
	});

	test.each(['TÉ', 'tea gin', 'gingert', 'ginger 200ml'])('matches an own name for %j', (query) => {
		expect(suggestNames(query, ['Ginger tea'])[0]).toBe('Ginger tea');
	});

	test('returns no lastEntry for a medicine that was never taken', () => {
		expect(listSuggestions('metoclo', [])[0]).toEqual({ name: 'metoclopramide', rxcui: '6915' });
	});

	test('returns [] for a query without a letter or digit', () => {
		expect(suggestNames('%', ['senna'])).toEqual([]);
	});
});

describe('isSameMedication', () => {
	test.each([
		['Ginger tea', 'ginger  téa'],
		['paracetamol', 'Paracetamol 500mg'],
		['paracetamol', 'acetaminophen'],
		['Zofran', 'ondansetron'],
		['Maxolon', 'Reglan'],
		['💊', '💊'],
	])('is true for %j and %j', (firstName, secondName) => {
		expect(isSameMedication({ name: firstName }, { name: secondName })).toBe(true);
	});

	test.each([
		['paracetamol', 'ibuprofen'],
		['Ginger tea', 'Mint tea'],
		['vitamin B6', 'vitamin B12'],
		['💊', '🍵'],
	])('is false for %j and %j', (firstName, secondName) => {
		expect(isSameMedication({ name: firstName }, { name: secondName })).toBe(false);
	});
});
