import { readFile } from 'node:fs/promises';

import { tapButton, waitForText } from '@/dev/pageActions';
import { startPreview } from '@/dev/preview';

let preview;

beforeAll(async () => {
	preview = await startPreview();
});

afterAll(() => preview.stop());

/** Exports from /export, and returns the path of the downloaded file. */
async function downloadExport(page) {
	await page.goto(`${preview.url}/export`);
	const downloadPromise = page.waitForEvent('download');
	await tapButton(page, /^Export$/);
	const filePath = await (await downloadPromise).path();
	await tapButton(page, 'Done');
	return filePath;
}

async function readEntries(filePath) {
	return JSON.parse(await readFile(filePath, 'utf8')).entries;
}

test('2,500 entries survive export, Delete all and a restore from Welcome on expo-sqlite', async () => {
	const page = await preview.openApp({ diary: { sample: 2500 } });
	await waitForText(page, 'Get help');
	const filePath = await downloadExport(page);

	await page.goto(`${preview.url}/delete-all`);
	await tapButton(page, 'Delete all data');
	await tapButton(page, 'Delete everything');
	await tapButton(page, 'Restore from an export');
	const chooserPromise = page.waitForEvent('filechooser');
	await tapButton(page, 'Choose a file');
	await (await chooserPromise).setFiles(filePath);
	await tapButton(page, /^Restore$/);
	await waitForText(page, '2,500 entries added');
	await tapButton(page, 'Continue');
	await waitForText(page, 'An evening reminder');
	await tapButton(page, 'Continue');
	await waitForText(page, 'Get help');

	expect(await readEntries(await downloadExport(page))).toEqual(await readEntries(filePath));
});
