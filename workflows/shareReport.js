import { listEntries } from '@/db/entries';
import { readSettings } from '@/db/settings';
import { getDay, getRecentRange } from '@/lib/days';
import { buildReportHtml } from '@/lib/report/document';

import { readCycleDay } from './cycleDay';

/** Returns the HTML of the report on the last `dayCount` days. */
export async function loadReportHtml({ database, clock }, { dayCount, includesNotes }) {
	const now = clock.getNow();
	const diary = await database.read(async (connection) => {
		const { profile, centreLink } = await readSettings(connection);
		return {
			entries: await listEntries(connection, getRecentRange({ now, dayCount })),
			cycleDay: await readCycleDay(connection, getDay(now)),
			displayName: profile.displayName,
			temperatureUnit: profile.temperatureUnit,
			studyId: centreLink?.studyId,
		};
	});
	return buildReportHtml({ ...diary, now, dayCount, includesNotes });
}

/** Prints the report to a temporary PDF and opens the system's share sheet. */
export async function shareReport(services, options) {
	const { clock, printer, files } = services;
	const html = await loadReportHtml(services, options);
	const uri = await printer.printToFile(`linden-report-${getDay(clock.getNow())}.pdf`, html);
	await files.shareFile(uri, 'application/pdf');
}
