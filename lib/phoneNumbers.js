const FALLBACK_EMERGENCY_NUMBER = '112';

/** The number that reaches an ambulance, by ISO 3166 region, where it is not 112. */
const REGIONS_BY_EMERGENCY_NUMBER = {
	'000': ['AU'],
	101: ['IL'],
	111: ['NZ'],
	113: ['NO'],
	119: ['JP', 'KR', 'TW'],
	120: ['CN'],
	131: ['CL'],
	144: ['AT', 'CH'],
	192: ['BR'],
	911: ['US', 'CA', 'MX', 'PR', 'PH'],
	995: ['SG'],
	998: ['AE'],
	999: ['GB', 'GG', 'IM', 'JE', 'IE', 'HK', 'MY', 'KE', 'QA'],
	1669: ['TH'],
};

export function getDefaultEmergencyNumber(regionCode) {
	const match = Object.entries(REGIONS_BY_EMERGENCY_NUMBER).find(([, regionCodes]) =>
		regionCodes.includes(regionCode),
	);
	return match?.[0] ?? FALLBACK_EMERGENCY_NUMBER;
}

/** The "(0)" of "+44 (0)20 …", which is not dialled after a country code. */
const TRUNK_PREFIX_PATTERN = /((?:\+\s*|^\(?00)\d+[\s).-]*)\(0\)/;

/** The slash of "020 7946 0000/0001". One after fewer than 9 digits follows an area code. */
const ALTERNATIVE_NUMBER_PATTERN = /^((?:\D*\d){9,}\s*)\//;

const FORMATTING_PATTERN = /[\s()./\-\u2010-\u2015\u200E\u200F\u202A-\u202E]/g;

/** Returns `phone` without formatting. A comma remains before an alternative number. */
function removeFormatting(phone) {
	return phone
		.replace(TRUNK_PREFIX_PATTERN, '$1')
		.replace(ALTERNATIVE_NUMBER_PATTERN, '$1,')
		.replace(FORMATTING_PATTERN, '');
}

export function isDiallable(phone) {
	return /^\+?\d{2,17}$/.test(removeFormatting(phone));
}

/** Returns a `tel:` URL of the leading number in `phone`; an extension or alternative is left out. */
export function getDialUrl(phone) {
	return `tel:${removeFormatting(phone).match(/\+?\d+/)?.[0] ?? ''}`;
}
