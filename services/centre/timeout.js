import { CodedError } from '@/lib/errors';

/** Settles as `promise` does, or rejects with code 'timeout'. It cannot cancel the work behind it. */
export function applyTimeout(promise, timeoutMs) {
	let timerId;
	const timeout = new Promise((resolve, reject) => {
		timerId = setTimeout(
			() => reject(new CodedError('timeout', `No reply within ${timeoutMs} ms`)),
			timeoutMs,
		);
	});
	return Promise.race([promise, timeout]).finally(() => clearTimeout(timerId));
}
