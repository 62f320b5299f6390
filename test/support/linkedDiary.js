import { LINK_CREDENTIAL } from '@/test/fakes/centre';
import { writeCredential } from '@/workflows/linkCredential';

import { CENTRE_LINK, createDiary } from './diary';

/** As `createDiary`, for a patient linked to the fake centre. `entries` are pending. */
export async function createLinkedDiary({ settings, ...options } = {}) {
	const services = await createDiary({
		...options,
		settings: { centreLink: CENTRE_LINK, ...settings },
	});
	await writeCredential(services, LINK_CREDENTIAL);
	return services;
}
