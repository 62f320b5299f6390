import { startPreview } from '@/dev/preview';

/** Serves the preview for the tests of the calling file. Returns an object with its methods. */
export function setUpPreview(options) {
	const preview = {};
	beforeAll(async () => Object.assign(preview, await startPreview(options)));
	afterEach(() => preview.closePages());
	afterAll(() => preview.stop());
	return preview;
}
