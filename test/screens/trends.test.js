import { fireEvent } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { launchApp, openTab, resumeApp, screen, tapButton, tapRadio } from '@/test/support/app';
import { buildComplaint, buildWellbeing, createDiary, getTimeDaysAgo } from '@/test/support/diary';

async function launchTrends(entries) {
	const services = await createDiary({ entries });
	await launchApp(services, '/trends');
	return services;
}

/** `share` is the position of the touch, from 0 (left) to 1 (right). */
async function touchChart(name, share) {
	const locationX = Dimensions.get('window').width * share;
	fireEvent(screen.getByRole('button', { name }), 'pressIn', { nativeEvent: { locationX } });
	await tapButton(name);
}

async function recordWellbeing() {
	await tapButton('Add');
	await tapButton(/^Well-being$|^Well-being, /);
	await tapButton('Higher score');
	await tapButton('Save');
}

test('acceptance 6: grades 1 and 3 ten days ago show as 3 in 30 days, and not in 7 days', async () => {
	await launchTrends(
		[1, 3].map((grade) => buildComplaint({ grade, recordedAt: getTimeDaysAgo(10) })),
	);

	await tapRadio('30 days');
	await tapButton(/^Nausea chart/);

	expect(screen.getByRole('heading', { name: 'Fri 1 Jan' })).toBeOnTheScreen();
	expect(screen.getByLabelText('Nausea: grade 3, Severe, warning')).toBeOnTheScreen();

	await tapRadio('7 days');

	expect(screen.getByText('No entries in this period')).toBeOnTheScreen();
});

test('a chart has a text equivalent', async () => {
	await launchTrends([
		buildComplaint({ grade: 3, recordedAt: getTimeDaysAgo(2) }),
		buildComplaint({ grade: 1 }),
	]);

	expect(screen.getByRole('button', { name: /^Nausea chart/ })).toHaveAccessibleName(
		'Nausea chart. Recorded on 2 of 30 days. Worst: grade 3, Severe, on 9 January. ' +
			'Latest: grade 1, Mild, on 11 January. The warning zone starts at grade 3. ' +
			'Warning on 9 January.',
	);
});

test('a touch selects a day, the buttons step from it, and it opens in the Diary', async () => {
	await launchTrends([
		buildWellbeing(),
		buildWellbeing({ score: 4, recordedAt: getTimeDaysAgo(28) }),
	]);

	await touchChart(/^Well-being chart/, 0.06);
	expect(screen.getByLabelText('Well-being: 4 of 10')).toBeOnTheScreen();

	await tapButton('Previous day');
	expect(screen.getByLabelText('Well-being: not recorded')).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Previous day' })).toBeDisabled();

	await tapButton('Next day');
	await tapButton('Open in Diary');
	expect(screen).toHavePathnameWithParams('/diary?day=2026-12-14');
});

test('the selector starts at the worst symptom and changes the chart', async () => {
	await launchTrends([buildComplaint(), buildComplaint({ symptomCode: 'pain', grade: 2 })]);
	expect(screen.getByRole('radio', { name: 'Pain' })).toBeChecked();

	await tapButton('List all complaints');
	await tapRadio('Nausea');

	expect(screen.getByRole('button', { name: /^Nausea chart/ })).toBeOnTheScreen();
});

test('edge case Zero: score 0 and grade 0 are values in the charts and the grid', async () => {
	await launchTrends([buildWellbeing({ score: 0 }), buildComplaint({ grade: 0 })]);

	await tapButton(/^Well-being chart/);

	expect(screen.getByLabelText('Well-being: 0 of 10')).toBeOnTheScreen();
	expect(screen.getByLabelText('Nausea: grade 0, None')).toBeOnTheScreen();
	expect(screen.getByLabelText('Nausea. 11 January: grade 0.')).toBeOnTheScreen();
});

test('edge case Midnight: Trends ends with the new day after a resume', async () => {
	const services = await launchTrends([buildWellbeing()]);

	services.clock.setNow('2027-01-12T07:00:00Z');
	await resumeApp();
	await tapButton(/^Well-being chart/);

	expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

test('a hidden Trends tab reads nothing on a save, and is current when shown again', async () => {
	const services = await launchTrends([]);
	await openTab('Today');
	const statements = [];
	services.databaseStore.shouldFail = (sql) => void statements.push(sql);
	const countTrendReads = () => statements.filter((sql) => sql.includes('joined_fields')).length;

	await recordWellbeing();
	expect(countTrendReads()).toBe(0);

	await openTab('Trends');
	expect(countTrendReads()).toBe(1);
	expect(screen.getByRole('button', { name: /^Well-being chart/ })).toBeOnTheScreen();
});
