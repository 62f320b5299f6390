const { randomUUID } = require('node:crypto');

const { Timestamp } = require('firebase-admin/firestore');
const { z } = require('zod');

const { generateCode, getCodeReference } = require('./linkCodes');
const { getPatientReference } = require('./links');

/** Counts UTF-16 code units, as the app does; zod's own `max` counts code points. */
function createTextSchema(maxLength) {
	return z
		.string()
		.trim()
		.min(1)
		.refine((text) => text.length <= maxLength, `Expected at most ${maxLength} characters`);
}

const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/, 'Expected letters, digits and hyphens');

/** The contact limits mirror `contactSchema` in the app's schemas/settings.js. */
const centreSchema = z.strictObject({
	id: idSchema,
	name: createTextSchema(200),
	consentText: createTextSchema(20_000),
	contacts: z
		.array(
			z.strictObject({
				label: createTextSchema(200),
				phone: createTextSchema(32).regex(
					/^\+?[ ()./-]*(\d[ ()./-]*){2,17}$/,
					'Expected one phone number; put an extension in "note"',
				),
				note: createTextSchema(2000).optional(),
				address: createTextSchema(2000).optional(),
			}),
		)
		.min(1),
});

const codeOptionsSchema = z.object({
	centreId: idSchema,
	patientRef: idSchema.optional(),
	studyId: createTextSchema(200).optional(),
	expiresAt: z.date(),
});

/** Creates or replaces the centre `centre.id`. Linked phones get its contacts at their next sync. */
async function registerCentre(firestore, centre) {
	const { id, ...fields } = centreSchema.parse(centre);
	await firestore.collection('centres').doc(id).set(fields);
}

/**
 * Expires the unused codes of `patientRef` and returns its latest code document. Throws unless
 * `centreId` issued that `patientRef`.
 */
async function expireUnusedCodes(firestore, transaction, { centreId, patientRef }) {
	const { docs } = await transaction.get(
		firestore.collection('linkCodes').where('patientRef', '==', patientRef),
	);
	if (docs.length === 0 || docs.some((snapshot) => snapshot.get('centreId') !== centreId)) {
		throw new Error(`centreId "${centreId}" has no patient with patientRef "${patientRef}"`);
	}
	for (const snapshot of docs.filter((snapshot) => !snapshot.get('usedByLinkId'))) {
		transaction.update(snapshot.ref, { expiresAt: Timestamp.now() });
	}
	return docs.sort((a, b) => b.createTime.toMillis() - a.createTime.toMillis())[0].data();
}

/**
 * Creates a single-use code for a new patient, or for the existing `patientRef`, whose study it
 * keeps unless `studyId` is given. Returns `{ code, patientRef, studyId }`; only the hash of `code`
 * is stored.
 */
async function createLinkCode(firestore, options) {
	const { centreId, patientRef, studyId, expiresAt } = codeOptionsSchema.parse(options);
	const code = generateCode();
	return firestore.runTransaction(async (transaction) => {
		const centreSnapshot = await transaction.get(firestore.collection('centres').doc(centreId));
		if (!centreSnapshot.exists) {
			throw new Error(`centreId "${centreId}" is not registered`);
		}
		const previousCode = patientRef
			? await expireUnusedCodes(firestore, transaction, { centreId, patientRef })
			: null;
		const patient = {
			patientRef: patientRef ?? randomUUID(),
			studyId: studyId ?? previousCode?.studyId ?? null,
		};
		transaction.create(getCodeReference(firestore, code), {
			centreId,
			...patient,
			expiresAt,
			usedByLinkId: null,
		});
		return { code, ...patient };
	});
}

/** Ends the active link of `patientRef` and expires its unused codes. Its entries stay. */
function revokePatient(firestore, { centreId, patientRef }) {
	return firestore.runTransaction(async (transaction) => {
		const patientSnapshot = await transaction.get(
			getPatientReference(firestore, idSchema.parse(patientRef)),
		);
		await expireUnusedCodes(firestore, transaction, { centreId, patientRef });
		if (patientSnapshot.get('activeLinkId')) {
			transaction.update(patientSnapshot.ref, { activeLinkId: null, unlinkedAt: Timestamp.now() });
		}
	});
}

module.exports = { createLinkCode, registerCentre, revokePatient };
