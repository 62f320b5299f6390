const { Timestamp } = require('firebase-admin/firestore');
const { z } = require('zod');

const { CODE_PATTERN, getCodeReference, getLinkId } = require('./linkCodes');

/** The one reply for a malformed, unknown, expired or used code, so that none can be told apart. */
const INVALID_REPLY = { status: 'invalid' };

const redeemRequestSchema = z.object({ code: z.string().regex(CODE_PATTERN) });
const tokenRequestSchema = redeemRequestSchema.extend({
	deviceSecret: z.string().regex(/^[0-9a-f]{64}$/),
});

function getPatientReference(firestore, patientRef) {
	return firestore.collection('patients').doc(patientRef);
}

/**
 * Returns the documents behind `code`, or `null` unless `linkId` may use it: the code is unused and
 * not expired, or `linkId` redeemed it and is still the patient's active link.
 * `readDocuments(...references)` returns their snapshots.
 */
async function readUsableCode(firestore, readDocuments, { code, linkId }) {
	const [codeSnapshot] = await readDocuments(getCodeReference(firestore, code));
	if (!codeSnapshot.exists) {
		return null;
	}
	const linkCode = codeSnapshot.data();
	const [patientSnapshot, centreSnapshot] = await readDocuments(
		getPatientReference(firestore, linkCode.patientRef),
		firestore.collection('centres').doc(linkCode.centreId),
	);
	const patient = patientSnapshot.data();
	const isUsable = linkCode.usedByLinkId
		? linkCode.usedByLinkId === linkId && patient?.activeLinkId === linkId
		: linkCode.expiresAt.toMillis() > Date.now();
	return isUsable && centreSnapshot.exists
		? { linkCode, patient, centre: centreSnapshot.data() }
		: null;
}

function describeCentre({ linkCode: { studyId }, centre }) {
	return { centreName: centre.name, contacts: centre.contacts, ...(studyId && { studyId }) };
}

/** Returns a sign-in token and the consent text. It leaves the code unused. */
async function issueLinkToken(firestore, auth, requestData) {
	const { success, data: credential } = tokenRequestSchema.safeParse(requestData);
	if (!success) {
		return INVALID_REPLY;
	}
	const linkId = getLinkId(credential);
	const documents = await readUsableCode(
		firestore,
		(...references) => firestore.getAll(...references),
		{ code: credential.code, linkId },
	);
	if (!documents) {
		return INVALID_REPLY;
	}
	return {
		status: 'valid',
		token: await auth.createCustomToken(documents.linkCode.patientRef, { linkId }),
		consentText: documents.centre.consentText,
		...describeCentre(documents),
	};
}

/**
 * Marks the code used, makes `linkId` the patient's only active link and returns the CentreLink.
 * A retry by the same `linkId` writes nothing and returns the same link.
 */
async function redeemLinkCode(firestore, { patientRef, linkId }, requestData) {
	const { success, data } = redeemRequestSchema.safeParse(requestData);
	if (!success) {
		return INVALID_REPLY;
	}
	return firestore.runTransaction(async (transaction) => {
		const documents = await readUsableCode(
			firestore,
			(...references) => transaction.getAll(...references),
			{ code: data.code, linkId },
		);
		if (documents?.linkCode.patientRef !== patientRef) {
			return INVALID_REPLY;
		}
		const { linkCode, patient, centre } = documents;
		const consent = linkCode.usedByLinkId
			? { consentText: patient.consentText, consentedAt: patient.consentedAt }
			: { consentText: centre.consentText, consentedAt: Timestamp.now() };
		if (!linkCode.usedByLinkId) {
			transaction.update(getCodeReference(firestore, data.code), { usedByLinkId: linkId });
			transaction.set(
				getPatientReference(firestore, patientRef),
				{
					activeLinkId: linkId,
					unlinkedAt: null,
					centreId: linkCode.centreId,
					studyId: linkCode.studyId,
					...consent,
				},
				{ merge: true },
			);
		}
		return {
			status: 'linked',
			centreId: linkCode.centreId,
			patientRef,
			linkedAt: consent.consentedAt.toMillis(),
			consentText: consent.consentText,
			...describeCentre(documents),
		};
	});
}

/** Ends the link `linkId`. A link that a newer one has replaced cannot end the newer one. */
function revokeLink(firestore, { patientRef, linkId }) {
	return firestore.runTransaction(async (transaction) => {
		const patientSnapshot = await transaction.get(getPatientReference(firestore, patientRef));
		if (patientSnapshot.get('activeLinkId') === linkId) {
			transaction.update(patientSnapshot.ref, { activeLinkId: null, unlinkedAt: Timestamp.now() });
		}
		return { status: 'unlinked' };
	});
}

module.exports = { getPatientReference, issueLinkToken, redeemLinkCode, revokeLink };
