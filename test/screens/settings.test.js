import { launchApp, screen, tapButton, tapControl, tapRadio, typeText } from '@/test/support/app';
import { createDiary, TEAM_CONTACT } from '@/test/support/diary';
import { loadSettings } from '@/workflows/settings';

const GP_CONTACT = { label: 'GP', phone: '020 7946 0555' };

/** Returns `readProfile()`. */
async function openScreen(path) {
	const services = await createDiary({
		settings: { profile: { emergencyContacts: [TEAM_CONTACT, GP_CONTACT] } },
	});
	await launchApp(services, path);
	return async () => (await loadSettings(services)).profile;
}

test('editing a contact changes it at its index', async () => {
	const readProfile = await openScreen('/contacts');

	await tapButton(/^GP/);
	await typeText('Phone number', ' 020 7946 0556 ');
	await tapButton('Save');

	expect((await readProfile()).emergencyContacts).toEqual([
		TEAM_CONTACT,
		{ label: 'GP', phone: '020 7946 0556' },
	]);
});

test('marking a contact as the 24-hour number moves it to the front', async () => {
	const readProfile = await openScreen('/contact?index=1');

	await tapControl('switch', /^My team’s 24-hour number/);
	await tapButton('Save');

	expect((await readProfile()).emergencyContacts).toEqual([GP_CONTACT, TEAM_CONTACT]);
});

test('deleting a contact keeps the others', async () => {
	const readProfile = await openScreen('/contact?index=0');

	await tapButton('Delete contact');
	await tapButton('Delete');

	expect((await readProfile()).emergencyContacts).toEqual([GP_CONTACT]);
});

test('the emergency number can be changed', async () => {
	await openScreen('/contacts');

	await tapButton('Emergency number, 999');
	await typeText('Number for an ambulance', '112');
	await tapButton('Save');

	expect(screen.getByRole('button', { name: 'Emergency number, 112' })).toBeOnTheScreen();
});

test('Settings shows the saved name', async () => {
	await openScreen('/settings');

	await tapButton(/^Your name/);
	await typeText('Name (optional)', 'Test Patient');
	await tapButton('Save');

	expect(screen.getByRole('button', { name: 'Your name, Test Patient' })).toBeOnTheScreen();
});

test.each([
	['Fahrenheit', { temperatureUnit: 'F' }],
	['Dark', { appearance: 'dark' }],
])('choosing %s is stored at once', async (label, expectedFields) => {
	const readProfile = await openScreen('/settings');

	await tapRadio(label);

	expect(await readProfile()).toMatchObject(expectedFields);
});
