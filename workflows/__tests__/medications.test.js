import {
	buildMedication,
	buildNote,
	createDiary,
	getTimeDaysAgo,
	getTimeHoursAgo,
	readAllEntries,
} from '@/test/support/diary';
import { findDuplicateMedication, loadOwnMedications } from '@/workflows/medications';

function getTimeMinutesAgo(minuteCount) {
	return getTimeHoursAgo(0) - minuteCount * 60_000;
}

describe('loadOwnMedications', () => {
	test('returns the latest entry of each name, newest first', async () => {
		const services = await createDiary({
			entries: [
				buildMedication({ name: 'senna', dose: 2, takenAt: getTimeDaysAgo(3) }),
				buildMedication({ name: 'ondansetron', dose: 8, takenAt: getTimeDaysAgo(1) }),
				buildMedication({ name: 'Ondansetron', dose: 4, takenAt: getTimeDaysAgo(2) }),
				buildNote(),
			],
		});

		expect(await loadOwnMedications(services)).toMatchObject([
			{ name: 'ondansetron', dose: 8 },
			{ name: 'senna', dose: 2 },
		]);
	});

	test('reads only the last 180 days', async () => {
		const services = await createDiary({
			entries: [
				buildMedication({ name: 'senna', takenAt: getTimeDaysAgo(179) }),
				buildMedication({ name: 'morphine', takenAt: getTimeDaysAgo(180) }),
			],
		});

		expect(await loadOwnMedications(services)).toMatchObject([{ name: 'senna' }]);
	});
});

describe('findDuplicateMedication', () => {
	test.each([
		[29, false],
		[30, true],
		[90, true],
		[91, false],
	])('against an entry 60 minutes ago, a draft %i minutes ago: %s', async (minutes, isFound) => {
		const services = await createDiary({
			entries: [buildMedication({ takenAt: getTimeMinutesAgo(60) })],
		});
		const draft = buildMedication({ takenAt: getTimeMinutesAgo(minutes) });

		expect((await findDuplicateMedication(services, { draft })) !== null).toBe(isFound);
	});

	test('ignores another medicine', async () => {
		const services = await createDiary({ entries: [buildMedication({ name: 'senna' })] });

		expect(await findDuplicateMedication(services, { draft: buildMedication() })).toBeNull();
	});

	test('ignores the entry being edited', async () => {
		const services = await createDiary({ entries: [buildMedication()] });
		const [editedEntry] = await readAllEntries(services);
		const draft = buildMedication({ takenAt: getTimeMinutesAgo(5) });

		expect(await findDuplicateMedication(services, { draft, editedEntry })).toBeNull();
	});

	test('ignores an existing pair when only the dose is edited', async () => {
		const services = await createDiary({ entries: [buildMedication(), buildMedication()] });
		const [editedEntry] = await readAllEntries(services);
		const draft = buildMedication({ dose: 4 });

		expect(await findDuplicateMedication(services, { draft, editedEntry })).toBeNull();
	});

	test('finds another entry when an edit moves the time next to it', async () => {
		const services = await createDiary({
			entries: [buildMedication({ dose: 8, takenAt: getTimeHoursAgo(5) }), buildMedication()],
		});
		const [editedEntry] = await readAllEntries(services);
		const draft = buildMedication({ takenAt: getTimeHoursAgo(5) });

		expect(await findDuplicateMedication(services, { draft, editedEntry })).toMatchObject({
			dose: 8,
		});
	});
});
