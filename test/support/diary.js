import { listEntries } from '@/db/entries';
import { createTestServices, TEST_NOW } from '@/test/fakes/services';
import { saveEntries } from '@/workflows/saveEntries';
import { loadSettings, updateSettings } from '@/workflows/settings';
import { acknowledgeWarning } from '@/workflows/warnings';

const NOW = TEST_NOW.getTime();

export const TEAM_CONTACT = { label: 'Chemo hotline', phone: '020 7946 0999' };

export const CENTRE_LINK = {
	centreId: 'riverside',
	centreName: 'Riverside Cancer Centre',
	studyId: 'RCC-2027-04',
	patientRef: 'patient-1',
	linkedAt: NOW,
	status: 'linked',
	contacts: [{ label: '24-hour helpline', phone: '020 7946 0100' }],
};

export function getTimeHoursAgo(hourCount) {
	return NOW - hourCount * 3_600_000;
}

export function getTimeDaysAgo(dayCount) {
	return getTimeHoursAgo(dayCount * 24);
}

export function buildWellbeing(fields) {
	return { entryType: 'wellbeing', score: 7, recordedAt: NOW, ...fields };
}

export function buildComplaint(fields) {
	return { entryType: 'complaint', symptomCode: 'nausea', grade: 1, recordedAt: NOW, ...fields };
}

export function buildMedication(fields) {
	return { entryType: 'medication', name: 'ondansetron', takenAt: NOW, ...fields };
}

export function buildEvent(fields) {
	return { entryType: 'event', type: 'hospital_visit', occurredAt: NOW, ...fields };
}

export function buildNote(fields) {
	return { entryType: 'note', text: 'Ask about the tingling', recordedAt: NOW, ...fields };
}

/**
 * Returns the services of a patient who has finished onboarding and saved the drafts `entries`.
 * `settings` is passed to `updateSettings`; `services` replaces individual fakes.
 */
export async function createDiary({ entries = [], settings = {}, services: overrides } = {}) {
	const services = createTestServices(overrides);
	await loadSettings(services);
	await updateSettings(services, { isOnboarded: true, ...settings });
	await saveEntries(services, entries);
	await acknowledgeWarning(services);
	return services;
}

/** Returns every stored entry, newest first. */
export function readAllEntries({ database }) {
	return database.read((connection) => listEntries(connection, { startTime: 0 }));
}
