import Slider from '@react-native-community/slider';
import { fireEvent } from '@testing-library/react-native';

import {
	chooseTime,
	launchApp,
	pressSystemBack,
	screen,
	tapButton,
	tapRadio,
	typeText,
} from '@/test/support/app';
import {
	buildComplaint,
	buildMedication,
	buildWellbeing,
	createDiary,
	readAllEntries,
} from '@/test/support/diary';

const TEXT_LABEL = 'Anything to add? (optional)';

async function openForm(path, entries) {
	const services = await createDiary({ entries });
	await launchApp(services, path);
	return services;
}

test('no score is preselected', async () => {
	await openForm('/wellbeing');

	await tapButton('Save');

	expect(screen.getByText('Choose a number from 0 to 10.')).toBeOnTheScreen();
});

test('edge case Zero: the slider saves score 0', async () => {
	const services = await openForm('/wellbeing');

	fireEvent(screen.UNSAFE_getByType(Slider), 'valueChange', 0);
	await tapButton('Save');

	expect(await readAllEntries(services)).toMatchObject([{ score: 0 }]);
});

test('edge case Screen reader: the slider at 7 reads "7 of 10"', async () => {
	await openForm('/', [buildWellbeing({ score: 7 })]);

	await tapButton(/^Well-being 7/);

	expect(screen.getByLabelText(/^Well-being, from 0/)).toHaveAccessibilityValue({
		text: '7 of 10',
	});
});

test('a screen reader can step the slider', async () => {
	await openForm('/wellbeing');
	const slider = screen.getByLabelText(/^Well-being, from 0/);

	fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

	expect(await screen.findByText('Rather bad')).toBeOnTheScreen();
});

test('a future time gets a message, and the form keeps its text', async () => {
	await openForm('/wellbeing');
	await typeText(TEXT_LABEL, 'Slept badly');
	await chooseTime('2027-01-11T19:05:00Z');

	await tapButton('Save');

	expect(screen.getByText(/^This time is in the future/)).toBeOnTheScreen();
	expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('Slept badly');
});

test('edge case Keyboard: Back on a changed form asks, and Keep editing keeps the text', async () => {
	const text = 'A line\n'.repeat(15);
	await openForm('/wellbeing');
	await typeText(TEXT_LABEL, text);

	await pressSystemBack();
	await tapButton('Keep editing');

	expect(screen.getByLabelText(TEXT_LABEL).props.value).toBe(text);
});

test('system back on the discard question keeps the form', async () => {
	await openForm('/wellbeing');
	await tapButton('Higher score');
	await tapButton('Close');

	await pressSystemBack();

	expect(screen.getByText('Fairly good')).toBeOnTheScreen();
});

test('Discard closes a changed form', async () => {
	await openForm('/wellbeing');
	await tapButton('Higher score');

	await tapButton('Close');
	await tapButton('Discard');

	expect(screen.getByText('Nothing recorded yet')).toBeOnTheScreen();
});

test('a search with no match carries its text into Other complaint', async () => {
	await openForm('/complaint');

	await typeText('Search complaints', 'purple toenails');
	await tapButton(/^Other complaint/);

	expect(screen.getByLabelText('What is the complaint?')).toHaveDisplayValue('purple toenails');
});

test('changing the symptom of an entry clears its grade', async () => {
	await openForm('/', [buildComplaint({ grade: 1 })]);
	await tapButton(/^Nausea, 19:04/);

	await tapButton('Choose a different complaint');
	await tapButton('Headache, Pain in the head');

	expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('a fever temperature survives a change of symptom', async () => {
	const services = await openForm('/complaint?symptomCode=fever');
	await typeText(/^Temperature/, '38.6');

	await tapButton('Choose a different complaint');
	await tapButton('Headache, Pain in the head');
	await tapRadio(/^1, Mild/);
	await tapButton('Save');

	expect(await readAllEntries(services)).toMatchObject([
		{ symptomCode: 'headache', temperatureC: 38.6, warned: true },
	]);
});

test('an old entry saves after its unchanged time is confirmed in the picker', async () => {
	const recordedAt = Date.parse('2026-06-01T11:00:42Z');
	const services = await openForm('/diary?day=2026-06-01', [buildWellbeing({ recordedAt })]);
	await tapButton(/^Well-being 7/);

	await chooseTime('2026-06-01T11:00:00Z');
	await tapButton('Higher score');
	await tapButton('Save');

	expect(await readAllEntries(services)).toMatchObject([{ score: 8, recordedAt }]);
});

test('editing the name of a stored medicine keeps its dose', async () => {
	const services = await openForm('/', [buildMedication({ rxcui: '26225', dose: 8, unit: 'mg' })]);
	await tapButton(/^Ondansetron/);

	await typeText('Name', 'ondansetron melt');
	await tapButton('Save');

	expect(await readAllEntries(services)).toMatchObject([{ name: 'ondansetron melt', dose: 8 }]);
});

test('a complaint form shows the red flag of its symptom', async () => {
	await openForm('/complaint?symptomCode=diarrhoea');

	expect(screen.getByText(/^Call your team now if .*blood or mucus/)).toBeOnTheScreen();
});

test('correcting a severe grade removes the advice card', async () => {
	await openForm('/', [buildComplaint({ grade: 3 })]);
	await tapButton(/^Nausea, 19:04/);

	await tapRadio(/^1, Mild/);
	await tapButton('Save');

	expect(screen.getByRole('button', { name: 'Nausea, 19:04, 1 · Mild' })).toBeOnTheScreen();
	expect(screen.queryByText('Have you called your team?')).toBeNull();
});

test.each([
	['Delete', 0],
	['Cancel', 1],
])('answering %s to the delete question leaves %i entries', async (answer, expectedCount) => {
	const services = await openForm('/', [buildWellbeing()]);
	await tapButton(/^Well-being 7/);

	await tapButton('Delete entry');
	await tapButton(answer);

	expect(await readAllEntries(services)).toHaveLength(expectedCount);
});
