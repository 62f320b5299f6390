/*
 * The `error` of a sync run is `null` or one of:
 * - 'offline', 'unavailable', 'sign-in-failed': no write was started;
 * - 'timeout', 'request-failed': a write has an unknown outcome, so its entries stay pending;
 * - 'refused': the centre's rules refused at least one item, and the rest was sent;
 * - 'revoked': the link is no longer active;
 * - 'interrupted': the app closed, or the database failed, during the run.
 */

const ERRORS_WITHOUT_LINK_CHECK = ['offline', 'unavailable', 'sign-in-failed', 'interrupted'];

/** Returns a run's `result`: 'ok', 'partial' or 'failed'. */
export function getSyncResult({ sent, error }) {
	if (error === null) {
		return 'ok';
	}
	return sent > 0 ? 'partial' : 'failed';
}

/** Tells whether the latest of `runs` (latest first) that reached the centre found it revoked. */
export function isLinkRevoked(runs) {
	return runs.find(({ error }) => !ERRORS_WITHOUT_LINK_CHECK.includes(error))?.error === 'revoked';
}
