import { chooseTime, launchApp, screen, tapButton, tapRadio, typeText } from '@/test/support/app';
import {
	buildMedication,
	createDiary,
	getTimeHoursAgo,
	readAllEntries,
} from '@/test/support/diary';

const ONDANSETRON = buildMedication({
	rxcui: '26225',
	dose: 8,
	unit: 'mg',
	takenAt: getTimeHoursAgo(10),
});

async function openMedicationForm(entries = []) {
	const services = await createDiary({ entries });
	await launchApp(services);
	await tapButton('Add');
	await tapButton(/^Medicine/);
	return services;
}

async function saveAndReadLatest(services) {
	await tapButton('Save');
	return (await readAllEntries(services))[0];
}

test('acceptance 7: "metoclo" suggests metoclopramide, which is saved with rxcui 6915', async () => {
	const services = await openMedicationForm();

	await typeText('Name', 'metoclo');
	await tapButton('Metoclopramide');
	await typeText('Dose (optional)', '7,5');
	await tapRadio('mg');

	expect(await saveAndReadLatest(services)).toMatchObject({
		name: 'metoclopramide',
		rxcui: '6915',
		dose: 7.5,
		unit: 'mg',
	});
	expect(screen.getByRole('button', { name: 'Metoclopramide, 19:04, 7.5 mg' })).toBeOnTheScreen();
});

test('acceptance 7: free text is saved without an rxcui', async () => {
	const services = await openMedicationForm();

	await typeText('Name', 'Ginger tea');
	const entry = await saveAndReadLatest(services);

	expect(entry.name).toBe('Ginger tea');
	expect(entry).not.toHaveProperty('rxcui');
});

test('editing a picked name clears its rxcui and its prefilled dose and unit', async () => {
	const services = await openMedicationForm([ONDANSETRON]);

	await tapButton('Ondansetron, Last: 8 mg · Today, 09:04');
	await typeText('Name', 'Ginger tea');
	const { name, rxcui, dose, unit } = await saveAndReadLatest(services);

	expect({ name, rxcui, dose, unit }).toEqual({ name: 'Ginger tea' });
});

test('picking an own medicine keeps a dose that was typed first', async () => {
	const services = await openMedicationForm([ONDANSETRON]);

	await typeText('Dose (optional)', '4');
	await tapButton(/^Ondansetron, Last/);

	expect(await saveAndReadLatest(services)).toMatchObject({ name: 'ondansetron', dose: 4 });
});

test('the Other unit field stays open while its text equals a chip', async () => {
	const services = await openMedicationForm();
	await typeText('Name', 'Mouthwash');

	await tapRadio('Other');
	await typeText('Other unit', 'g');
	await typeText('Other unit', 'gargles');

	expect(await saveAndReadLatest(services)).toMatchObject({ unit: 'gargles' });
});

test.each([
	['Cancel', 1],
	['Record again', 2],
])('answering "Record it again?" with %s leaves %i stored', async (answer, expectedCount) => {
	const services = await openMedicationForm([ONDANSETRON]);
	await tapButton(/^Ondansetron, Last/);
	await chooseTime('2027-01-11T09:30');

	await tapButton('Save');
	await tapButton(answer);

	expect(await readAllEntries(services)).toHaveLength(expectedCount);
});

test('a medicine can be saved while the own medicines cannot be read', async () => {
	const services = await createDiary();
	services.databaseStore.shouldFail = (sql) => sql.includes('GROUP BY search_text');
	await launchApp(services, '/medication');

	await typeText('Name', 'senna');

	expect(await saveAndReadLatest(services)).toMatchObject({ name: 'senna' });
});
