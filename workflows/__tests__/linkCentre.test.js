import { CENTRE_OFFER, LINK_CREDENTIAL, VALID_CODE } from '@/test/fakes/centre';
import { createDiary } from '@/test/support/diary';
import { createLinkedDiary } from '@/test/support/linkedDiary';
import { checkLinkCode, linkCentre } from '@/workflows/linkCentre';
import { readCredential } from '@/workflows/linkCredential';

const OFFER = { ...CENTRE_OFFER, credential: LINK_CREDENTIAL };

test('linkCentre leaves an existing link and its credential alone', async () => {
	const services = await createLinkedDiary();
	const offer = { ...OFFER, credential: { code: VALID_CODE, deviceSecret: 'b'.repeat(64) } };

	await expect(linkCentre(services, { offer })).rejects.toMatchObject({
		code: 'already-linked',
	});

	expect(await readCredential(services)).toEqual(LINK_CREDENTIAL);
});

test('linkCentre does not redeem the code if the credential cannot be stored', async () => {
	const services = await createDiary();
	services.secureStore.setItem = () => Promise.reject(new Error('The keychain is locked'));

	await expect(linkCentre(services, { offer: OFFER })).rejects.toThrow('keychain');

	expect(services.centre.calls).toEqual(['signIn']);
});

test('checkLinkCode reuses the credential after the link could not be saved', async () => {
	const services = await createDiary();
	services.databaseStore.shouldFail = (sql) => sql.includes('INTO settings');
	await expect(linkCentre(services, { offer: OFFER })).rejects.toThrow('Injected');

	const { credential } = await checkLinkCode(services, VALID_CODE);

	expect(credential).toEqual(LINK_CREDENTIAL);
});
