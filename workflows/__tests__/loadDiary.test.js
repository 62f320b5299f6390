import {
	buildComplaint,
	buildEvent,
	buildMedication,
	buildNote,
	buildWellbeing,
	createDiary,
	getTimeDaysAgo,
	readAllEntries,
} from '@/test/support/diary';
import { loadDiaryDay, loadMonthSummaries } from '@/workflows/loadDiary';
import { saveEntries } from '@/workflows/saveEntries';

async function listMarkedDays(services, month) {
	const summaries = await loadMonthSummaries(services, month);
	return Object.keys(summaries).filter((day) => summaries[day].entryCount > 0);
}

describe('loadMonthSummaries', () => {
	test('counts a day’s entries and lists each type once, in a fixed order', async () => {
		const services = await createDiary({
			entries: [buildNote(), buildMedication(), buildMedication(), buildWellbeing({ score: 0 })],
		});

		expect((await loadMonthSummaries(services, '2027-01'))['2027-01-11']).toEqual({
			entryCount: 4,
			entryTypes: ['wellbeing', 'medication', 'note'],
			hasWarning: false,
		});
	});

	test.each([[{ grade: 3 }], [{ symptomCode: 'fever', grade: 0, temperatureC: 38 }]])(
		'sets hasWarning only on the day of the complaint %j',
		async (fields) => {
			const services = await createDiary({
				entries: [
					buildComplaint(),
					buildComplaint(fields),
					buildComplaint({ recordedAt: getTimeDaysAgo(1) }),
				],
			});

			expect(await loadMonthSummaries(services, '2027-01')).toMatchObject({
				'2027-01-10': { hasWarning: false },
				'2027-01-11': { hasWarning: true },
			});
		},
	);

	test('clears hasWarning when a severe grade is corrected', async () => {
		const services = await createDiary({ entries: [buildComplaint({ grade: 3 })] });
		const [entry] = await readAllEntries(services);

		await saveEntries(services, [{ ...entry, grade: 1 }]);

		expect((await loadMonthSummaries(services, '2027-01'))['2027-01-11'].hasWarning).toBe(false);
	});
});

test('loadDiaryDay returns the day’s entries, newest first, and its cycleDay', async () => {
	const services = await createDiary({
		entries: [
			buildEvent({ type: 'therapy_cycle_start', occurredAt: getTimeDaysAgo(4) }),
			buildNote({ text: 'evening', recordedAt: Date.parse('2027-01-09T20:00Z') }),
			buildNote({ text: 'morning', recordedAt: Date.parse('2027-01-09T08:00Z') }),
			buildEvent({ type: 'therapy_cycle_start' }),
		],
	});

	expect(await loadDiaryDay(services, '2027-01-09')).toMatchObject({
		entries: [{ text: 'evening' }, { text: 'morning' }],
		cycleDay: 3,
	});
});

describe.each([
	['America/Los_Angeles', '2026-12-31', '2026-12-31T08:00Z', '2027-01-01T08:00Z'],
	['Asia/Tokyo', '2026-12-01', '2026-11-30T15:00Z', '2026-12-01T15:00Z'],
	['Asia/Kathmandu', '2026-12-28', '2026-12-27T18:15Z', '2026-12-28T18:15Z'],
	// Days of 25 and 23 hours; in Santiago, midnight itself is skipped.
	['Europe/Berlin', '2026-10-25', '2026-10-24T22:00Z', '2026-10-25T23:00Z'],
	['America/Santiago', '2026-09-06', '2026-09-06T04:00Z', '2026-09-07T03:00Z'],
])('in %s on %s', (timeZone, day, startText, endText) => {
	const [startTime, endTime] = [startText, endText].map(Date.parse);

	function createBoundaryDiary() {
		setTimeZone(timeZone);
		const times = { before: startTime - 1, first: startTime, last: endTime - 1, after: endTime };
		const entries = Object.entries(times).map(([text, recordedAt]) =>
			buildNote({ text, recordedAt }),
		);
		return createDiary({ entries });
	}

	test('loadDiaryDay spans the local day', async () => {
		const { entries } = await loadDiaryDay(await createBoundaryDiary(), day);

		expect(entries.map(({ text }) => text)).toEqual(['last', 'first']);
	});

	test('loadMonthSummaries counts the local day', async () => {
		const summaries = await loadMonthSummaries(await createBoundaryDiary(), day.slice(0, 7));

		expect(summaries[day].entryCount).toBe(2);
	});
});

test('edge case Travel: an entry from Los Angeles is marked on its Tokyo day', async () => {
	setTimeZone('America/Los_Angeles');
	const recordedAt = Date.parse('2027-01-09T20:00-08:00');
	const services = await createDiary({ entries: [buildNote({ recordedAt })] });
	expect(await listMarkedDays(services, '2027-01')).toEqual(['2027-01-09']);

	setTimeZone('Asia/Tokyo');

	expect(await listMarkedDays(services, '2027-01')).toEqual(['2027-01-10']);
});
