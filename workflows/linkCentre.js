import { countLocalEntries, markLocalEntriesPending } from '@/db/outbox';
import { readSettings, writeSettings } from '@/db/settings';
import { CodedError } from '@/lib/errors';

import { runExclusively, runSignedIn } from './centreSession';
import { deleteCredential, readCredential, writeCredential } from './linkCredential';

/**
 * Checks `code` (`null` if it was malformed) and returns the offer to show at consent: the centre's
 * details, `localEntryCount` and the `credential`. Nothing is stored, and the code stays usable.
 */
export async function checkLinkCode(services, code) {
	if (code === null) {
		throw new CodedError('invalid-code', 'code is malformed');
	}
	// A stored credential for this code means that the reply to an earlier redeem was lost.
	const storedCredential = await readCredential(services);
	const credential =
		storedCredential?.code === code
			? storedCredential
			: { code, deviceSecret: services.crypto.createSecret() };
	const offer = await runSignedIn(services, credential, (session) => session.offer);
	return { ...offer, credential, localEntryCount: await services.database.read(countLocalEntries) };
}

async function redeemCode(services, session, { credential, consentText }) {
	// The server records its current text as the one that the patient agreed to.
	if (session.offer.consentText !== consentText) {
		throw new CodedError('consent-changed', 'consentText differs from the text that was shown');
	}
	// Stored first: if the reply is lost, only this credential can still use the code.
	await writeCredential(services, credential);
	try {
		return await session.redeemLinkCode();
	} catch (error) {
		if (error.code === 'invalid-code') {
			await deleteCredential(services);
		}
		throw error;
	}
}

/** Redeems the `offer` from `checkLinkCode` that the patient agreed to. It sends no entry. */
export function linkCentre(services, { offer, includeEarlierEntries }) {
	const { database, clock } = services;
	return runExclusively(services, async () => {
		if ((await database.read(readSettings)).centreLink) {
			throw new CodedError('already-linked', 'centreLink is set; call unlinkCentre first');
		}
		const centreLink = await runSignedIn(services, offer.credential, (session) =>
			redeemCode(services, session, offer),
		);
		await database.write(async (connection) => {
			await writeSettings(connection, { centreLink });
			if (includeEarlierEntries) {
				await markLocalEntriesPending(connection, clock.getNow());
			}
		});
		return centreLink;
	});
}
