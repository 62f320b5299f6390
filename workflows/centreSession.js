import pLimit from 'p-limit';

import { CodedError } from '@/lib/errors';

const queuesByDatabase = new WeakMap();

/** Runs `task` after every earlier link, sync or unlink of this diary has settled. */
export function runExclusively({ database }, task) {
	if (!queuesByDatabase.has(database)) {
		queuesByDatabase.set(database, pLimit(1));
	}
	return queuesByDatabase.get(database)(task);
}

/**
 * Signs in with `credential`, runs `task(session)` and signs out. It makes no request, and rejects
 * with code 'unavailable' or 'offline', if the build has no centre service or the device is offline.
 */
export async function runSignedIn({ centre, network }, credential, task) {
	if (!centre) {
		throw new CodedError('unavailable', 'This build has no EXPO_PUBLIC_FIREBASE_* settings');
	}
	if (!(await network.isOnline())) {
		throw new CodedError('offline', 'The device has no network connection');
	}
	const session = await centre.signIn(credential);
	try {
		return await task(session);
	} finally {
		await session.signOut();
	}
}
