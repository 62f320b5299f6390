const { mkdir, readFile } = require('node:fs/promises');
const path = require('node:path');
const { parseArgs } = require('node:util');

const { initializeApp } = require('firebase-admin/app');
const { getFirestore } = require('firebase-admin/firestore');
const { z } = require('zod');

const { createLinkCode, registerCentre, revokePatient } = require('./centres');
const { formatCode, writeQrPicture } = require('./linkCodes');

const DAY_MS = 86_400_000;
const MAX_VALID_DAYS = 365;

const USAGE = `Usage: npm run centre -- <command> --project <Firebase project ID> [options]

  register --file <centre.json>
  code     --centre <ID> [--study <ID>] [--patient <patientRef>] [--days 14] [--output output]
  revoke   --centre <ID> --patient <patientRef>`;

const OPTIONS = {
	project: { type: 'string' },
	file: { type: 'string' },
	centre: { type: 'string' },
	study: { type: 'string' },
	patient: { type: 'string' },
	days: { type: 'string', default: '14' },
	output: { type: 'string', default: 'output' },
};

async function runRegister(firestore, { file }) {
	// Windows editors start a UTF-8 file with a byte order mark, which TextDecoder removes.
	const centre = JSON.parse(new TextDecoder().decode(await readFile(file)));
	await registerCentre(firestore, centre);
	console.log(`Registered ${centre.name} as "${centre.id}"`);
}

async function runCode(firestore, { centre, study, patient, days, output }) {
	const dayCount = Number(days);
	if (!Number.isInteger(dayCount) || dayCount < 1 || dayCount > MAX_VALID_DAYS) {
		throw new Error(`--days is "${days}", expected an integer from 1 to ${MAX_VALID_DAYS}`);
	}
	await mkdir(output, { recursive: true });
	const expiresAt = new Date(Date.now() + dayCount * DAY_MS);
	const { code, patientRef, studyId } = await createLinkCode(firestore, {
		centreId: centre,
		studyId: study,
		patientRef: patient,
		expiresAt,
	});
	const picturePath = path.resolve(output, `${patientRef}.png`);
	await writeQrPicture(picturePath, code);
	console.log(`Patient reference: ${patientRef}
Study: ${studyId ?? 'none'}
Code: ${formatCode(code)}
Expires: ${expiresAt.toISOString()}
QR picture: ${picturePath}`);
}

async function runRevoke(firestore, { centre, patient }) {
	await revokePatient(firestore, { centreId: centre, patientRef: patient });
	console.log(`Revoked the link of ${patient}`);
}

const COMMANDS = new Map([
	['register', { run: runRegister, requiredOptions: ['project', 'file'] }],
	['code', { run: runCode, requiredOptions: ['project', 'centre'] }],
	['revoke', { run: runRevoke, requiredOptions: ['project', 'centre', 'patient'] }],
]);

async function runCli() {
	const { positionals, values } = parseArgs({ options: OPTIONS, allowPositionals: true });
	const command = COMMANDS.get(positionals.join(' '));
	if (!command) {
		throw new Error(USAGE);
	}
	const missingOption = command.requiredOptions.find((name) => !values[name]);
	if (missingOption) {
		throw new Error(`--${missingOption} is required\n\n${USAGE}`);
	}
	await command.run(getFirestore(initializeApp({ projectId: values.project })), values);
}

runCli().catch((error) => {
	console.error(error instanceof z.ZodError ? z.prettifyError(error) : error.message);
	process.exitCode = 1;
});
