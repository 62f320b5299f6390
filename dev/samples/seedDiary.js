import { writeEntries } from '@/db/entries';
import { readSettings, writeSettings } from '@/db/settings';
import { getEntryTime, TIME_FIELDS } from '@/lib/entries';
import { isWarningEntry } from '@/lib/warning';
import { createDefaultProfile } from '@/workflows/settings';

import { buildGeneratedSample } from './generated';
import { buildTreatmentSample } from './treatment';

const SAMPLE_PROFILE = {
	reminderOn: true,
	emergencyContacts: [{ label: 'Chemo hotline', phone: '020 7946 0999', note: 'Day and night' }],
};

/** `sample` is 'treatment', an entry count, or `{ entryCount, entriesPerDay }`. */
function buildSampleDrafts(sample, now) {
	const items =
		sample === 'treatment'
			? buildTreatmentSample(now)
			: buildGeneratedSample(now, sample.entryCount ? sample : { entryCount: Number(sample) });
	return items.map(({ time, draft }) => ({ ...draft, [TIME_FIELDS[draft.entryType]]: time }));
}

/**
 * Fills a fresh install with `sample`, the drafts `entries` and `settings`, and skips onboarding.
 * A diary that is already in use is left alone.
 */
export function seedDiary(services, { sample, entries = [], settings = {} }) {
	return services.database.write(async (connection) => {
		if ((await readSettings(connection)).profile) {
			return;
		}
		const profile = { ...createDefaultProfile(services), ...(sample && SAMPLE_PROFILE) };
		await writeSettings(connection, {
			isOnboarded: true,
			...settings,
			profile: { ...profile, ...settings.profile },
		});

		const drafts = [
			...(sample ? buildSampleDrafts(sample, services.clock.getNow()) : []),
			...entries,
		];
		await writeEntries(
			connection,
			drafts.map((draft) => ({
				id: services.crypto.createId(),
				updatedAt: getEntryTime(draft),
				syncState: settings.centreLink ? 'synced' : 'local',
				...(draft.entryType === 'complaint' && { warned: isWarningEntry(draft) }),
				...draft,
			})),
		);
	});
}
