import fc from 'fast-check';

import { buildGradeSeries, buildWellbeingSeries, PERIOD_DAY_COUNTS } from '@/lib/trends';

const NOW = new Date('2027-01-11T19:04:00Z');
const MILLISECONDS_PER_DAY = 86_400_000;
const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 60 };

/** Each zone with an instant at which its offset changes; Santiago and Havana skip midnight. */
const ZONE_CASES = [
	['Europe/London', '2027-03-28T01:00:00Z'],
	['Europe/Berlin', '2026-10-25T01:00:00Z'],
	['America/Los_Angeles', '2027-03-14T10:00:00Z'],
	['America/Santiago', '2026-09-06T04:00:00Z'],
	['America/Santiago', '2027-04-04T03:00:00Z'],
	['America/Havana', '2027-03-14T05:00:00Z'],
	['Australia/Lord_Howe', '2026-10-03T15:30:00Z'],
	['Pacific/Auckland', '2027-04-03T14:00:00Z'],
];

function buildEntry(isoTime, fields) {
	return { recordedAt: Date.parse(isoTime), ...fields };
}

/** Diaries whose entries and `now` cluster around `changeTime`, and also spread far from it. */
function createDiaryArbitrary(changeTime) {
	const createTimeArbitrary = (dayCount) =>
		fc
			.integer({ min: -dayCount * 48, max: dayCount * 48 })
			.map((halfHourCount) => changeTime + halfHourCount * 1_800_000);
	const timeArbitrary = fc.oneof(createTimeArbitrary(2), createTimeArbitrary(95));
	const entryArbitrary = fc.record({
		recordedAt: fc.tuple(timeArbitrary, fc.constantFrom(-1, 0)).map(([time, ms]) => time + ms),
		grade: fc.nat(4),
		score: fc.nat(10),
	});
	return fc.record({
		now: timeArbitrary.map((time) => new Date(time)),
		dayCount: fc.constantFrom(...PERIOD_DAY_COUNTS),
		entries: fc.array(entryArbitrary, { maxLength: 40, size: 'max' }),
	});
}

/** The reference: days come from `Intl` and UTC arithmetic, not from the code under test. */
function buildExpectedSeries({ entries, now, dayCount }, timeZone, aggregateDay) {
	const dayFormat = new Intl.DateTimeFormat('en-CA', { timeZone });
	const entryDays = entries.map(({ recordedAt }) => dayFormat.format(recordedAt));
	const todayUtc = Date.parse(dayFormat.format(now));
	return Array.from({ length: dayCount }, (_, index) => {
		const dayUtc = todayUtc - (dayCount - 1 - index) * MILLISECONDS_PER_DAY;
		const day = new Date(dayUtc).toISOString().slice(0, 10);
		const dayEntries = entries.filter((_entry, entryIndex) => entryDays[entryIndex] === day);
		return { day, value: dayEntries.length > 0 ? aggregateDay(dayEntries) : null };
	});
}

afterEach(() => setTimeZone('Europe/London'));

test('buildGradeSeries keeps the highest grade of a day and leaves other days null', () => {
	const complaints = [
		buildEntry('2027-01-10T08:00:00Z', { grade: 3 }),
		buildEntry('2027-01-10T20:00:00Z', { grade: 1 }),
	];

	expect(buildGradeSeries(complaints, { now: NOW, dayCount: 3 })).toEqual([
		{ day: '2027-01-09', value: null },
		{ day: '2027-01-10', value: 3 },
		{ day: '2027-01-11', value: null },
	]);
});

test('buildWellbeingSeries returns the unrounded mean of a day', () => {
	const entries = [0, 0, 1].map((score) => buildEntry('2027-01-11T08:00:00Z', { score }));

	expect(buildWellbeingSeries(entries, { now: NOW, dayCount: 1 })).toEqual([
		{ day: '2027-01-11', value: 1 / 3 },
	]);
});

describe.each(ZONE_CASES)('in %s around the clock change at %s', (timeZone, changeTime) => {
	function assertSeries(buildSeries, aggregateDay) {
		setTimeZone(timeZone);
		const property = fc.property(createDiaryArbitrary(Date.parse(changeTime)), (diary) => {
			const { entries, ...period } = diary;
			expect(buildSeries(entries, period)).toEqual(
				buildExpectedSeries(diary, timeZone, aggregateDay),
			);
		});
		fc.assert(property, PROPERTY_OPTIONS);
	}

	test('buildGradeSeries has each calendar day once, with its highest grade', () => {
		assertSeries(buildGradeSeries, (entries) => Math.max(...entries.map(({ grade }) => grade)));
	});

	test('buildWellbeingSeries has each calendar day once, with its mean score', () => {
		assertSeries(
			buildWellbeingSeries,
			(entries) => entries.reduce((sum, { score }) => sum + score, 0) / entries.length,
		);
	});
});
