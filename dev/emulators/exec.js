/** Runs the command in its arguments while the emulators run, and exits with its exit code. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startEmulators } from './startEmulators';

async function runWithEmulators([command, ...commandArguments]) {
	const stopEmulators = await startEmulators();
	try {
		const [exitCode] = await once(spawn(command, commandArguments, { stdio: 'inherit' }), 'exit');
		process.exitCode = exitCode ?? 1;
	} finally {
		await stopEmulators();
	}
}

runWithEmulators(process.argv.slice(2)).catch((error) => {
	console.error(error.message);
	process.exitCode = 1;
});
