import { scrollToText, typeText } from '@/dev/pageActions';
import { EMPTY_DIARY, LINKED_DIARY, TREATMENT_DIARY } from '@/dev/screenshots/diaries';

const INFO = { diary: TREATMENT_DIARY, path: '/info' };

export const scenarios = [
	{ name: 'info', ...INFO, expectedText: 'For your recent complaints' },
	{ name: 'info-linked', ...INFO, diary: LINKED_DIARY, expectedText: 'Day unit' },
	{
		name: 'info-search',
		...INFO,
		act: (page) => typeText(page, 'Search advice', 'sick'),
		expectedText: 'Matches',
	},
	{
		name: 'info-no-match',
		...INFO,
		act: (page) => typeText(page, 'Search advice', 'parking'),
		expectedText: 'No advice on this',
	},
	{ name: 'info-topic', ...INFO, path: '/topic/nausea', expectedText: 'What helps' },
	{
		name: 'info-topic-end',
		diary: EMPTY_DIARY,
		path: '/topic/skin',
		act: (page) => scrollToText(page, 'What to avoid'),
		expectedText: 'Record this',
	},
	{ name: 'about', diary: EMPTY_DIARY, path: '/about', expectedText: 'Version 1.0.0' },
];
