// Checks the Hermes bytecode that `expo export` wrote to dist/.
const assert = require('node:assert');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const HERMES_MAGIC = 'c61fbc03c103191f';

/** The size budget of docs/performance.md. */
const MAX_BYTE_COUNT = 8_395_200;

/** The variable's full name occurs only in NativeWind's compiled styles; the colour in the palette. */
const REQUIRED_STRINGS = ['--color-primarySoft', '#1B6650'];

/** Strings that occur only in dev/ and test/. */
const FORBIDDEN_STRINGS = [
	'linden-dev.db',
	'demo-linden',
	'demo-api-key',
	'127.0.0.1',
	'EXPO_PUBLIC_SAMPLE_DIARY',
	'Chemo hotline',
	'Riverside',
	'fault.failSql',
	'Injected failure',
];

/** Hermes stores a string as ASCII, or as UTF-16 if it holds any other character. */
function includesString(bytecode, text) {
	return bytecode.includes(text, 'ascii') || bytecode.includes(text, 'utf16le');
}

const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));

for (const platform of ['android', 'ios']) {
	const bytecode = readFileSync(path.join('dist', fileMetadata[platform].bundle));

	assert.equal(bytecode.toString('hex', 0, 8), HERMES_MAGIC, `${platform}: not Hermes bytecode`);
	assert(
		bytecode.length < MAX_BYTE_COUNT,
		`${platform}: ${bytecode.length} bytes, expected fewer than ${MAX_BYTE_COUNT}`,
	);
	for (const text of REQUIRED_STRINGS) {
		assert(includesString(bytecode, text), `${platform}: the styles lack "${text}"`);
	}
	for (const text of FORBIDDEN_STRINGS) {
		assert(!includesString(bytecode, text), `${platform}: holds the development string "${text}"`);
	}
	console.log(`${platform}: ${bytecode.length} bytes of bytecode, with styles and without dev/`);
}
