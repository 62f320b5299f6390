/** By the `code` of an error while linking. */
const ERROR_TEXTS = {
	'invalid-code': {
		title: 'This code is not valid, ask your centre for a new one',
		detail: 'A code works once, and only for a limited time. Nothing has been stored.',
	},
	'consent-changed': {
		title: 'Your centre has changed its consent text',
		detail: 'Nothing has been stored. Tap Try again to read the new text.',
	},
	offline: {
		title: 'No connection',
		detail: 'Linking needs Wi-Fi or mobile data. Nothing has been stored.',
	},
	'sign-in-failed': {
		title: 'Could not sign in',
		detail: 'Your centre’s system was slow or did not answer. Nothing has been stored.',
	},
};

const UNFINISHED_TEXT = {
	title: 'Linking did not finish',
	detail: 'No entries were sent. You can try again with the same code on this phone.',
};

export function getLinkErrorText(error) {
	return ERROR_TEXTS[error.code] ?? UNFINISHED_TEXT;
}
