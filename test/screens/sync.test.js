import { fireEvent } from 'expo-router/testing-library';

import { advanceTime, launchApp, openTab, resumeApp, screen, tapButton } from '@/test/support/app';
import { buildWellbeing, CENTRE_LINK, createDiary, readAllEntries } from '@/test/support/diary';
import { buildNotes, createLinkedDiary } from '@/test/support/linkedDiary';
import { updateSettings } from '@/workflows/settings';

/** Launches a linked diary with one pending well-being entry for each of `scores`. */
async function launchLinkedApp(scores, path) {
	const entries = scores.map((score) => buildWellbeing({ id: `score-${score}`, score }));
	const services = await createLinkedDiary({ entries });
	await launchApp(services, path);
	return services;
}

async function syncFromToday() {
	await tapButton(/^Sync: /);
	await tapButton('Sync now');
}

async function launchWithLocalEntry() {
	const services = await createDiary({ entries: [buildWellbeing()] });
	await updateSettings(services, { centreLink: CENTRE_LINK });
	await launchApp(services);
	return services;
}

test('acceptance 9: Sync now shows "4 sent", and an edit makes one entry pending again', async () => {
	await launchLinkedApp([4, 5, 6, 7]);

	await syncFromToday();
	expect(screen.getByText('4 sent')).toBeOnTheScreen();
	await tapButton('Done');
	expect(screen.getAllByRole('button', { name: /, sent$/ })).toHaveLength(4);

	await tapButton(/^Well-being 7/);
	await tapButton('Higher score');
	await tapButton('Save');
	expect(screen.getByRole('button', { name: /^Well-being 8.*not sent yet$/ })).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Sync: 1 not sent yet' })).toBeOnTheScreen();
});

test('acceptance 10: deleting an entry and syncing leaves the centre only a tombstone', async () => {
	const { centre } = await launchLinkedApp([7]);
	await syncFromToday();
	await tapButton('Done');

	await tapButton(/^Well-being 7/);
	await tapButton('Delete entry');
	await tapButton('Delete');
	await syncFromToday();

	expect([...centre.items.values()]).toEqual([
		{ id: 'score-7', entryType: 'wellbeing', updatedAt: 1799694240001, deleted: true },
	]);
});

test('acceptance 12: Unlink hides sync and the centre’s contacts, and keeps the entries', async () => {
	await launchLinkedApp([7], '/settings');

	await tapButton('Unlink');
	expect(screen.getByText(/^1 entry will not be sent.*stay with the centre/s)).toBeOnTheScreen();
	fireEvent.press(screen.getAllByRole('button', { name: 'Unlink' }).at(-1));
	await screen.findByText('No centre linked');
	await openTab('Today');

	expect(screen.queryByRole('button', { name: /^Sync/ })).toBeNull();
	expect(screen.getByRole('button', { name: 'Well-being 7, 19:04, Good' })).toBeOnTheScreen();
	await tapButton('Get help');
	expect(screen.queryByText(/24-hour helpline/)).toBeNull();
});

test('Sync now in Settings syncs with one tap, and a second tap starts no second run', async () => {
	const { centre } = await launchLinkedApp([7], '/settings');
	const button = screen.getByRole('button', { name: 'Sync now' });

	fireEvent.press(button);
	fireEvent.press(button);

	expect(await screen.findByText('1 sent')).toBeOnTheScreen();
	expect(centre.calls).toEqual(['signIn', 'writeItems']);
});

test('launching on the Sync screen and resuming send nothing', async () => {
	const { centre } = await launchLinkedApp([7], '/sync');

	await resumeApp();
	await advanceTime(60_000);

	expect(centre.calls).toEqual([]);
});

test('a sync while offline says that nothing was sent, and never resumes by itself', async () => {
	const { centre, network } = await launchLinkedApp([7]);
	network.isConnected = false;

	await syncFromToday();
	network.isConnected = true;
	await resumeApp();

	expect(screen.getByText('No connection, nothing was sent')).toBeOnTheScreen();
	expect(centre.calls).toEqual([]);
});

test('progress survives closing and reopening the Sync screen', async () => {
	const services = await createLinkedDiary({ entries: buildNotes(21) });
	const { centre } = services;
	centre.beforeCall = () => centre.calls.length > 2 && new Promise(() => {});
	await launchApp(services);
	await syncFromToday();

	await tapButton('Close');
	await tapButton('Sync: Sending');

	expect(screen.getByText('20 of 21')).toBeOnTheScreen();
});

test('a refused entry is listed, and can be kept on this phone only', async () => {
	const services = await launchLinkedApp([6, 7]);
	services.centre.refusedIds.add('score-7');
	await syncFromToday();
	expect(screen.getByText('1 sent, but not all')).toBeOnTheScreen();

	await tapButton(/^Keep on this phone only: Well-being 7/);

	expect(await readAllEntries(services)).toMatchObject([
		{ score: 7, syncState: 'local' },
		{ score: 6, syncState: 'synced' },
	]);
});

test('a revoked link says so, offers Unlink, and shows on the chip', async () => {
	const { centre } = await launchLinkedApp([7]);
	centre.isRevoked = true;

	await syncFromToday();
	expect(screen.getByText('Your link has ended')).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Unlink' })).toBeOnTheScreen();

	await tapButton('Done');
	expect(screen.getByRole('button', { name: 'Sync: Link ended' })).toBeOnTheScreen();
});

test('the form of an earlier entry says that saving will send it', async () => {
	await launchWithLocalEntry();

	await tapButton(/^Well-being 7.*on this phone only$/);

	expect(screen.getByText(/If you save it, it goes to Riverside Cancer Centre/)).toBeOnTheScreen();
});

test('earlier entries can be included from the Sync screen, which sends none', async () => {
	const services = await launchWithLocalEntry();
	await tapButton(/^Sync: /);

	await tapButton(/^Include my earlier entries/);
	await tapButton('Include');

	expect(await readAllEntries(services)).toMatchObject([{ syncState: 'pending' }]);
	expect(services.centre.calls).toEqual([]);
});
