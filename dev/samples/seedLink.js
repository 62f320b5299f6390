import { addSentCount, finishSyncRun, startSyncRun } from '@/db/syncRuns';
import { LINK_CREDENTIAL } from '@/test/fakes/centre';
import { writeCredential } from '@/workflows/linkCredential';

/** Gives a diary seeded with a `centreLink` its credential and `syncRuns`, listed oldest first. */
export function seedLink(services, { settings, syncRuns = [] }) {
	if (!settings?.centreLink) {
		return;
	}
	writeCredential(services, LINK_CREDENTIAL);
	services.database.write(async (connection) => {
		for (const { startedAt, sent = 0, error = null } of syncRuns) {
			const id = services.crypto.createId();
			await startSyncRun(connection, { id, startedAt });
			await addSentCount(connection, id, sent);
			await finishSyncRun(connection, { id, finishedAt: startedAt, error });
		}
	});
}
