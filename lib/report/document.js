import { filterEntries } from '@/lib/entries';
import { summarizePeriod } from '@/lib/periodSummary';
import { isWarningEntry } from '@/lib/warning';

import { renderDetailPages } from './detailPages';
import { renderHtml } from './markup';
import { STYLES } from './styles';
import { renderSummaryPage } from './summaryPage';
import { isOtherComplaint } from './text';

function removeFreeText(entry) {
	return isOtherComplaint(entry) ? entry : { ...entry, text: undefined };
}

/**
 * Returns the report as a self-contained HTML document. `entries` are those of the `dayCount` days
 * that end with the day of `now`, newest first. Unless `includesNotes`, their `text` is removed
 * before any section sees it. `patient` is `{ displayName, studyId, cycleDay, temperatureUnit }`.
 */
export function buildReportHtml({ entries: allEntries, now, dayCount, includesNotes, ...patient }) {
	const entries = includesNotes ? allEntries : allEntries.map(removeFreeText);
	const report = {
		...patient,
		now,
		entries,
		summary: summarizePeriod(entries, { now, dayCount }),
		warnings: entries.filter(isWarningEntry),
		temperatures: entries.filter(({ temperatureC }) => temperatureC !== undefined),
		otherComplaints: entries.filter(isOtherComplaint),
		events: filterEntries(entries, 'event'),
	};
	return renderHtml`<!DOCTYPE html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Symptom report</title>
<style>${STYLES}</style>
</head>
<body>${renderSummaryPage(report)}${renderDetailPages(report)}</body>
</html>`.html;
}
