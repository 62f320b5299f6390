import { capitalizeText } from './format';
import { EVENT_TYPE_LABELS, SCORE_LABELS } from './labels';
import { getSymptom } from './symptoms';
import { formatTemperature } from './temperature';

/** "10 mg", "1 tablet", or '' without a dose. */
export function formatDose({ dose, unit = '' }) {
	if (dose === undefined) {
		return '';
	}
	const unitText = dose === 1 ? unit.replace(/^(tablet|drop|microgram)s$/, '$1') : unit;
	return `${dose} ${unitText}`.trim();
}

export function getEntryTitle(entry, temperatureUnit) {
	switch (entry.entryType) {
		case 'wellbeing':
			return `Well-being ${entry.score}`;
		case 'complaint': {
			const { name } = getSymptom(entry.symptomCode);
			return entry.temperatureC === undefined
				? name
				: `${name}, ${formatTemperature(entry.temperatureC, temperatureUnit)}`;
		}
		case 'medication':
			return capitalizeText(entry.name);
		case 'event':
			return EVENT_TYPE_LABELS[entry.type];
		case 'note':
			return 'Note';
	}
}

/** Returns the line under the title, or '' if `entry` has none. */
export function getEntryDetail(entry) {
	switch (entry.entryType) {
		case 'wellbeing':
			return entry.text ?? SCORE_LABELS[entry.score];
		case 'medication':
			return formatDose(entry);
		default:
			return entry.text ?? '';
	}
}
