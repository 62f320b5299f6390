import { searchSymptoms, SYMPTOMS } from '../symptoms';

test.each([
	['feeling sick', 'nausea'],
	['Diarrhea', 'diarrhoea'],
	['  NAUS ', 'nausea'],
	['pins and needles', 'neuropathy'],
	['I have a sore throat', 'sore_throat'],
	["can't breathe", 'dyspnoea'],
	['black stool', 'rectal_bleeding'],
	['suicidal', 'depression'],
	['chest pains', 'chest_pain'],
	['pains in my chest', 'chest_pain'],
	['severe chest pain', 'chest_pain'],
	['chest pain left side', 'chest_pain'],
	['feeling confused', 'confusion'],
	['fevers', 'fever'],
	['temperature 39', 'fever'],
	['swollen legs', 'limb_oedema'],
	['nose bleeds', 'epistaxis'],
	['headaches', 'headache'],
	['breathing problems', 'dyspnoea'],
])('searchSymptoms ranks %j as %s', (query, expectedCode) => {
	expect(searchSymptoms(query)[0].code).toBe(expectedCode);
});

test('every symptom is the first match for its own name', () => {
	const misrankedSymptoms = SYMPTOMS.filter(
		(symptom) => searchSymptoms(symptom.name)[0] !== symptom,
	);

	expect(misrankedSymptoms.map(({ code }) => code)).toEqual([]);
});

test('searchSymptoms finds nothing for an unknown word', () => {
	expect(searchSymptoms('xylophone')).toEqual([]);
});
