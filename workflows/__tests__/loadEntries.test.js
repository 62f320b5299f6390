import { buildComplaint, createDiary, getTimeDaysAgo } from '@/test/support/diary';

import { loadRecentComplaints } from '../loadEntries';

async function loadFromComplaints(complaints) {
	const entries = complaints.map(([symptomCode, grade, dayCount]) =>
		buildComplaint({ symptomCode, grade, recordedAt: getTimeDaysAgo(dayCount) }),
	);
	return loadRecentComplaints(await createDiary({ entries }));
}

test('a symptom that has since returned to 0 is recent, with its latest grade', async () => {
	const complaints = await loadFromComplaints([
		['nausea', 2, 13],
		['nausea', 0, 1],
	]);

	expect(complaints).toMatchObject([{ symptomCode: 'nausea', grade: 0 }]);
});

test('a symptom that was only recorded at 0 is not recent', async () => {
	expect(await loadFromComplaints([['nausea', 0, 1]])).toEqual([]);
});

test('a symptom from before the last 14 days is not recent', async () => {
	expect(await loadFromComplaints([['nausea', 2, 14]])).toEqual([]);
});
