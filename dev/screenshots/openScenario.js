import { waitForText } from '@/dev/pageActions';

/** Returns a page in the scenario's state. `overrides` are further options for `openApp`. */
export async function openScenario(preview, scenario, overrides) {
	const { name, act, expectedText, ...options } = scenario;
	const page = await preview.openApp({ ...options, ...overrides });
	await act?.(page);
	await waitForText(page, expectedText);
	return page;
}
