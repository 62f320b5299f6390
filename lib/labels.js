export const ENTRY_TYPE_LABELS = {
	wellbeing: 'Well-being',
	complaint: 'Complaint',
	medication: 'Medicine',
	event: 'Event',
	note: 'Note',
};

export const EVENT_TYPE_LABELS = {
	hospital_visit: 'Hospital visit',
	therapy_cycle_start: 'Therapy cycle start',
	fall: 'Fall',
	emergency_visit: 'Emergency visit',
	other: 'Other event',
};

/** Indexed by grade. */
export const GRADE_LABELS = ['None', 'Mild', 'Moderate', 'Severe', 'Very severe'];

/** Indexed by well-being score. */
export const SCORE_LABELS = [
	'Very bad',
	'Very bad',
	'Bad',
	'Bad',
	'Rather bad',
	'So-so',
	'Fairly good',
	'Good',
	'Good',
	'Very good',
	'Very good',
];

/** "2 · Moderate" */
export function formatGrade(grade) {
	return `${grade} · ${GRADE_LABELS[grade]}`;
}
