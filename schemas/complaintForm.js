import { z } from 'zod/v3';

import { MAX_TEXT_LENGTH } from '@/lib/limits';
import { OTHER_SYMPTOM_CODE } from '@/lib/symptoms';
import { formatTemperatureValue, parseTemperature } from '@/lib/temperature';

import { createChoiceField, createTextField, createTimeField, rejectField } from './formFields';

/** Returns the form's text for a stored `temperatureC`, which may be `undefined`. */
export function getTemperatureText(temperatureC, temperatureUnit) {
	return temperatureC === undefined ? '' : formatTemperatureValue(temperatureC, temperatureUnit);
}

function createTemperatureField({ temperatureUnit, storedTemperatureC }) {
	return z.string().transform((text, context) => {
		// Unchanged text keeps the stored value, which a round trip through °F could shift.
		if (text === getTemperatureText(storedTemperatureC, temperatureUnit)) {
			return storedTemperatureC;
		}
		const { temperatureC, error } = parseTemperature(text, temperatureUnit);
		return error ? rejectField(context, error) : temperatureC;
	});
}

/** Reads `{ symptomCode, grade, temperatureText, text }`, for the form and for a check-in row. */
export function createComplaintValuesSchema({ symptomCode, temperatureUnit, storedTemperatureC }) {
	return z
		.object({
			grade: createChoiceField('Choose the grade that fits best.'),
			temperatureText: createTemperatureField({ temperatureUnit, storedTemperatureC }),
			text: createTextField({
				maxLength: MAX_TEXT_LENGTH,
				requiredMessage: symptomCode === OTHER_SYMPTOM_CODE && 'Say what the complaint is.',
			}),
		})
		.transform(({ grade, temperatureText, text }) => ({
			symptomCode,
			grade,
			temperatureC: temperatureText,
			text,
		}));
}

/** `entry` is the entry being edited, if any. */
export function createComplaintFormSchema({ now, entry, symptomCode, temperatureUnit }) {
	return createComplaintValuesSchema({
		symptomCode,
		temperatureUnit,
		storedTemperatureC: entry?.temperatureC,
	}).and(z.object({ recordedAt: createTimeField({ now, storedTime: entry?.recordedAt }) }));
}
