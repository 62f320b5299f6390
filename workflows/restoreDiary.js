import { hasEntries, writeEntries } from '@/db/entries';
import { readSettings, writeSettings } from '@/db/settings';
import { removeTombstones } from '@/db/tombstones';
import { readStoredVersions } from '@/db/transfer';
import { getMergeAction, getRestoredSyncState, mergeProfiles } from '@/lib/restoreMerge';

import { runInChunks } from './runInChunks';
import { createDefaultProfile } from './settings';

/*
 * `diary` is a result of `readExportFile`. A summary is `{ entryCounts, contactCount, isNameAdded,
 * isFreshInstall }`, where `entryCounts` has a count for each result of `getMergeAction`.
 */

const NO_ENTRY_COUNTS = { added: 0, readded: 0, replaced: 0, kept: 0 };

function getIds(entries) {
	return entries.map(({ id }) => id);
}

async function planProfile(services, connection, diary) {
	const settings = await readSettings(connection);
	const storedProfile = settings.profile ?? createDefaultProfile(services);
	const isFreshInstall = !settings.isOnboarded && !(await hasEntries(connection));
	const profile = mergeProfiles(storedProfile, diary.profile, { isFreshInstall });
	return {
		profile,
		isFreshInstall,
		isNameAdded: profile.displayName !== storedProfile.displayName,
		contactCount: profile.emergencyContacts.length - storedProfile.emergencyContacts.length,
	};
}

/** Returns `entryCounts`, and passes the entries to store to `onChanges`, a chunk at a time. */
async function compareEntries(connection, entries, { onChanges, onProgress }) {
	const entryCounts = { ...NO_ENTRY_COUNTS };
	await runInChunks({ totalCount: entries.length, onProgress }, async (startIndex, endIndex) => {
		const chunk = entries.slice(startIndex, endIndex);
		const storedVersions = await readStoredVersions(connection, getIds(chunk));
		const changedEntries = [];
		for (const entry of chunk) {
			const storedVersion = storedVersions.get(entry.id);
			const action = getMergeAction(entry, storedVersion);
			entryCounts[action] += 1;
			if (action !== 'kept') {
				changedEntries.push({ ...entry, syncState: getRestoredSyncState(storedVersion) });
			}
		}
		await onChanges?.(changedEntries);
	});
	return entryCounts;
}

/** Returns the summary of what `restoreDiary` would do now. It writes nothing. */
export function previewRestore(services, { diary, onProgress }) {
	return services.database.read(async (connection) => {
		const { profile, ...summary } = await planProfile(services, connection, diary);
		const entryCounts = await compareEntries(connection, diary.entries, { onProgress });
		return { ...summary, entryCounts };
	});
}

async function mergeDiary(services, connection, { diary, onProgress }) {
	const { profile, ...summary } = await planProfile(services, connection, diary);
	await writeSettings(connection, { profile });
	if (summary.isFreshInstall) {
		const lastExportAt = Math.min(diary.exportedAt, services.clock.getNow().getTime());
		await writeSettings(connection, { lastExportAt });
	}

	async function onChanges(entries) {
		await writeEntries(connection, entries);
		await removeTombstones(connection, getIds(entries));
	}
	const entryCounts = await compareEntries(connection, diary.entries, { onChanges, onProgress });
	return { ...summary, entryCounts };
}

/** Merges `options.diary` into the stored one in one transaction, and returns the summary. */
export function restoreDiary(services, options) {
	return services.database.write((connection) => mergeDiary(services, connection, options));
}

/** As `previewRestore`, for a database that cannot be opened. */
export async function previewRecovery(_services, { diary }) {
	return {
		entryCounts: { ...NO_ENTRY_COUNTS, added: diary.entries.length },
		contactCount: diary.profile.emergencyContacts.length,
		isNameAdded: diary.profile.displayName !== undefined,
		isFreshInstall: true,
	};
}

/**
 * As `restoreDiary`, for a database that could not be opened. It is quarantined only if it still
 * cannot be read. Onboarding is skipped, since this patient has been through it.
 */
export async function recoverDiary(services, options) {
	const { database } = services;
	await database.read(readSettings).catch(() => database.quarantine());
	return database.write(async (connection) => {
		const summary = await mergeDiary(services, connection, options);
		await writeSettings(connection, { isOnboarded: true });
		return summary;
	});
}
