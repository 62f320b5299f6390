import { getDialUrl } from './phoneNumbers';
import { normalizeSearchText } from './searchText';

/**
 * Returns what a restore does with `entry`: 'added', 'readded', 'replaced' or 'kept'.
 * `storedVersion` is `{ updatedAt, syncState }`, `{ isTombstone: true }` or `undefined`.
 */
export function getMergeAction(entry, storedVersion) {
	if (!storedVersion) {
		return 'added';
	}
	if (storedVersion.isTombstone) {
		return 'readded';
	}
	return entry.updatedAt > storedVersion.updatedAt ? 'replaced' : 'kept';
}

/** Only a replacement for an entry that was meant for the centre enters the outbox. */
export function getRestoredSyncState(storedVersion) {
	return ['pending', 'synced'].includes(storedVersion?.syncState) ? 'pending' : 'local';
}

/** An equal label with another number is a contact whose number has since been corrected. */
function isSameContact(first, second) {
	return (
		getDialUrl(first.phone) === getDialUrl(second.phone) ||
		normalizeSearchText(first.label) === normalizeSearchText(second.label)
	);
}

/**
 * A fresh install takes `exportedProfile`. A diary in use keeps every value that it has, since a
 * profile has no `updatedAt` to compare. New contacts go last, so "Call centre" dials as before.
 */
export function mergeProfiles(storedProfile, exportedProfile, { isFreshInstall }) {
	const storedContacts = storedProfile.emergencyContacts;
	const newContacts = exportedProfile.emergencyContacts.filter(
		(contact) => !storedContacts.some((storedContact) => isSameContact(storedContact, contact)),
	);
	return {
		...(isFreshInstall ? exportedProfile : storedProfile),
		displayName: storedProfile.displayName ?? exportedProfile.displayName,
		emergencyContacts: [...storedContacts, ...newContacts],
	};
}

/** Tells whether the restore that `summary` describes changes anything. */
export function hasChanges({ entryCounts, contactCount, isNameAdded, isFreshInstall }) {
	const { added, readded, replaced } = entryCounts;
	return isFreshInstall || isNameAdded || added + readded + replaced + contactCount > 0;
}
