import { chooseTime, tapButton, tapRadio, typeText } from '@/dev/pageActions';
import { EMPTY_DIARY, NOW, TREATMENT_DIARY } from '@/dev/screenshots/diaries';

const MEDICATION = { diary: TREATMENT_DIARY, path: '/medication' };
const EVENT = { diary: EMPTY_DIARY, path: '/event' };
const NOTE = { diary: EMPTY_DIARY, path: '/note' };

const LONG_MEDICATION = {
	entryType: 'medication',
	name: 'Benzydamine hydrochloride 0.15% oromucosal spray from the hospital pharmacy',
	dose: 4,
	unit: 'sprays on each side of the mouth',
	takenAt: NOW,
};

export const scenarios = [
	{ name: 'medication-empty', ...MEDICATION, diary: EMPTY_DIARY, expectedText: 'Dose (optional)' },
	{ name: 'medication-own', ...MEDICATION, expectedText: 'Your medicines' },
	{
		name: 'medication-suggestions',
		...MEDICATION,
		act: (page) => typeText(page, 'Name', 'metoclo'),
		expectedText: 'as typed',
	},
	{
		name: 'medication-picked',
		...MEDICATION,
		act: (page) => tapButton(page, 'Ondansetron, Last'),
		expectedText: 'Dose (optional)',
	},
	{
		name: 'medication-invalid',
		...MEDICATION,
		diary: EMPTY_DIARY,
		async act(page) {
			await typeText(page, 'Dose', '1,000');
			await tapRadio(page, 'Other');
			await tapButton(page, 'Save');
		},
		expectedText: 'can be read in two ways',
	},
	{
		name: 'medication-duplicate',
		...MEDICATION,
		async act(page) {
			await tapButton(page, 'Metoclopramide, Last');
			await chooseTime(page, '2027-01-11T13:20');
			await tapButton(page, 'Save');
		},
		expectedText: 'Record it again?',
	},
	{
		name: 'medication-longest',
		...MEDICATION,
		diary: { entries: [LONG_MEDICATION] },
		expectedText: 'Your medicines',
	},
	{
		name: 'medication-loading',
		...MEDICATION,
		faults: { stallSql: 'GROUP BY search_text' },
		expectedText: 'Dose (optional)',
	},
	{
		name: 'medication-error',
		...MEDICATION,
		faults: { failSql: 'GROUP BY search_text' },
		expectedText: 'Your medicines could not be loaded',
	},
	{
		name: 'event',
		...EVENT,
		act: (page) => tapRadio(page, 'Therapy cycle start'),
		expectedText: 'What happened?',
	},
	{
		name: 'event-invalid',
		...EVENT,
		act: (page) => tapButton(page, 'Save'),
		expectedText: 'Choose what happened.',
	},
	{
		name: 'note',
		...NOTE,
		act: (page) => typeText(page, 'Your note', 'Ask about the tingling in my fingertips.'),
		expectedText: '40 of 2,000 characters',
	},
	{
		name: 'note-too-long',
		...NOTE,
		async act(page) {
			await typeText(page, 'Your note', 'Questions for the next appointment. '.repeat(57));
			await tapButton(page, 'Save');
		},
		expectedText: 'Shorten it to 2,000',
	},
];
