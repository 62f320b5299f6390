import { z } from 'zod/v3';

import { MAX_TEXT_LENGTH } from '@/lib/limits';

import { createTextField, createTimeField } from './formFields';

/** `entry` is the entry being edited, if any. */
export function createNoteFormSchema({ now, entry }) {
	return z.object({
		text: createTextField({
			maxLength: MAX_TEXT_LENGTH,
			requiredMessage: 'Write your note first.',
		}),
		recordedAt: createTimeField({ now, storedTime: entry?.recordedAt }),
	});
}
