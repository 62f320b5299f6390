import { TOPICS } from '@/content/topics';

import { createPhraseSearch } from './phraseSearch';
import { getSymptom } from './symptoms';

export { TOPICS };

/** Returns `undefined` for an unknown `id`. */
export function getTopic(id) {
	return TOPICS.find((topic) => topic.id === id);
}

/** Returns the distinct topics for `complaints`, in their order. "Other complaint" has none. */
export function listTopicsForComplaints(complaints) {
	const topics = complaints.map(({ symptomCode }) =>
		TOPICS.find(({ symptomCodes }) => symptomCodes.includes(symptomCode)),
	);
	return [...new Set(topics.filter(Boolean))];
}

function listTopicPhrases({ title, summary, keywords, symptomCodes }) {
	const symptoms = symptomCodes.map(getSymptom);
	return [
		title,
		summary,
		...keywords,
		...symptoms.flatMap(({ name, synonyms }) => [name, ...synonyms]),
	];
}

/** Returns the topics whose title, keywords or symptoms match `query`, best match first. */
export const searchTopics = createPhraseSearch(TOPICS, listTopicPhrases);

/** Splits a topic's markdown at its level-2 headings into `{ introduction, sections }`. */
export function splitTopicBody(body) {
	const [introduction, ...sectionTexts] = body.split(/^## /m);
	const sections = sectionTexts.map((text) => {
		const [heading, ...lines] = text.split('\n');
		return { heading, markdown: lines.join('\n').trim() };
	});
	return { introduction: introduction.trim(), sections };
}
