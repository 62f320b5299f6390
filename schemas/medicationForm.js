import { z } from 'zod/v3';

import { formatDecimalInput, getDecimalError, parseDecimal } from '@/lib/decimal';
import { formatInteger } from '@/lib/format';
import { MAX_DOSE, MAX_NAME_LENGTH, MAX_UNIT_LENGTH } from '@/lib/limits';

import { createTextField, createTimeField, rejectField } from './formFields';

/** Returns the form's text for a stored `dose`, which may be `undefined`. */
export function getDoseText(dose) {
	return dose === undefined ? '' : formatDecimalInput(dose);
}

const doseField = z.string().transform((text, context) => {
	if (text.trim() === '') {
		return undefined;
	}
	const dose = parseDecimal(text);
	if (dose === null) {
		return rejectField(context, getDecimalError(text, '2.5'));
	}
	if (dose === 0) {
		return rejectField(context, 'Type a dose above 0, or leave it empty.');
	}
	if (dose > MAX_DOSE) {
		return rejectField(context, `Type a dose of at most ${formatInteger(MAX_DOSE)}.`);
	}
	return dose;
});

/** `entry` is the entry being edited, if any. The form's `rxcui` is `null` for free text. */
export function createMedicationFormSchema({ now, entry }) {
	return z
		.object({
			name: createTextField({
				maxLength: MAX_NAME_LENGTH,
				requiredMessage: 'Type the name of the medicine.',
			}),
			rxcui: z.string().nullable(),
			doseText: doseField,
			unit: createTextField({ maxLength: MAX_UNIT_LENGTH }),
			takenAt: createTimeField({ now, storedTime: entry?.takenAt }),
		})
		.transform(({ name, rxcui, doseText, unit, takenAt }) => ({
			name,
			rxcui: rxcui ?? undefined,
			dose: doseText,
			unit,
			takenAt,
		}));
}
