import { TEST_NOW } from '@/test/fakes/services';
import { getTimeDaysAgo } from '@/test/support/diary';

import { createComplaintFormSchema } from '../complaintForm';

function parseForm(values, options) {
	const schema = createComplaintFormSchema({
		now: TEST_NOW,
		symptomCode: 'fever',
		temperatureUnit: 'C',
		...options,
	});
	return schema.safeParse({
		grade: 0,
		temperatureText: '',
		text: '',
		recordedAt: TEST_NOW.getTime(),
		...values,
	});
}

function getFieldErrors(values, options) {
	return parseForm(values, options).error?.flatten().fieldErrors;
}

test('grade 0 with empty optional fields has no temperature and no text', () => {
	expect(parseForm().data).toEqual({ symptomCode: 'fever', grade: 0, recordedAt: 1799694240000 });
});

test('text is trimmed and gets plain line ends', () => {
	expect(parseForm({ text: ' One\r\nTwo \n' }).data.text).toBe('One\nTwo');
});

test('text of 2,000 UTF-16 code units passes', () => {
	expect(parseForm({ text: '😀'.repeat(1000) }).success).toBe(true);
});

test('text of 2,001 characters is refused with its length', () => {
	expect(getFieldErrors({ text: 'a'.repeat(2001) })).toEqual({
		text: ['This has 2,001 characters. Shorten it to 2,000 or fewer.'],
	});
});

test('Other complaint requires text', () => {
	expect(getFieldErrors({}, { symptomCode: 'other' })).toEqual({
		text: ['Say what the complaint is.'],
	});
});

test('a time 90 days back passes', () => {
	expect(parseForm({ recordedAt: getTimeDaysAgo(90) }).success).toBe(true);
});

test('a time 91 days back is refused', () => {
	expect(getFieldErrors({ recordedAt: getTimeDaysAgo(91) })).toEqual({
		recordedAt: ['Choose a date within the last 90 days.'],
	});
});

test('the unchanged time of an old entry passes', () => {
	const entry = { recordedAt: getTimeDaysAgo(400) };

	expect(parseForm(entry, { entry }).success).toBe(true);
});

test('an unchanged temperature keeps its stored value when shown in Fahrenheit', () => {
	const options = { entry: { temperatureC: 37.99 }, temperatureUnit: 'F' };

	expect(parseForm({ temperatureText: '100.4' }, options).data.temperatureC).toBe(37.99);
});

test('every invalid field is reported at once', () => {
	const errors = getFieldErrors({
		grade: null,
		temperatureText: '45',
		recordedAt: getTimeDaysAgo(-1),
	});

	expect(Object.keys(errors).sort()).toEqual(['grade', 'recordedAt', 'temperatureText']);
});
