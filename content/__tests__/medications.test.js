import medications from '@/content/medications.json';

const codedMedications = medications.filter((medication) => 'rxcui' in medication);

test('at least 1,000 names have an rxcui', () => {
	expect(codedMedications.length).toBeGreaterThanOrEqual(1000);
});

test('every rxcui is a string of digits', () => {
	const invalidItems = codedMedications.filter(
		({ rxcui }) => typeof rxcui !== 'string' || !/^[1-9]\d*$/.test(rxcui),
	);

	expect(invalidItems).toEqual([]);
});

test('names are unique, ignoring case', () => {
	const names = medications.map((medication) => medication.name.toLowerCase());

	expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});

test('every name is trimmed and has 1 to 200 characters', () => {
	const invalidItems = medications.filter(
		({ name }) => name !== name.trim() || name.length < 1 || name.length > 200,
	);

	expect(invalidItems).toEqual([]);
});

test('items have no keys other than name, rxcui and genericName', () => {
	const keys = new Set(medications.flatMap((medication) => Object.keys(medication)));

	expect([...keys].sort()).toEqual(['genericName', 'name', 'rxcui']);
});

test.each([
	['paracetamol', 'acetaminophen', '161'],
	['salbutamol', 'albuterol', '435'],
])('the UK name %s and the US name %s share rxcui %s', (ukName, usName, expectedRxcui) => {
	const rxcuis = medications
		.filter(({ name }) => name === ukName || name === usName)
		.map(({ rxcui }) => rxcui);

	expect(rxcuis).toEqual([expectedRxcui, expectedRxcui]);
});

test.each([
	['Herceptin', 'trastuzumab'],
	['Kadcyla', 'trastuzumab emtansine'],
	['Enhertu', 'trastuzumab deruxtecan'],
])('the trastuzumab product %s has genericName %s', (brandName, expectedGenericName) => {
	const brand = medications.find(({ name }) => name === brandName);

	expect(brand.genericName).toBe(expectedGenericName);
});
