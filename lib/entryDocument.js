import { getEntryFields, getEntryTime, TIME_FIELDS } from './entries';

/** Returns the Firestore document of an entry or tombstone. Firestore stores a `Date` as a timestamp. */
export function buildEntryDocument(item) {
	const document = { type: item.entryType, updatedAt: new Date(item.updatedAt) };
	if (item.deleted) {
		return { ...document, deleted: true };
	}
	const fields = {
		...getEntryFields(item),
		[TIME_FIELDS[item.entryType]]: new Date(getEntryTime(item)),
	};
	return { ...document, deleted: false, fields };
}
