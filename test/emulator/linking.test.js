import { adminFirestore } from '@/dev/emulators/admin';
import { getCodeReference } from '@/functions/linkCodes';
import { buildNotes } from '@/test/support/linkedDiary';
import { checkLinkCode, linkCentre } from '@/workflows/linkCentre';
import { loadSettings } from '@/workflows/settings';
import { syncEntries } from '@/workflows/syncEntries';
import { unlinkCentre } from '@/workflows/unlinkCentre';

import {
	closePhones,
	countSyncStates,
	createLinkedPhone,
	createPhone,
	linkPhone,
} from './support/phone';
import { createCentreWithCode, expireCode, issueCode, readPatient } from './support/server';

afterEach(closePhones);

async function expectNothingStored(phone) {
	expect((await loadSettings(phone)).centreLink).toBeNull();
	expect(phone.secureStore.items.size).toBe(0);
}

test('a valid code links the phone and records the consent', async () => {
	const { code, centreId, patientRef } = await createCentreWithCode({ studyId: 'HO-7' });
	const phone = await createPhone();

	await linkPhone(phone, code);

	const patient = await readPatient(patientRef);
	expect(patient).toMatchObject({
		centreId,
		studyId: 'HO-7',
		consentText: 'I agree that Hillside Oncology stores the entries that I send.',
	});
	expect((await loadSettings(phone)).centreLink).toEqual({
		centreId,
		patientRef,
		centreName: 'Hillside Oncology',
		studyId: 'HO-7',
		status: 'linked',
		linkedAt: patient.consentedAt.toMillis(),
		contacts: [{ label: 'Triage line', phone: '020 7946 0555' }],
	});
});

test.each([
	[false, { local: 2 }],
	[true, { pending: 2 }],
])('linking with includeEarlierEntries %s sends no entry', async (isIncluded, expectedCounts) => {
	const { code } = await createCentreWithCode();
	const phone = await createPhone({ entries: buildNotes(2) });

	await linkPhone(phone, code, { includeEarlierEntries: isIncluded });

	expect(await countSyncStates(phone)).toEqual(expectedCounts);
	expect(phone.proxy.countRequests('commit')).toBe(0);
});

test.each([
	['malformed', async () => '../centres/x'],
	['unknown', async () => '0'.repeat(26)],
	['expired', async () => (await createCentreWithCode({ expiresAt: new Date(0) })).code],
	['used', async () => (await createLinkedPhone()).code],
])('a code that is %s is invalid, and nothing is stored', async (state, createCode) => {
	const phone = await createPhone();

	const linking = linkPhone(phone, await createCode());

	await expect(linking).rejects.toMatchObject({ code: 'invalid-code' });
	await expectNothingStored(phone);
});

test('a code that expires during consent is invalid, and nothing is stored', async () => {
	const { code } = await createCentreWithCode();
	const phone = await createPhone();
	phone.proxy.chooseFault = async (name) =>
		void (name === 'redeemLinkCode' && (await expireCode(code)));

	await expect(linkPhone(phone, code)).rejects.toMatchObject({ code: 'invalid-code' });

	await expectNothingStored(phone);
});

test('two concurrent redeems have one winner', async () => {
	const { code } = await createCentreWithCode();
	const phones = [await createPhone(), await createPhone()];
	// Holds each redeem request until both phones have signed in and sent theirs.
	const releases = [];
	const waitForBoth = () =>
		new Promise((release) => {
			if (releases.push(release) === 2) {
				releases.forEach((resolve) => resolve());
			}
		});
	for (const { proxy } of phones) {
		proxy.chooseFault = (name) => name === 'redeemLinkCode' && waitForBoth();
	}

	const outcomes = await Promise.allSettled(phones.map((phone) => linkPhone(phone, code)));

	expect(outcomes.map(({ value, reason }) => value?.status ?? reason.code).sort()).toEqual([
		'invalid-code',
		'linked',
	]);
});

test('declined consent stores nothing and leaves the code usable', async () => {
	const { code, patientRef } = await createCentreWithCode();
	const phone = await createPhone();

	await checkLinkCode(phone, code);

	await expectNothingStored(phone);
	expect(await readPatient(patientRef)).toBeUndefined();
	expect(await linkPhone(await createPhone(), code)).toMatchObject({ status: 'linked' });
});

test('a lost redeem reply is recovered by scanning again, without a second write', async () => {
	const { code } = await createCentreWithCode();
	const phone = await createPhone();
	phone.proxy.injectFault('redeemLinkCode', 'cut-after');
	await expect(linkPhone(phone, code)).rejects.toMatchObject({ code: 'request-failed' });
	const { updateTime } = await getCodeReference(adminFirestore, code).get();
	phone.proxy.reset();

	const centreLink = await linkPhone(phone, code);

	expect(centreLink.status).toBe('linked');
	expect((await getCodeReference(adminFirestore, code).get()).updateTime).toEqual(updateTime);
});

test.each([
	['issueLinkToken', 'cut-before'],
	['issueLinkToken', 'unavailable'],
	['signIn', 'cut-after'],
	['signIn', 'unavailable'],
])('sign-in fails and stores nothing if %s meets the fault %s', async (name, fault) => {
	const { code } = await createCentreWithCode();
	const phone = await createPhone();
	phone.proxy.injectFault(name, fault);

	await expect(linkPhone(phone, code)).rejects.toMatchObject({ code: 'sign-in-failed' });

	await expectNothingStored(phone);
});

test('a sign-in that answers after its timeout does not continue the link', async () => {
	const { code, patientRef } = await createCentreWithCode();
	const phone = await createPhone();
	const offer = await checkLinkCode(phone, code);
	phone.timeouts.signInMs = 2000;
	phone.proxy.injectFault('signIn', 'stall');

	await expect(linkCentre(phone, { offer })).rejects.toMatchObject({ code: 'sign-in-failed' });
	phone.proxy.chooseFault = () => 'none';
	await phone.proxy.deliverStalledRequests();

	await expectNothingStored(phone);
	expect(await readPatient(patientRef)).toBeUndefined();
});

test('linking offline makes no request', async () => {
	const { code } = await createCentreWithCode();
	const phone = await createPhone();
	phone.network.isConnected = false;

	await expect(linkPhone(phone, code)).rejects.toMatchObject({ code: 'offline' });

	expect(phone.proxy.requestNames).toEqual([]);
});

test('unlinking ends the link at the centre, and its code stays used', async () => {
	const { phone, code, patientRef } = await createLinkedPhone();

	await unlinkCentre(phone);

	await expectNothingStored(phone);
	expect((await readPatient(patientRef)).activeLinkId).toBeNull();
	await expect(linkPhone(phone, code)).rejects.toMatchObject({ code: 'invalid-code' });
});

test('a reissued code moves the link to a new phone, which the old one cannot revoke', async () => {
	const { phone: oldPhone, centreId, patientRef } = await createLinkedPhone();
	const { code } = await issueCode({ centreId, patientRef });
	const newPhone = await createPhone();
	oldPhone.proxy.chooseFault = async (name) =>
		void (name === 'revokeLink' && (await linkPhone(newPhone, code)));

	await unlinkCentre(oldPhone);

	expect(await syncEntries(newPhone)).toMatchObject({ result: 'ok' });
});
