import { SYMPTOMS } from '@/lib/symptoms';
import {
	buildComplaint,
	buildEvent,
	buildMedication,
	buildNote,
	buildWellbeing,
	CENTRE_LINK,
	createDiary,
	getTimeDaysAgo,
} from '@/test/support/diary';
import { loadReportHtml, shareReport } from '@/workflows/shareReport';

const MARKUP_TEXT = `<img src=x> '); -- &amp;`;
const ESCAPED_TEXT = '&lt;img src=x&gt; &#39;); -- &amp;amp;';

const ANNOTATED_ENTRIES = [
	buildNote({ text: 'private note' }),
	buildWellbeing({ text: 'private score' }),
	buildComplaint({ symptomCode: 'fever', grade: 3, temperatureC: 40.1, text: 'private fever' }),
	buildEvent({ text: 'private visit' }),
];

async function loadHtml(diary, options) {
	return loadReportHtml(await createDiary(diary), {
		dayCount: 30,
		includesNotes: false,
		...options,
	});
}

/** Returns the visible text of `{ summary, details }`, with single spaces between elements. */
async function loadPages(diary, options) {
	const [summary, details] = (await loadHtml(diary, options))
		.split('<body>')[1]
		.split('<div class="details">')
		.map((html) => html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' '));
	return { summary, details };
}

test('shareReport shares a PDF named after today', async () => {
	const services = await createDiary({ entries: [buildWellbeing()] });

	await shareReport(services, { dayCount: 7, includesNotes: false });

	expect(services.files.sharedFiles).toMatchObject([
		{ uri: 'file:///cache/linden-report-2027-01-11.pdf', mimeType: 'application/pdf' },
	]);
});

test('page one names the patient, the study and the period', async () => {
	const settings = { profile: { displayName: 'Ann Lee' }, centreLink: CENTRE_LINK };

	const { summary } = await loadPages({ settings });

	expect(summary).toContain('13 December 2026 to 11 January 2027 Ann Lee Study ID RCC-2027-04');
});

test('an empty period gives one page that says so', async () => {
	const pages = await loadPages({ entries: [buildComplaint({ recordedAt: getTimeDaysAgo(30) })] });

	expect(pages).toEqual({ summary: expect.stringContaining('No entries in this period') });
});

test('a symptom has its worst grade with the date, and its days at each grade', async () => {
	const entries = [1, 2, 1].map((grade, daysAgo) =>
		buildComplaint({ grade, recordedAt: getTimeDaysAgo(daysAgo) }),
	);

	expect((await loadPages({ entries })).summary).toContain('Nausea 2 10 Jan – 2 1 – –');
});

test('only a grade above the CTCAE range of its term is marked, and the footer explains', async () => {
	const entries = ['nausea', 'vomiting'].map((symptomCode) =>
		buildComplaint({ symptomCode, grade: 4 }),
	);

	const { summary } = await loadPages({ entries });

	expect(summary).toContain('Nausea 4* 11 Jan');
	expect(summary).toContain('Vomiting 4 11 Jan');
	expect(summary).toMatch(/Grades are patient-reported.*Beyond the term’s CTCAE range/);
});

test('an old emergency stays on page one among many later warnings', async () => {
	const entries = [
		buildComplaint({ symptomCode: 'chest_pain', grade: 1, recordedAt: getTimeDaysAgo(20) }),
		...Array.from({ length: 8 }, () => buildComplaint({ grade: 3 })),
	];

	const { summary, details } = await loadPages({ entries });

	expect(summary).toContain('Tue 22 Dec, 19:04 Chest pain Grade 1 Emergency');
	expect(details.match(/Call team|Emergency/g)).toHaveLength(9);
});

test('the latest warning stays on page one among many earlier emergencies', async () => {
	const entries = [
		buildComplaint({ grade: 3 }),
		...Array.from({ length: 8 }, () =>
			buildComplaint({ grade: 4, recordedAt: getTimeDaysAgo(20) }),
		),
	];

	expect((await loadPages({ entries })).summary).toContain(
		'Mon 11 Jan, 19:04 Nausea Grade 3, severe Call team',
	);
});

test('page one names every one of 51 symptoms', async () => {
	const entries = SYMPTOMS.map(({ code }) =>
		buildComplaint({ symptomCode: code, text: 'Hiccups' }),
	);

	const { summary } = await loadPages({ entries });

	expect(SYMPTOMS.filter(({ name }) => !summary.includes(name))).toEqual([]);
});

test('the cycle day counts from a start before the period', async () => {
	const entries = [buildEvent({ type: 'therapy_cycle_start', occurredAt: getTimeDaysAgo(10) })];

	expect((await loadPages({ entries }, { dayCount: 7 })).summary).toContain('Cycle day today 11');
});

test('temperatures are printed in the patient’s unit', async () => {
	const entries = [buildComplaint({ symptomCode: 'fever', temperatureC: 38 })];

	const { details } = await loadPages({ entries, settings: { profile: { temperatureUnit: 'F' } } });

	expect(details).toContain('Mon 11 Jan, 19:04 100.4 °F Fever: grade 1 ▲ Warning');
});

test('a medicine is listed with its doses, and a missing dose is not printed as 0', async () => {
	const entries = [
		buildMedication({ takenAt: getTimeDaysAgo(1) }),
		buildMedication({ dose: 8, unit: 'mg' }),
		buildMedication({ dose: 8, unit: 'mg' }),
	];

	expect((await loadPages({ entries })).details).toContain(
		'Ondansetron 3 doses on 2 days: 2 × 8 mg, 1 × dose not given Last Mon 11 Jan, 19:04',
	);
});

test('with notes, the text of every kind of entry is printed once', async () => {
	const html = await loadHtml({ entries: ANNOTATED_ENTRIES }, { includesNotes: true });

	expect(html.match(/private \w+/g).sort()).toEqual([
		'private fever',
		'private note',
		'private score',
		'private visit',
	]);
});

test('without notes, the only free text is the name of an Other complaint', async () => {
	const entries = [...ANNOTATED_ENTRIES, buildComplaint({ symptomCode: 'other', text: 'Hiccups' })];

	const html = await loadHtml({ entries });

	expect(html).not.toContain('private');
	expect(html).toContain('Hiccups');
});

test('edge case Zero: score 0 and grade 0 are printed as 0', async () => {
	const entries = [buildWellbeing({ score: 0 }), buildComplaint({ grade: 0 })];

	const { summary } = await loadPages({ entries });

	expect(summary).toContain('Average well-being 0 of 10');
	expect(summary).toContain('Nausea 0 11 Jan 1 – – – – ');
});

test.each([
	['a note', { entries: [buildNote({ text: MARKUP_TEXT })] }],
	['an event', { entries: [buildEvent({ text: MARKUP_TEXT })] }],
	[
		'a complaint',
		{ entries: [buildComplaint({ symptomCode: 'other', grade: 3, text: MARKUP_TEXT })] },
	],
	['a medicine name', { entries: [buildMedication({ name: MARKUP_TEXT })] }],
	['a unit', { entries: [buildMedication({ dose: 2, unit: MARKUP_TEXT })] }],
	['the patient’s name', { settings: { profile: { displayName: MARKUP_TEXT } } }],
	['the study ID', { settings: { centreLink: { ...CENTRE_LINK, studyId: MARKUP_TEXT } } }],
])('edge case Markup in text: %s stays text in the report', async (_description, diary) => {
	const html = await loadHtml(diary, { includesNotes: true });

	expect(html).toContain(ESCAPED_TEXT);
	expect(html).not.toContain('<img');
});
