export const LINK_CODE_LENGTH = 26;

const QR_PREFIX = 'LINDEN1:';
const CODE_PATTERN = new RegExp(`^[0-9A-HJKMNP-TV-Z]{${LINK_CODE_LENGTH}}$`);
const SEPARATORS = /[\s\-\u00AD\u200B-\u200F\u2010-\u2015\u202A-\u202E\u2212]/g;

/**
 * Returns `text` without case, separators and a pasted QR prefix. Crockford's base32 has no O, I or
 * L, and reads them as the digits that they resemble.
 */
export function normalizeLinkCode(text) {
	return text
		.normalize('NFKC')
		.toUpperCase()
		.replace(SEPARATORS, '')
		.replace(QR_PREFIX, '')
		.replace(/O/g, '0')
		.replace(/[IL]/g, '1');
}

/** Returns the code in typed `text`, or `null` if it is malformed. */
export function parseTypedCode(text) {
	const code = normalizeLinkCode(text);
	return CODE_PATTERN.test(code) ? code : null;
}

/** Returns the code in a scanned `payload`, or `null` if it is not a Linden link code. */
export function parseQrPayload(payload) {
	return payload.startsWith(QR_PREFIX) ? parseTypedCode(payload) : null;
}
