import { scrollToText, tapButton } from '@/dev/pageActions';
import {
	buildComplaint,
	EMPTY_DIARY,
	LINKED_DIARY,
	NOW,
	TREATMENT_DIARY,
} from '@/dev/screenshots/diaries';

const LONG_ENTRIES = [
	{ entryType: 'note', text: 'Questions for the next appointment. '.repeat(55), recordedAt: NOW },
	{
		entryType: 'medication',
		name: 'Longmedicinename'.repeat(6),
		dose: 1e8,
		unit: 'units',
		takenAt: NOW,
	},
	buildComplaint('injection_site_reaction', 4, { text: 'Red and hot around the line' }),
];

export const scenarios = [
	{
		name: 'today-empty',
		diary: { settings: { isReminderBlocked: true } },
		faults: { notificationPermission: 'denied' },
		expectedText: 'Reminders are off',
	},
	{ name: 'today', diary: TREATMENT_DIARY, expectedText: 'Blood test' },
	{
		name: 'today-advice',
		diary: {
			...LINKED_DIARY,
			entries: [
				buildComplaint('fatigue', 2),
				{ entryType: 'wellbeing', score: 4, recordedAt: NOW },
			],
		},
		expectedText: 'Call your team today',
	},
	{
		name: 'today-advice-no-number',
		diary: { entries: [buildComplaint('nausea', 3)] },
		expectedText: 'Have you called your team?',
	},
	{
		name: 'today-longest',
		diary: { entries: LONG_ENTRIES },
		act: (page) => scrollToText(page, 'Today’s entries'),
		expectedText: 'Red and hot',
	},
	{
		name: 'today-loading',
		diary: EMPTY_DIARY,
		faults: { stallSql: 'FROM entries' },
		expectedText: 'Get help',
	},
	{
		name: 'today-error',
		diary: EMPTY_DIARY,
		faults: { failSql: 'FROM entries' },
		expectedText: 'Nothing has been lost',
	},
	{
		name: 'crash',
		diary: { entries: [{ entryType: 'medication', name: null, takenAt: NOW }] },
		expectedText: 'Something went wrong',
	},
	{
		name: 'add',
		diary: TREATMENT_DIARY,
		act: (page) => tapButton(page, /^Add$/),
		expectedText: 'What would you like to add?',
	},
	{ name: 'help', diary: LINKED_DIARY, path: '/help', expectedText: 'Call now if' },
	{ name: 'help-no-number', diary: EMPTY_DIARY, path: '/help', expectedText: 'Call now if' },
];
