import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import { adminFirestore } from '@/dev/emulators/admin';
import { createLinkCode, registerCentre } from '@/functions/centres';
import { getCodeReference } from '@/functions/linkCodes';

export const TEST_CENTRE = {
	name: 'Hillside Oncology',
	consentText: 'I agree that Hillside Oncology stores the entries that I send.',
	contacts: [{ label: 'Triage line', phone: '020 7946 0555' }],
};

/**
 * Registers a new centre and returns `{ centreId, code, patientRef }`. Tests share the emulators,
 * and stay independent by each having their own centre.
 */
export async function createCentreWithCode({ centre, ...codeOptions } = {}) {
	const centreId = randomUUID();
	await registerCentre(adminFirestore, { ...TEST_CENTRE, ...centre, id: centreId });
	return issueCode({ centreId, ...codeOptions });
}

export async function issueCode(options) {
	const expiresAt = addDays(new Date(), 1);
	const linkCode = await createLinkCode(adminFirestore, { expiresAt, ...options });
	return { ...linkCode, centreId: options.centreId };
}

export function expireCode(code) {
	return getCodeReference(adminFirestore, code).update({ expiresAt: new Date(0) });
}

export async function readPatient(patientRef) {
	return (await adminFirestore.doc(`patients/${patientRef}`).get()).data();
}

function convertTimestamps(document) {
	return Object.fromEntries(
		Object.entries(document).map(([key, value]) => [
			key,
			key === 'fields' ? convertTimestamps(value) : (value.toMillis?.() ?? value),
		]),
	);
}

/** Returns the entry documents of `patientRef` by ID, with timestamps as epoch milliseconds. */
export async function readDocuments(patientRef) {
	const { docs } = await adminFirestore.collection(`patients/${patientRef}/entries`).get();
	return Object.fromEntries(
		docs.map((snapshot) => [snapshot.id, convertTimestamps(snapshot.data())]),
	);
}

/** Stores a version of `entryId` from the year 2100, so that the rules refuse the phone's. */
export function storeNewerVersion(patientRef, entryId) {
	return adminFirestore
		.doc(`patients/${patientRef}/entries/${entryId}`)
		.set({ type: 'note', deleted: true, updatedAt: new Date('2100-01-01') });
}
