import { tapButton } from '@/dev/pageActions';

export const scenarios = [
	{ name: 'welcome', expectedText: 'Welcome to Linden' },
	{
		name: 'reminder-setup',
		act: (page) => tapButton(page, 'Use on my own'),
		expectedText: 'An evening reminder',
	},
	{
		name: 'database-error',
		faults: { open: 'unreadable' },
		expectedText: 'Your diary could not be opened',
	},
	{
		name: 'database-error-confirmation',
		faults: { open: 'unreadable' },
		act: (page) => tapButton(page, 'Start a new diary'),
		expectedText: 'Start a new diary?',
	},
];
