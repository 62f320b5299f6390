import { CodedError } from '@/lib/errors';

export const VALID_CODE = '0123456789ABCDEFGHJKMNPQRS';

/** What a phone linked to the fake centre holds in its secure store. */
export const LINK_CREDENTIAL = { code: VALID_CODE, deviceSecret: 'a'.repeat(64) };

export const CENTRE_OFFER = {
	centreName: 'Riverside Cancer Centre',
	studyId: 'RCC-2027-04',
	consentText: 'I agree that the diary entries I send are stored by the centre.',
	contacts: [{ label: '24-hour helpline', phone: '020 7946 0100' }],
};

export function createFakeNetwork() {
	const network = { isConnected: true, isOnline: async () => network.isConnected };
	return network;
}

/**
 * A centre service in memory, which accepts only `VALID_CODE`. test/emulator/ covers the real one.
 *
 * `items` holds what it received by `id`, and `calls` the name of each request. To inject failures,
 * set `errorCodes[name]`, add to `refusedIds`, or set `isRevoked`. `beforeCall(name)` is awaited.
 */
export function createFakeCentre() {
	async function receiveCall(name) {
		centre.calls.push(name);
		await centre.beforeCall(name);
		if (centre.errorCodes[name]) {
			throw new CodedError(centre.errorCodes[name], `Injected failure of ${name}`);
		}
	}

	const session = {
		async redeemLinkCode() {
			await receiveCall('redeemLinkCode');
			const { consentText, ...details } = centre.offer;
			const identity = { centreId: 'riverside', patientRef: 'patient-1' };
			return { ...details, ...identity, linkedAt: Date.now(), status: 'linked' };
		},
		async revokeLink() {
			await receiveCall('revokeLink');
			centre.isRevoked = true;
		},
		async writeItems(items) {
			await receiveCall('writeItems');
			if (centre.isRevoked || items.some(({ id }) => centre.refusedIds.has(id))) {
				throw new CodedError('refused', 'The rules refused the batch');
			}
			items.forEach((item) => centre.items.set(item.id, item));
		},
		async isLinkActive() {
			await receiveCall('isLinkActive');
			return !centre.isRevoked;
		},
		async signOut() {
			centre.isSignedIn = false;
		},
	};

	const centre = {
		offer: CENTRE_OFFER,
		items: new Map(),
		calls: [],
		errorCodes: {},
		refusedIds: new Set(),
		isRevoked: false,
		isSignedIn: false,
		beforeCall: async () => {},
		async signIn({ code }) {
			await receiveCall('signIn');
			if (code !== VALID_CODE || centre.isRevoked) {
				throw new CodedError('invalid-code', 'issueLinkToken replied "invalid"');
			}
			centre.isSignedIn = true;
			return { ...session, offer: centre.offer };
		},
	};
	return centre;
}
