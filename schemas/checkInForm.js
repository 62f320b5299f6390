import { z } from 'zod/v3';

import { createComplaintValuesSchema } from './complaintForm';
import { createTimeField, rejectField } from './formFields';

export function createCheckInRow(symptomCode) {
	return { symptomCode, grade: null, temperatureText: '', text: '' };
}

function isUntouchedRow({ grade, temperatureText, text }) {
	return grade === null && temperatureText.trim() === '' && text.trim() === '';
}

/** An untouched row becomes `null`. Any other row must be complete, so nothing typed is dropped. */
function createRowSchema(temperatureUnit) {
	return z.any().transform((row, context) => {
		if (isUntouchedRow(row)) {
			return null;
		}
		const schema = createComplaintValuesSchema({ symptomCode: row.symptomCode, temperatureUnit });
		const { data, error } = schema.safeParse(row);
		error?.issues.forEach(context.addIssue);
		return data;
	});
}

/** Reads `{ score, rows, recordedAt }` into `{ drafts }`, one draft for each answer. */
export function createCheckInFormSchema({ now, temperatureUnit }) {
	return z
		.object({
			score: z.number().nullable(),
			rows: z.array(createRowSchema(temperatureUnit)),
			recordedAt: createTimeField({ now }),
		})
		.transform(({ score, rows, recordedAt }, context) => {
			const drafts = [
				...(score === null ? [] : [{ entryType: 'wellbeing', score, recordedAt }]),
				...rows.filter(Boolean).map((row) => ({ entryType: 'complaint', ...row, recordedAt })),
			];
			return drafts.length > 0
				? { drafts }
				: rejectField(context, 'Choose a number here, or grade a complaint below.', ['score']);
		});
}
