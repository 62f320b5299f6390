import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth, inMemoryPersistence, signInWithCustomToken, signOut } from 'firebase/auth';
import { doc, getDoc, getFirestore, setLogLevel, writeBatch } from 'firebase/firestore/lite';
import { getFunctions, httpsCallable } from 'firebase/functions';

import { buildEntryDocument } from '@/lib/entryDocument';
import { CodedError } from '@/lib/errors';
import { linkTokenReplySchema, redeemReplySchema } from '@/schemas/centre';

import { applyTimeout } from './timeout';

/** Firestore's codes for a request that it understood and will never accept as it is. */
const REFUSAL_CODES = ['permission-denied', 'invalid-argument'];

// By default Firestore prints a failed request, entries included, to the device's log.
setLogLevel('silent');

let sessionCount = 0;

/** Each session has its own app, so a sign-in that settles after its timeout reaches no other. */
function createClients({ projectId, apiKey, functionsRegion }) {
	sessionCount += 1;
	const app = initializeApp({ projectId, apiKey }, `session-${sessionCount}`);
	return {
		app,
		auth: initializeAuth(app, { persistence: inMemoryPersistence }),
		firestore: getFirestore(app),
		functions: getFunctions(app, functionsRegion),
	};
}

async function closeClients({ app, auth }) {
	await signOut(auth);
	await deleteApp(app);
}

async function callWithCode(functions, name, requestData, replySchema) {
	const { data } = await httpsCallable(functions, name)(requestData);
	const reply = replySchema.parse(data);
	if (reply.status === 'invalid') {
		throw new CodedError('invalid-code', `${name} replied "invalid"`);
	}
	return reply;
}

function createSession(clients, { offer, patientRef, code, requestMs }) {
	const { firestore, functions } = clients;
	const patientReference = doc(firestore, 'patients', patientRef);

	async function awaitReply(request) {
		try {
			return await applyTimeout(request, requestMs);
		} catch (error) {
			if (error instanceof CodedError) {
				throw error;
			}
			const errorCode = REFUSAL_CODES.includes(error.code) ? 'refused' : 'request-failed';
			throw new CodedError(errorCode, error.message, { cause: error });
		}
	}

	return {
		/** `{ centreName, consentText, contacts, studyId }`, as the centre has them now. */
		offer,

		redeemLinkCode: () =>
			awaitReply(callWithCode(functions, 'redeemLinkCode', { code }, redeemReplySchema)),

		revokeLink: () => awaitReply(httpsCallable(functions, 'revokeLink')()),

		/** Writes all of `items` (entries and tombstones) or none, in one request. */
		async writeItems(items) {
			const batch = writeBatch(firestore);
			for (const item of items) {
				batch.set(doc(patientReference, 'entries', item.id), buildEntryDocument(item));
			}
			await awaitReply(batch.commit());
		},

		/** The rules let only the active link read its patient document. */
		async isLinkActive() {
			try {
				await awaitReply(getDoc(patientReference));
				return true;
			} catch (error) {
				if (error.code === 'refused') {
					return false;
				}
				throw error;
			}
		},

		signOut: () => closeClients(clients),
	};
}

/**
 * Signs in with `credential` (`{ code, deviceSecret }`), in memory only. Rejects with a `CodedError`
 * of code 'invalid-code' or 'sign-in-failed'. The session's requests reject with 'invalid-code',
 * 'refused', 'timeout' or 'request-failed', and are never retried: `firestore/lite` has no queue.
 */
export async function openSession(config, credential) {
	const { signInMs, requestMs } = config.timeouts;
	const clients = createClients(config);
	try {
		await config.configureClients(clients);
		const { status, token, ...offer } = await applyTimeout(
			callWithCode(clients.functions, 'issueLinkToken', credential, linkTokenReplySchema),
			signInMs,
		);
		const { user } = await applyTimeout(signInWithCustomToken(clients.auth, token), signInMs);
		return createSession(clients, {
			offer,
			patientRef: user.uid,
			code: credential.code,
			requestMs,
		});
	} catch (error) {
		await closeClients(clients);
		throw error.code === 'invalid-code'
			? error
			: new CodedError('sign-in-failed', error.message, { cause: error });
	}
}
