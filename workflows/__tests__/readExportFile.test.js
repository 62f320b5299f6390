import { getRefusalText } from '@/lib/restoreText';
import { editExportFixture, EXPORT_FIXTURE_TEXT, readExportText } from '@/test/support/ownData';
import { readExportFile } from '@/workflows/readExportFile';

function reverseKeys(_key, value) {
	const isRecord = typeof value === 'object' && !Array.isArray(value);
	return isRecord ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

/** Changes entry 3 of the fixture, a fever complaint recorded at 2027-01-07T03:10Z. */
function editFever(fields) {
	return editExportFixture(({ entries }) => Object.assign(entries[2], fields));
}

function appendFeverCopy(fields) {
	return editExportFixture(({ entries }) => entries.push({ ...entries[2], ...fields }));
}

function decodeAsUtf8(encoding) {
	return Buffer.from(EXPORT_FIXTURE_TEXT, encoding).toString('utf8');
}

test.each([
	['a byte-order mark', `\uFEFF${EXPORT_FIXTURE_TEXT}`],
	['CRLF line ends', EXPORT_FIXTURE_TEXT.replace(/\n/g, '\r\n')],
	['no white space', JSON.stringify(JSON.parse(EXPORT_FIXTURE_TEXT))],
	['reordered keys', JSON.stringify(JSON.parse(EXPORT_FIXTURE_TEXT), reverseKeys, 4)],
	['a time with an offset', editFever({ recordedAt: '2027-01-06T19:10:00-08:00' })],
	['a space before the time of day', editFever({ recordedAt: '2027-01-07 03:10:00Z' })],
	['null for an absent value', editExportFixture(({ entries }) => (entries[3].text = null))],
	['an empty optional text', editExportFixture(({ entries }) => (entries[3].text = ''))],
	['no symptomName', editFever({ symptomName: undefined })],
	['an exact copy of an entry', appendFeverCopy({})],
	['an older version of an entry', appendFeverCopy({ grade: 4, updatedAt: '2027-01-01T00:00Z' })],
])('a file with %s reads the same', async (_title, text) => {
	expect(await readExportText(text)).toEqual(await readExportText(EXPORT_FIXTURE_TEXT));
});

test('of two versions of an entry in one file, the higher updatedAt wins', async () => {
	const text = appendFeverCopy({ grade: 4, updatedAt: '2027-01-10T00:00Z' });

	const { entries } = await readExportText(text);

	expect(entries).toHaveLength(6);
	expect(entries[2].grade).toBe(4);
});

test('a displayName of null reads as absent', async () => {
	const text = editExportFixture(({ profile }) => (profile.displayName = null));

	expect((await readExportText(text)).profile).not.toHaveProperty('displayName');
});

test.each([
	['no bytes', '', 'This file is empty'],
	['only white space', '\uFEFF\r\n', 'This file is empty'],
	['a cut-off end', EXPORT_FIXTURE_TEXT.slice(0, 900), 'This file is incomplete or damaged'],
	['another app’s JSON', '{"version":1,"entries":[]}', 'This is not a Linden export'],
	['JSON null', 'null', 'This is not a Linden export'],
	['a PDF', '%PDF-1.7\n\uFFFD\uFFFD\0', 'This is not a Linden export'],
	['version 2', '{"format":"linden-diary","version":2}', 'This file needs a newer Linden'],
	['UTF-16', decodeAsUtf8('utf16le'), 'This file’s text has been changed'],
	[
		'an ë in Latin-1',
		EXPORT_FIXTURE_TEXT.replace('ë', '\uFFFD'),
		'This file’s text has been changed',
	],
	[
		'two entries with one id and updatedAt',
		appendFeverCopy({ grade: 4 }),
		'Two entries in this file clash',
	],
])('a file with %s is refused with its cause', async (_title, text, expectedTitle) => {
	const error = await readExportText(text).catch((refusal) => refusal);

	expect(getRefusalText(error).title).toBe(expectedTitle);
});

test.each(
	[
		[editFever({ grade: 5 }), 'Entry 3 has “5” as its “grade”, which Linden cannot accept.'],
		[editFever({ grade: null }), 'Entry 3 has no “grade”.'],
		[editFever({ symptomCode: 'x' }), 'Entry 3 has “x” as its “symptomCode”'],
		[editFever({ id: '../a' }), 'Entry 3 has “../a” as its “id”'],
		[editFever({ text: 'a'.repeat(2001) }), 'Entry 3 has a “text” that is too long.'],
		[editFever({ temperature: 39 }), 'Entry 3 has a detail called “temperature”'],
		[editFever({ recordedAt: '2027-01-07T03:10:00' }), 'as its “recordedAt”, with no time zone'],
		[editFever({ recordedAt: '07/01/2027' }), 'as its “recordedAt”, which is not a time'],
		[editFever({ recordedAt: '2027-02-30T03:10:00Z' }), 'as its “recordedAt”, which is not a time'],
		[editExportFixture(({ entries }) => entries.push(null)), 'Entry 7 has no “entryType”.'],
		[editExportFixture((document) => delete document.entries), 'The file has no “entries”.'],
		[
			editExportFixture(({ profile }) => (profile.reminderTime = '25:00')),
			'The file has “25:00” as its “profile.reminderTime”',
		],
	].map(([text, expectedMessage]) => ({ text, expectedMessage })),
)('an invalid value is named: $expectedMessage', async ({ text, expectedMessage }) => {
	const error = await readExportText(text).catch((refusal) => refusal);

	expect(getRefusalText(error).message).toContain(expectedMessage);
});

test('a file of 50,000,001 bytes is refused without being read', async () => {
	const file = { byteCount: 50_000_001, readText: jest.fn() };

	const error = await readExportFile(file).catch((refusal) => refusal);

	expect(getRefusalText(error).message).toBe(
		'It is 50.1 MB. Linden restores files of up to 50 MB.',
	);
	expect(file.readText).not.toHaveBeenCalled();
});

test('a file that the system cannot decode is refused as unreadable', async () => {
	const file = { byteCount: 10, readText: () => Promise.reject(new Error('Unknown encoding')) };

	await expect(readExportFile(file)).rejects.toMatchObject({ code: 'unreadable' });
});
