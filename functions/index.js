const { initializeApp } = require('firebase-admin/app');
const { getAuth } = require('firebase-admin/auth');
const { getFirestore } = require('firebase-admin/firestore');
const { HttpsError, onCall } = require('firebase-functions/https');
const { setGlobalOptions } = require('firebase-functions/options');

const { issueLinkToken, redeemLinkCode, revokeLink } = require('./links');

initializeApp();
setGlobalOptions({ region: 'us-central1', maxInstances: 10 });

/** Returns the identity of a caller who signed in with a token from `issueLinkToken`. */
function getCaller({ auth }) {
	if (typeof auth?.token.linkId !== 'string') {
		throw new HttpsError('unauthenticated', 'The request has no ID token with a linkId claim');
	}
	return { patientRef: auth.uid, linkId: auth.token.linkId };
}

exports.issueLinkToken = onCall((request) =>
	issueLinkToken(getFirestore(), getAuth(), request.data),
);

exports.redeemLinkCode = onCall((request) =>
	redeemLinkCode(getFirestore(), getCaller(request), request.data),
);

exports.revokeLink = onCall((request) => revokeLink(getFirestore(), getCaller(request)));
