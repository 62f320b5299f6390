import { millisecondsInDay } from 'date-fns/constants';

import {
	getControl,
	scrollToText,
	setFault,
	tapButton,
	tapRadio,
	waitForText,
} from '@/dev/pageActions';
import { buildFullDiary } from '@/dev/samples/fullDiary';
import { buildComplaint, EMPTY_DIARY, NOW, TREATMENT_DIARY } from '@/dev/screenshots/diaries';

const TWENTY_SYMPTOM_DIARY = { sample: { entryCount: 1500, entriesPerDay: 17 } };

const MEDICINE_DIARY = {
	entries: [0, 1, 2].map((daysAgo) => ({
		entryType: 'medication',
		name: daysAgo === 1 ? 'paracetamol' : 'ondansetron',
		takenAt: NOW - daysAgo * millisecondsInDay,
	})),
};

/** Returns an `act` that chooses `dayCount`, runs `act`, and scrolls to `scrollText`. */
function showPeriod(dayCount, { act, scrollText } = {}) {
	return async (page) => {
		await tapRadio(page, `${dayCount} days`);
		await waitForText(page, `Highest grade each ${dayCount === 90 ? 'week' : 'day'}`);
		await act?.(page);
		if (scrollText) {
			await scrollToText(page, scrollText);
		}
	};
}

/** `share` is the position of the touch, from 0 (left) to 1 (right). */
async function touchChart(page, name, share) {
	const chart = getControl(page, 'button', name);
	const { width, height } = await chart.boundingBox();
	await chart.click({ position: { x: width * share, y: height / 2 } });
}

const TRENDS_SCENARIOS = [
	{ name: 'trends', expectedText: 'Worst, 9 Jan' },
	{ name: 'trends-week', act: showPeriod(7), expectedText: 'Tue' },
	{ name: 'trends-quarter', act: showPeriod(90), expectedText: 'Fever' },
	{
		name: 'trends-day',
		async act(page) {
			await touchChart(page, 'Nausea chart', 0.86);
			await scrollToText(page, 'Highest grade each day');
		},
		expectedText: 'Open in Diary',
	},
	...[7, 30, 90].map((dayCount) => ({
		name: `trends-grid-${dayCount}`,
		act: showPeriod(dayCount, { scrollText: 'All complaints' }),
		expectedText: 'Medicines in this period',
	})),
	{
		name: 'trends-one-point',
		diary: { entries: [buildComplaint('fever', 1, { temperatureC: 38.4 })] },
		expectedText: 'No well-being in this period',
	},
	{ name: 'trends-only-medicines', diary: MEDICINE_DIARY, expectedText: '2 doses on 2 days' },
	{
		name: 'trends-many-selector',
		diary: TWENTY_SYMPTOM_DIARY,
		act: (page) => tapButton(page, 'List all complaints'),
		expectedText: 'Dry mouth',
	},
	{
		name: 'trends-many-grid',
		diary: TWENTY_SYMPTOM_DIARY,
		act: showPeriod(30, {
			act: (page) => tapButton(page, 'Show all 20'),
			scrollText: 'All complaints',
		}),
		expectedText: 'Dry mouth',
	},
	{
		name: 'trends-longest',
		diary: { entries: buildFullDiary(NOW) },
		act: showPeriod(90, {
			async act(page) {
				await tapButton(page, 'List all complaints');
				await tapRadio(page, 'Sore drip');
			},
		}),
		expectedText: 'Show all 51',
	},
	{ name: 'trends-empty', diary: EMPTY_DIARY, expectedText: 'No entries in this period' },
	{ name: 'trends-loading', faults: { stallSql: 'FROM entries' }, expectedText: '90 days' },
	{
		name: 'trends-error',
		faults: { failSql: 'FROM entries' },
		expectedText: 'Nothing has been lost',
	},
];

/** Returns an `act` that turns on a fault once the sheet has loaded, and shares the report. */
function shareWithFault(faultName, value) {
	return async (page) => {
		await waitForText(page, 'For your appointment');
		await setFault(page, faultName, value);
		await tapButton(page, 'Share or print');
	};
}

const REPORT_SCENARIOS = [
	{ name: 'report', expectedText: 'For your appointment' },
	{ name: 'report-empty', diary: EMPTY_DIARY, expectedText: 'A report needs' },
	{
		name: 'report-busy',
		act: shareWithFault('stallSql', 'FROM entries'),
		expectedText: 'Preparing the report',
	},
	{
		name: 'report-error',
		act: shareWithFault('writeFile', 'true'),
		expectedText: 'could not be prepared',
	},
];

export const scenarios = [
	...TRENDS_SCENARIOS.map((scenario) => ({ path: '/trends', diary: TREATMENT_DIARY, ...scenario })),
	...REPORT_SCENARIOS.map((scenario) => ({ path: '/report', diary: TREATMENT_DIARY, ...scenario })),
];
