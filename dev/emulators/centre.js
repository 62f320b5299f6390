import { createCentre } from '@/services/centre';

import { EMULATOR_PORTS, FUNCTIONS_REGION, LOOPBACK_HOST, PROJECT_ID } from './config';

/** Returns the production centre service, pointed at the emulators on `host`. */
export function createEmulatorCentre({
	host = LOOPBACK_HOST,
	ports = EMULATOR_PORTS,
	timeouts,
} = {}) {
	return createCentre({
		projectId: PROJECT_ID,
		apiKey: 'demo-api-key',
		functionsRegion: FUNCTIONS_REGION,
		timeouts,
		async configureClients(clients) {
			// Imported here, so that Firebase stays unevaluated until the first sign-in.
			const { connectClients } = await import('./connectClients');
			connectClients(clients, { host, ports });
		},
	});
}
