import { useRef, useState } from 'react';

/**
 * Returns a lock against a second tap or scan, which can arrive before a mutation's `isPending`
 * has rendered. `acquire()` returns `false` until `release()` is called.
 */
export function useTapLock() {
	const isLocked = useRef(false);
	const [lock] = useState(() => ({
		acquire() {
			const wasFree = !isLocked.current;
			isLocked.current = true;
			return wasFree;
		},
		release() {
			isLocked.current = false;
		},
	}));
	return lock;
}
