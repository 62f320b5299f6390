import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';

import { crypto } from '../crypto';
import { haptics } from '../haptics';
import { launcher } from '../launcher';
import { readLocale } from '../locale';
import { secureStore } from '../secureStore';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes.fill(10) }));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-secure-store', () => ({
	AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
	setItemAsync: jest.fn(),
}));

test('createSecret writes 32 bytes as 64 hexadecimal digits', () => {
	expect(crypto.createSecret()).toBe('0a'.repeat(32));
});

test('secureStore keeps items on this device only', async () => {
	await secureStore.setItem('key', 'value');

	expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
		keychainAccessible: 'this-device-only',
	});
});

test.each([
	['fahrenheit', 'F'],
	['celsius', 'C'],
	[null, 'C'],
])('readLocale maps the temperature unit %s to %s', (temperatureUnit, expected) => {
	getLocales.mockReturnValue([{ regionCode: 'US', temperatureUnit }]);

	expect(readLocale()).toEqual({ regionCode: 'US', temperatureUnit: expected });
});

test('a haptic signal resolves although the device refuses it', async () => {
	Haptics.selectionAsync.mockRejectedValue(new Error('No vibrator'));

	await expect(haptics.signalSelection()).resolves.toBeUndefined();
});

test('launcher passes on a refusal to open a URL', async () => {
	jest.requireMock('expo-linking').openURL.mockRejectedValue(new Error('No dialler'));

	await expect(launcher.openUrl('tel:02079460100')).rejects.toThrow('No dialler');
});
