const DEFAULT_TIMEOUTS = { signInMs: 10_000, requestMs: 20_000 };

/**
 * Returns the service that talks to the centre's Firebase project, or `null` without a `projectId`
 * and `apiKey`. `configureClients({ auth, firestore, functions })` runs before each session's first
 * request. Firebase is evaluated by the first `signIn`, so never for a patient who does not link.
 */
export function createCentre({
	projectId,
	apiKey,
	functionsRegion,
	configureClients = async () => {},
	timeouts = DEFAULT_TIMEOUTS,
}) {
	if (!projectId || !apiKey) {
		return null;
	}
	const config = { projectId, apiKey, functionsRegion, configureClients, timeouts };
	return {
		/** Resolves to a session; see `openSession`. */
		async signIn(credential) {
			const { openSession } = await import('./session');
			return openSession(config, credential);
		},
	};
}
