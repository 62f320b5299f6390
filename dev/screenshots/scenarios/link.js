import { setFault, tapButton, typeText, waitForText } from '@/dev/pageActions';
import { EMPTY_DIARY, TREATMENT_DIARY } from '@/dev/screenshots/diaries';
import { VALID_CODE } from '@/test/fakes/centre';

const LINK = { diary: TREATMENT_DIARY, path: '/link' };
const TYPED_CODE = '0123-4567-89AB-CDEF-GHJK-MNPQ-RS';
const INVALID_TEXT = 'This code is not valid, ask your centre for a new one';

const LONG_OFFER = {
	centreName: 'The Royal North-East Teaching Hospitals Centre for Haematology and Oncology',
	studyId: 'RNE-HAEM-2027-0417-SUBSTUDY-B',
	consentText:
		'I agree that the diary entries I send are stored by the centre and used for my care and for this study. I understand that nobody reads them as they arrive.\n\n'
			.repeat(4)
			.trim(),
};

/** A scenario in which the valid code is scanned at once, and the centre has `centreFaults`. */
function scanCode(centreFaults = {}, otherFaults = {}) {
	const scan = `LINDEN1:${VALID_CODE}`;
	const centre = JSON.stringify(centreFaults);
	return { ...LINK, faults: { camera: 'granted', scan, centre, ...otherFaults } };
}

async function typeCode(page, text) {
	await tapButton(page, 'Type the code');
	await typeText(page, 'Code from your centre', text);
}

export const scenarios = [
	{
		name: 'link-settings-unlinked',
		diary: EMPTY_DIARY,
		path: '/settings',
		expectedText: 'No centre linked',
	},
	{
		name: 'link-camera-prompt',
		...LINK,
		faults: { camera: 'undetermined' },
		expectedText: 'Scan your code',
	},
	{
		name: 'link-camera-denied',
		...LINK,
		faults: { camera: 'denied' },
		expectedText: 'The camera is off',
	},
	{
		name: 'link-camera-broken',
		...LINK,
		faults: { camera: 'broken' },
		expectedText: 'The camera did not start',
	},
	{ name: 'link-scanner', ...LINK, faults: { camera: 'granted' }, expectedText: 'Hold the code' },
	{
		name: 'link-typed',
		...LINK,
		faults: { camera: 'granted' },
		act: (page) => typeCode(page, TYPED_CODE),
		expectedText: '26 of 26',
	},
	{
		name: 'link-typed-invalid',
		...LINK,
		faults: { camera: 'granted' },
		async act(page) {
			await typeCode(page, TYPED_CODE.slice(0, -3));
			await tapButton(page, 'Check the code');
		},
		expectedText: INVALID_TEXT,
	},
	{ name: 'link-checking', ...scanCode({ stallAfter: 0 }), expectedText: 'Checking the code' },
	{ name: 'link-invalid', ...scanCode({ isRevoked: true }), expectedText: INVALID_TEXT },
	{ name: 'link-offline', ...scanCode({}, { offline: 'true' }), expectedText: 'No connection' },
	{
		name: 'link-sign-in-failed',
		...scanCode({ errorCodes: { signIn: 'sign-in-failed' } }),
		expectedText: 'Could not sign in',
	},
	{ name: 'link-consent', ...scanCode(), expectedText: 'Your centre’s consent text' },
	{
		name: 'link-consent-long',
		...scanCode({ offer: LONG_OFFER }),
		expectedText: 'Your centre’s consent text',
	},
	{
		name: 'link-consent-failed',
		...scanCode(),
		async act(page) {
			await waitForText(page, 'Your centre’s consent text');
			await setFault(page, 'centre', JSON.stringify({ errorCodes: { redeemLinkCode: 'timeout' } }));
			await tapButton(page, 'Agree and link');
		},
		expectedText: 'Linking did not finish',
	},
	{
		name: 'link-done',
		...scanCode(),
		act: (page) => tapButton(page, 'Agree and link'),
		expectedText: 'Your diary is linked',
	},
	{
		name: 'link-unavailable',
		...LINK,
		faults: { noCentre: 'true' },
		expectedText: 'Linking is not available',
	},
];
