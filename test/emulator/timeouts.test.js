import { createEmulatorCentre } from '@/dev/emulators/centre';
import { readCredential } from '@/workflows/linkCredential';

import { closePhones, createLinkedPhone } from './support/phone';

afterEach(() => {
	jest.useRealTimers();
	closePhones();
});

/** Returns a linked phone's credential, and a centre service with the production timeouts. */
async function createDefaultCentre() {
	const { phone } = await createLinkedPhone();
	const { proxy } = phone;
	const centre = createEmulatorCentre({ ports: proxy.ports });
	return { centre, proxy, credential: await readCredential(phone) };
}

/** Stalls the request `stalledName` that `startRequest` makes, and returns the error that follows. */
async function getTimeoutError(proxy, stalledName, startRequest) {
	jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
	proxy.chooseFault = (name) => {
		if (name === stalledName) {
			jest.advanceTimersByTime(20_000);
			return 'stall';
		}
	};
	return startRequest().catch((error) => error);
}

test.each(['issueLinkToken', 'signIn'])('a stalled %s times out after 10 s', async (name) => {
	const { centre, proxy, credential } = await createDefaultCentre();

	const error = await getTimeoutError(proxy, name, () => centre.signIn(credential));

	expect(error).toMatchObject({ code: 'sign-in-failed', message: 'No reply within 10000 ms' });
});

test('a stalled commit times out after 20 s', async () => {
	const { centre, proxy, credential } = await createDefaultCentre();
	const session = await centre.signIn(credential);
	const tombstone = { id: 'note', entryType: 'note', updatedAt: 1, deleted: true };

	const error = await getTimeoutError(proxy, 'commit', () => session.writeItems([tombstone]));
	await session.signOut();

	expect(error).toMatchObject({ code: 'timeout', message: 'No reply within 20000 ms' });
});
