/** Splits `items` into consecutive arrays of at most `chunkSize`. */
export function splitIntoChunks(items, chunkSize) {
	return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
		items.slice(index * chunkSize, (index + 1) * chunkSize),
	);
}

/** Returns the first item for each distinct `getKey(item)`, in the order of `items`. */
export function getUniqueBy(items, getKey) {
	const itemsByKey = new Map();
	for (const item of items) {
		const key = getKey(item);
		if (!itemsByKey.has(key)) {
			itemsByKey.set(key, item);
		}
	}
	return [...itemsByKey.values()];
}

/** Returns a `Map` from each distinct `getKey(item)` to its items. Node 20 has no `Map.groupBy`. */
export function groupItemsBy(items, getKey) {
	const groups = new Map();
	for (const item of items) {
		const key = getKey(item);
		if (groups.has(key)) {
			groups.get(key).push(item);
		} else {
			groups.set(key, [item]);
		}
	}
	return groups;
}
