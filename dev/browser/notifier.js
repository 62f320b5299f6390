import { getFault } from './faults';

/** Shows no notification. Dispatching the window event 'reminder-tap' stands in for a tap on one. */
export const notifier = {
	permissionState: async () => getFault('notificationPermission') ?? 'granted',
	requestPermission: () => notifier.permissionState(),
	async schedule() {},
	async cancel() {},

	subscribeToTaps(listener) {
		window.addEventListener('reminder-tap', listener);
		return () => window.removeEventListener('reminder-tap', listener);
	},
};
