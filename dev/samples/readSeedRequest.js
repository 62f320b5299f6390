import { Platform } from 'react-native';

/**
 * Returns the argument for `seedDiary`, or `null` for a fresh install. Scripts put it in the
 * session-storage item `seed`; developers set `EXPO_PUBLIC_SAMPLE_DIARY`, or `?sample=` in a browser.
 */
export function readSeedRequest() {
	const isBrowser = Platform.OS === 'web';
	const scriptedRequest = isBrowser && sessionStorage.getItem('seed');
	if (scriptedRequest) {
		sessionStorage.removeItem('seed');
		return JSON.parse(scriptedRequest);
	}
	const urlSample = isBrowser && new URLSearchParams(location.search).get('sample');
	const sample = urlSample || process.env.EXPO_PUBLIC_SAMPLE_DIARY;
	return sample ? { sample } : null;
}
