/**
 * `npm run dev`: the browser preview, and beside it the emulators with a demo centre. With
 * `--lan` the emulators accept connections from the local network, for a developer's phone. Other
 * arguments go to `expo start`.
 */
import { spawn } from 'node:child_process';

import { seedDemoCentre } from './emulators/seedDemoCentre';
import { startEmulators } from './emulators/startEmulators';

const expoArguments = process.argv.slice(2);
const isOnLan = expoArguments.includes('--lan');

async function startDemoCentre() {
	try {
		await startEmulators({ isOnLan });
		console.log(`\n${await seedDemoCentre()}\n`);
	} catch (error) {
		console.warn(`\nThe emulators did not start. ${error.message}`);
		console.warn('The diary runs without them, but cannot link or sync.\n');
	}
}

const expo = spawn(
	process.execPath,
	[require.resolve('expo/bin/cli'), 'start', 'dev', '--web', '--port', '8081', ...expoArguments],
	{ stdio: 'inherit', env: { ...process.env, EXPO_PUBLIC_EMULATORS_ON_LAN: String(isOnLan) } },
);
expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
process.on('exit', () => expo.kill());

startDemoCentre();
