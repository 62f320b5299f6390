import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { launchBrowser } from '@/dev/launchBrowser';
import { getControl, openTab, tapButton, waitForText } from '@/dev/pageActions';
import { PREVIEW_NOW, startPreview } from '@/dev/preview';
import { writeQrPicture } from '@/functions/linkCodes';
import { createCentreWithCode, readDocuments } from '@/test/emulator/support/server';

let directory;
let preview;
let linkCode;

/** Chromium's fake camera plays a Motion JPEG file, and one JPEG is such a file of one frame. */
async function writeCameraFile(code) {
	const picturePath = path.join(directory, 'code.png');
	const videoPath = path.join(directory, 'code.mjpeg');
	await writeQrPicture(picturePath, code);
	const browser = await launchBrowser();
	const page = await browser.newPage({ viewport: { width: 640, height: 480 } });
	await page.goto(pathToFileURL(picturePath).href);
	await page.screenshot({ path: videoPath, type: 'jpeg' });
	await browser.close();
	return videoPath;
}

function getExternalUrls(page) {
	return page.requestUrls.filter((url) => /^http/.test(url) && !url.startsWith(preview.url));
}

async function recordWellbeing(page) {
	await tapButton(page, /^Add$/);
	await tapButton(page, 'Well-being');
	await tapButton(page, 'Higher score');
	await tapButton(page, 'Save');
	await waitForText(page, 'Well-being 6');
}

beforeAll(async () => {
	directory = await mkdtemp(path.join(tmpdir(), 'linden-camera-'));
	linkCode = await createCentreWithCode({ studyId: 'HO-7' });
	preview = await startPreview({
		browserArguments: [
			'--use-fake-device-for-media-stream',
			'--use-fake-ui-for-media-stream',
			`--use-file-for-fake-video-capture=${await writeCameraFile(linkCode.code)}`,
		],
	});
});
afterEach(() => preview.closePages());
afterAll(async () => {
	await preview.stop();
	await rm(directory, { recursive: true });
});

test('a scanned QR picture links, and Sync now stores an entry in Firestore', async () => {
	const page = await preview.openApp({ permissions: ['camera'] });

	await tapButton(page, 'Link a centre');
	await waitForText(page, 'Study HO-7');
	await tapButton(page, 'Agree and link');
	await waitForText(page, 'Your diary is linked to Hillside Oncology');
	await tapButton(page, /^Continue$/);
	await page.waitForURL('**/reminder-setup');
	await tapButton(page, /^Continue$/);
	await recordWellbeing(page);
	// A restart shows that the link needs no Firebase session from before.
	await page.reload();
	await tapButton(page, 'Sync: 1 not sent yet');
	expect(await readDocuments(linkCode.patientRef)).toEqual({});

	await tapButton(page, 'Sync now');
	await waitForText(page, 'Hillside Oncology has the entries you just sent');
	const [document] = Object.values(await readDocuments(linkCode.patientRef));
	expect(document).toMatchObject({ type: 'wellbeing', deleted: false, fields: { score: 6 } });
	expect(document.fields.recordedAt).toBeGreaterThanOrEqual(PREVIEW_NOW.getTime());

	expect(getExternalUrls(page).filter((url) => !url.startsWith('http://127.0.0.1:'))).toEqual([]);
	expect(page.errors).toEqual([]);
}, 120_000);

test('a solo run makes no Firebase request and does not load the Firebase session', async () => {
	const page = await preview.openApp();

	await tapButton(page, 'Use on my own');
	await tapButton(page, 'Continue');
	await recordWellbeing(page);
	await openTab(page, 'Settings');
	await getControl(page, 'button', 'Link a centre').waitFor();

	expect(getExternalUrls(page)).toEqual([]);
	expect(page.requestUrls.filter((url) => url.includes('/session-'))).toEqual([]);
});
