import {
	buildComplaint,
	buildEvent,
	buildMedication,
	buildNote,
	buildWellbeing,
	createDiary,
	getTimeDaysAgo,
} from '@/test/support/diary';
import { loadTrends } from '@/workflows/loadTrends';

async function loadWeek(entries) {
	return loadTrends(await createDiary({ entries }), 7);
}

test('the period starts at midnight of its first day', async () => {
	const summary = await loadWeek([
		buildComplaint({ symptomCode: 'pain', recordedAt: Date.parse('2027-01-04T23:59:59.999Z') }),
		buildComplaint({ symptomCode: 'cough', recordedAt: Date.parse('2027-01-05T00:00:00Z') }),
	]);

	expect(summary.symptoms.map(({ code }) => code)).toEqual(['cough']);
});

test('symptoms are sorted warned first, then by worst grade, then by the sum of grades', async () => {
	const summary = await loadWeek([
		buildComplaint({ symptomCode: 'anxiety', grade: 1 }),
		buildComplaint({ symptomCode: 'nausea', grade: 1 }),
		buildComplaint({ symptomCode: 'nausea', grade: 1, recordedAt: getTimeDaysAgo(1) }),
		buildComplaint({ symptomCode: 'fever', grade: 1, temperatureC: 38.4 }),
		buildComplaint({ symptomCode: 'pain', grade: 2 }),
	]);

	expect(summary.symptoms.map(({ code }) => code)).toEqual(['fever', 'pain', 'nausea', 'anxiety']);
});

test('of two fevers at one grade, the worst day has the higher temperature', async () => {
	const fever = { symptomCode: 'fever', grade: 1 };
	const summary = await loadWeek([
		buildComplaint({ ...fever, temperatureC: 38.9, recordedAt: getTimeDaysAgo(3) }),
		buildComplaint({ ...fever, temperatureC: 37.2 }),
	]);

	expect(summary.symptoms[0].worstDay).toBe('2027-01-08');
});

test('a day counts once, at its highest grade, and the worst day is the latest', async () => {
	const summary = await loadWeek([
		buildComplaint({ grade: 2, recordedAt: getTimeDaysAgo(3) }),
		buildComplaint({ grade: 1, recordedAt: getTimeDaysAgo(1) }),
		buildComplaint({ grade: 2, recordedAt: getTimeDaysAgo(1) }),
		buildComplaint({ grade: 0 }),
	]);

	expect(summary.symptoms).toMatchObject([
		{ worstGrade: 2, worstDay: '2027-01-10', dayCountsByGrade: [1, 0, 2, 0, 0] },
	]);
});

test('a temperature warns below the warning band, and a day keeps its highest', async () => {
	const summary = await loadWeek([
		buildComplaint({ symptomCode: 'fever', grade: 0, temperatureC: 38.4 }),
		buildComplaint({ symptomCode: 'fever', grade: 0, temperatureC: 37.1 }),
	]);

	expect(summary.symptoms).toMatchObject([
		{ warningDays: ['2027-01-11'], temperaturesByDay: { '2027-01-11': 38.4 } },
	]);
});

test('the mean score weighs days equally, whatever their entry counts', async () => {
	const summary = await loadWeek([
		buildWellbeing({ score: 0 }),
		buildWellbeing({ score: 0 }),
		buildWellbeing({ score: 9, recordedAt: getTimeDaysAgo(1) }),
	]);

	expect(summary.wellbeing).toMatchObject({ meanScore: 4.5, recordedDayCount: 2 });
});

test('spellings of one medicine that differ in case are counted together', async () => {
	const summary = await loadWeek([
		buildMedication({ name: 'senna' }),
		buildMedication({ name: 'ondansetron' }),
		buildMedication({ name: 'Ondansetron' }),
		buildMedication({ name: 'ondansetron', takenAt: getTimeDaysAgo(2) }),
	]);

	expect(summary.medications).toEqual([
		{ name: 'Ondansetron', doseCount: 3, dayCount: 2 },
		{ name: 'Senna', doseCount: 1, dayCount: 1 },
	]);
});

test('only a therapy cycle start is marked as one', async () => {
	const summary = await loadWeek([
		buildEvent({ type: 'therapy_cycle_start', occurredAt: getTimeDaysAgo(4) }),
		buildEvent({ type: 'fall' }),
	]);

	expect(summary.cycleStartDays).toEqual(['2027-01-07']);
});

test('a day with only a note counts as recorded, whatever its text', async () => {
	const summary = await loadWeek([buildNote({ text: '"}],[{ \\ 😀' })]);

	expect(summary.recordedDayCount).toBe(1);
});
