import { parseQrPayload, parseTypedCode } from '@/lib/linkCode';

const CODE = '0123456789ABCDEFGHJKMNPQRS';

test.each([
	['groups and lower case', '0123-4567-89ab-cdef-ghjk-mnpq-rs'],
	['spaces and a line break', ' 0123 4567\u00A089AB CDEF GHJK MNPQ RS\n'],
	['typographic dashes', '0123–4567—89AB‑CDEFGHJKMNPQRS'],
	['O for 0 and l for 1', 'Ol23456789ABCDEFGHJKMNPQRS'],
	['I for 1', '0I23456789ABCDEFGHJKMNPQRS'],
	['full-width digits', '０１23456789ABCDEFGHJKMNPQRS'],
	['the QR prefix', `LINDEN1:${CODE}`],
])('parseTypedCode accepts %s', (description, text) => {
	expect(parseTypedCode(text)).toBe(CODE);
});

test.each(['', CODE.slice(1), `${CODE}T`, CODE.replace('S', 'U'), CODE.replace('S', '/')])(
	'parseTypedCode returns null for %j',
	(text) => {
		expect(parseTypedCode(text)).toBeNull();
	},
);

test('parseQrPayload returns the code after the prefix', () => {
	expect(parseQrPayload(`LINDEN1:${CODE}`)).toBe(CODE);
});

test.each([CODE, `LINDEN2:${CODE}`, `https://example.org/LINDEN1:${CODE}`, 'LINDEN1:'])(
	'parseQrPayload returns null for %j',
	(payload) => {
		expect(parseQrPayload(payload)).toBeNull();
	},
);
