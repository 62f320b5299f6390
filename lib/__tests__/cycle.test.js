import { getCycleDay } from '../cycle';

function buildCycleStart(isoTime) {
	return { type: 'therapy_cycle_start', occurredAt: Date.parse(isoTime) };
}

test.each([
	['2026-12-31', null],
	['2027-01-01', 1],
	['2027-01-02', 2],
	['2027-02-11', 42],
	['2027-02-12', null],
])('a cycle that starts late on 1 January makes %s cycle day %s', (day, expected) => {
	expect(getCycleDay([buildCycleStart('2027-01-01T23:30:00Z')], day)).toBe(expected);
});

test('the latest cycle start counts', () => {
	const events = ['2026-12-17T09:00:00Z', '2027-01-07T09:00:00Z'].map(buildCycleStart);

	expect(getCycleDay(events, '2027-01-11')).toBe(5);
});

test('the cycle start counts on its day in the current time zone', () => {
	setTimeZone('Asia/Tokyo');

	expect(getCycleDay([buildCycleStart('2027-01-01T23:30:00Z')], '2027-01-02')).toBe(1);
});
