import { getRandomValues, randomUUID } from 'expo-crypto';

export const crypto = {
	createId: randomUUID,

	/** Returns 32 random bytes as 64 hexadecimal digits. */
	createSecret() {
		const bytes = getRandomValues(new Uint8Array(32));
		return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
	},
};
