import firebaseConfig from '@/firebase.json';

const { auth, firestore, functions } = firebaseConfig.emulators;

/** The Firebase CLI contacts no real service for a project whose ID starts with "demo-". */
export const PROJECT_ID = 'demo-linden';
export const FUNCTIONS_REGION = 'us-central1';
export const LOOPBACK_HOST = '127.0.0.1';
export const EMULATOR_PORTS = {
	auth: auth.port,
	firestore: firestore.port,
	functions: functions.port,
};
