import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, BackHandler, Platform } from 'react-native';

import { ServicesProvider } from '@/context/ServicesProvider';
import { FakeDateTimePicker } from '@/test/fakes/DateTimePicker';

export { screen };

/** Lets promises, queries and timers run for `durationMs` of fake time. */
export function advanceTime(durationMs = 50) {
	return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** React applies updates when `act` ends, so each pass runs the queries that the last one mounted. */
async function settleApp() {
	for (let passIndex = 0; passIndex < 3; passIndex += 1) {
		await advanceTime(10);
	}
}

/** Launches the real routes on `services`, at the route `path`. */
export async function launchApp(services, path = '/') {
	const appServices = { DateTimePicker: FakeDateTimePicker, ...services };
	function Wrapper({ children }) {
		return <ServicesProvider services={appServices}>{children}</ServicesProvider>;
	}
	renderRouter('./app', { initialUrl: path, wrapper: Wrapper });
	await settleApp();
}

export async function restartApp(services) {
	screen.unmount();
	await launchApp(services);
}

/** Taps the control with this accessible `name`, and waits for what follows. */
export async function tapControl(role, name) {
	fireEvent.press(await screen.findByRole(role, { name }));
	await settleApp();
}

export function tapButton(name) {
	return tapControl('button', name);
}

export function tapRadio(name) {
	return tapControl('radio', name);
}

/** On iOS a tab has the role 'button'. The tab bar comes after any button of the same name. */
export async function openTab(name) {
	const matches = await screen.findAllByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name });
	fireEvent.press(matches.at(-1));
	await settleApp();
}

export async function typeText(label, text) {
	fireEvent.changeText(await screen.findByLabelText(label), text);
	await settleApp();
}

/** Sets the "When" row to `isoDateTime`. */
export async function chooseTime(isoDateTime) {
	await tapButton(/^When/);
	await typeText('Choose a date and time', isoDateTime);
}

/** Sends the app to the background and brings it back. */
export async function resumeApp() {
	act(() => AppState.emitChange('background'));
	act(() => AppState.emitChange('active'));
	await settleApp();
}

export async function pressSystemBack() {
	act(() => BackHandler.emitBackPress());
	await settleApp();
}
