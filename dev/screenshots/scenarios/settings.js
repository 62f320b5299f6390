import { scrollToText, tapButton, typeText } from '@/dev/pageActions';
import { EMPTY_DIARY, TREATMENT_DIARY } from '@/dev/screenshots/diaries';

export const scenarios = [
	{ name: 'settings', diary: TREATMENT_DIARY, path: '/settings', expectedText: 'Evening reminder' },
	{
		name: 'settings-preferences',
		diary: TREATMENT_DIARY,
		path: '/settings',
		act: (page) => scrollToText(page, 'Preferences'),
		expectedText: 'Appearance',
	},
	{ name: 'contacts', diary: TREATMENT_DIARY, path: '/contacts', expectedText: 'Your numbers' },
	{ name: 'contacts-empty', diary: EMPTY_DIARY, path: '/contacts', expectedText: 'No numbers yet' },
	{
		name: 'contact-invalid',
		diary: EMPTY_DIARY,
		path: '/contact',
		async act(page) {
			await typeText(page, 'Phone number', 'ask reception');
			await tapButton(page, 'Save');
		},
		expectedText: 'Enter one phone number',
	},
	{
		name: 'emergency-number',
		diary: EMPTY_DIARY,
		path: '/emergency-number',
		expectedText: 'Number for an ambulance',
	},
	{ name: 'name', diary: EMPTY_DIARY, path: '/name', expectedText: 'Name (optional)' },
];
