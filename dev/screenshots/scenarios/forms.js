import { chooseTime, tapButton, tapRadio, typeText } from '@/dev/pageActions';
import { EMPTY_DIARY, TREATMENT_DIARY } from '@/dev/screenshots/diaries';

const WELLBEING = { diary: TREATMENT_DIARY, path: '/wellbeing' };
const COMPLAINT = { diary: TREATMENT_DIARY, path: '/complaint' };
const CHECK_IN = { diary: TREATMENT_DIARY, path: '/check-in' };

export const scenarios = [
	{ name: 'wellbeing-unset', ...WELLBEING, expectedText: 'Not chosen yet' },
	{
		name: 'wellbeing',
		...WELLBEING,
		async act(page) {
			await tapButton(page, 'Higher score');
			await tapButton(page, 'Higher score');
			await typeText(page, 'Anything to add', 'Managed a short walk after lunch.');
		},
		expectedText: /^Good$/,
	},
	{
		name: 'wellbeing-invalid',
		...WELLBEING,
		async act(page) {
			await chooseTime(page, '2027-01-12T09:00');
			await tapButton(page, 'Save');
		},
		expectedText: 'This time is in the future',
	},
	{
		name: 'wellbeing-discard',
		...WELLBEING,
		async act(page) {
			await tapButton(page, 'Higher score');
			await tapButton(page, 'Close');
		},
		expectedText: 'Discard your changes?',
	},
	{
		name: 'wellbeing-saved',
		...WELLBEING,
		async act(page) {
			await tapButton(page, 'Higher score');
			await tapButton(page, 'Save');
		},
		expectedText: 'Well-being 6',
	},
	{ name: 'complaint-picker', ...COMPLAINT, expectedText: 'Recent' },
	{
		name: 'complaint-no-match',
		...COMPLAINT,
		act: (page) => typeText(page, 'Search complaints', 'purple toenails'),
		expectedText: 'No match',
	},
	{
		name: 'complaint-grade',
		...COMPLAINT,
		async act(page) {
			await tapButton(page, 'Nausea, Feeling sick');
			await tapRadio(page, '2, Moderate');
		},
		expectedText: 'How bad was it',
	},
	{
		name: 'complaint-refused',
		...COMPLAINT,
		async act(page) {
			await tapButton(page, 'Fever');
			await typeText(page, 'Temperature', '45');
			await tapRadio(page, '1, Mild');
			await tapButton(page, 'Save');
		},
		expectedText: 'Do not wait to call',
	},
	{
		name: 'complaint-delete',
		diary: TREATMENT_DIARY,
		async act(page) {
			await tapButton(page, 'Nausea, 14:20');
			await tapButton(page, 'Delete entry');
		},
		expectedText: 'Delete this entry?',
	},
	{
		name: 'entry-missing',
		diary: EMPTY_DIARY,
		path: '/complaint?id=deleted',
		expectedText: 'no longer in your diary',
	},
	{
		name: 'check-in',
		...CHECK_IN,
		async act(page) {
			await tapRadio(page, 'Well-being 6');
			await tapRadio(page, 'Nausea 1');
		},
		expectedText: '6 · Fairly good',
	},
	{
		name: 'check-in-fever',
		...CHECK_IN,
		async act(page) {
			await tapButton(page, 'Another complaint');
			await tapButton(page, 'Fever');
			await tapRadio(page, '0, None');
			await typeText(page, 'Temperature', '37,7');
		},
		expectedText: 'Call your team now',
	},
	{
		name: 'check-in-after-midnight',
		diary: EMPTY_DIARY,
		path: '/check-in',
		now: new Date('2027-01-12T01:20:00Z'),
		expectedText: 'Is this about yesterday?',
	},
];
