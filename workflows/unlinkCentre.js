import { clearSyncStates } from '@/db/outbox';
import { writeSettings } from '@/db/settings';
import { clearSyncRuns } from '@/db/syncRuns';
import { CodedError } from '@/lib/errors';

import { runExclusively, runSignedIn } from './centreSession';
import { deleteCredential, readCredential } from './linkCredential';

async function revokeCredential(services) {
	const credential = await readCredential(services);
	if (credential) {
		try {
			await runSignedIn(services, credential, (session) => session.revokeLink());
		} catch (error) {
			// Revoking is best effort: once the credential is deleted, nobody can use the link.
			if (!(error instanceof CodedError)) {
				throw error;
			}
		}
	}
	await deleteCredential(services);
}

/**
 * Waits for a running sync, revokes the link if the centre can be reached, and deletes the
 * credential. It leaves the database as it is, and makes no request without a credential.
 */
export function releaseLink(services) {
	return runExclusively(services, () => revokeCredential(services));
}

/** Releases the link and makes the diary a solo one: every entry stays, as `local`. */
export function unlinkCentre(services) {
	return runExclusively(services, async () => {
		await revokeCredential(services);
		await services.database.write(async (connection) => {
			await writeSettings(connection, { centreLink: null });
			await clearSyncStates(connection);
			await clearSyncRuns(connection);
		});
	});
}
