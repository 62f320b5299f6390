import { fireEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
	advanceTime,
	chooseTime,
	launchApp,
	pressSystemBack,
	restartApp,
	screen,
	tapButton,
	tapRadio,
	typeText,
} from '@/test/support/app';
import {
	buildComplaint,
	CENTRE_LINK,
	createDiary,
	readAllEntries,
	TEAM_CONTACT,
} from '@/test/support/diary';

const WARNING_TEXT = /Nobody has been alerted/;
const WITH_CONTACT = { profile: { emergencyContacts: [TEAM_CONTACT] } };

async function gradeComplaint({ symptomCode = 'nausea', grade = 3, settings } = {}) {
	const services = await createDiary({ settings });
	await launchApp(services, `/complaint?symptomCode=${symptomCode}`);
	await tapRadio(new RegExp(`^${grade},`));
	return services;
}

async function saveComplaint(options) {
	const services = await gradeComplaint(options);
	await tapButton('Save');
	return services;
}

async function acknowledgeWarning() {
	await advanceTime(1000);
	await tapButton('Understood');
}

test('Call centre dials the first own contact of a solo patient', async () => {
	const { launcher } = await saveComplaint({ settings: WITH_CONTACT });

	await tapButton('Call centre, Chemo hotline');

	expect(launcher.openedUrls).toEqual(['tel:02079460999']);
});

test('Call centre prefers the contact of a linked centre', async () => {
	const { launcher } = await saveComplaint({
		settings: { ...WITH_CONTACT, centreLink: CENTRE_LINK },
	});

	await tapButton('Call centre, 24-hour helpline');

	expect(launcher.openedUrls).toEqual(['tel:02079460100']);
});

test('an emergency puts the emergency number before the team', async () => {
	await saveComplaint({ symptomCode: 'chest_pain', grade: 1, settings: WITH_CONTACT });

	const buttons = screen.getAllByRole('button', { name: /^Call (999|centre),/ });

	expect(buttons[0]).toHaveAccessibleName('Call 999, Emergency number');
});

test('the Warning never says Mild or Moderate', async () => {
	await saveComplaint({ symptomCode: 'chills', grade: 1 });

	expect(screen.getByText(WARNING_TEXT)).toBeOnTheScreen();
	expect(screen.queryByText(/mild|moderate/i)).toBeNull();
});

test('the Warning returns with the number that was added from it', async () => {
	await saveComplaint();

	await tapButton('Add a number');
	await typeText('Name', 'Ward 7');
	await typeText('Phone number', '020 7946 0007');
	await tapButton('Save');

	expect(screen.getByText(WARNING_TEXT)).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Call centre, Ward 7' })).toBeOnTheScreen();
});

test('a backdated complaint says to call even if it has passed', async () => {
	await gradeComplaint();
	await chooseTime('2027-01-08T12:00:00Z');

	await tapButton('Save');

	expect(screen.getByText(/unless they already know, even if it has passed/)).toBeOnTheScreen();
});

test('the Warning is announced to screen readers', async () => {
	await saveComplaint({ symptomCode: 'chest_pain', grade: 1 });

	expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
		expect.stringMatching(/^Call 999 now\./),
	);
});

test('system back does not close the Warning', async () => {
	await saveComplaint();

	await pressSystemBack();

	expect(screen.getByText(WARNING_TEXT)).toBeOnTheScreen();
});

test('the Warning returns after a restart', async () => {
	const services = await saveComplaint();

	await restartApp(services);

	expect(screen.getByText(WARNING_TEXT)).toBeOnTheScreen();
});

test('after Understood, a restart shows the advice card instead of the Warning', async () => {
	const services = await saveComplaint();
	await acknowledgeWarning();

	await restartApp(services);

	expect(screen.getByText('Have you called your team?')).toBeOnTheScreen();
});

test('edge case Double tap: two taps on Save give one entry and one Warning that stays', async () => {
	const services = await gradeComplaint();
	const saveButton = screen.getByRole('button', { name: 'Save' });

	fireEvent.press(saveButton);
	fireEvent.press(saveButton);
	await advanceTime(90);
	await tapButton('Understood');

	expect(await readAllEntries(services)).toHaveLength(1);
	expect(screen.getAllByText(WARNING_TEXT)).toHaveLength(1);
});

test('edge case Database failure: a severe complaint warns although the save fails', async () => {
	const services = await gradeComplaint();
	services.databaseStore.shouldFail = () => true;

	await tapButton('Save');

	expect(screen.getByText(WARNING_TEXT)).toBeOnTheScreen();
	expect(screen.getByText('This has not been saved')).toBeOnTheScreen();
});

test('edge case Database failure: the form is kept, and Retry saves it', async () => {
	const services = await gradeComplaint();
	services.databaseStore.shouldFail = () => true;
	await tapButton('Save');
	await acknowledgeWarning();
	services.databaseStore.shouldFail = () => false;

	await tapButton('Retry');

	expect(await readAllEntries(services)).toMatchObject([{ symptomCode: 'nausea', grade: 3 }]);
});

test('a refused save of a severe complaint shows the call advice', async () => {
	await gradeComplaint({ settings: WITH_CONTACT });
	await chooseTime('2027-01-12T12:00:00Z');

	await tapButton('Save');

	expect(screen.getByText('Do not wait to call')).toBeOnTheScreen();
});

test('edge case Decimal comma: editing 37,5 to 38,4 stores 38.4 and warns', async () => {
	const services = await createDiary({
		entries: [buildComplaint({ symptomCode: 'fever', grade: 0, temperatureC: 37.5 })],
	});
	await launchApp(services);

	await tapButton(/^Fever, 37.5/);
	await typeText(/^Temperature/, '38,4');
	await tapButton('Save');

	expect(await readAllEntries(services)).toMatchObject([{ temperatureC: 38.4, warned: true }]);
	expect(screen.getByText(WARNING_TEXT)).toBeOnTheScreen();
});

test.each([
	['100.3', 'Call your team now'],
	['100.4', 'Contact your care team now'],
])('edge case Fahrenheit: %s °F shows "%s"', async (temperatureText, expectedText) => {
	await gradeComplaint({
		symptomCode: 'fever',
		grade: 0,
		settings: { profile: { temperatureUnit: 'F' } },
	});

	await typeText(/^Temperature in °F/, temperatureText);
	await tapButton('Save');

	expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
