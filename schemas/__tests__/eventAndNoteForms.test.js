import { createEventFormSchema } from '@/schemas/eventForm';
import { createNoteFormSchema } from '@/schemas/noteForm';

const now = new Date('2027-01-11T19:04:00Z');
const TIME = now.getTime();

function getMessages(schema, values) {
	return schema.safeParse(values).error.issues.map(({ message }) => message);
}

test('an event needs no text', () => {
	const values = { type: 'fall', occurredAt: TIME, text: ' ' };

	expect(createEventFormSchema({ now }).parse(values)).toEqual({ type: 'fall', occurredAt: TIME });
});

test('an event in the future is refused', () => {
	const values = { type: 'hospital_visit', occurredAt: TIME + 60_000, text: '' };

	expect(getMessages(createEventFormSchema({ now }), values)).toEqual([
		'This time is in the future. Choose now or an earlier time.',
	]);
});

test('a note of only white space is refused', () => {
	expect(getMessages(createNoteFormSchema({ now }), { text: ' \n', recordedAt: TIME })).toEqual([
		'Write your note first.',
	]);
});

test('edge case Emoji: a note of 1,001 emoji is refused by its UTF-16 length', () => {
	const values = { text: '😀'.repeat(1001), recordedAt: TIME };

	expect(getMessages(createNoteFormSchema({ now }), values)).toEqual([
		'This has 2,002 characters. Shorten it to 2,000 or fewer.',
	]);
});
