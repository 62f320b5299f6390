import { createEmulatorCentre } from '@/dev/emulators/centre';
import { createFakeCentre, VALID_CODE } from '@/test/fakes/centre';

import { getFault } from './faults';

export const network = { isOnline: async () => navigator.onLine && getFault('offline') === null };

/**
 * `fault.centre` is JSON: the `offer`, `errorCodes`, `refusedIds` and `isRevoked` of the fake centre, and
 * `stallAfter`, the number of calls after which it stops answering.
 */
function createSampleCentre() {
	const { stallAfter = Infinity, refusedIds, ...faults } = JSON.parse(getFault('centre') ?? '{}');
	const centre = Object.assign(createFakeCentre(), faults, { refusedIds: new Set(refusedIds) });
	centre.beforeCall = () => centre.calls.length > stallAfter && new Promise(() => {});
	return centre;
}

/**
 * Talks to the emulators. Only the code of seeded diaries and screenshots goes to a fake centre, so
 * that they need no emulator. `fault.noCentre` gives a build without a Firebase project.
 */
export function createBrowserCentre() {
	if (getFault('noCentre')) {
		return null;
	}
	const emulatorCentre = createEmulatorCentre();
	return {
		signIn: (credential) =>
			(credential.code === VALID_CODE ? createSampleCentre() : emulatorCentre).signIn(credential),
	};
}
