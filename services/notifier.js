import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';

import { getDay } from '@/lib/days';
import { getReminderDates } from '@/lib/reminders';

import { getPermissionState } from './permissions';

const CHANNEL_ID = 'evening-reminder';

/** It shows on the lock screen, so it names no illness or symptom. */
const REMINDER_CONTENT = {
	title: 'Linden',
	body: 'How was your day? Tap to check in.',
	sound: true,
};

function getReminderIdentifier(date) {
	return `reminder-${getDay(date)}`;
}

/** Android 13 shows the permission prompt only once a channel exists. iOS ignores the call. */
function createChannel() {
	return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
		name: 'Evening reminder',
		importance: Notifications.AndroidImportance.HIGH,
	});
}

async function cancelRemindersExcept(identifiers) {
	for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
		if (!identifiers.includes(identifier)) {
			await Notifications.cancelScheduledNotificationAsync(identifier);
		}
	}
}

/** Scheduling an identifier again replaces it, so an interrupted call leaves no day uncovered. */
async function replaceReminders(dates) {
	await createChannel();
	await cancelRemindersExcept(dates.map(getReminderIdentifier));
	for (const date of dates) {
		await Notifications.scheduleNotificationAsync({
			identifier: getReminderIdentifier(date),
			content: REMINDER_CONTENT,
			trigger: {
				type: Notifications.SchedulableTriggerInputTypes.DATE,
				date,
				channelId: CHANNEL_ID,
			},
		});
	}
}

async function cancelReminders() {
	await Notifications.cancelAllScheduledNotificationsAsync();
	await Notifications.dismissAllNotificationsAsync();
}

/** A repeating trigger cannot skip a day, so each day has a one-shot notification. */
export function createNotifier(clock) {
	const enqueue = pLimit(1);

	Notifications.setNotificationHandler({
		handleNotification: async () => ({
			shouldShowBanner: true,
			shouldShowList: true,
			shouldPlaySound: true,
			shouldSetBadge: false,
		}),
	});

	return {
		permissionState: async () => getPermissionState(await Notifications.getPermissionsAsync()),

		async requestPermission() {
			await createChannel();
			return getPermissionState(await Notifications.requestPermissionsAsync());
		},

		schedule: (reminderTime, { skipToday }) =>
			enqueue(() =>
				replaceReminders(getReminderDates({ now: clock.getNow(), reminderTime, skipToday })),
			),

		cancel: () => enqueue(cancelReminders),

		/** Calls `listener` for each tap on a reminder, including one that launched the app. */
		subscribeToTaps(listener) {
			function handleTap() {
				Notifications.clearLastNotificationResponse();
				listener();
			}
			if (Notifications.getLastNotificationResponse()) {
				handleTap();
			}
			const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
			return () => subscription.remove();
		},
	};
}
