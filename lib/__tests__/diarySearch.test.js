import { getExcerpt } from '@/lib/diarySearch';

const TEXT = 'one two three four five six seven eight nine\nMálaga eleven';

test('getExcerpt starts three words before a late match', () => {
	expect(getExcerpt(TEXT, 'malaga')).toBe('…seven eight nine Málaga eleven');
});

test.each(['two', 'nausea'])('getExcerpt keeps the start of the text for %j', (query) => {
	expect(getExcerpt(TEXT, query)).toBe(
		'one two three four five six seven eight nine Málaga eleven',
	);
});
