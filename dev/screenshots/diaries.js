import { PREVIEW_NOW } from '@/dev/preview';

// Arguments for `seedDiary` that several scenario files share.

export const NOW = PREVIEW_NOW.getTime();

export const EMPTY_DIARY = {};

export const TREATMENT_DIARY = { sample: 'treatment' };

export const CENTRE_LINK = {
	centreId: 'riverside',
	centreName: 'Riverside Cancer Centre',
	studyId: 'RCC-2027-04',
	patientRef: 'sample',
	linkedAt: NOW,
	status: 'linked',
	contacts: [
		{ label: '24-hour helpline', phone: '020 7946 0100' },
		{
			label: 'Day unit',
			phone: '020 7946 0142',
			note: 'Mon–Fri',
			address: '1 Riverside Way, London',
		},
	],
};

export const LINKED_DIARY = { sample: 'treatment', settings: { centreLink: CENTRE_LINK } };

export function buildComplaint(symptomCode, grade, fields) {
	return { entryType: 'complaint', symptomCode, grade, recordedAt: NOW, ...fields };
}
