import { fireEvent } from 'expo-router/testing-library';

import {
	advanceTime,
	launchApp,
	screen,
	tapButton,
	tapControl,
	tapRadio,
} from '@/test/support/app';
import { buildNote, createDiary } from '@/test/support/diary';

async function launchReport(path = '/report') {
	const services = await createDiary({ entries: [buildNote({ text: 'Ask about work' })] });
	await launchApp(services, path);
	return services;
}

test('the report takes the period of the Trends tab and leaves notes out by default', async () => {
	const { files } = await launchReport('/trends');

	await tapRadio('7 days');
	await tapButton('Report');
	await tapButton('Share or print');

	expect(files.sharedFiles[0].text).toContain('5 January 2027 to 11 January 2027');
	expect(files.sharedFiles[0].text).not.toContain('Ask about work');
});

test('the switch adds the notes', async () => {
	const { files } = await launchReport();

	await tapControl('switch', /^Include my notes/);
	await tapButton('Share or print');

	expect(files.sharedFiles[0].text).toContain('Ask about work');
});

test('a double tap shares one report', async () => {
	const { files } = await launchReport();
	const button = await screen.findByRole('button', { name: 'Share or print' });

	fireEvent.press(button);
	fireEvent.press(button);
	await advanceTime();

	expect(files.sharedFiles).toHaveLength(1);
});

test('a failed print shows an error and shares nothing, and Retry shares', async () => {
	const { files, printer } = await launchReport();
	jest.spyOn(printer, 'printToFile').mockRejectedValueOnce(new Error('Injected print failure'));

	await tapButton('Share or print');
	expect(screen.getByText(/^The report could not be prepared/)).toBeOnTheScreen();
	expect(files.sharedFiles).toEqual([]);

	await tapButton('Retry');
	expect(files.sharedFiles).toHaveLength(1);
});

test('an empty period offers nothing to share', async () => {
	await launchApp(await createDiary(), '/report');

	expect(await screen.findByText('No entries in this period')).toBeOnTheScreen();
	expect(screen.queryByRole('button', { name: 'Share or print' })).toBeNull();
});
