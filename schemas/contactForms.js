import { z } from 'zod/v3';

import { MAX_NAME_LENGTH, MAX_PHONE_LENGTH, MAX_TEXT_LENGTH } from '@/lib/limits';
import { isDiallable } from '@/lib/phoneNumbers';

import { createTextField } from './formFields';

const phoneField = createTextField({
	maxLength: MAX_PHONE_LENGTH,
	requiredMessage: 'Enter a phone number.',
}).pipe(
	z
		.string()
		.refine(isDiallable, 'Enter one phone number in digits, without words or an extension.'),
);

export const contactFormSchema = z.object({
	label: createTextField({
		maxLength: MAX_NAME_LENGTH,
		requiredMessage: 'Say whose number this is.',
	}),
	phone: phoneField,
	note: createTextField({ maxLength: MAX_TEXT_LENGTH }),
	address: createTextField({ maxLength: MAX_TEXT_LENGTH }),
	isFirst: z.boolean(),
});

export const emergencyNumberFormSchema = z.object({ emergencyNumber: phoneField });
