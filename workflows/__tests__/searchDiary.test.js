import { getEntryTitle } from '@/lib/entryText';
import {
	buildComplaint,
	buildEvent,
	buildMedication,
	buildNote,
	buildWellbeing,
	createDiary,
	getTimeDaysAgo,
} from '@/test/support/diary';
import { searchDiary } from '@/workflows/loadDiary';

const ENTRIES = [
	buildWellbeing({ text: 'Walked to the Café' }),
	buildComplaint({ symptomCode: 'nausea', text: 'After lunch' }),
	buildComplaint({ symptomCode: 'diarrhoea' }),
	buildComplaint({ symptomCode: 'other', text: 'Purple toenails' }),
	buildMedication({ name: 'metoclopramide' }),
	buildEvent({ type: 'hospital_visit', text: 'Blood test' }),
	buildEvent({ type: 'other' }),
	buildNote({ text: 'Oxygen 95%, can’t open my_file "scan" C:\\x' }),
];

async function searchTitles(query, entries = ENTRIES) {
	const result = await searchDiary(await createDiary({ entries }), { query, limit: 50 });
	return result.entries.map((entry) => getEntryTitle(entry, 'C'));
}

test.each([
	['CAFE', 'Well-being 7'],
	['wálked', 'Well-being 7'],
	['naus', 'Nausea'],
	['feeling sick', 'Nausea'],
	['diarrhea', 'Diarrhoea'],
	['clopra', 'Metoclopramide'],
	['hospital', 'Hospital visit'],
	['other event', 'Other event'],
	['  lunch   nausea ', 'Nausea'],
	['test visit blood', 'Hospital visit'],
	['%', 'Note'],
	['_', 'Note'],
	["can't", 'Note'],
	['"scan"', 'Note'],
	['\\', 'Note'],
])('query %j finds only %s', async (query, expectedTitle) => {
	expect(await searchTitles(query)).toEqual([expectedTitle]);
});

test.each(['', '  ', 'zebra', 'nausea blood', 'l_nch', 'l%h', "' OR 1=1 --", 'recordedAt'])(
	'query %j finds nothing',
	async (query) => {
		expect(await searchTitles(query)).toEqual([]);
	},
);

test('the event type "other" does not match the symptom with the same code', async () => {
	expect(await searchTitles('event')).toEqual(['Other event']);
});

test('a query of 67 distinct words is answered', async () => {
	const query = Array.from({ length: 67 }, (_, index) => String(index + 10)).join(' ');

	expect(await searchTitles(query, [buildNote({ text: query })])).toEqual(['Note']);
});

test.each([
	[2, ['tea 1', 'tea 2'], true],
	[3, ['tea 1', 'tea 2', 'tea 3'], false],
])('limit %i returns the newest matches and hasMore', async (limit, expectedTexts, hasMore) => {
	const entries = [2, 1, 3].map((dayCount) =>
		buildNote({ text: `tea ${dayCount}`, recordedAt: getTimeDaysAgo(dayCount) }),
	);

	const result = await searchDiary(await createDiary({ entries }), { query: 'tea', limit });

	expect(result).toMatchObject({ entries: expectedTexts.map((text) => ({ text })), hasMore });
});
