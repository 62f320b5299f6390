import { getReminderDates } from '@/lib/reminders';

/**
 * A `Notifier` that records its schedule in `pendingDates`. `permissionAnswer` is what the patient
 * answers to the system's prompt.
 */
export function createFakeNotifier(clock) {
	const listeners = new Set();
	let hasUnhandledTap = false;

	const notifier = {
		permission: 'undetermined',
		permissionAnswer: 'granted',
		pendingDates: [],

		permissionState: async () => notifier.permission,

		async requestPermission() {
			if (notifier.permission === 'undetermined') {
				notifier.permission = notifier.permissionAnswer;
			}
			return notifier.permission;
		},

		async schedule(reminderTime, { skipToday }) {
			notifier.pendingDates = getReminderDates({ now: clock.getNow(), reminderTime, skipToday });
		},

		async cancel() {
			notifier.pendingDates = [];
		},

		subscribeToTaps(listener) {
			listeners.add(listener);
			if (hasUnhandledTap) {
				hasUnhandledTap = false;
				listener();
			}
			return () => listeners.delete(listener);
		},

		/** Simulates a tap on a reminder. Before the app has launched, that is a cold start. */
		tapReminder() {
			hasUnhandledTap = listeners.size === 0;
			listeners.forEach((listener) => listener());
		},
	};
	return notifier;
}
