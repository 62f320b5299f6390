import * as SecureStore from 'expo-secure-store';

/** `THIS_DEVICE_ONLY` keeps an item out of iCloud and off a phone restored from a backup. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore = {
	getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
	setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
	deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
