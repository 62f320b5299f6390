import { formatCount, formatEntryCount, formatInteger, formatList } from './format';

const RETRY_ADVICE = 'What was not sent is still on this phone. You can try again.';

/** By the `error` of a sync run: its `title` if nothing was confirmed, and its explanation. */
const ERROR_TEXTS = {
	offline: {
		title: 'No connection, nothing was sent',
		detail: 'Your entries are still on this phone. Try again when you have Wi-Fi or mobile data.',
	},
	unavailable: {
		title: 'Sync is not available',
		detail: 'This version of Linden is not connected to any centre. Nothing was sent.',
	},
	'sign-in-failed': {
		title: 'Could not reach your centre',
		detail: 'Nothing was sent. Your entries are still on this phone. You can try again.',
	},
	timeout: {
		title: 'Sync did not finish',
		detail: `Your centre took too long to answer. ${RETRY_ADVICE}`,
	},
	'request-failed': {
		title: 'Sync did not finish',
		detail: `The connection to your centre was lost. ${RETRY_ADVICE}`,
	},
	interrupted: {
		title: 'Sync did not finish',
		detail: `Linden stopped before everything was sent. ${RETRY_ADVICE}`,
	},
	refused: {
		title: 'Not accepted by your centre',
		detail: 'Your centre’s system did not accept everything. Please tell your centre.',
	},
	revoked: {
		title: 'Your link has ended',
		detail:
			'Your centre no longer accepts entries from this phone. To send again, unlink and ask your centre for a new code.',
	},
};

export const REVOKED_DETAIL = ERROR_TEXTS.revoked.detail;

/** "4 sent", "40 sent, but not all", or what went wrong. */
export function getRunTitle({ result, sent, error }) {
	if (result === 'failed') {
		return ERROR_TEXTS[error].title;
	}
	if (result === 'partial') {
		return `${formatInteger(sent)} sent, but not all`;
	}
	return sent === 0 ? 'Nothing new to send' : `${formatInteger(sent)} sent`;
}

/** No text implies that somebody is watching the entries. */
export function getRunDetail({ sent, error }, centreName) {
	if (error) {
		return ERROR_TEXTS[error].detail;
	}
	return sent === 0
		? 'Your centre’s contact details are up to date. Call them if you feel unwell.'
		: `${centreName} has the entries you just sent. They may not be read straight away, so call if you feel unwell.`;
}

/** "3 entries and 1 deletion" */
export function formatOutbox({ entryCount, deletionCount }) {
	return formatList(
		[
			entryCount > 0 && formatEntryCount(entryCount),
			deletionCount > 0 && formatCount(deletionCount, 'deletion'),
		].filter(Boolean),
	);
}

/** `status` is `undefined` if it could not be read. */
export function getUnlinkMessage(status) {
	const consequences =
		'Your diary stays on this phone, and the centre’s phone numbers are removed. Entries you have already sent stay with the centre. To link again you need a new code.';
	return status?.pendingCount > 0
		? `${formatOutbox(status)} will not be sent.\n\n${consequences}`
		: consequences;
}
