import { useDeferredValue } from 'react';

/**
 * Returns the first `initialCount` of `items` on mount, and all of them in a background render.
 * A screen thereby opens as soon as its visible rows are ready.
 */
export function useDeferredItems(items, initialCount) {
	const isComplete = useDeferredValue(true, false);
	return isComplete ? items : items.slice(0, initialCount);
}
