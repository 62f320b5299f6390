import fc from 'fast-check';

import { EVENT_TYPES } from '@/lib/entries';
import { SYMPTOMS } from '@/lib/symptoms';
import { createDiary, readAllEntries } from '@/test/support/diary';
import { exportText, restoreText } from '@/test/support/ownData';
import { deleteAllData } from '@/workflows/deleteAllData';
import { loadSettings } from '@/workflows/settings';

const OPTIONS = { seed: 20270111, numRuns: 60 };

/** Any code point, with more weight on those that JSON, SQL or a decoder treat specially. */
function createTextArbitrary(maxLength) {
	const special = fc.constantFrom('"', "'", '\\', '\n', '\r', '\0', '\uFEFF', '\uFFFD', '\uD83D');
	const unit = fc.oneof(special, fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }));
	return fc.string({ unit, minLength: 1, maxLength: maxLength / 2 });
}

const text = createTextArbitrary(200);
const time = fc.oneof(fc.constant(1_799_694_240_000), fc.integer({ min: 0, max: 4e12 }));

function createDraftArbitrary(entryType, requiredFields, optionalFields) {
	return fc.record(
		{ entryType: fc.constant(entryType), ...requiredFields, ...optionalFields },
		{ requiredKeys: ['entryType', ...Object.keys(requiredFields)] },
	);
}

const draft = fc.oneof(
	createDraftArbitrary('wellbeing', { score: fc.nat(10), recordedAt: time }, { text }),
	createDraftArbitrary(
		'complaint',
		{
			symptomCode: fc.constantFrom(...SYMPTOMS.map(({ code }) => code)),
			grade: fc.nat(4),
			recordedAt: time,
		},
		{ temperatureC: fc.double({ min: 34, max: 43, noNaN: true }), text },
	),
	createDraftArbitrary(
		'medication',
		{ name: text, takenAt: time },
		{
			rxcui: fc.nat().map(String),
			dose: fc.double({ min: 1e-9, max: 1e8, noNaN: true }),
			unit: createTextArbitrary(32),
		},
	),
	createDraftArbitrary(
		'event',
		{ type: fc.constantFrom(...EVENT_TYPES), occurredAt: time },
		{ text },
	),
	createDraftArbitrary('note', { text, recordedAt: time }),
);

const profile = fc.record({
	displayName: text,
	emergencyContacts: fc.array(fc.record({ label: text, phone: fc.nat().map(String) })),
});

test('export, Delete all and restore give back every entry and the profile unchanged', () =>
	fc.assert(
		fc.asyncProperty(
			fc.array(draft, { maxLength: 40, size: 'max' }),
			profile,
			async (entries, profileFields) => {
				const services = await createDiary({ entries, settings: { profile: profileFields } });
				const expectedEntries = await readAllEntries(services);
				const expectedProfile = (await loadSettings(services)).profile;

				// The conversion to bytes stands for the file.
				const fileText = Buffer.from(await exportText(services)).toString();
				await deleteAllData(services);
				expect(await readAllEntries(services)).toEqual([]);
				await restoreText(services, fileText);

				expect(await readAllEntries(services)).toStrictEqual(expectedEntries);
				expect((await loadSettings(services)).profile).toEqual(expectedProfile);
			},
		),
		OPTIONS,
	));
