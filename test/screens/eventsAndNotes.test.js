import { launchApp, screen, tapButton, tapRadio, typeText } from '@/test/support/app';
import { createDiary, readAllEntries } from '@/test/support/diary';

async function openForm(choiceName) {
	const services = await createDiary();
	await launchApp(services);
	await tapButton('Add');
	await tapButton(choiceName);
	return services;
}

test('the event form offers five types and refuses to save until one is chosen', async () => {
	const services = await openForm(/^Event/);

	await tapButton('Save');

	expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(5);
	expect(screen.getByText('Choose what happened.')).toBeOnTheScreen();
	expect(await readAllEntries(services)).toEqual([]);
});

test('a therapy cycle start makes today cycle day 1', async () => {
	await openForm(/^Event/);

	await tapRadio(/^Therapy cycle start/);
	await tapButton('Save');

	expect(screen.getByText('Cycle day 1')).toBeOnTheScreen();
});

test('a pasted note over the limit is counted, refused and kept whole', async () => {
	const services = await openForm(/^Note/);

	await typeText('Your note', 'a'.repeat(2005));
	await tapButton('Save');

	expect(screen.getByText('2,005 of 2,000 characters, 5 too many')).toBeOnTheScreen();
	expect(screen.getByLabelText('Your note')).toHaveDisplayValue('a'.repeat(2005));
	expect(await readAllEntries(services)).toEqual([]);
});

test('edge case Emoji: a note of 1,000 emoji is at the limit and is stored whole', async () => {
	const services = await openForm(/^Note/);

	await typeText('Your note', '😀'.repeat(1000));
	expect(screen.getByText('2,000 of 2,000 characters')).toBeOnTheScreen();
	await tapButton('Save');

	expect(await readAllEntries(services)).toMatchObject([{ text: '😀'.repeat(1000) }]);
});
