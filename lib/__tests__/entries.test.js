import { TEST_NOW } from '@/test/fakes/services';

import { getInitialEntryTime } from '../entries';

test.each([
	[undefined, null],
	['2027-01-11', null],
	['2027-01-10', Date.parse('2027-01-10T23:59:00Z')],
	['2027-01-12', null],
	['2026-13-45', null],
])('getInitialEntryTime for the day %s is %s', (day, expected) => {
	expect(getInitialEntryTime(day, TEST_NOW)).toBe(expected);
});
