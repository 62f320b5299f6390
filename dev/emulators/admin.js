import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from './config';

/** Points the Admin SDK at the emulator, and stops its search for a cloud metadata server. */
export const ADMIN_ENVIRONMENT = {
	FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`,
	METADATA_SERVER_DETECTION: 'none',
};

Object.assign(process.env, ADMIN_ENVIRONMENT);

/** The emulator's Firestore with the server's rights, which the rules do not limit. */
export const adminFirestore = getFirestore(initializeApp({ projectId: PROJECT_ID }));
