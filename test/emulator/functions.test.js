import { adminFirestore } from '@/dev/emulators/admin';
import {
	EMULATOR_PORTS,
	FUNCTIONS_REGION,
	LOOPBACK_HOST,
	PROJECT_ID,
} from '@/dev/emulators/config';
import { redeemLinkCode } from '@/functions/links';

import { createCentreWithCode, readPatient } from './support/server';

async function callSignedOut(name, data) {
	const origin = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.functions}`;
	const response = await fetch(`${origin}/${PROJECT_ID}/${FUNCTIONS_REGION}/${name}`, {
		method: 'POST',
		headers: { 'content-type': 'application/json' },
		body: JSON.stringify({ data }),
	});
	return response.json();
}

test.each([[null], ['text'], [{}], [{ code: 5, deviceSecret: [] }]])(
	'issueLinkToken replies invalid to the request %j',
	async (data) => {
		expect(await callSignedOut('issueLinkToken', data)).toEqual({ result: { status: 'invalid' } });
	},
);

test('issueLinkToken replies invalid to a valid code with a short deviceSecret', async () => {
	const { code } = await createCentreWithCode();

	const reply = await callSignedOut('issueLinkToken', { code, deviceSecret: 'abc' });

	expect(reply).toEqual({ result: { status: 'invalid' } });
});

test.each(['redeemLinkCode', 'revokeLink'])('%s refuses a signed-out caller', async (name) => {
	const { code } = await createCentreWithCode();

	expect(await callSignedOut(name, { code })).toMatchObject({
		error: { status: 'UNAUTHENTICATED' },
	});
});

test('redeemLinkCode replies invalid to the code of another patient', async () => {
	const { code, patientRef } = await createCentreWithCode();

	const reply = await redeemLinkCode(
		adminFirestore,
		{ patientRef: 'another-patient', linkId: 'link' },
		{ code },
	);

	expect(reply).toEqual({ status: 'invalid' });
	expect(await readPatient(patientRef)).toBeUndefined();
});
