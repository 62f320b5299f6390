import { z } from 'zod/v3';

import { EVENT_TYPES } from '@/lib/entries';
import {
	MAX_DOSE,
	MAX_GRADE,
	MAX_NAME_LENGTH,
	MAX_SCORE,
	MAX_TEMPERATURE_C,
	MAX_TEXT_LENGTH,
	MAX_UNIT_LENGTH,
	MIN_TEMPERATURE_C,
} from '@/lib/limits';
import { getSymptom } from '@/lib/symptoms';

/** The last instant that a Firestore timestamp can hold. */
const MAX_TIME = Date.UTC(9999, 11, 31);

export const timeSchema = z.number().int().min(0).max(MAX_TIME);

/** An `id` is also a Firestore document ID, so it holds no slash, dot or underscore. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);

const textSchema = z.string().min(1).max(MAX_TEXT_LENGTH);

/** What each `entryType` records. An absent value is `undefined`, never `null`, 0 or ''. */
export const ENTRY_FIELD_SCHEMAS = {
	wellbeing: z.object({
		score: z.number().int().min(0).max(MAX_SCORE),
		text: textSchema.optional(),
		recordedAt: timeSchema,
	}),
	complaint: z.object({
		symptomCode: z.string().refine(getSymptom, 'Unknown symptomCode'),
		grade: z.number().int().min(0).max(MAX_GRADE),
		temperatureC: z.number().min(MIN_TEMPERATURE_C).max(MAX_TEMPERATURE_C).optional(),
		text: textSchema.optional(),
		recordedAt: timeSchema,
		warned: z.boolean(),
	}),
	medication: z.object({
		name: z.string().min(1).max(MAX_NAME_LENGTH),
		rxcui: z
			.string()
			.regex(/^\d{1,10}$/)
			.optional(),
		dose: z.number().positive().max(MAX_DOSE).optional(),
		unit: z.string().min(1).max(MAX_UNIT_LENGTH).optional(),
		takenAt: timeSchema,
	}),
	event: z.object({
		type: z.enum(EVENT_TYPES),
		text: textSchema.optional(),
		occurredAt: timeSchema,
	}),
	note: z.object({
		text: textSchema,
		recordedAt: timeSchema,
	}),
};

/** A stored entry of any type. */
export const entrySchema = z.discriminatedUnion(
	'entryType',
	Object.entries(ENTRY_FIELD_SCHEMAS).map(([entryType, fieldSchema]) =>
		fieldSchema.extend({
			id: idSchema,
			entryType: z.literal(entryType),
			updatedAt: timeSchema,
			syncState: z.enum(['local', 'pending', 'synced']),
		}),
	),
);
