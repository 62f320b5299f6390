import { enlargeText } from '@/dev/pageActions';
import { startPreview } from '@/dev/preview';
import { loadScenarios } from '@/dev/screenshots/loadScenarios';
import { openScenario } from '@/dev/screenshots/openScenario';
import { findClippedTexts, findSmallTargets, findWcagViolations } from '@/test/support/pageChecks';

const SHARD_COUNT = 4;

/** Waits until React has rendered a change of appearance or size. */
function waitForRender(page) {
	return page.evaluate(
		() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
	);
}

/**
 * Defines the checks for every fourth screenshot scenario, starting at `shardIndex`. Each shard is
 * a test file of its own, so that Jest runs them in parallel.
 */
export function defineAccessibilityTests(shardIndex) {
	const scenarios = loadScenarios().filter(
		(_scenario, index) => index % SHARD_COUNT === shardIndex,
	);
	let preview;

	beforeAll(async () => {
		preview = await startPreview();
	});

	afterAll(() => preview.stop());

	describe.each(scenarios)('$name', (scenario) => {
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
}
