/** Android reports 'denied' for "Ask every time" too, so only `canAskAgain` tells a final refusal. */
export function getPermissionState({ granted, canAskAgain }) {
	if (granted) {
		return 'granted';
	}
	return canAskAgain ? 'undetermined' : 'denied';
}
