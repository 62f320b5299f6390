const CHUNK_SIZE = 1000;

/** A resolved promise is not enough: React paints only between macrotasks. */
function yieldToEventLoop() {
	return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Awaits `task(startIndex, endIndex)` for consecutive ranges that cover `totalCount` items. After
 * each range it calls `onProgress({ doneCount, totalCount })` and lets the screen paint.
 */
export async function runInChunks({ totalCount, onProgress }, task) {
	for (let startIndex = 0; startIndex < totalCount; startIndex += CHUNK_SIZE) {
		const endIndex = Math.min(startIndex + CHUNK_SIZE, totalCount);
		await task(startIndex, endIndex);
		onProgress?.({ doneCount: endIndex, totalCount });
		if (endIndex < totalCount) {
			await yieldToEventLoop();
		}
	}
}
