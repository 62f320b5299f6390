import { millisecondsInMinute } from 'date-fns/constants';

import { listEntries, listLatestMedications } from '@/db/entries';
import { getRecentRange } from '@/lib/days';
import { isSameMedication } from '@/lib/ownMedications';

const OWN_MEDICATION_DAYS = 180;
const DUPLICATE_WINDOW_MS = 30 * millisecondsInMinute;

/** Returns the latest entry of each medicine taken in the last 180 days, newest first. */
export function loadOwnMedications({ database, clock }) {
	const range = getRecentRange({ now: clock.getNow(), dayCount: OWN_MEDICATION_DAYS });
	return database.read((connection) => listLatestMedications(connection, range));
}

/**
 * Returns another entry of the same medicine within 30 minutes of `draft.takenAt`, or `null`.
 * An edit of `editedEntry` that keeps its medicine and time adds no duplicate, and gives `null`.
 */
export async function findDuplicateMedication({ database }, { draft, editedEntry }) {
	if (editedEntry?.takenAt === draft.takenAt && isSameMedication(editedEntry, draft)) {
		return null;
	}
	const nearbyEntries = await database.read((connection) =>
		listEntries(connection, {
			entryType: 'medication',
			startTime: draft.takenAt - DUPLICATE_WINDOW_MS,
			endTime: draft.takenAt + DUPLICATE_WINDOW_MS + 1,
		}),
	);
	const isDuplicate = (entry) => entry.id !== editedEntry?.id && isSameMedication(entry, draft);
	return nearbyEntries.find(isDuplicate) ?? null;
}
