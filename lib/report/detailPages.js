import { groupItemsBy } from '@/lib/arrays';
import { filterEntries } from '@/lib/entries';
import { formatDose, getEntryTitle } from '@/lib/entryText';
import { formatInteger } from '@/lib/format';
import { groupMedications, summarizeMedication } from '@/lib/periodSummary';
import { getSymptom } from '@/lib/symptoms';
import { formatTemperature } from '@/lib/temperature';
import { formatMedicationUse } from '@/lib/trendText';
import { isWarningEntry } from '@/lib/warning';

import { renderHtml } from './markup';
import {
	LEGEND,
	renderEntryRow,
	renderSection,
	renderSymptomSection,
	renderWarningRow,
} from './sections';
import { renderHeader, SUMMARY_SYMPTOM_COUNT, SUMMARY_WARNING_COUNT } from './summaryPage';
import { formatComplaintGrade, formatEntryTime, isOtherComplaint, WARNING_MARK } from './text';

function getWarningTag(entry) {
	return isWarningEntry(entry) && `${WARNING_MARK} Warning`;
}

/** At the compact density, all remaining symptoms fit on one page with their column header. */
function renderRemainingSymptoms({ summary }) {
	const symptoms = summary.symptoms.slice(SUMMARY_SYMPTOM_COUNT);
	const section = renderSymptomSection('Complaints, continued', summary, symptoms);
	return section && renderHtml`<div class="compact">${section}</div>`;
}

function renderAllWarnings({ warnings, temperatureUnit }) {
	return (
		warnings.length > SUMMARY_WARNING_COUNT &&
		renderSection({
			title: 'All warnings',
			rows: warnings.map((complaint) => renderWarningRow(complaint, temperatureUnit)),
		})
	);
}

function renderOtherComplaints({ otherComplaints }) {
	return renderSection({
		title: 'Other complaints',
		rows: otherComplaints.map((complaint) =>
			renderEntryRow(complaint, {
				label: formatComplaintGrade(complaint),
				text: complaint.text,
				tag: getWarningTag(complaint),
			}),
		),
	});
}

function renderTemperatures({ temperatures, temperatureUnit }) {
	return renderSection({
		title: 'Temperatures',
		rows: temperatures.map((complaint) =>
			renderEntryRow(complaint, {
				label: formatTemperature(complaint.temperatureC, temperatureUnit),
				text: `${getSymptom(complaint.symptomCode).name}: ${formatComplaintGrade(complaint).toLowerCase()}`,
				tag: getWarningTag(complaint),
			}),
		),
	});
}

function renderMedicationRow(medication) {
	const { name, entries } = medication;
	const doses = Array.from(
		groupItemsBy(entries, formatDose),
		([dose, doseEntries]) => `${formatInteger(doseEntries.length)} × ${dose || 'dose not given'}`,
	);
	const latestEntry = entries.reduce((latest, entry) =>
		entry.takenAt > latest.takenAt ? entry : latest,
	);
	return renderHtml`<div class="row">
		<b class="label">${name}</b>
		<span class="text">${formatMedicationUse(summarizeMedication(medication))}: ${doses.join(', ')}</span>
		<span class="tag">Last ${formatEntryTime(latestEntry)}</span>
	</div>`;
}

function renderMedications({ entries }) {
	return renderSection({
		title: 'Medicines',
		rows: groupMedications(filterEntries(entries, 'medication')).map(renderMedicationRow),
	});
}

function renderTextSection(title, entries, temperatureUnit) {
	return renderSection({
		title,
		rows: entries.map((entry) =>
			renderEntryRow(entry, { label: getEntryTitle(entry, temperatureUnit), text: entry.text }),
		),
	});
}

/** The pages after the summary, or `null` if the diary leaves nothing to add. */
export function renderDetailPages(report) {
	const { entries, events, temperatureUnit } = report;
	const annotatedEntries = entries.filter(
		(entry) => entry.text && entry.entryType !== 'event' && !isOtherComplaint(entry),
	);
	const sections = [
		renderRemainingSymptoms(report),
		renderAllWarnings(report),
		renderOtherComplaints(report),
		renderTemperatures(report),
		renderMedications(report),
		renderTextSection('Events', events, temperatureUnit),
		renderTextSection('Notes', annotatedEntries, temperatureUnit),
	].filter(Boolean);
	return sections.length > 0
		? renderHtml`<div class="details">${renderHeader(report, 'Details')}${LEGEND}${sections}</div>`
		: null;
}
