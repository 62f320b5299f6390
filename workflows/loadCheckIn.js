import { getOfferedYesterdayTime } from '@/lib/checkIn';
import { getDay, shiftDay } from '@/lib/days';

import { hasWellbeingOn, loadRecentComplaints } from './loadEntries';

export async function loadCheckIn(services) {
	const now = services.clock.getNow();
	const isYesterdayRecorded = await services.database.read((connection) =>
		hasWellbeingOn(connection, shiftDay(getDay(now), -1)),
	);
	return {
		recentComplaints: await loadRecentComplaints(services),
		yesterdayTime: getOfferedYesterdayTime({ now, isYesterdayRecorded }),
	};
}
