import fc from 'fast-check';

import { formatDecimalInput, getDecimalError, parseDecimal } from '../decimal';

test.each([
	['0', 0],
	['38.4', 38.4],
	['38,4', 38.4],
	[' 38, 4\n', 38.4],
	['38.', 38],
	[',5', 0.5],
	['0.125', 0.125],
	['1000', 1000],
	['1 000', 1000],
	['３８．４', 38.4],
])('parseDecimal reads %j as %d', (text, expected) => {
	expect(parseDecimal(text)).toBe(expected);
});

test.each(['', ' ', '.', 'ten', '38 4', '1.2.3', '1e3', '0x10', '-5', '1,000', '1.000', '12,500'])(
	'parseDecimal returns null for %j',
	(text) => {
		expect(parseDecimal(text)).toBeNull();
	},
);

test('getDecimalError names both readings of ambiguous text', () => {
	expect(getDecimalError('1,000', '10')).toBe(
		'“1,000” can be read in two ways. Type “1000” or “1”, whichever you mean.',
	);
});

test('parseDecimal reads back every value that formatDecimalInput writes', () => {
	fc.assert(
		fc.property(fc.integer({ min: 1, max: 2_000_000 }), (thousandths) => {
			expect(parseDecimal(formatDecimalInput(thousandths / 1000))).toBe(thousandths / 1000);
		}),
		{ seed: 1, numRuns: 500 },
	);
});
