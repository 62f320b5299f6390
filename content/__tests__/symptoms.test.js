import symptoms from '@/content/symptoms.json';

const AREAS = [
	'Whole body',
	'Stomach and bowel',
	'Mouth and throat',
	'Chest and breathing',
	'Head and nerves',
	'Muscles and joints',
	'Mood and sleep',
	'Skin and hair',
	'Bleeding',
	'Bladder and intimate',
	'Something else',
];

const gradeTexts = symptoms.flatMap((symptom) => symptom.gradeTexts);
const redFlagTexts = symptoms.flatMap((symptom) => symptom.redFlagText ?? []);

function getSymptom(code) {
	return symptoms.find((symptom) => symptom.code === code);
}

function findCodes(predicate) {
	return symptoms.filter(predicate).map((symptom) => symptom.code);
}

function findGrade(code, phrase) {
	return getSymptom(code).gradeTexts.findIndex((text) => text.includes(phrase));
}

describe('symptom catalogue', () => {
	test('has 51 symptoms', () => {
		expect(symptoms).toHaveLength(51);
	});

	test.each(['code', 'name'])('has a unique %s for each symptom', (field) => {
		expect(new Set(symptoms.map((symptom) => symptom[field])).size).toBe(51);
	});

	test('is grouped by area in display order', () => {
		const areas = symptoms.map((symptom) => symptom.area);

		expect(areas.filter((area, index) => area !== areas[index - 1])).toEqual(AREAS);
	});

	test('has hints of 1 to 32 characters', () => {
		expect(findCodes(({ hint }) => hint.length === 0 || hint.length > 32)).toEqual([]);
	});

	test('asks for a temperature with fever and chills only', () => {
		expect(findCodes((symptom) => symptom.asksTemperature)).toEqual(['fever', 'chills']);
	});

	test('uses typographic apostrophes', () => {
		expect(findCodes((symptom) => JSON.stringify(symptom).includes("'"))).toEqual([]);
	});

	test.each([
		['feeling sick', 'nausea'],
		['diarrhea', 'diarrhoea'],
		['pins and needles', 'neuropathy'],
		['black stool', 'rectal_bleeding'],
		['coffee grounds', 'vomiting'],
		['slurred speech', 'muscle_weakness'],
		['suicidal', 'depression'],
	])('has "%s" as a synonym of %s', (synonym, code) => {
		expect(getSymptom(code).synonyms).toContain(synonym);
	});
});

describe('thresholds', () => {
	test('warnAtGrade is 1, 2 or 3', () => {
		expect(findCodes(({ warnAtGrade }) => ![1, 2, 3].includes(warnAtGrade))).toEqual([]);
	});

	test('emergencyAtGrade is null or between warnAtGrade and 4', () => {
		const isValid = ({ warnAtGrade, emergencyAtGrade }) =>
			emergencyAtGrade === null || (emergencyAtGrade >= warnAtGrade && emergencyAtGrade <= 4);

		expect(findCodes((symptom) => !isValid(symptom))).toEqual([]);
	});

	test.each([
		['vomiting', 'nothing stays down'],
		['diarrhoea', '4 to 6 extra stools'],
		['constipation', '3 or more days'],
		['limb_oedema', 'one-sided'],
		['back_pain', 'new leg weakness'],
		['depression', 'self-harm'],
		['urinary_pain', 'It burns'],
	])('%s with "%s" reaches warnAtGrade', (code, phrase) => {
		expect(findGrade(code, phrase)).toBeGreaterThanOrEqual(getSymptom(code).warnAtGrade);
	});

	test.each([
		['fever', 'above 40.0\u00A0°C'],
		['vomiting', 'coffee grounds'],
		['dyspnoea', 'at rest'],
		['dyspnoea', 'suddenly'],
		['cough', 'blood'],
		['dizziness', 'fainted'],
		['epistaxis', 'not stopped'],
		['haematuria', 'cannot pass urine'],
		['rash', 'does not fade'],
	])('%s with "%s" reaches emergencyAtGrade', (code, phrase) => {
		expect(findGrade(code, phrase)).toBeGreaterThanOrEqual(getSymptom(code).emergencyAtGrade);
	});
});

describe('gradeTexts', () => {
	test('are five distinct texts for each symptom', () => {
		const isValid = ({ gradeTexts: texts }) => texts.length === 5 && new Set(texts).size === 5;

		expect(findCodes((symptom) => !isValid(symptom))).toEqual([]);
	});

	test('have at most 110 characters', () => {
		expect(gradeTexts.filter((text) => text.length > 110)).toEqual([]);
	});

	test('are in the first person', () => {
		expect(gradeTexts.filter((text) => !/\b(I|me|my)\b/i.test(text))).toEqual([]);
	});

	test('give each fever grade in °C and °F', () => {
		expect(getSymptom('fever').gradeTexts.filter((text) => !/°C.*°F/.test(text))).toEqual([]);
	});

	test('never call a state normal or fine', () => {
		expect(gradeTexts.filter((text) => /\b(normal|fine)\b/i.test(text))).toEqual([]);
	});
});

describe('redFlagText', () => {
	test('is one to three full sentences', () => {
		const sentencesPattern = /^(?:[A-Z](?:[^.]|\.\d)+\.(?: |$)){1,3}$/;

		expect(redFlagTexts.filter((text) => !sentencesPattern.test(text))).toEqual([]);
	});

	test('never contains "mild" or "moderate", which the Warning screen must not show', () => {
		expect(redFlagTexts.filter((text) => /mild|moderate/i.test(text))).toEqual([]);
	});
});
