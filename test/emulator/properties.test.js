import fc from 'fast-check';

import { writeEntries } from '@/db/entries';
import symptoms from '@/content/symptoms.json';
import { EVENT_TYPES, getEntryFields } from '@/lib/entries';
import * as limits from '@/lib/limits';
import { entrySchema } from '@/schemas/entry';
import { buildNote, readAllEntries } from '@/test/support/diary';
import { buildNotes } from '@/test/support/linkedDiary';
import { deleteEntry } from '@/workflows/deleteEntry';
import { saveEntries } from '@/workflows/saveEntries';
import { syncEntries } from '@/workflows/syncEntries';
import { loadSyncStatus } from '@/workflows/syncStatus';

import { closePhones, createLinkedPhone } from './support/phone';
import { readDocuments } from './support/server';

const SEED = 20270111;

jest.setTimeout(180_000);

afterEach(closePhones);

function getExpectedDocument(entry) {
	const { entryType: type, updatedAt } = entry;
	return { type, updatedAt, deleted: false, fields: getEntryFields(entry) };
}

/** Any Unicode text, and texts of exactly `maxLength` in characters of 1, 3 and 4 UTF-8 bytes. */
function createTextArbitrary(maxLength) {
	return fc.oneof(
		fc.string({ unit: 'binary', minLength: 1, maxLength: maxLength / 2 }),
		fc.constantFrom('xx', '€€', '🌿', '\n\0').map((pair) => pair.repeat(maxLength / 2)),
	);
}

function createEntryArbitrary() {
	const time = fc.integer({ min: 0, max: Date.UTC(9999, 11, 31) });
	const text = createTextArbitrary(limits.MAX_TEXT_LENGTH);
	const getOptional = (arbitrary) => fc.option(arbitrary, { nil: undefined });
	const getNumber = (min, max) => fc.double({ min, max, noNaN: true });
	const fieldsByType = {
		wellbeing: { score: fc.nat(limits.MAX_SCORE), text: getOptional(text), recordedAt: time },
		complaint: {
			symptomCode: fc.constantFrom(...symptoms.map(({ code }) => code)),
			grade: fc.nat(limits.MAX_GRADE),
			temperatureC: getOptional(getNumber(limits.MIN_TEMPERATURE_C, limits.MAX_TEMPERATURE_C)),
			text: getOptional(text),
			recordedAt: time,
			warned: fc.boolean(),
		},
		medication: {
			name: createTextArbitrary(limits.MAX_NAME_LENGTH),
			rxcui: getOptional(fc.stringMatching(/^\d{1,10}$/)),
			dose: getOptional(getNumber(Number.MIN_VALUE, limits.MAX_DOSE)),
			unit: getOptional(createTextArbitrary(limits.MAX_UNIT_LENGTH)),
			takenAt: time,
		},
		event: { type: fc.constantFrom(...EVENT_TYPES), text: getOptional(text), occurredAt: time },
		note: { text, recordedAt: time },
	};
	const identity = { id: fc.stringMatching(/^[A-Za-z0-9-]{1,64}$/), updatedAt: time };
	return fc.oneof(
		...Object.entries(fieldsByType).map(([entryType, fields]) =>
			fc
				.record({ ...identity, ...fields })
				.map((entry) => entrySchema.parse({ ...entry, entryType, syncState: 'pending' })),
		),
	);
}

test('the rules accept whatever entrySchema accepts, and the server holds it unchanged', async () => {
	const { phone, patientRef } = await createLinkedPhone();
	const sample = fc.sample(createEntryArbitrary(), { seed: SEED, numRuns: 1500 });
	await phone.database.write((connection) => writeEntries(connection, sample));

	const run = await syncEntries(phone);

	expect(run.error).toBeNull();
	const entries = await readAllEntries(phone);
	expect(await readDocuments(patientRef)).toEqual(
		Object.fromEntries(entries.map((entry) => [entry.id, getExpectedDocument(entry)])),
	);
});

test('a text that ends in half an emoji is sent', async () => {
	const { phone } = await createLinkedPhone({ entries: [buildNote({ text: 'Tired \uD83C' })] });

	expect(await syncEntries(phone)).toMatchObject({ result: 'ok', sent: 1 });
});

const entryIdArbitrary = fc.nat(49).map((index) => `note-${index}`);
const changeArbitrary = fc.oneof(
	fc.record({ action: fc.constant('save'), id: entryIdArbitrary, text: fc.lorem() }),
	fc.record({ action: fc.constant('delete'), id: entryIdArbitrary }),
	fc.record({ action: fc.constant('setClock'), offsetMs: fc.integer({ min: -1e9, max: 1e9 }) }),
);
const syncArbitrary = fc.record({
	action: fc.constant('sync'),
	commitFaults: fc.array(
		fc.constantFrom('none', 'cut-before', 'cut-during', 'cut-after', 'unavailable'),
		{ maxLength: 3 },
	),
	changesInFlight: fc.array(changeArbitrary, { maxLength: 4 }),
});

async function applyStep(phone, step) {
	const storedIds = (await readAllEntries(phone)).map(({ id }) => id);
	if (step.action === 'save') {
		// A form cannot edit a deleted entry, so that step adds a new one.
		const id = storedIds.includes(step.id) ? step.id : undefined;
		await saveEntries(phone, [buildNote({ id, text: step.text })]);
	} else if (step.action === 'delete') {
		await deleteEntry(phone, step.id);
	} else if (step.action === 'setClock') {
		phone.clock.setNow(phone.clock.getNow().getTime() + step.offsetMs);
	} else {
		phone.proxy.chooseFault = async (name, index) => {
			if (name === 'commit') {
				for (const change of index === 0 ? step.changesInFlight : []) {
					await applyStep(phone, change);
				}
				return step.commitFaults[index];
			}
		};
		await syncEntries(phone);
		phone.proxy.reset();
	}
}

async function expectSyncedEntriesStored(phone, patientRef) {
	const documents = await readDocuments(patientRef);
	for (const entry of await readAllEntries(phone)) {
		if (entry.syncState === 'synced') {
			expect(documents[entry.id]).toEqual(getExpectedDocument(entry));
		}
	}
}

test('random edits, deletions, faults and syncs end with server and phone equal', async () => {
	const stepsArbitrary = fc.array(fc.oneof(changeArbitrary, changeArbitrary, syncArbitrary), {
		minLength: 25,
		maxLength: 25,
	});

	async function checkSteps(steps) {
		const { phone, patientRef } = await createLinkedPhone({ entries: buildNotes(50) });
		for (const step of steps) {
			await applyStep(phone, step);
			expect(phone.proxy.requestNames).toEqual([]);
			await expectSyncedEntriesStored(phone, patientRef);
		}
		await syncEntries(phone);

		const entries = await readAllEntries(phone);
		const documents = Object.entries(await readDocuments(patientRef));
		expect((await loadSyncStatus(phone)).pendingCount).toBe(0);
		expect(Object.fromEntries(documents.filter(([, { deleted }]) => !deleted))).toEqual(
			Object.fromEntries(entries.map((entry) => [entry.id, getExpectedDocument(entry)])),
		);
	}

	await fc.assert(fc.asyncProperty(stepsArbitrary, checkSteps), {
		seed: SEED,
		numRuns: 8,
		endOnFailure: true,
	});
});
