import { createMedicationFormSchema, getDoseText } from '@/schemas/medicationForm';

const NOW = new Date('2027-01-11T19:04:00Z');
const OLD_TIME = Date.parse('2026-06-01T08:00:00Z');

function parseForm(values, entry) {
	return createMedicationFormSchema({ now: NOW, entry }).safeParse({
		name: 'senna',
		rxcui: null,
		doseText: '',
		unit: '',
		takenAt: NOW.getTime(),
		...values,
	});
}

test('a name alone gives no rxcui, dose or unit', () => {
	expect(parseForm({ name: ' senna ' }).data).toEqual({ name: 'senna', takenAt: 1799694240000 });
});

test.each([
	['2.5', 2.5],
	['2,5', 2.5],
	[' 0,125 ', 0.125],
	['10 000', 10000],
	['100000000', 100000000],
])('doseText %j gives dose %d', (doseText, expectedDose) => {
	expect(parseForm({ doseText }).data.dose).toBe(expectedDose);
});

test.each([
	[{ name: '  ' }, 'Type the name of the medicine.'],
	[{ name: 'a'.repeat(201) }, 'This has 201 characters. Shorten it to 200 or fewer.'],
	[{ unit: 'a'.repeat(33) }, 'This has 33 characters. Shorten it to 32 or fewer.'],
	[
		{ doseText: '1,000' },
		'“1,000” can be read in two ways. Type “1000” or “1”, whichever you mean.',
	],
	[{ doseText: '0' }, 'Type a dose above 0, or leave it empty.'],
	[{ doseText: '100000001' }, 'Type a dose of at most 100,000,000.'],
	[{ doseText: '-5' }, 'Type only a number, with at most one point or comma, for example 2.5.'],
	[{ takenAt: OLD_TIME }, 'Choose a date within the last 90 days.'],
])('invalid values %# are refused with their cause', (values, expectedMessage) => {
	expect(parseForm(values).error.issues.map(({ message }) => message)).toEqual([expectedMessage]);
});

test('a stored dose of 1.125 survives an edit, although "1.125" is ambiguous', () => {
	expect(parseForm({ doseText: getDoseText(1.125) }).data.dose).toBe(1.125);
});

test('an edited entry keeps a takenAt that is older than 90 days', () => {
	expect(parseForm({ takenAt: OLD_TIME }, { takenAt: OLD_TIME }).success).toBe(true);
});
