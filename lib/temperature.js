import { getDecimalError, parseDecimal } from './decimal';
import { MAX_TEMPERATURE_C, MIN_TEMPERATURE_C } from './limits';

export const TEMPERATURE_UNITS = ['C', 'F'];

const UNIT_SUFFIX_PATTERN = /[°º]?\s*([cf])?$/i;

function roundTo(value, decimalCount) {
	const factor = 10 ** decimalCount;
	return Math.round(value * factor) / factor;
}

function convertToCelsius(value, unit) {
	return roundTo(unit === 'F' ? ((value - 32) * 5) / 9 : value, 2);
}

function isInRange(temperatureC) {
	return temperatureC >= MIN_TEMPERATURE_C && temperatureC <= MAX_TEMPERATURE_C;
}

/** Returns the number alone. Celsius keeps a second decimal, so that 37.95 never reads as 38.0. */
export function formatTemperatureValue(temperatureC, unit) {
	if (unit === 'F') {
		return ((temperatureC * 9) / 5 + 32).toFixed(1);
	}
	return temperatureC.toFixed(2).replace(/0$/, '');
}

export function formatTemperature(temperatureC, unit) {
	return `${formatTemperatureValue(temperatureC, unit)}\u00A0°${unit}`;
}

function getRangeError(unit, hint) {
	const minimum = formatTemperatureValue(MIN_TEMPERATURE_C, unit);
	const maximum = formatTemperature(MAX_TEMPERATURE_C, unit);
	return `Enter a temperature between ${minimum} and ${maximum}. ${hint}Measure again, and call your team if you feel unwell.`;
}

/**
 * Reads a typed temperature in `preferredUnit`, or in the unit that `text` ends with. Returns
 * `{ temperatureC, error }`; both are undefined for empty text. Beside a range `error`,
 * `temperatureC` is the most plausible reading, so that the warning rule can still run on it.
 */
export function parseTemperature(text, preferredUnit) {
	const trimmedText = text.trim();
	if (trimmedText === '') {
		return {};
	}
	const unit = trimmedText.match(UNIT_SUFFIX_PATTERN)[1]?.toUpperCase() ?? preferredUnit;
	const numberText = trimmedText.replace(UNIT_SUFFIX_PATTERN, '');
	const value = parseDecimal(numberText);
	if (value === null) {
		return { error: getDecimalError(numberText, formatTemperatureValue(37.2, unit)) };
	}

	const temperatureC = convertToCelsius(value, unit);
	if (isInRange(temperatureC)) {
		return { temperatureC };
	}
	const otherUnit = unit === 'C' ? 'F' : 'C';
	const otherTemperatureC = convertToCelsius(value, otherUnit);
	if (isInRange(otherTemperatureC)) {
		const hint = `${value} looks like °${otherUnit}: you can change the unit in Settings. `;
		return { temperatureC: otherTemperatureC, error: getRangeError(unit, hint) };
	}
	return { temperatureC, error: getRangeError(unit, '') };
}
