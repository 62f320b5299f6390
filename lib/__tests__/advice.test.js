import { TEST_NOW } from '@/test/fakes/services';
import {
	buildComplaint,
	buildEvent,
	buildWellbeing,
	getTimeDaysAgo,
	getTimeHoursAgo,
} from '@/test/support/diary';

import { getAdvice } from '../advice';

/** `drafts` is newest first. An entry's `id` counts from the oldest, so it survives newer ones. */
function adviseOn(drafts, dismissedKeys = []) {
	const entries = drafts.map((draft, index) => ({ id: `${drafts.length - index}`, ...draft }));
	return getAdvice({ entries, now: TEST_NOW, dismissedKeys });
}

function buildFever(temperatureC) {
	return buildComplaint({ symptomCode: 'fever', grade: 0, temperatureC });
}

function buildEarlierComplaint(dayCount, fields) {
	return buildComplaint({ recordedAt: getTimeDaysAgo(dayCount), ...fields });
}

test.each([
	[35.99, 'temperature'],
	[36, undefined],
	[37.49, undefined],
	[37.5, 'temperature'],
	[37.99, 'temperature'],
	[38, 'warning'],
])('temperatureC %d gives the kind %s', (temperatureC, expectedKind) => {
	expect(adviseOn([buildFever(temperatureC)])?.kind).toBe(expectedKind);
});

test.each([
	[0, 'lowScore'],
	[2, 'lowScore'],
	[3, undefined],
])('score %i gives the kind %s', (score, expectedKind) => {
	expect(adviseOn([buildWellbeing({ score })])?.kind).toBe(expectedKind);
});

test('fever at grade 1 with a normal reading gives advice', () => {
	expect(adviseOn([{ ...buildFever(37.2), grade: 1 }]).kind).toBe('fallenFever');
});

test('a fall gives advice', () => {
	expect(adviseOn([buildEvent({ type: 'fall' })]).kind).toBe('fall');
});

test('two different symptoms at grade 2 give advice', () => {
	const drafts = [buildComplaint({ grade: 2 }), buildComplaint({ symptomCode: 'pain', grade: 2 })];

	expect(adviseOn(drafts).kind).toBe('moderateComplaints');
});

test('one symptom that stays at grade 2 gives no advice', () => {
	expect(
		adviseOn([buildComplaint({ grade: 2 }), buildEarlierComplaint(2, { grade: 2 })]),
	).toBeNull();
});

test('grade 2 with no record in the last 7 days counts as a rise from 0', () => {
	const drafts = [buildComplaint({ grade: 2 }), buildEarlierComplaint(7.5, { grade: 2 })];

	expect(adviseOn(drafts).kind).toBe('gradeIncrease');
});

test('a rise is measured from the latest earlier record, not the highest', () => {
	const drafts = [
		buildComplaint({ grade: 2 }),
		buildEarlierComplaint(2, { grade: 0 }),
		buildEarlierComplaint(3, { grade: 2 }),
	];

	expect(adviseOn(drafts).kind).toBe('gradeIncrease');
});

test('an earlier Other complaint is no previous record of a different one', () => {
	const drafts = [
		buildComplaint({ symptomCode: 'other', grade: 2, text: 'Jaw pain' }),
		buildEarlierComplaint(2, { symptomCode: 'other', grade: 1, text: 'Hiccups' }),
	];

	expect(adviseOn(drafts).kind).toBe('gradeIncrease');
});

test('symptoms that are never an emergency give no advice at grade 2', () => {
	const drafts = ['alopecia', 'insomnia'].map((symptomCode) =>
		buildComplaint({ symptomCode, grade: 2 }),
	);

	expect(adviseOn(drafts)).toBeNull();
});

test('a reason older than 24 hours gives no advice', () => {
	expect(adviseOn([buildComplaint({ grade: 3, recordedAt: getTimeHoursAgo(25) })])).toBeNull();
});

test('the most urgent reason wins', () => {
	expect(adviseOn([buildWellbeing({ score: 1 }), buildFever(37.6)]).kind).toBe('temperature');
});

test('dismissing hides the less urgent reasons too', () => {
	const drafts = [buildWellbeing({ score: 1 }), buildComplaint({ grade: 3 })];

	expect(adviseOn(drafts, adviseOn(drafts).keys)).toBeNull();
});

test('a newer reason shows after a dismissal', () => {
	const drafts = [buildComplaint({ grade: 3 })];

	expect(adviseOn([buildFever(37.6), ...drafts], adviseOn(drafts).keys).kind).toBe('temperature');
});

test('raising the grade of a dismissed complaint advises again', () => {
	const { keys } = adviseOn([buildComplaint({ grade: 3 })]);

	expect(adviseOn([buildComplaint({ grade: 4 })], keys).kind).toBe('warning');
});
