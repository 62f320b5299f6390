import { act } from 'expo-router/testing-library';

import { VALID_CODE } from '@/test/fakes/centre';
import { createTestServices } from '@/test/fakes/services';
import {
	advanceTime,
	launchApp,
	resumeApp,
	screen,
	tapButton,
	tapControl,
	typeText,
} from '@/test/support/app';
import { createDiary, readAllEntries } from '@/test/support/diary';
import { buildNotes } from '@/test/support/linkedDiary';

const VALID_PAYLOAD = `LINDEN1:${VALID_CODE}`;
const INVALID_MESSAGE = /^This code is not valid, ask your centre for a new one/;

async function openLinkSheet(options) {
	const services = await createDiary(options);
	await launchApp(services, '/settings');
	await tapButton('Link a centre');
	return services;
}

/** Allows the camera, whose scanner then reports each of `payloads` before the next render. */
async function scanCodes({ camera }, ...payloads) {
	await tapButton('Scan the code');
	act(() => payloads.forEach((payload) => camera.scannerProps.onScan(payload)));
	await advanceTime();
}

test('acceptance 8: an expired code shows the invalid-code message and stays unlinked', async () => {
	const services = await openLinkSheet();
	services.centre.errorCodes.signIn = 'invalid-code';

	await scanCodes(services, VALID_PAYLOAD);
	expect(await screen.findByText(INVALID_MESSAGE)).toBeOnTheScreen();

	await tapButton('Close');
	expect(screen.getByText('No centre linked')).toBeOnTheScreen();
	expect(services.secureStore.items.size).toBe(0);
});

test('acceptance 11: a denied camera permission is explained, with a settings button', async () => {
	const { camera, launcher } = await openLinkSheet();
	camera.isGrantedOnRequest = false;

	await tapButton('Scan the code');
	await tapButton('Open settings');

	expect(screen.getByText(/^Linden needs your permission to use the camera/)).toBeOnTheScreen();
	expect(launcher.settingsOpenCount).toBe(1);
});

test('the scanner appears on return from allowing the camera in the settings', async () => {
	const { camera } = await openLinkSheet();
	camera.isGrantedOnRequest = false;
	await tapButton('Scan the code');

	camera.state = 'granted';
	await resumeApp();

	expect(screen.getByText('Hold the code in the frame')).toBeOnTheScreen();
});

test('the torch button switches the torch', async () => {
	const { camera } = await openLinkSheet();
	await tapButton('Scan the code');

	await tapButton('Turn torch on');

	expect(camera.scannerProps.isTorchOn).toBe(true);
});

test('a scanner that fires twice links once, and Settings shows the link', async () => {
	const services = await openLinkSheet();

	await scanCodes(services, VALID_PAYLOAD, VALID_PAYLOAD);
	await tapButton('Agree and link');
	await tapButton('Done');

	expect(services.centre.calls).toEqual(['signIn', 'signIn', 'redeemLinkCode']);
	expect(screen.getByText('Linked')).toBeOnTheScreen();
	expect(screen.getByText('Signed in · Study RCC-2027-04')).toBeOnTheScreen();
});

test('a QR code of another kind is invalid without a request', async () => {
	const services = await openLinkSheet();

	await scanCodes(services, 'https://example.org/menu');

	expect(await screen.findByText(INVALID_MESSAGE)).toBeOnTheScreen();
	expect(services.centre.calls).toEqual([]);
});

test('a mistyped code stays in its field, and links once corrected', async () => {
	await openLinkSheet();
	await tapButton('Type the code');
	await typeText('Code from your centre', '0123-4567-89ab');
	await tapButton('Check the code');
	expect(screen.getByText(INVALID_MESSAGE)).toBeOnTheScreen();
	expect(screen.getByLabelText('Code from your centre')).toHaveDisplayValue('0123-4567-89ab');

	await typeText('Code from your centre', '0123-4567-89ab-cdef-ghjk-mnpq-rs');
	await tapButton('Check the code');
	await tapButton('Agree and link');

	expect(screen.getByText('Your diary is linked to Riverside Cancer Centre.')).toBeOnTheScreen();
});

test('a failed sign-in stores nothing, and Try again needs no second scan', async () => {
	const services = await openLinkSheet();
	services.centre.errorCodes.signIn = 'sign-in-failed';
	await scanCodes(services, VALID_PAYLOAD);
	expect(await screen.findByText('Could not sign in')).toBeOnTheScreen();
	expect(services.secureStore.items.size).toBe(0);

	services.centre.errorCodes = {};
	await tapButton('Try again');

	expect(screen.getByText('Your centre’s consent text')).toBeOnTheScreen();
});

test('Not now at consent redeems nothing', async () => {
	const services = await openLinkSheet();
	await scanCodes(services, VALID_PAYLOAD);

	await tapButton('Not now');

	expect(screen.getByText('No centre linked')).toBeOnTheScreen();
	expect(services.centre.calls).toEqual(['signIn']);
});

test('a consent text that changed while it was read is shown again before linking', async () => {
	const services = await openLinkSheet();
	const { centre } = services;
	await scanCodes(services, VALID_PAYLOAD);
	centre.offer = { ...centre.offer, consentText: 'I agree to the new study.' };

	await tapButton('Agree and link');
	await tapButton('Try again');

	expect(screen.getByText('I agree to the new study.')).toBeOnTheScreen();
	expect(centre.calls).not.toContain('redeemLinkCode');
});

test('including earlier entries at consent makes them pending and sends none', async () => {
	const services = await openLinkSheet({ entries: buildNotes(1) });
	await scanCodes(services, VALID_PAYLOAD);

	await tapControl('switch', 'Include my 1 earlier entry');
	await tapButton('Agree and link');

	expect(await readAllEntries(services)).toMatchObject([{ syncState: 'pending' }]);
	expect(services.centre.items.size).toBe(0);
});

test('a build without a Firebase project says that linking is not available', async () => {
	await openLinkSheet({ services: { centre: null } });

	expect(screen.getByText('Linking is not available')).toBeOnTheScreen();
});

test('linking from Welcome continues to the reminder and then Today', async () => {
	const services = createTestServices();
	await launchApp(services);
	await tapButton('Link a centre');
	await scanCodes(services, VALID_PAYLOAD);
	await tapButton('Agree and link');

	await tapButton('Continue');
	expect(screen).toHavePathname('/reminder-setup');
	await tapButton('Continue');

	expect(screen.getByRole('button', { name: 'Sync: Nothing to send' })).toBeOnTheScreen();
});
