import { listEntries } from '@/db/entries';
import { readSettings } from '@/db/settings';
import { getDay, getDayRange } from '@/lib/days';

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

/** Returns the stored state that decides the pending reminders. */
export function loadReminderPlan({ database, clock }) {
	return database.read(async (connection) => {
		const { profile } = await readSettings(connection);
		const wellbeingEntries = await listEntries(connection, {
			...getDayRange(getDay(clock.getNow())),
			entryType: 'wellbeing',
		});
		return {
			reminderOn: profile?.reminderOn ?? false,
			reminderTime: profile?.reminderTime,
			skipToday: wellbeingEntries.length > 0,
		};
	});
}

/** Replaces the pending reminders with those of a result of `loadReminderPlan`. */
export function applyReminderPlan({ notifier }, { reminderOn, reminderTime, skipToday }) {
	return reminderOn ? notifier.schedule(reminderTime, { skipToday }) : notifier.cancel();
}
