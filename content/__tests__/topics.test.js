import symptoms from '@/content/symptoms.json';
import { TOPICS } from '@/content/topics';

const EMERGENCY_HEADING = 'Call the emergency number if';
const CALL_HEADING = 'Call your team now if';
const REQUIRED_HEADINGS = [CALL_HEADING, 'What helps', 'What to avoid'];
const HEADINGS = [
	EMERGENCY_HEADING,
	CALL_HEADING,
	'Tell your team if',
	'What helps',
	'What to avoid',
];

function parseBody(body) {
	const [introduction, ...sectionTexts] = body.trim().split('\n\n## ');
	const sections = sectionTexts.map((sectionText) => {
		const [heading, ...lines] = sectionText.split(/\n+/);
		return { heading, lines };
	});
	return { introduction, sections };
}

function getHeadings(topic) {
	return parseBody(topic.body).sections.map((section) => section.heading);
}

function getSectionText(topic, heading) {
	const { sections } = parseBody(topic.body);
	return sections.find((section) => section.heading === heading).lines.join('\n');
}

function getTopicForSymptom(code) {
	return TOPICS.find((topic) => topic.symptomCodes.includes(code));
}

function findTopicIds(predicate) {
	return TOPICS.filter(predicate).map((topic) => topic.id);
}

describe('TOPICS', () => {
	test('starts with fever', () => {
		expect(TOPICS[0].id).toBe('fever');
	});

	test.each(['id', 'title'])('has a unique %s for each of the 36 topics', (field) => {
		const values = TOPICS.map((topic) => topic[field]);

		expect(values).toEqual([...new Set(values)]);
		expect(values).toHaveLength(36);
	});

	test('has kebab-case ids', () => {
		expect(findTopicIds(({ id }) => !/^[a-z]+(-[a-z]+)*$/.test(id))).toEqual([]);
	});

	test('has summaries of 1 to 36 characters', () => {
		expect(findTopicIds(({ summary }) => summary.length === 0 || summary.length > 36)).toEqual([]);
	});

	test('covers every symptom except "other" exactly once', () => {
		const coveredCodes = TOPICS.flatMap((topic) => topic.symptomCodes);
		const expectedCodes = symptoms.map(({ code }) => code).filter((code) => code !== 'other');

		expect(coveredCodes.sort()).toEqual(expectedCodes.sort());
	});

	test('contains no links', () => {
		expect(findTopicIds((topic) => /https?:|www\.|\]\(/.test(JSON.stringify(topic)))).toEqual([]);
	});

	test('uses typographic apostrophes', () => {
		expect(findTopicIds((topic) => JSON.stringify(topic).includes("'"))).toEqual([]);
	});
});

describe('topic body', () => {
	test('starts with one introduction paragraph', () => {
		expect(findTopicIds(({ body }) => !/^[A-Z].+\.$/.test(parseBody(body).introduction))).toEqual(
			[],
		);
	});

	test('has only known sections, in display order', () => {
		const actualHeadings = TOPICS.map(getHeadings);
		const expectedHeadings = actualHeadings.map((headings) =>
			HEADINGS.filter((heading) => headings.includes(heading)),
		);

		expect(actualHeadings).toEqual(expectedHeadings);
	});

	test.each(REQUIRED_HEADINGS)('has the section "%s"', (heading) => {
		expect(findTopicIds((topic) => !getHeadings(topic).includes(heading))).toEqual([]);
	});

	test('has only a bullet list in each section', () => {
		const isBulletList = ({ lines }) =>
			lines.length > 0 && lines.every((line) => /^- \S/.test(line));

		expect(findTopicIds(({ body }) => !parseBody(body).sections.every(isBulletList))).toEqual([]);
	});

	test('gives no dose', () => {
		const dosePattern = /\d\s*(mg|mcg|g|ml|units?|tablets?|capsules?)\b/i;

		expect(findTopicIds(({ body }) => dosePattern.test(body))).toEqual([]);
	});
});

describe('when to call', () => {
	test('includes both temperature limits in °C and °F in every topic', () => {
		const limits = '37.5\u00A0°C (99.5\u00A0°F) or more, or below 36.0\u00A0°C (96.8\u00A0°F)';

		expect(findTopicIds((topic) => !getSectionText(topic, CALL_HEADING).includes(limits))).toEqual(
			[],
		);
	});

	test('has an emergency section for every symptom with an emergencyAtGrade', () => {
		const uncoveredCodes = symptoms
			.filter(({ code, emergencyAtGrade }) => code !== 'other' && emergencyAtGrade !== null)
			.map(({ code }) => code)
			.filter((code) => !getHeadings(getTopicForSymptom(code)).includes(EMERGENCY_HEADING));

		expect(uncoveredCodes).toEqual([]);
	});

	test.each([
		['chills', 'chills'],
		['diarrhoea', '4 or more extra stools'],
		['vomiting', '6 or more times'],
		['constipation', '3 or more days'],
		['confusion', 'confused at all'],
		['back_pain', 'the pain is new'],
		['depression', 'self-harm'],
	])('the topic for %s says to call the team now for "%s"', (code, phrase) => {
		expect(getSectionText(getTopicForSymptom(code), CALL_HEADING)).toContain(phrase);
	});

	test.each([
		['fever', 'above 40.0\u00A0°C (104.0\u00A0°F)'],
		['chest_pain', 'any new or unexplained chest pain'],
		['dyspnoea', 'breathless at rest'],
		['epistaxis', '10 minutes'],
		['bruising', 'bruises in many places'],
		['vomiting', 'coffee grounds'],
	])('the topic for %s says to call the emergency number for "%s"', (code, phrase) => {
		expect(getSectionText(getTopicForSymptom(code), EMERGENCY_HEADING)).toContain(phrase);
	});
});
