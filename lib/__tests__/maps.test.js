import { getMapUrl } from '../maps';

test.each([
	['ios', 'maps://?q=Ward%20A%26B%20%232%2C%20Leeds'],
	['android', 'geo:0,0?q=Ward%20A%26B%20%232%2C%20Leeds'],
])('getMapUrl keeps a two-line address as text on %s', (platform, expected) => {
	expect(getMapUrl('Ward A&B #2\nLeeds', platform)).toBe(expected);
});
