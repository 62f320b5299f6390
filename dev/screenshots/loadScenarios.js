import { readdirSync } from 'node:fs';
import path from 'node:path';

const SCENARIO_DIRECTORY = path.resolve('dev/screenshots/scenarios');

/**
 * Returns the scenarios of every file in scenarios/. A scenario is `{ name, act, expectedText }`
 * plus options for `openApp`: `act(page)` reaches the state, and `expectedText` proves it.
 */
export function loadScenarios() {
	return readdirSync(SCENARIO_DIRECTORY).flatMap(
		(fileName) => require(path.join(SCENARIO_DIRECTORY, fileName)).scenarios,
	);
}
