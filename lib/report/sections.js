import { getEntryTitle } from '@/lib/entryText';
import { isWeeklyGrid } from '@/lib/gradeGrid';
import { GRADE_LABELS } from '@/lib/labels';
import { formatShortDay } from '@/lib/trendText';
import { getWarningLevel } from '@/lib/warning';

import { renderGridAxis, renderGridRow } from './graphics';
import { renderHtml } from './markup';
import {
	formatComplaintGrade,
	formatEntryTime,
	getRangeMark,
	isOtherComplaint,
	shortenText,
	WARNING_MARK,
} from './text';

// The parts that the summary page and the detail pages share.

const MAX_OTHER_NAME_LENGTH = 30;

/** A longer text goes below its label, across the page. */
const MAX_COLUMN_TEXT_LENGTH = 120;

/**
 * Renders nothing without `rows`. No row is split across pages, and the heading and `columnHeader`
 * stay with the first row.
 */
export function renderSection({ title, subtitle, columnHeader, rows }) {
	if (rows.length === 0) {
		return null;
	}
	const heading = renderHtml`<h2>${title}${subtitle && renderHtml` <small>${subtitle}</small>`}</h2>`;
	const blocks = [[heading, columnHeader, rows[0]], ...rows.slice(1)];
	return renderHtml`<section>${blocks.map((block) => renderHtml`<div class="unbroken">${block}</div>`)}</section>`;
}

export function renderEntryRow(entry, { label, text, tag }) {
	const isLong = text?.length > MAX_COLUMN_TEXT_LENGTH;
	return renderHtml`<div class="row ${isLong && 'long'}">
		<span class="time">${formatEntryTime(entry)}</span>
		<b class="label">${label}</b>
		<span class="text" dir="auto">${text}</span>
		${tag && renderHtml`<b class="tag">${tag}</b>`}
	</div>`;
}

export function renderWarningRow(complaint, temperatureUnit) {
	const otherName =
		isOtherComplaint(complaint) && shortenText(complaint.text ?? '', MAX_OTHER_NAME_LENGTH);
	return renderEntryRow(complaint, {
		label: getEntryTitle(complaint, temperatureUnit),
		text: [formatComplaintGrade(complaint), otherName].filter(Boolean).join(': '),
		tag: getWarningLevel(complaint) === 'emergency' ? 'Emergency' : 'Call team',
	});
}

/** "▲ Nausea" for a symptom with a warning in the period. */
export function formatSymptomName({ name, warningCount }) {
	return warningCount > 0 ? `${WARNING_MARK}\u00A0${name}` : name;
}

function renderSymptomRow(days, symptom) {
	const { code, worstGrade, worstDay, dayCountsByGrade } = symptom;
	const counts = dayCountsByGrade.map(
		(dayCount, grade) =>
			renderHtml`<span class="count">${dayCount > 0 ? [dayCount, getRangeMark(code, grade)] : '–'}</span>`,
	);
	return renderHtml`<div class="row symptom">
		<span class="name">${formatSymptomName(symptom)}</span>
		<span class="worst"><b>${worstGrade}${getRangeMark(code, worstGrade)}</b>${formatShortDay(worstDay)}</span>
		${counts}
		<div class="grid">${renderGridRow(days, symptom)}</div>
	</div>`;
}

/** The table of `symptoms`, a part of `summary.symptoms`, with the grid as its last column. */
export function renderSymptomSection(title, summary, symptoms) {
	const grades = GRADE_LABELS.map(
		(_label, grade) => renderHtml`<span class="count">${grade}</span>`,
	);
	return renderSection({
		title,
		subtitle: `Worst first. The grid shows the highest grade each ${isWeeklyGrid(summary.days.length) ? 'week' : 'day'}.`,
		columnHeader: renderHtml`<div class="row head symptom caption">
			<span class="name">Complaint</span>
			<span class="worst">Worst, date</span>
			<span class="counts">Days at grade<br>${grades}</span>
			<div class="grid">${renderGridAxis(summary)}</div>
		</div>`,
		rows: symptoms.map((symptom) => renderSymptomRow(summary.days, symptom)),
	});
}

export const LEGEND = renderHtml`<p class="caption">
	<b>Grades are patient-reported</b> and follow CTCAE v5.0: 0 none, 1 mild, 2 moderate, 3 severe,
	4 very severe. *&nbsp;Beyond the term’s CTCAE range. ${WARNING_MARK}&nbsp;or an outlined cell: a
	warning, which advises the patient to call and alerts nobody. ◆&nbsp;Cycle start. A dot or a gap
	means not recorded, not symptom-free.
</p>`;
