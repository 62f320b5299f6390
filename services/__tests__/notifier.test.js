import * as Notifications from 'expo-notifications';

import { TEST_NOW } from '@/test/fakes/services';

import { createNotifier } from '../notifier';

const mockPendingRequests = new Map();

jest.mock('expo-notifications', () => ({
	AndroidImportance: { HIGH: 6 },
	SchedulableTriggerInputTypes: { DATE: 'date' },
	setNotificationHandler: jest.fn(),
	setNotificationChannelAsync: jest.fn(),
	getPermissionsAsync: jest.fn(),
	requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
	getAllScheduledNotificationsAsync: async () => [...mockPendingRequests.values()],
	scheduleNotificationAsync: async (request) =>
		mockPendingRequests.set(request.identifier, request),
	cancelScheduledNotificationAsync: async (identifier) => mockPendingRequests.delete(identifier),
	cancelAllScheduledNotificationsAsync: async () => mockPendingRequests.clear(),
	dismissAllNotificationsAsync: jest.fn(),
	getLastNotificationResponse: jest.fn(),
	clearLastNotificationResponse: jest.fn(),
	addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

const clock = { getNow: () => TEST_NOW };

function listPendingHours() {
	return [...mockPendingRequests.values()].map(({ trigger }) => trigger.date.getHours());
}

beforeEach(() => {
	mockPendingRequests.clear();
	jest.clearAllMocks();
});

test('a reminder is a one-shot notification that names no illness', async () => {
	await createNotifier(clock).schedule('20:00', { skipToday: false });

	expect(mockPendingRequests.get('reminder-2027-01-11')).toEqual({
		identifier: 'reminder-2027-01-11',
		content: { title: 'Linden', body: 'How was your day? Tap to check in.', sound: true },
		trigger: {
			type: 'date',
			date: new Date('2027-01-11T20:00:00Z'),
			channelId: 'evening-reminder',
		},
	});
});

test('edge case Doubled reminders: six launches leave one pending reminder per day', async () => {
	for (let launchIndex = 0; launchIndex < 6; launchIndex += 1) {
		await createNotifier(clock).schedule('20:00', { skipToday: false });
	}

	expect(mockPendingRequests.size).toBe(60);
});

test('edge case Doubled reminders: two quick changes of time leave only the second', async () => {
	const notifier = createNotifier(clock);

	await Promise.all(
		['21:00', '18:00'].map((time) => notifier.schedule(time, { skipToday: false })),
	);

	expect(listPendingHours()).toEqual(Array(60).fill(18));
});

test('a cancel that overlaps a schedule leaves nothing pending', async () => {
	const notifier = createNotifier(clock);

	await Promise.all([notifier.schedule('20:00', { skipToday: false }), notifier.cancel()]);

	expect(mockPendingRequests.size).toBe(0);
});

test('the Android channel exists before the permission is requested', async () => {
	await createNotifier(clock).requestPermission();

	expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
		Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
	);
});

test.each([
	[{ granted: true, canAskAgain: true }, 'granted'],
	[{ granted: false, canAskAgain: true }, 'undetermined'],
	[{ granted: false, canAskAgain: false }, 'denied'],
])('permissionState maps %j to %s', async (response, expected) => {
	Notifications.getPermissionsAsync.mockResolvedValue(response);

	expect(await createNotifier(clock).permissionState()).toBe(expected);
});

test('subscribeToTaps reports the tap that launched the app', () => {
	Notifications.getLastNotificationResponse.mockReturnValueOnce({ actionIdentifier: 'default' });
	const listener = jest.fn();

	createNotifier(clock).subscribeToTaps(listener);

	expect(listener).toHaveBeenCalledTimes(1);
});
