import { listEntries, readEntriesByIds } from '@/db/entries';
import { getUniqueBy } from '@/lib/arrays';
import { getDayRange, getRecentRange } from '@/lib/days';

const RECENT_COMPLAINT_DAYS = 14;

/** Returns `null` if no entry has this `id`. */
export async function loadEntry({ database }, id) {
	const [entry] = await database.read((connection) => readEntriesByIds(connection, [id]));
	return entry ?? null;
}

/**
 * Returns the latest complaint of each symptom that was recorded above grade 0 in the last 14
 * days, newest first. That latest complaint may itself have grade 0.
 */
export async function loadRecentComplaints({ database, clock }) {
	const { startTime } = getRecentRange({ now: clock.getNow(), dayCount: RECENT_COMPLAINT_DAYS });
	const complaints = await database.read((connection) =>
		listEntries(connection, { startTime, entryType: 'complaint' }),
	);
	const presentSymptomCodes = new Set(
		complaints.filter(({ grade }) => grade > 0).map(({ symptomCode }) => symptomCode),
	);
	return getUniqueBy(complaints, ({ symptomCode }) => symptomCode).filter(({ symptomCode }) =>
		presentSymptomCodes.has(symptomCode),
	);
}

/** Call it inside a database task. */
export async function hasWellbeingOn(connection, day) {
	const entries = await listEntries(connection, { ...getDayRange(day), entryType: 'wellbeing' });
	return entries.length > 0;
}
