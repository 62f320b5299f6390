import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { z } from 'zod/v3';

import { formatInteger } from '@/lib/format';
import { MAX_BACKDATE_DAYS } from '@/lib/limits';

// The fields of form schemas. Their messages are shown to the patient.

/** Reports `message` for the value that a transform is reading, or for `path` inside it. */
export function rejectField(context, message, path = []) {
	context.addIssue({ code: 'custom', message, path });
	return z.NEVER;
}

/** Trims and unifies line ends. Empty text becomes `undefined`, or `requiredMessage` if given. */
export function createTextField({ maxLength, requiredMessage }) {
	return z.string().transform((input, context) => {
		const text = input.replace(/\r\n?/g, '\n').trim();
		if (text === '') {
			return requiredMessage ? rejectField(context, requiredMessage) : undefined;
		}
		if (text.length > maxLength) {
			return rejectField(
				context,
				`This has ${formatInteger(text.length)} characters. Shorten it to ${formatInteger(maxLength)} or fewer.`,
			);
		}
		return text;
	});
}

/** A choice that starts as `null`, so that nothing is preselected. */
export function createChoiceField(requiredMessage) {
	return z.any().refine((value) => value !== null, requiredMessage);
}

/**
 * Epoch milliseconds. `null` is a time that the patient has not set, and reads as `now`, however
 * long the form was open. An edited entry's unchanged `storedTime` passes at any age.
 */
export function createTimeField({ now, storedTime }) {
	return z
		.number()
		.nullable()
		.transform((time, context) => {
			if (time === null || time === storedTime) {
				return time ?? now.getTime();
			}
			if (time > now) {
				return rejectField(context, 'This time is in the future. Choose now or an earlier time.');
			}
			if (differenceInCalendarDays(now, time) > MAX_BACKDATE_DAYS) {
				return rejectField(context, `Choose a date within the last ${MAX_BACKDATE_DAYS} days.`);
			}
			return time;
		});
}
