import { readSettings, writeSettings } from '@/db/settings';
import { getDefaultEmergencyNumber } from '@/lib/phoneNumbers';
import { DEFAULT_REMINDER_TIME } from '@/lib/reminders';

export function createDefaultProfile({ clock, crypto, locale }) {
	return {
		id: crypto.createId(),
		reminderTime: DEFAULT_REMINDER_TIME,
		reminderOn: false,
		emergencyContacts: [],
		emergencyNumber: getDefaultEmergencyNumber(locale.regionCode),
		temperatureUnit: locale.temperatureUnit,
		appearance: 'system',
		createdAt: clock.getNow().getTime(),
	};
}

/** Returns all settings. The first call creates the profile from the device's locale. */
export function loadSettings(services) {
	return services.database.read(async (connection) => {
		const settings = await readSettings(connection);
		if (settings.profile) {
			return settings;
		}
		const profile = createDefaultProfile(services);
		await writeSettings(connection, { profile });
		return { ...settings, profile };
	});
}

/** Stores `changes`. `changes.profile` holds only the profile fields that change. */
export function updateSettings({ database }, changes) {
	return database.write(async (connection) => {
		const { profile } = await readSettings(connection);
		await writeSettings(connection, { ...changes, profile: { ...profile, ...changes.profile } });
	});
}
