import pLimit from 'p-limit';

import { listQueuedItems, markItemsRefused, markItemsSynced } from '@/db/outbox';
import { addSentCount } from '@/db/syncRuns';
import { splitIntoChunks } from '@/lib/arrays';
import { CodedError } from '@/lib/errors';

/** The rules call `get()` once per write, and Firestore allows 20 such calls per batch. */
const BATCH_SIZE = 20;
const MAX_CONCURRENT_BATCHES = 4;
const PAGE_SIZE = 400;

/**
 * Sends the queued items through `session`, reading them a page at a time. `onItemsDone(count)` is
 * called as items are stored or refused. After a failure it starts no further request, waits for
 * those in flight, and rejects. It rejects with code 'refused' if all but the refused were sent.
 */
export async function uploadOutbox({ database }, { session, runId, onItemsDone }) {
	const limitConcurrency = pLimit(MAX_CONCURRENT_BATCHES);
	let firstError = null;
	let refusedCount = 0;

	/** Returns `false` if the rules refused `items`. */
	async function writeItems(items) {
		if (firstError) {
			throw firstError;
		}
		try {
			await session.writeItems(items);
		} catch (error) {
			if (error.code === 'refused') {
				return false;
			}
			throw error;
		}
		await database.write(async (connection) => {
			await markItemsSynced(connection, items);
			await addSentCount(connection, runId, items.length);
		});
		onItemsDone(items.length);
		return true;
	}

	/** A batch is atomic, so one refused item blocks the others until halving isolates it. */
	async function bisectRefusedItems(items) {
		if (items.length === 1) {
			await database.write((connection) => markItemsRefused(connection, items));
			refusedCount += 1;
			onItemsDone(1);
			return;
		}
		for (const half of splitIntoChunks(items, Math.ceil(items.length / 2))) {
			if (!(await writeItems(half))) {
				await bisectRefusedItems(half);
			}
		}
	}

	async function sendBatch(items) {
		try {
			if (await writeItems(items)) {
				return;
			}
			if (!(await session.isLinkActive())) {
				throw new CodedError('revoked', 'linkId is no longer the activeLinkId');
			}
			await bisectRefusedItems(items);
		} catch (error) {
			firstError ??= error;
		}
	}

	const readPage = () => database.read((connection) => listQueuedItems(connection, PAGE_SIZE));
	for (let page = await readPage(); page.length > 0; page = await readPage()) {
		const batches = splitIntoChunks(page, BATCH_SIZE);
		await Promise.all(batches.map((batch) => limitConcurrency(sendBatch, batch)));
		if (firstError) {
			throw firstError;
		}
	}
	if (refusedCount > 0) {
		throw new CodedError('refused', `The rules refused ${refusedCount} items`);
	}
}
