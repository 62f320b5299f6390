import { formatTemperatureValue, parseTemperature } from '../temperature';

test.each([
	['38,4', 'C', 38.4],
	['34', 'C', 34],
	['43', 'C', 43],
	['38.4 °c', 'C', 38.4],
	['38.4°', 'C', 38.4],
	['100.4F', 'C', 38],
	['100.4', 'F', 38],
	['100.3', 'F', 37.94],
	['93.2', 'F', 34],
	['109.4', 'F', 43],
])('parseTemperature reads %j in °%s as %d °C', (text, unit, temperatureC) => {
	expect(parseTemperature(text, unit)).toEqual({ temperatureC });
});

test('parseTemperature reads blank text as no temperature', () => {
	expect(parseTemperature('  ', 'C')).toEqual({});
});

test.each(['33.9', '43.1'])('parseTemperature names the range for %s °C', (text) => {
	expect(parseTemperature(text, 'C').error).toBe(
		'Enter a temperature between 34.0 and 43.0\u00A0°C. Measure again, and call your team if you feel unwell.',
	);
});

test('parseTemperature names the other unit when the value would fit it', () => {
	expect(parseTemperature('101', 'C').error).toContain('101 looks like °F');
});

test('parseTemperature keeps the reading in the other unit, for the warning rule', () => {
	expect(parseTemperature('39', 'F').temperatureC).toBe(39);
});

test.each([
	[38, 'C', '38.0'],
	[37.95, 'C', '37.95'],
	[37.94, 'F', '100.3'],
])('formatTemperatureValue writes %d in °%s as %s', (temperatureC, unit, expected) => {
	expect(formatTemperatureValue(temperatureC, unit)).toBe(expected);
});
