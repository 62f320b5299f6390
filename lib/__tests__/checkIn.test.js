import { getCheckInSymptomCodes, getOfferedYesterdayTime } from '../checkIn';

test('the check-in starts with nausea, fatigue and pain before there are recent complaints', () => {
	expect(getCheckInSymptomCodes([])).toEqual(['nausea', 'fatigue', 'pain']);
});

test.each([
	['2027-01-12T00:00:00Z', false, Date.parse('2027-01-11T23:59:00Z')],
	['2027-01-12T03:59:00Z', false, Date.parse('2027-01-11T23:59:00Z')],
	['2027-01-12T04:00:00Z', false, null],
	['2027-01-12T01:00:00Z', true, null],
])(
	'getOfferedYesterdayTime at %s with isYesterdayRecorded %s',
	(now, isYesterdayRecorded, expected) => {
		expect(getOfferedYesterdayTime({ now: new Date(now), isYesterdayRecorded })).toBe(expected);
	},
);
