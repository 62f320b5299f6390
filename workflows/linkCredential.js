import { linkCredentialSchema } from '@/schemas/centre';

const CREDENTIAL_KEY = 'link-credential';

/** Returns `{ code, deviceSecret }`, or `null` if the device holds no credential. */
export async function readCredential({ secureStore }) {
	const json = await secureStore.getItem(CREDENTIAL_KEY);
	return json === null ? null : linkCredentialSchema.parse(JSON.parse(json));
}

export function writeCredential({ secureStore }, credential) {
	return secureStore.setItem(CREDENTIAL_KEY, JSON.stringify(credential));
}

export function deleteCredential({ secureStore }) {
	return secureStore.deleteItem(CREDENTIAL_KEY);
}
