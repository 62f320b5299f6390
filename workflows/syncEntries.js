import { queueOutbox } from '@/db/outbox';
import { readSettings, writeSettings } from '@/db/settings';
import { finishSyncRun, listSyncRuns, startSyncRun } from '@/db/syncRuns';
import { CodedError } from '@/lib/errors';

import { runExclusively, runSignedIn } from './centreSession';
import { readCredential } from './linkCredential';
import { uploadOutbox } from './uploadOutbox';

async function signInAndUpload(services, { centreLink, runId, onItemsDone }) {
	const credential = await readCredential(services);
	if (!credential) {
		throw new CodedError('revoked', 'The secure store has no link credential');
	}
	await runSignedIn(services, credential, async (session) => {
		const { centreName, contacts } = session.offer;
		await services.database.write((connection) =>
			writeSettings(connection, { centreLink: { ...centreLink, centreName, contacts } }),
		);
		await uploadOutbox(services, { session, runId, onItemsDone });
	});
}

/** Returns the `error` to record for an expected `failure`, and rethrows any other. */
function getRunError(failure) {
	if (!(failure instanceof CodedError)) {
		throw failure;
	}
	return failure.code === 'invalid-code' ? 'revoked' : failure.code;
}

async function runSync(services, { deletionsOnly = false, onProgress }) {
	const { database, clock, crypto } = services;
	const runId = crypto.createId();
	const { centreLink, totalCount } = await database.write(async (connection) => {
		const settings = await readSettings(connection);
		if (!settings.centreLink) {
			throw new CodedError('not-linked', 'centreLink is null');
		}
		await startSyncRun(connection, { id: runId, startedAt: clock.getNow().getTime() });
		return { ...settings, totalCount: await queueOutbox(connection, { deletionsOnly }) };
	});

	let doneCount = 0;
	function onItemsDone(itemCount) {
		doneCount += itemCount;
		onProgress?.({ doneCount, totalCount });
	}
	onItemsDone(0);
	const error = await signInAndUpload(services, { centreLink, runId, onItemsDone }).then(
		() => null,
		getRunError,
	);

	return database.write(async (connection) => {
		await finishSyncRun(connection, { id: runId, finishedAt: clock.getNow().getTime(), error });
		const [run] = await listSyncRuns(connection);
		return run;
	});
}

/**
 * Sends what is pending now, or with `deletionsOnly` just the tombstones. Call it only for the
 * patient's tap. `onProgress` receives `{ doneCount, totalCount }`.
 *
 * Resolves to the SyncRun `{ id, startedAt, finishedAt, sent, result, error }`, also when sending
 * failed (lib/syncRuns.js lists the errors). Rejects only if unlinked or if storage fails.
 */
export function syncEntries(services, options = {}) {
	return runExclusively(services, () => runSync(services, options));
}
