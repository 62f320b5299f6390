import { LINK_CREDENTIAL } from '@/test/fakes/centre';
import { writeCredential } from '@/workflows/linkCredential';

import { buildNote, CENTRE_LINK, createDiary } from './diary';

/** As `createDiary`, for a patient linked to the fake centre. `entries` are pending. */
export async function createLinkedDiary({ settings, ...options } = {}) {
	const services = await createDiary({
		...options,
		settings: { centreLink: CENTRE_LINK, ...settings },
	});
	await writeCredential(services, LINK_CREDENTIAL);
	return services;
}

/** Returns drafts with the IDs 'note-0', 'note-1' and so on. */
export function buildNotes(count) {
	return Array.from({ length: count }, (_, index) => buildNote({ id: `note-${index}` }));
}
