import { getDefaultEmergencyNumber, getDialUrl, isDiallable } from '../phoneNumbers';

test.each([
	['GB', '999'],
	['US', '911'],
	['AU', '000'],
	['DE', '112'],
	[null, '112'],
])('the default emergency number for %s is %s', (regionCode, expected) => {
	expect(getDefaultEmergencyNumber(regionCode)).toBe(expected);
});

test.each([
	['020 7946 0100', 'tel:02079460100'],
	['+44 (0)20 7946-0100', 'tel:+442079460100'],
	['(+44) (0)20 7946 0100', 'tel:+442079460100'],
	['0049 (0)30 450 50', 'tel:00493045050'],
	['030/450 50', 'tel:03045050'],
	['020 7946 0100/0101', 'tel:02079460100'],
	['(202) 555.0100', 'tel:2025550100'],
	['\u202A020\u00A07946\u20110100\u202C', 'tel:02079460100'],
	['020 7946 0100 ext. 12', 'tel:02079460100'],
])('getDialUrl turns %j into %s', (phone, expected) => {
	expect(getDialUrl(phone)).toBe(expected);
});

test.each(['ask reception', '020 7946 0100 x12', '*21*0100#', '020 7946 0100/0142'])(
	'isDiallable rejects %j',
	(phone) => {
		expect(isDiallable(phone)).toBe(false);
	},
);
