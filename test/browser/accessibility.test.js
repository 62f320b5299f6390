import { enlargeText } from '@/dev/pageActions';
import { startPreview } from '@/dev/preview';
import { loadScenarios } from '@/dev/screenshots/loadScenarios';
import { openScenario } from '@/dev/screenshots/openScenario';
import { findClippedTexts, findSmallTargets, findWcagViolations } from '@/test/support/pageChecks';

let preview;

beforeAll(async () => {
	preview = await startPreview();
});

afterAll(() => preview.stop());

/** Waits until React has rendered a change of appearance or size. */
function waitForRender(page) {
	return page.evaluate(
		() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
	);
}

describe.each(loadScenarios())('$name', (scenario) => {
	let page;

	beforeAll(async () => {
		page = await openScenario(preview, scenario);
	});

	afterAll(() => preview.closePages());

	test.each(['light', 'dark'])('meets WCAG 2.2 AA in the %s appearance', async (colorScheme) => {
		await page.emulateMedia({ colorScheme });
		await waitForRender(page);

		expect(await findWcagViolations(page)).toEqual([]);
	});

	test('has no small touch target', async () => {
		expect(await findSmallTargets(page)).toEqual([]);
	});

	test('edge case Large text: nothing is clipped at 200% on a width of 320', async () => {
		await page.setViewportSize({ width: 320, height: 568 });
		await enlargeText(page);
		await waitForRender(page);

		expect(await findClippedTexts(page)).toEqual([]);
	});
});
