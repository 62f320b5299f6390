import { format } from 'date-fns/format';

import { EVENT_TYPES } from '@/lib/entries';
import { formatCount, formatInteger } from '@/lib/format';
import { EVENT_TYPE_LABELS } from '@/lib/labels';
import { formatTemperature } from '@/lib/temperature';
import { describeScore, formatPeriod } from '@/lib/trendText';
import { getWarningLevel } from '@/lib/warning';

import { renderWellbeingChart } from './graphics';
import { renderHtml } from './markup';
import {
	formatSymptomName,
	LEGEND,
	renderSection,
	renderSymptomSection,
	renderWarningRow,
} from './sections';
import { getRangeMark, shortenText } from './text';

// These limits keep the summary of any diary on one page; dev/renderReports.js checks that.
export const SUMMARY_WARNING_COUNT = 5;
export const SUMMARY_SYMPTOM_COUNT = 12;
const LATEST_WARNING_COUNT = 2;
const MAX_REGULAR_SYMPTOM_COUNT = 7;
const CHART_HEIGHTS = { regular: 132, compact: 108 };
const SUMMARY_NAME_COUNT = 4;
const MAX_LISTED_NAME_LENGTH = 24;
const MAX_HEADER_TEXT_LENGTH = 70;

export function renderHeader({ summary, displayName, studyId, now }, title) {
	const shortenHeaderText = (text) => shortenText(text, MAX_HEADER_TEXT_LENGTH);
	return renderHtml`<header>
		<div><h1>${title}</h1>${formatPeriod(summary.days)}</div>
		<div class="patient">
			${displayName && renderHtml`<p><b>${shortenHeaderText(displayName)}</b></p>`}
			${studyId && renderHtml`<p>Study ID ${shortenHeaderText(studyId)}</p>`}
			<p class="caption">From the Linden diary, ${format(now, 'd MMM yyyy, HH:mm')}</p>
		</div>
	</header>`;
}

function renderFacts({ summary, warnings, temperatures, temperatureUnit, cycleDay }) {
	const highestTemperatureC = temperatures.reduce(
		(highest, { temperatureC }) => Math.max(highest, temperatureC),
		-Infinity,
	);
	const facts = [
		['Days recorded', `${summary.recordedDayCount} of ${summary.days.length}`],
		['Warnings', formatInteger(warnings.length)],
		summary.wellbeing.meanScore !== null && [
			'Average well-being',
			describeScore(summary.wellbeing.meanScore),
		],
		temperatures.length > 0 && [
			'Highest temperature',
			formatTemperature(highestTemperatureC, temperatureUnit),
		],
		cycleDay !== null && ['Cycle day today', cycleDay],
	].filter(Boolean);
	return renderHtml`<div class="facts">${facts.map(
		([label, value]) => renderHtml`<div><span class="caption">${label}</span><b>${value}</b></div>`,
	)}</div>`;
}

function renderRemark(label, items) {
	return items.length > 0 && renderHtml`<p class="remark"><b>${label}:</b> ${items.join(', ')}</p>`;
}

/** Returns the first of `names`, shortened, and the count of the rest. */
function listFirstNames(names) {
	const omittedCount = names.length - SUMMARY_NAME_COUNT;
	return [
		...names.slice(0, SUMMARY_NAME_COUNT).map((name) => shortenText(name, MAX_LISTED_NAME_LENGTH)),
		...(omittedCount > 0 ? [`and ${formatInteger(omittedCount)} more`] : []),
	];
}

/** Returns the latest of `warnings` (newest first), then emergencies before the rest. */
function selectSummaryWarnings(warnings) {
	const candidates = new Set([
		...warnings.slice(0, LATEST_WARNING_COUNT),
		...warnings.filter((complaint) => getWarningLevel(complaint) === 'emergency'),
		...warnings,
	]);
	const selection = [...candidates].slice(0, SUMMARY_WARNING_COUNT);
	return warnings.filter((complaint) => selection.includes(complaint));
}

function renderWarnings({ warnings, temperatureUnit }) {
	return renderSection({
		title: 'Warnings',
		subtitle:
			warnings.length > SUMMARY_WARNING_COUNT &&
			`${SUMMARY_WARNING_COUNT} of ${formatInteger(warnings.length)}: the latest and the most urgent. All are listed under Details.`,
		rows: selectSummaryWarnings(warnings).map((complaint) =>
			renderWarningRow(complaint, temperatureUnit),
		),
	});
}

/** Symptoms beyond the table are still named, each with its worst grade. */
function renderSymptoms({ summary, otherComplaints }) {
	const { symptoms } = summary;
	if (symptoms.length === 0) {
		return renderHtml`<h2>Complaints</h2><p>None recorded in this period.</p>`;
	}
	const remainingSymptoms = symptoms.slice(SUMMARY_SYMPTOM_COUNT).map((symptom) => {
		const { code, worstGrade } = symptom;
		return `${formatSymptomName(symptom)}\u00A0${worstGrade}${getRangeMark(code, worstGrade)}`;
	});
	const otherNames = new Set(otherComplaints.map(({ text }) => text).filter(Boolean));
	return [
		renderSymptomSection('Complaints', summary, symptoms.slice(0, SUMMARY_SYMPTOM_COUNT)),
		renderRemark('Also recorded, with worst grade', remainingSymptoms),
		renderRemark('Other complaint', listFirstNames([...otherNames])),
	];
}

function renderWellbeing({ summary }, density) {
	const { recordedDayCount } = summary.wellbeing;
	if (recordedDayCount === 0) {
		return renderHtml`<h2>Well-being</h2><p>Not recorded in this period.</p>`;
	}
	return renderSection({
		title: 'Well-being',
		subtitle: `Daily average, 0 very bad to 10 very good. Recorded on ${formatCount(recordedDayCount, 'day')}.`,
		rows: [renderWellbeingChart(summary, CHART_HEIGHTS[density])],
	});
}

function listEventCounts(events) {
	return EVENT_TYPES.map((type) => [type, events.filter((event) => event.type === type).length])
		.filter(([, count]) => count > 0)
		.map(([type, count]) => formatCount(count, EVENT_TYPE_LABELS[type].toLowerCase()));
}

/** Page one, which a nurse can use without the rest. */
export function renderSummaryPage(report) {
	const { summary, events } = report;
	const density = summary.symptoms.length > MAX_REGULAR_SYMPTOM_COUNT ? 'compact' : 'regular';
	const body =
		summary.recordedDayCount === 0
			? renderHtml`<h2>No entries in this period</h2>`
			: [
					renderWarnings(report),
					renderSymptoms(report),
					renderWellbeing(report, density),
					renderRemark('Medicines', listFirstNames(summary.medications.map(({ name }) => name))),
					renderRemark('Events', listEventCounts(events)),
				];
	return renderHtml`<div class="summary ${density}">${renderHeader(report, 'Symptom report')}${renderFacts(report)}${body}<footer>${LEGEND}</footer></div>`;
}
