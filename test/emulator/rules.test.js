import { randomUUID } from 'node:crypto';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
	collection,
	collectionGroup,
	deleteDoc,
	doc,
	getDoc,
	getDocs,
	setDoc,
	setLogLevel,
	updateDoc,
} from 'firebase/firestore';

import { adminFirestore } from '@/dev/emulators/admin';
import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '@/dev/emulators/config';

const TIME = new Date('2027-01-11T19:04:00Z');
const VALID_FIELDS = {
	wellbeing: { score: 0, recordedAt: TIME },
	complaint: { symptomCode: 'nausea', grade: 0, warned: false, recordedAt: TIME },
	medication: { name: 'ondansetron', takenAt: TIME },
	event: { type: 'fall', occurredAt: TIME },
	note: { text: 'Ask about the tingling', recordedAt: TIME },
};
const TOMBSTONE = { type: 'note', updatedAt: TIME, deleted: true };

let environment;
let patientRef;
let firestore;

function buildDocument(type, fields) {
	return { type, fields: { ...VALID_FIELDS[type], ...fields }, updatedAt: TIME, deleted: false };
}

function signIn(uid, claims) {
	return environment.authenticatedContext(uid, claims).firestore();
}

function writeEntry(document, client = firestore) {
	return setDoc(doc(client, `patients/${patientRef}/entries/entry-1`), document);
}

function expectRefusal(request) {
	return expect(request).rejects.toMatchObject({ code: 'permission-denied' });
}

beforeAll(async () => {
	// The SDK logs every refusal, and these tests cause them on purpose.
	setLogLevel('silent');
	environment = await initializeTestEnvironment({
		projectId: PROJECT_ID,
		firestore: { host: LOOPBACK_HOST, port: EMULATOR_PORTS.firestore },
	});
});
afterAll(() => environment.cleanup());

beforeEach(async () => {
	patientRef = randomUUID();
	await adminFirestore.doc(`patients/${patientRef}`).set({ activeLinkId: 'active' });
	firestore = signIn(patientRef, { linkId: 'active' });
});

describe('the active link may', () => {
	test.each([
		...Object.keys(VALID_FIELDS).map((type) => [type, {}]),
		['wellbeing', { score: 10, text: 'Good day' }],
		['complaint', { grade: 4, temperatureC: 38.45, text: 'Since noon', warned: true }],
		['medication', { rxcui: '26225', dose: 0.5, unit: 'mg' }],
		['event', { type: 'therapy_cycle_start', text: 'Second cycle' }],
	])('write a %s with %j', async (type, fields) => {
		await expect(writeEntry(buildDocument(type, fields))).resolves.toBeUndefined();
	});

	test.each([
		['a retry with an equal updatedAt', buildDocument('note')],
		['a higher updatedAt', { ...buildDocument('note'), updatedAt: new Date(+TIME + 1) }],
		['a tombstone', { ...TOMBSTONE, updatedAt: new Date(+TIME + 1) }],
	])('replace an entry by %s', async (description, document) => {
		await writeEntry(buildDocument('note'));

		await expect(writeEntry(document)).resolves.toBeUndefined();
	});

	test('read its patient document', async () => {
		const snapshot = await getDoc(doc(firestore, `patients/${patientRef}`));

		expect(snapshot.data()).toEqual({ activeLinkId: 'active' });
	});
});

describe.each([
	['a signed-out client', () => environment.unauthenticatedContext().firestore()],
	['another patient', () => signIn('another-patient', { linkId: 'active' })],
	['a replaced link', () => signIn(patientRef, { linkId: 'replaced' })],
	['a token without linkId', () => signIn(patientRef, {})],
])('%s may not', (description, createClient) => {
	test('write an entry', () => expectRefusal(writeEntry(buildDocument('note'), createClient())));

	test('read the patient document', () =>
		expectRefusal(getDoc(doc(createClient(), `patients/${patientRef}`))));
});

test.each(['active', null])('a revoked link with linkId %s may not write', async (linkId) => {
	await adminFirestore.doc(`patients/${patientRef}`).update({ activeLinkId: null });

	await expectRefusal(writeEntry(buildDocument('note'), signIn(patientRef, { linkId })));
});

test('a link that was never redeemed may not write', async () => {
	await adminFirestore.doc(`patients/${patientRef}`).delete();

	await expectRefusal(writeEntry(buildDocument('note')));
});

describe('the active link may not', () => {
	test.each([
		['an entry', buildDocument('note')],
		['a tombstone', TOMBSTONE],
	])('replace %s by a lower updatedAt', async (description, document) => {
		await writeEntry(document);

		await expectRefusal(writeEntry({ ...buildDocument('note'), updatedAt: new Date(TIME - 1) }));
	});

	test.each([
		...Object.keys(VALID_FIELDS).map((type) => [type, 'role', 'admin']),
		['wellbeing', 'score', -1],
		['wellbeing', 'score', 11],
		['wellbeing', 'score', 5.5],
		['wellbeing', 'text', null],
		['wellbeing', 'recordedAt', 1799694240000],
		['complaint', 'grade', 5],
		['complaint', 'grade', '3'],
		['complaint', 'temperatureC', 33.99],
		['complaint', 'temperatureC', 43.01],
		['complaint', 'temperatureC', NaN],
		['complaint', 'symptomCode', '<b>nausea</b>'],
		['complaint', 'warned', 1],
		['medication', 'name', ''],
		['medication', 'dose', 0],
		['medication', 'dose', 100_000_001],
		['medication', 'rxcui', 26225],
		['medication', 'unit', 5],
		['event', 'type', 'party'],
	])('write a %s whose %s is %p', (type, key, value) =>
		expectRefusal(writeEntry(buildDocument(type, { [key]: value }))),
	);

	test.each([
		['an unknown type', { ...buildDocument('note'), type: 'photo' }],
		['an unknown key', { ...buildDocument('note'), plan: 'paid' }],
		['a numeric updatedAt', { ...buildDocument('note'), updatedAt: 1 }],
		['no fields', { ...TOMBSTONE, deleted: false }],
		['a missing required field', { ...buildDocument('wellbeing'), fields: { recordedAt: TIME } }],
		['both deleted and fields', { ...buildDocument('note'), deleted: true }],
		['a text of 6,001 characters', buildDocument('note', { text: 'x'.repeat(6001) })],
	])('write a document with %s', (description, document) => expectRefusal(writeEntry(document)));

	test.each(['role', 'plan', 'studyId', 'centreId', 'activeLinkId'])(
		'set %s on its patient document',
		(key) => expectRefusal(updateDoc(doc(firestore, `patients/${patientRef}`), { [key]: 'x' })),
	);

	test.each(['centres/x', 'linkCodes/x', 'studies/x', 'roles/x', 'patients/x'])(
		'write or read %s',
		async (documentPath) => {
			await expectRefusal(setDoc(doc(firestore, documentPath), { name: 'x' }));
			await expectRefusal(getDoc(doc(firestore, documentPath)));
		},
	);

	test('delete an entry or its patient document', async () => {
		await writeEntry(buildDocument('note'));

		await expectRefusal(deleteDoc(doc(firestore, `patients/${patientRef}/entries/entry-1`)));
		await expectRefusal(deleteDoc(doc(firestore, `patients/${patientRef}`)));
	});

	test('read entries or list patients', async () => {
		await expectRefusal(getDoc(doc(firestore, 'patients/another-patient/entries/entry-1')));
		await expectRefusal(getDocs(collection(firestore, `patients/${patientRef}/entries`)));
		await expectRefusal(getDocs(collectionGroup(firestore, 'entries')));
		await expectRefusal(getDocs(collection(firestore, 'patients')));
	});
});
