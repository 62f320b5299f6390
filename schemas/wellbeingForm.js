import { z } from 'zod/v3';

import { MAX_TEXT_LENGTH } from '@/lib/limits';

import { createChoiceField, createTextField, createTimeField } from './formFields';

/** `entry` is the entry being edited, if any. */
export function createWellbeingFormSchema({ now, entry }) {
	return z.object({
		score: createChoiceField('Choose a number from 0 to 10.'),
		recordedAt: createTimeField({ now, storedTime: entry?.recordedAt }),
		text: createTextField({ maxLength: MAX_TEXT_LENGTH }),
	});
}
