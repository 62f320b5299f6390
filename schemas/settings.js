import { z } from 'zod/v3';

import { MAX_NAME_LENGTH, MAX_PHONE_LENGTH, MAX_TEXT_LENGTH } from '@/lib/limits';
import { TEMPERATURE_UNITS } from '@/lib/temperature';

import { idSchema, timeSchema } from './entry';

const phoneSchema = z.string().min(1).max(MAX_PHONE_LENGTH);

export const contactSchema = z.object({
	label: z.string().min(1).max(MAX_NAME_LENGTH),
	phone: phoneSchema,
	note: z.string().max(MAX_TEXT_LENGTH).optional(),
	address: z.string().max(MAX_TEXT_LENGTH).optional(),
});

export const profileSchema = z.object({
	id: idSchema,
	displayName: z.string().max(MAX_NAME_LENGTH).optional(),
	reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
	reminderOn: z.boolean(),
	emergencyContacts: z.array(contactSchema),
	emergencyNumber: phoneSchema,
	temperatureUnit: z.enum(TEMPERATURE_UNITS),
	appearance: z.enum(['system', 'light', 'dark']),
	createdAt: timeSchema,
});

export const centreLinkSchema = z.object({
	centreId: z.string(),
	centreName: z.string(),
	studyId: z.string().optional(),
	patientRef: z.string(),
	linkedAt: timeSchema,
	status: z.enum(['linked', 'unlinked']),
	contacts: z.array(contactSchema),
});

/** Every row of the `settings` table, with the value of a row that was never written. */
export const settingsSchema = z.object({
	profile: profileSchema.nullable().default(null),
	isOnboarded: z.boolean().default(false),
	/** The patient asked for the reminder, but the system refused notifications. */
	isReminderBlocked: z.boolean().default(false),
	dismissedAdviceKeys: z.array(z.string()).default([]),
	/** Complaints whose Warning still awaits "Understood". */
	unacknowledgedEntryIds: z.array(idSchema).default([]),
	/** `null` unless a centre is linked. */
	centreLink: centreLinkSchema.nullable().default(null),
	lastExportAt: timeSchema.nullable().default(null),
	isExportSuggestionDismissed: z.boolean().default(false),
});
