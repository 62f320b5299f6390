const { createHash, randomInt } = require('node:crypto');

const QRCode = require('qrcode');

/** Crockford's base32. The app parses this format in lib/linkCode.js. */
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 26;
const CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);

function getSha256(text) {
	return createHash('sha256').update(text).digest('hex');
}

/** Returns a code with 130 random bits. */
function generateCode() {
	const pickCharacter = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
	return Array.from({ length: CODE_LENGTH }, pickCharacter).join('');
}

/** Returns `code` in groups of four, for printing. */
function formatCode(code) {
	return code.match(/.{1,4}/g).join('-');
}

function getQrPayload(code) {
	return `LINDEN1:${code}`;
}

function writeQrPicture(pngPath, code) {
	return QRCode.toFile(pngPath, getQrPayload(code), { width: 600 });
}

/** The document ID is a hash, so a copy of the database holds no usable code. */
function getCodeReference(firestore, code) {
	return firestore.collection('linkCodes').doc(getSha256(code));
}

/** Identifies one device's use of `code`. */
function getLinkId({ code, deviceSecret }) {
	return getSha256(`${deviceSecret}:${code}`);
}

module.exports = {
	CODE_PATTERN,
	formatCode,
	generateCode,
	getCodeReference,
	getLinkId,
	getQrPayload,
	writeQrPicture,
};
