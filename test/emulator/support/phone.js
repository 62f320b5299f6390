import { createEmulatorCentre } from '@/dev/emulators/centre';
import { createDiary, readAllEntries } from '@/test/support/diary';
import { checkLinkCode, linkCentre } from '@/workflows/linkCentre';

import { startFaultProxy } from './faultProxy';
import { createCentreWithCode } from './server';

/** Long enough for a cold emulator on a busy machine. Tests of timeouts shorten one. */
const TIMEOUTS = { signInMs: 50_000, requestMs: 50_000 };

const proxies = [];

/**
 * Returns the services of a solo diary whose centre service is the production one, behind its own
 * fault `proxy`. Assign to `timeouts` to change them.
 */
export async function createPhone({ entries, services } = {}) {
	const proxy = await startFaultProxy();
	proxies.push(proxy);
	const timeouts = { ...TIMEOUTS };
	const centre = createEmulatorCentre({ ports: proxy.ports, timeouts });
	return createDiary({ entries, services: { centre, proxy, timeouts, ...services } });
}

export function closePhones() {
	proxies.splice(0).forEach((proxy) => proxy.close());
}

export async function linkPhone(phone, code, { includeEarlierEntries = false } = {}) {
	const offer = await checkLinkCode(phone, code);
	return linkCentre(phone, { offer, includeEarlierEntries });
}

/** Returns `{ phone, centreId, code, patientRef }` for a linked phone whose `entries` are pending. */
export async function createLinkedPhone(options) {
	const phone = await createPhone(options);
	const linkCode = await createCentreWithCode();
	await linkPhone(phone, linkCode.code, { includeEarlierEntries: true });
	phone.proxy.reset();
	return { phone, ...linkCode };
}

/** Returns the number of entries in each `syncState` that occurs. */
export async function countSyncStates(phone) {
	const counts = {};
	for (const { syncState } of await readAllEntries(phone)) {
		counts[syncState] = (counts[syncState] ?? 0) + 1;
	}
	return counts;
}
