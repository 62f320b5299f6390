import * as Haptics from 'expo-haptics';

/** Feedback is optional: a device without a vibrator rejects, and the action still succeeds. */
function ignoreFailure(promise) {
	return promise.catch(() => {});
}

export const haptics = {
	signalSelection: () => ignoreFailure(Haptics.selectionAsync()),
	signalSuccess: () =>
		ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
	signalWarning: () =>
		ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
};
