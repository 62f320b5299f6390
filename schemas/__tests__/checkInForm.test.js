import { TEST_NOW } from '@/test/fakes/services';

import { createCheckInFormSchema, createCheckInRow } from '../checkInForm';

const recordedAt = TEST_NOW.getTime();

function parseForm(score, rows) {
	const schema = createCheckInFormSchema({ now: TEST_NOW, temperatureUnit: 'C' });
	return schema.safeParse({ score, rows, recordedAt });
}

test('score 0 and grade 0 become drafts, and an untouched row does not', () => {
	const rows = [{ ...createCheckInRow('nausea'), grade: 0 }, createCheckInRow('pain')];

	expect(parseForm(0, rows).data.drafts).toEqual([
		{ entryType: 'wellbeing', score: 0, recordedAt },
		{ entryType: 'complaint', symptomCode: 'nausea', grade: 0, recordedAt },
	]);
});

test('a temperature without a grade is refused on its row instead of being dropped', () => {
	const rows = [
		createCheckInRow('pain'),
		{ ...createCheckInRow('fever'), temperatureText: '38,5' },
	];

	expect(parseForm(5, rows).error.issues).toMatchObject([{ path: ['rows', 1, 'grade'] }]);
});

test('a check-in without any answer is refused', () => {
	expect(parseForm(null, [createCheckInRow('pain')]).error.issues).toMatchObject([
		{ path: ['score'] },
	]);
});
