import 'react-native-gesture-handler/jestSetup';

import { AppState, BackHandler } from 'react-native';

jest.mock('react-native-keyboard-controller', () =>
	require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

/** Replaces `emitter.addEventListener`, and returns the live set of listeners. */
function captureListeners(emitter) {
	const listeners = new Set();
	emitter.addEventListener = (_eventName, listener) => {
		listeners.add(listener);
		return { remove: () => listeners.delete(listener) };
	};
	return listeners;
}

const appStateListeners = captureListeners(AppState);
AppState.emitChange = (appState) => appStateListeners.forEach((listener) => listener(appState));

// As on Android, the newest listener goes first, and one that returns true ends the event.
const backListeners = captureListeners(BackHandler);
BackHandler.emitBackPress = () => void [...backListeners].reverse().some((listener) => listener());
