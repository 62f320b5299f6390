import { router } from 'expo-router';

import { launchApp, screen, tapButton } from '@/test/support/app';
import { buildNote, createDiary, readAllEntries } from '@/test/support/diary';
import { buildNotes, createLinkedDiary } from '@/test/support/linkedDiary';
import { deleteEntry } from '@/workflows/deleteEntry';

async function startDeletion(services) {
	await launchApp(services, '/settings');
	await tapButton('Delete all data');
	await tapButton('Delete all data');
	return services;
}

async function createDiaryWithTombstone() {
	const services = await createLinkedDiary({ entries: buildNotes(2) });
	await deleteEntry(services, 'note-0');
	return services;
}

test('Delete all returns to Welcome, with no reminder and no screen to go back to', async () => {
	const services = await createDiary({
		entries: [buildNote()],
		settings: { profile: { reminderOn: true } },
	});
	services.notifier.permission = 'granted';
	await startDeletion(services);
	expect(services.notifier.pendingDates).toHaveLength(60);

	await tapButton('Delete everything');

	expect(screen.getByText('Welcome to Linden')).toBeOnTheScreen();
	expect(services.notifier.pendingDates).toEqual([]);
	expect(router.canGoBack()).toBe(false);
});

test('the diary that follows Delete all shows nothing of the old one', async () => {
	await startDeletion(await createDiary({ entries: [buildNote()] }));

	await tapButton('Delete everything');
	await tapButton('Use on my own');
	await tapButton('Continue');

	expect(screen.getByText(/^Tap Add to record/)).toBeOnTheScreen();
});

test('declining the confirmation deletes nothing', async () => {
	const services = await startDeletion(await createDiary({ entries: [buildNote()] }));

	await tapButton('Keep my diary');

	expect(await readAllEntries(services)).toHaveLength(1);
});

test('a failure is shown, and does not lead to Welcome', async () => {
	const services = await startDeletion(await createDiary());
	services.databaseStore.destroy = () => Promise.reject(new Error('EACCES'));

	await tapButton('Delete everything');

	expect(screen.getByText(/^Not everything could be deleted/)).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Delete all data' })).toBeOnTheScreen();
});

test('a linked patient reads that sent entries stay at the centre', async () => {
	await launchApp(await createLinkedDiary(), '/delete-all');

	expect(screen.getByText(/^They stay at Riverside Cancer Centre/)).toBeOnTheScreen();
});

test('pending deletions are sent first if the patient chooses that', async () => {
	const services = await startDeletion(await createDiaryWithTombstone());

	await tapButton('Send, then delete');
	await tapButton('Delete everything');

	expect([...services.centre.items.keys()]).toEqual(['note-0']);
	expect(screen.getByText('Welcome to Linden')).toBeOnTheScreen();
});

test('offline, the diary stays until the patient chooses Delete anyway', async () => {
	const services = await startDeletion(await createDiaryWithTombstone());
	services.network.isConnected = false;

	await tapButton('Send, then delete');
	await tapButton('Delete everything');
	expect(screen.getByText(/^No connection, nothing was sent/)).toBeOnTheScreen();
	expect(await readAllEntries(services)).toHaveLength(1);
	await tapButton('Delete anyway');
	await tapButton('Delete everything');

	expect(screen.getByText('Welcome to Linden')).toBeOnTheScreen();
	expect(services.secureStore.items.size).toBe(0);
});
