import { format } from 'date-fns/format';

import { getEntryTime } from '@/lib/entries';
import { GRADE_LABELS } from '@/lib/labels';
import { getSymptom, OTHER_SYMPTOM_CODE } from '@/lib/symptoms';
import { getWarningLevel } from '@/lib/warning';

export const WARNING_MARK = '▲';

/** Returns "*" if CTCAE defines no such `grade` for the symptom's term, or else ''. */
export function getRangeMark(symptomCode, grade) {
	return grade > getSymptom(symptomCode).ctcaeMaxGrade ? '*' : '';
}

/** "Grade 3, severe", "Grade 4*, very severe". A warning is never called mild or moderate. */
export function formatComplaintGrade(complaint) {
	const { symptomCode, grade } = complaint;
	const gradeText = `Grade ${grade}${getRangeMark(symptomCode, grade)}`;
	const isUnderstated = grade < 3 && getWarningLevel(complaint) !== 'none';
	return isUnderstated ? gradeText : `${gradeText}, ${GRADE_LABELS[grade].toLowerCase()}`;
}

/** "Sat 9 Jan, 16:45" */
export function formatEntryTime(entry) {
	return format(getEntryTime(entry), 'EEE d MMM, HH:mm');
}

/** The `text` of such an entry is its name, and is printed even without notes. */
export function isOtherComplaint({ symptomCode }) {
	return symptomCode === OTHER_SYMPTOM_CODE;
}

/** Returns `text` on one line, cut with an ellipsis after `maxLength` code points. */
export function shortenText(text, maxLength) {
	const characters = [...text.replace(/\s+/g, ' ')];
	return characters.slice(0, maxLength).join('') + (characters.length > maxLength ? '…' : '');
}
