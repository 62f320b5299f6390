import { getLocales } from 'expo-localization';

export function readLocale() {
	const [{ regionCode, temperatureUnit }] = getLocales();
	return { regionCode, temperatureUnit: temperatureUnit === 'fahrenheit' ? 'F' : 'C' };
}
