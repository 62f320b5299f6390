import { readSettings } from '@/db/settings';
import { getDay } from '@/lib/days';

import { hasWellbeingOn } from './loadEntries';
import { updateSettings } from './settings';

/**
 * Stores the reminder switch, after asking for permission if `reminderOn` is true. A refusal
 * stores the switch as off. Returns the stored value.
 */
export async function switchReminder(services, reminderOn) {
	const isPermitted = reminderOn && (await services.notifier.requestPermission()) === 'granted';
	await updateSettings(services, {
		profile: { reminderOn: isPermitted },
		isReminderBlocked: reminderOn && !isPermitted,
	});
	return isPermitted;
}

/** Returns the state that decides the pending reminders. */
export async function loadReminderPlan({ database, clock, notifier }) {
	const isPermitted = (await notifier.permissionState()) === 'granted';
	return database.read(async (connection) => {
		const { profile } = await readSettings(connection);
		return {
			reminderOn: isPermitted && Boolean(profile?.reminderOn),
			reminderTime: profile?.reminderTime,
			skipToday: await hasWellbeingOn(connection, getDay(clock.getNow())),
		};
	});
}

/** Replaces the pending reminders with those of a result of `loadReminderPlan`. */
export function applyReminderPlan({ notifier }, { reminderOn, reminderTime, skipToday }) {
	return reminderOn ? notifier.schedule(reminderTime, { skipToday }) : notifier.cancel();
}
