import { scrollToText, setFault, tapButton, typeText } from '@/dev/pageActions';
import { buildComplaint, EMPTY_DIARY, NOW, TREATMENT_DIARY } from '@/dev/screenshots/diaries';

const DIARY = { diary: TREATMENT_DIARY, path: '/diary' };
const SEARCH = { diary: TREATMENT_DIARY, path: '/search' };

const LONG_NOTE = {
	entryType: 'note',
	text: `${'Questions for the next appointment. '.repeat(50)}May I travel to Málaga in March?`,
	recordedAt: NOW,
};

function searchFor(query) {
	return (page) => typeText(page, 'Search your diary', query);
}

function searchWithFault(faultName) {
	return async (page) => {
		await setFault(page, faultName, 'instr(');
		await searchFor('nausea')(page);
	};
}

export const scenarios = [
	{ name: 'diary', ...DIARY, expectedText: 'Cycle day 5' },
	{
		name: 'diary-warned-day',
		...DIARY,
		act: (page) => tapButton(page, 'Saturday 9 January'),
		expectedText: 'Cycle day 3',
	},
	{
		name: 'diary-day-entries',
		...DIARY,
		path: '/diary?day=2026-12-19',
		act: (page) => scrollToText(page, 'Cycle day 3'),
		expectedText: 'Saturday 19 December 2026',
	},
	{
		name: 'diary-add-to-day',
		...DIARY,
		path: '/diary?day=2027-01-10',
		act: (page) => tapButton(page, /^Add$/),
		expectedText: 'For Sunday 10 January',
	},
	{
		name: 'diary-longest',
		diary: { sample: 3000, entries: [buildComplaint('nausea', 3), LONG_NOTE] },
		path: '/diary?day=2026-11-30',
		expectedText: 'Monday 30 November 2026 ·',
	},
	{
		name: 'diary-beyond-limit',
		diary: { entries: [{ ...LONG_NOTE, recordedAt: Date.parse('2026-09-02T10:00Z') }] },
		path: '/diary?day=2026-09-02',
		expectedText: 'only to the last 90 days',
	},
	{ name: 'diary-empty', ...DIARY, diary: EMPTY_DIARY, expectedText: 'Tap Add to make an entry' },
	{
		name: 'diary-loading',
		...DIARY,
		faults: { stallSql: 'AS ranges' },
		expectedText: 'January 2027',
	},
	{
		name: 'diary-error',
		...DIARY,
		faults: { failSql: 'time >= ' },
		expectedText: 'The calendar could not be loaded',
	},
	{ name: 'search', ...SEARCH, expectedText: 'Find a complaint' },
	{ name: 'search-results', ...SEARCH, act: searchFor('metoclo'), expectedText: /\d matches/ },
	{
		name: 'search-longest',
		...SEARCH,
		diary: { entries: [LONG_NOTE] },
		act: searchFor('malaga'),
		expectedText: '1 match',
	},
	{ name: 'search-no-match', ...SEARCH, act: searchFor('100%'), expectedText: 'No matches' },
	{
		name: 'search-too-long',
		...SEARCH,
		act: searchFor('word '.repeat(50)),
		expectedText: 'This search is too long',
	},
	{
		name: 'search-error',
		...SEARCH,
		act: searchWithFault('failSql'),
		expectedText: 'Nothing has been lost',
	},
];
