import { chooseTime, setFault, tapButton, tapRadio, typeText } from '@/dev/pageActions';
import { EMPTY_DIARY, LINKED_DIARY, TREATMENT_DIARY } from '@/dev/screenshots/diaries';

function createWarningScenario({ name, diary, symptomCode, gradeLabel, prepare }) {
	return {
		name,
		diary,
		path: `/complaint?symptomCode=${symptomCode}`,
		async act(page) {
			await tapRadio(page, gradeLabel);
			await prepare?.(page);
			await tapButton(page, 'Save');
		},
		expectedText: 'Nobody has been alerted',
	};
}

export const scenarios = [
	{
		name: 'warning',
		diary: LINKED_DIARY,
		symptomCode: 'fever',
		gradeLabel: '1, Mild',
		prepare: (page) => typeText(page, 'Temperature', '38,4'),
	},
	{ name: 'warning-own-contact', diary: TREATMENT_DIARY, symptomCode: 'cough', gradeLabel: '2' },
	{ name: 'warning-no-number', diary: EMPTY_DIARY, symptomCode: 'nausea', gradeLabel: '3' },
	{ name: 'warning-emergency', diary: TREATMENT_DIARY, symptomCode: 'chest_pain', gradeLabel: '1' },
	{
		name: 'warning-backdated',
		diary: TREATMENT_DIARY,
		symptomCode: 'nausea',
		gradeLabel: '3',
		prepare: (page) => chooseTime(page, '2027-01-08T16:45'),
	},
	{
		name: 'warning-failed-save',
		diary: TREATMENT_DIARY,
		symptomCode: 'nausea',
		gradeLabel: '3',
		prepare: (page) => setFault(page, 'failSql', 'INTO entries'),
	},
].map(createWarningScenario);
