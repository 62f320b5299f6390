import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';

import which from 'which';

import firebaseConfig from '@/firebase.json';

import { EMULATOR_PORTS, FUNCTIONS_REGION, LOOPBACK_HOST, PROJECT_ID } from './config';

const READY_MESSAGE = 'All emulators ready';
const START_TIMEOUT_MS = 180_000;
const LAN_CONFIG_PATH = 'firebase.lan.json';
const PREREQUISITES = {
	firebase: 'Install the Firebase CLI with "npm install --global firebase-tools@14".',
	java: 'Install Java 17 or later, which runs the Firestore emulator.',
};

async function areEmulatorsRunning() {
	const origin = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.functions}`;
	try {
		const response = await fetch(`${origin}/${PROJECT_ID}/${FUNCTIONS_REGION}/issueLinkToken`, {
			method: 'POST',
			headers: { 'content-type': 'application/json' },
			body: JSON.stringify({ data: {} }),
			signal: AbortSignal.timeout(20_000),
		});
		return (await response.json()).result.status === 'invalid';
	} catch {
		return false;
	}
}

async function checkPrerequisites() {
	for (const [command, advice] of Object.entries(PREREQUISITES)) {
		if (!(await which(command, { nothrow: true }))) {
			throw new Error(`"${command}" is not on PATH. ${advice}`);
		}
	}
}

/** The CLI takes hosts only from a config file, which must lie in the project's root. */
async function writeLanConfig() {
	const emulators = { ...firebaseConfig.emulators };
	for (const [name, port] of Object.entries(EMULATOR_PORTS)) {
		emulators[name] = { host: '0.0.0.0', port };
	}
	await writeFile(LAN_CONFIG_PATH, JSON.stringify({ ...firebaseConfig, emulators }));
	return LAN_CONFIG_PATH;
}

function waitUntilReady(cli) {
	return new Promise((resolve, reject) => {
		let output = '';
		const fail = (reason) => reject(new Error(`The Firebase CLI ${reason}:\n${output.trim()}`));
		const readOutput = (chunk) => {
			output = `${output}${chunk}`.slice(-4000);
			if (`${chunk}`.includes(READY_MESSAGE)) {
				resolve();
			}
		};
		cli.stdout.on('data', readOutput);
		cli.stderr.on('data', readOutput);
		cli.on('error', reject);
		cli.on('close', (exitCode) => fail(`exited with code ${exitCode}`));
		setTimeout(() => fail(`was not ready in ${START_TIMEOUT_MS} ms`), START_TIMEOUT_MS).unref();
	});
}

/**
 * Starts the Auth, Firestore and Functions emulators, on loopback unless `isOnLan`, and returns a
 * function that stops them. If this project's emulators already run, it uses those and leaves them.
 */
export async function startEmulators({ isOnLan = false } = {}) {
	if (await areEmulatorsRunning()) {
		return async () => {};
	}
	await checkPrerequisites();
	const configPath = isOnLan ? await writeLanConfig() : 'firebase.json';
	const names = Object.keys(EMULATOR_PORTS).join(',');
	const cli = spawn(
		'firebase',
		['emulators:start', '--only', names, '--project', PROJECT_ID, '--config', configPath],
		{
			env: { ...process.env, METADATA_SERVER_DETECTION: 'none', FUNCTIONS_DISCOVERY_TIMEOUT: '60' },
			stdio: ['ignore', 'pipe', 'pipe'],
			// In its own process group the CLI gets one SIGINT, from here. A second one, from the
			// terminal, would make it exit without stopping the Firestore emulator.
			detached: true,
		},
	);

	function interruptCli() {
		if (!cli.killed) {
			cli.kill('SIGINT');
		}
	}
	process.on('exit', interruptCli);
	for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
		process.on(signal, () => process.exit(1));
	}

	async function stopEmulators() {
		if (cli.exitCode === null && cli.signalCode === null) {
			interruptCli();
			await once(cli, 'exit');
		}
	}

	try {
		await waitUntilReady(cli);
	} catch (error) {
		interruptCli();
		throw error;
	}
	return stopEmulators;
}
