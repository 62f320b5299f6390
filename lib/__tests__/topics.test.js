import { listTopicsForComplaints, searchTopics, splitTopicBody } from '../topics';

test('searchTopics finds a topic through a synonym of its symptom', () => {
	expect(searchTopics('pins and needles')[0].id).toBe('numbness-and-tingling');
});

test('listTopicsForComplaints lists a shared topic once and none for Other complaint', () => {
	const complaints = ['fever', 'other', 'chills'].map((symptomCode) => ({ symptomCode }));

	expect(listTopicsForComplaints(complaints).map(({ id }) => id)).toEqual(['fever']);
});

test('splitTopicBody separates the introduction from the sections', () => {
	expect(splitTopicBody('Intro.\n\n## What helps\n\n- Rest\n- Drink\n')).toEqual({
		introduction: 'Intro.',
		sections: [{ heading: 'What helps', markdown: '- Rest\n- Drink' }],
	});
});
