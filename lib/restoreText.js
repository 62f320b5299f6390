import { MAX_EXPORT_BYTE_COUNT } from './exportFile';
import { formatFileSize, formatInteger } from './format';

const MAX_QUOTED_LENGTH = 40;

function quoteValue(value) {
	const text = typeof value === 'object' ? JSON.stringify(value) : String(value);
	return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

function describeInvalidValue({ entryNumber, field, reason, value }) {
	const subject = entryNumber ? `Entry ${formatInteger(entryNumber)}` : 'The file';
	const name = quoteValue(field);
	const quotedValue = quoteValue(value);
	const predicates = {
		missing: `has no ${name}`,
		unknown: `has a detail called ${name}, which Linden does not know`,
		'too-long': `has a ${name} that is too long`,
		'no-offset': `has ${quotedValue} as its ${name}, with no time zone such as Z or +01:00 at the end`,
		'not-a-time': `has ${quotedValue} as its ${name}, which is not a time like 2027-01-31T19:00:00Z`,
		invalid: `has ${quotedValue} as its ${name}, which Linden cannot accept`,
	};
	return `${subject} ${predicates[reason]}.`;
}

const UNEDITED_COPY_ADVICE = 'Choose a copy that has not been edited.';

const REFUSAL_TEXTS = {
	empty: () => ({
		title: 'This file is empty',
		message: 'It may not have finished downloading. Save it to this phone again, then choose it.',
	}),
	damaged: () => ({
		title: 'This file is incomplete or damaged',
		message:
			'It was cut short or changed after it was saved. Download it again, or choose another.',
	}),
	foreign: () => ({
		title: 'This is not a Linden export',
		message: 'Look for a file whose name starts with “linden-diary” and ends in “.json”.',
	}),
	newer: () => ({
		title: 'This file needs a newer Linden',
		message: 'A newer version of Linden made it. Update the app, then try again.',
	}),
	encoding: () => ({
		title: 'This file’s text has been changed',
		message: `Another app saved it in an encoding other than UTF-8. ${UNEDITED_COPY_ADVICE}`,
	}),
	'too-large': ({ byteCount }) => ({
		title: 'This file is too large',
		message: `It is ${formatFileSize(byteCount)}. Linden restores files of up to ${formatFileSize(MAX_EXPORT_BYTE_COUNT)}.`,
	}),
	'invalid-value': (details) => ({
		title: details.entryNumber ? 'An entry in this file is not valid' : 'This file is not valid',
		message: `${describeInvalidValue(details)} ${UNEDITED_COPY_ADVICE}`,
	}),
	'conflicting-id': ({ entryNumber }) => ({
		title: 'Two entries in this file clash',
		message: `Entry ${formatInteger(entryNumber)} has the same “id” as an earlier one, but says something different. ${UNEDITED_COPY_ADVICE}`,
	}),
	unreadable: () => ({
		title: 'This file could not be read',
		message:
			'It is not a text file in UTF-8, or it is not on this phone yet. Save your export to this phone, then choose it.',
	}),
};

const FAILURE_TEXT = {
	title: 'The file could not be checked',
	message: 'Check that your phone has free space, then try again.',
};

/** Returns `{ title, message }` for an error from choosing, reading or previewing a file. */
export function getRefusalText(error) {
	return REFUSAL_TEXTS[error.code]?.(error.details) ?? FAILURE_TEXT;
}
