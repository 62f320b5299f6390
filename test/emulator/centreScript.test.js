import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { ADMIN_ENVIRONMENT } from '@/dev/emulators/admin';
import { PROJECT_ID } from '@/dev/emulators/config';
import { parseTypedCode } from '@/lib/linkCode';
import { syncEntries } from '@/workflows/syncEntries';

import { closePhones, createLinkedPhone, createPhone, linkPhone } from './support/phone';
import { createCentreWithCode, issueCode, TEST_CENTRE } from './support/server';

let directory;

beforeAll(async () => {
	directory = await mkdtemp(path.join(tmpdir(), 'linden-centre-'));
});
afterAll(() => rm(directory, { recursive: true }));
afterEach(closePhones);

function runScript(...scriptArguments) {
	return promisify(execFile)(
		process.execPath,
		['functions/cli.js', ...scriptArguments, '--project', PROJECT_ID, '--output', directory],
		{ env: { ...process.env, ...ADMIN_ENVIRONMENT } },
	);
}

async function registerFile(text) {
	const filePath = path.join(directory, 'centre.json');
	await writeFile(filePath, text);
	return runScript('register', '--file', filePath);
}

test('the script registers a centre and prints a code that links, with its picture', async () => {
	const id = randomUUID();
	await registerFile(`\uFEFF${JSON.stringify({ ...TEST_CENTRE, id })}`);

	const { stdout } = await runScript('code', '--centre', id, '--study', 'HO-7');

	const code = parseTypedCode(stdout.match(/^Code: (.+)$/m)[1]);
	expect(await linkPhone(await createPhone(), code)).toMatchObject({ studyId: 'HO-7' });
	const picture = await readFile(stdout.match(/^QR picture: (.+)$/m)[1]);
	expect(picture.toString('ascii', 1, 4)).toBe('PNG');
});

test('register names the field of a phone number that cannot be dialled', async () => {
	const contacts = [{ label: 'Ward', phone: 'ask at reception' }];

	const registering = registerFile(JSON.stringify({ ...TEST_CENTRE, id: 'hillside', contacts }));

	await expect(registering).rejects.toMatchObject({
		stderr: expect.stringContaining('contacts[0].phone'),
	});
});

test('revoke ends the link', async () => {
	const { phone, centreId, patientRef } = await createLinkedPhone();

	await runScript('revoke', '--centre', centreId, '--patient', patientRef);

	expect(await syncEntries(phone)).toMatchObject({ error: 'revoked' });
});

test('no code is issued for a centre that is not registered', async () => {
	await expect(issueCode({ centreId: 'nowhere' })).rejects.toThrow('is not registered');
});

test('no code is reissued for the patient of another centre', async () => {
	const { patientRef } = await createCentreWithCode();

	await expect(createCentreWithCode({ patientRef })).rejects.toThrow('has no patient');
});

test('a reissued code keeps the study and invalidates the unused one', async () => {
	const { code, centreId, patientRef } = await createCentreWithCode({ studyId: 'HO-7' });

	const reissued = await issueCode({ centreId, patientRef });

	expect(reissued).toMatchObject({ patientRef, studyId: 'HO-7' });
	await expect(linkPhone(await createPhone(), code)).rejects.toMatchObject({
		code: 'invalid-code',
	});
});
