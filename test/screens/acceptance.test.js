import { createFakeCentre } from '@/test/fakes/centre';
import { createTestServices } from '@/test/fakes/services';
import { launchApp, screen, tapButton, tapRadio, typeText } from '@/test/support/app';
import { createDiary, readAllEntries } from '@/test/support/diary';

async function gradeFever(temperatureText) {
	await tapButton('Add');
	await tapButton(/^Complaint/);
	await tapButton('Fever, High temperature');
	await typeText(/^Temperature/, temperatureText);
	await tapRadio(/^1, Mild/);
	await tapButton('Save');
}

test('acceptance 1: a fresh install reaches an empty Today with an Add prompt and no sign-in', async () => {
	const centre = createFakeCentre();
	await launchApp(createTestServices({ centre }));

	await tapButton('Use on my own');
	await tapButton('Continue');

	expect(screen.getByText(/^Tap Add to record/)).toBeOnTheScreen();
	expect(centre.calls).toEqual([]);
});

test('acceptance 2: well-being 7 appears on Today with the current time', async () => {
	await launchApp(await createDiary());

	await tapButton('Add');
	await tapButton(/^Well-being/);
	await tapButton('Higher score');
	await tapButton('Higher score');
	await tapButton('Save');

	expect(screen.getByRole('button', { name: 'Well-being 7, 19:04, Good' })).toBeOnTheScreen();
});

test('acceptance 3: nausea grade 3 shows the Warning and is saved with warned true', async () => {
	const services = await createDiary();
	await launchApp(services);

	await tapButton('Add');
	await tapButton(/^Complaint/);
	await tapButton('Nausea, Feeling sick');
	await tapRadio(/^3, Severe/);
	await tapButton('Save');

	expect(screen.getByText('Contact your care team now')).toBeOnTheScreen();
	expect(await readAllEntries(services)).toMatchObject([{ grade: 3, warned: true }]);
});

test('acceptance 4: fever grade 1 with 38.4 °C shows the Warning', async () => {
	await launchApp(await createDiary());

	await gradeFever('38.4');

	expect(screen.getByText('Contact your care team now')).toBeOnTheScreen();
});

test('acceptance 4: fever with 45 °C is rejected with a range message', async () => {
	const services = await createDiary();
	await launchApp(services);

	await gradeFever('45');

	expect(screen.getByText(/between 34.0 and 43.0\s°C/)).toBeOnTheScreen();
	expect(await readAllEntries(services)).toEqual([]);
});
