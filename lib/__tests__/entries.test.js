import { TEST_NOW } from '@/test/fakes/services';

import { getInitialEntryTime } from '../entries';

test.each([
	[undefined, '2027-01-11T19:04:00Z'],
	['2027-01-11', '2027-01-11T19:04:00Z'],
	['2027-01-10', '2027-01-10T23:59:00Z'],
	['2027-01-12', '2027-01-11T19:04:00Z'],
	['2026-13-45', '2027-01-11T19:04:00Z'],
])('getInitialEntryTime for the day %s is %s', (day, expected) => {
	expect(getInitialEntryTime(day, TEST_NOW)).toBe(Date.parse(expected));
});
