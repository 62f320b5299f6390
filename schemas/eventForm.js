import { z } from 'zod/v3';

import { MAX_TEXT_LENGTH } from '@/lib/limits';

import { createChoiceField, createTextField, createTimeField } from './formFields';

/** `entry` is the entry being edited, if any. */
export function createEventFormSchema({ now, entry }) {
	return z.object({
		type: createChoiceField('Choose what happened.'),
		occurredAt: createTimeField({ now, storedTime: entry?.occurredAt }),
		text: createTextField({ maxLength: MAX_TEXT_LENGTH }),
	});
}
