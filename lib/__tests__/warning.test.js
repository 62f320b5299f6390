import fc from 'fast-check';

import { TEST_NOW } from '@/test/fakes/services';
import { buildComplaint, buildWellbeing, getTimeHoursAgo } from '@/test/support/diary';

import { SYMPTOMS } from '../symptoms';
import { describeWarning, getWarningLevel, shouldShowWarning } from '../warning';

describe('getWarningLevel', () => {
	test.each([
		['nausea', 2, undefined, 'none'],
		['nausea', 3, undefined, 'call'],
		['nausea', 4, undefined, 'emergency'],
		['diarrhoea', 2, undefined, 'call'],
		['chest_pain', 0, undefined, 'none'],
		['chest_pain', 1, undefined, 'emergency'],
		['alopecia', 4, undefined, 'call'],
		['fever', 0, undefined, 'none'],
		['fever', 0, 37.99, 'none'],
		['fever', 0, 38, 'call'],
		['fever', 1, undefined, 'call'],
		['fever', 1, null, 'call'],
		['fever', 1, 37.2, 'none'],
		['fever', 2, 37.2, 'call'],
		['fever', 3, 40.5, 'emergency'],
		['chills', 0, 38.2, 'call'],
	])('%s at grade %i with temperatureC %s is %s', (symptomCode, grade, temperatureC, expected) => {
		expect(getWarningLevel({ symptomCode, grade, temperatureC })).toBe(expected);
	});

	test('every symptom warns at grade 3', () => {
		const silentSymptoms = SYMPTOMS.filter(
			({ code }) => getWarningLevel({ symptomCode: code, grade: 3 }) === 'none',
		);

		expect(silentSymptoms).toEqual([]);
	});

	test('a higher grade never lowers the level', () => {
		const levels = ['none', 'call', 'emergency'];
		const complaintArbitrary = fc.record({
			symptomCode: fc.constantFrom(...SYMPTOMS.map(({ code }) => code)),
			grade: fc.nat(3),
			temperatureC: fc.option(fc.double({ min: 34, max: 43, noNaN: true }), { nil: undefined }),
		});

		fc.assert(
			fc.property(complaintArbitrary, (complaint) => {
				const higherLevel = getWarningLevel({ ...complaint, grade: complaint.grade + 1 });

				expect(levels.indexOf(higherLevel)).toBeGreaterThanOrEqual(
					levels.indexOf(getWarningLevel(complaint)),
				);
			}),
			{ seed: 1, numRuns: 1000 },
		);
	});
});

describe('shouldShowWarning', () => {
	const fever = { symptomCode: 'fever', grade: 1, temperatureC: 38.2 };

	test.each([
		['the grade rises into the warning range', { grade: 2 }, { grade: 3 }, true],
		['the grade rises within it', { symptomCode: 'cough', grade: 2 }, { grade: 3 }, true],
		['the symptom changes', { grade: 3 }, { symptomCode: 'pain' }, true],
		['the temperature rises', fever, { temperatureC: 38.9 }, true],
		[
			'a normal temperature is removed',
			{ ...fever, temperatureC: 37 },
			{ temperatureC: undefined },
			true,
		],
		['the temperature falls but still warns', fever, { temperatureC: 38 }, false],
		['the grade falls but still warns', { grade: 4 }, { grade: 3 }, false],
		['the grade rises below the warning range', { grade: 1 }, { grade: 2 }, false],
	])('for an edit where %s', (_description, fields, changes, expected) => {
		const previousEntry = buildComplaint(fields);

		expect(shouldShowWarning({ ...previousEntry, ...changes }, previousEntry)).toBe(expected);
	});

	test('is false for an entry that is not a complaint', () => {
		expect(shouldShowWarning(buildWellbeing({ score: 0 }))).toBe(false);
	});
});

describe('describeWarning', () => {
	test.each([
		['cough', 2, true],
		['cough', 3, false],
		['diarrhoea', 2, false],
		['chills', 1, false],
		['haematuria', 1, false],
		['chest_pain', 1, false],
	])('allowsExistingPlan for %s at grade %i is %s', (symptomCode, grade, expected) => {
		const variant = describeWarning([buildComplaint({ symptomCode, grade })], TEST_NOW);

		expect(variant.allowsExistingPlan).toBe(expected);
	});

	test.each([
		[24, false],
		[25, true],
	])('isBackdated for a complaint %i hours old is %s', (hourCount, expected) => {
		const complaint = buildComplaint({ grade: 3, recordedAt: getTimeHoursAgo(hourCount) });

		expect(describeWarning([complaint], TEST_NOW).isBackdated).toBe(expected);
	});

	test('one emergency among several complaints makes the Warning an emergency', () => {
		const complaints = [
			buildComplaint({ grade: 3 }),
			buildComplaint({ symptomCode: 'chest_pain' }),
		];

		expect(describeWarning(complaints, TEST_NOW).isEmergency).toBe(true);
	});

	test('a red flag that two symptoms share is listed once', () => {
		const complaints = ['fever', 'chills'].map((symptomCode) => buildComplaint({ symptomCode }));

		expect(describeWarning(complaints, TEST_NOW).redFlagTexts).toHaveLength(1);
	});
});
