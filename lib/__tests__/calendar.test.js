import {
	canAddEntryOn,
	describeCalendarDay,
	formatMonth,
	listMonthDays,
	resolveSelectedDay,
	shiftMonth,
} from '@/lib/calendar';

const TODAY = '2027-01-11';

describe.each(['America/Los_Angeles', 'America/Santiago', 'Europe/Berlin', 'Pacific/Kiritimati'])(
	'in %s',
	(timeZone) => {
		beforeEach(() => setTimeZone(timeZone));

		test.each([
			['2027-03', 31],
			['2027-09', 30],
			['2028-02', 29],
		])('listMonthDays lists each day of %s once', (month, dayCount) => {
			const days = listMonthDays(month);

			expect([days[0], days.at(-1), new Set(days).size]).toEqual([
				`${month}-01`,
				`${month}-${dayCount}`,
				dayCount,
			]);
		});

		test('formatMonth names the local month', () => {
			expect(formatMonth('2027-01')).toBe('January 2027');
		});

		test('shiftMonth ends on the last day of a shorter month', () => {
			expect(shiftMonth('2027-03-31', -1)).toBe('2027-02-28');
		});

		test('resolveSelectedDay keeps a past day', () => {
			expect(resolveSelectedDay('2026-12-28', TODAY)).toBe('2026-12-28');
		});

		test('canAddEntryOn accepts 90 days back and refuses 91', () => {
			expect(canAddEntryOn('2026-10-13', TODAY)).toBe(true);
			expect(canAddEntryOn('2026-10-12', TODAY)).toBe(false);
		});
	},
);

test.each([[undefined], [''], ['2027-01-12'], ['2026-02-30'], ['2026-12'], ['soon'], [['a', 'b']]])(
	'resolveSelectedDay returns today for %j',
	(requestedDay) => {
		expect(resolveSelectedDay(requestedDay, TODAY)).toBe(TODAY);
	},
);

test.each([
	[{ day: TODAY, summary: { entryCount: 1 } }, 'Today, Monday 11 January, 1 entry'],
	[{ day: '2026-12-28', summary: { entryCount: 0 } }, 'Monday 28 December 2026, no entries'],
	[
		{ day: '2027-01-09', isSelected: true, summary: { entryCount: 3, hasWarning: true } },
		'Saturday 9 January, 3 entries, warning, selected',
	],
	[{ day: '2027-01-09', summary: undefined }, 'Saturday 9 January'],
	[{ day: '2027-01-12', summary: { entryCount: 0 } }, 'Tuesday 12 January'],
])('describeCalendarDay describes %j as %j', (marking, expectedLabel) => {
	expect(describeCalendarDay({ today: TODAY, ...marking })).toBe(expectedLabel);
});
