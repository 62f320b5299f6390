import { buildMedication, createDiary } from '@/test/support/diary';
import { loadCheckIn } from '@/workflows/loadCheckIn';
import { loadDiaryDay, loadMonthSummaries, searchDiary } from '@/workflows/loadDiary';
import { loadEntry } from '@/workflows/loadEntries';
import { loadToday } from '@/workflows/loadToday';
import { findDuplicateMedication, loadOwnMedications } from '@/workflows/medications';

/** It stops at the first row, although its plan reads as a scan. */
const EXISTENCE_SQL = 'SELECT 1 FROM entries LIMIT 1';

const BOUNDED_STEP = /^SEARCH entries USING .*\(.*(time>\?|\b(row)?id=\?).*\)$/;

/** Returns the steps of EXPLAIN QUERY PLAN for every statement that `workflow` runs. */
async function listPlanSteps(workflow, parameters) {
	const services = await createDiary();
	const statements = [];
	services.databaseStore.shouldFail = (sql) => void statements.push(sql);
	await workflow(services, parameters);
	services.databaseStore.shouldFail = () => false;

	const plans = await Promise.all(
		statements
			.filter((sql) => sql !== EXISTENCE_SQL)
			.map((sql) =>
				services.database.read((connection) => connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`)),
			),
	);
	return plans.flat().map(({ detail }) => detail);
}

test.each(
	[
		['loadToday', loadToday],
		['loadCheckIn', loadCheckIn],
		['loadEntry', loadEntry, 'entry-1'],
		['loadMonthSummaries', loadMonthSummaries, '2027-01'],
		['loadDiaryDay', loadDiaryDay, '2027-01-11'],
		['loadOwnMedications', loadOwnMedications],
		['findDuplicateMedication', findDuplicateMedication, { draft: buildMedication() }],
	].map(([name, workflow, parameters]) => ({ name, workflow, parameters })),
)(
	'edge case Years of data: $name reads entries only through a bounded index search',
	async ({ workflow, parameters }) => {
		const steps = await listPlanSteps(workflow, parameters);
		const entrySteps = steps.filter((step) => /^(SCAN|SEARCH) entries\b/.test(step));

		expect(entrySteps).not.toEqual([]);
		expect(entrySteps.filter((step) => !BOUNDED_STEP.test(step))).toEqual([]);
	},
);

test.each(['zebra', 'nausea', 'visit tea'])(
	'edge case Years of data: searchDiary for %j walks the time index and sorts nothing',
	async (query) => {
		const steps = await listPlanSteps(searchDiary, { query, limit: 50 });

		expect(steps.filter((step) => /entries|ORDER BY/.test(step))).toEqual([
			'SCAN entries USING INDEX entries_by_time',
		]);
	},
);
