import { readdirSync } from 'node:fs';
import path from 'node:path';

const STATES_DIRECTORY = path.join(__dirname, '../states');

/** Every `{name, scenario, platform?, reach}` exported from test/e2e/states/. */
export const screenStates = readdirSync(STATES_DIRECTORY).flatMap(
  fileName => require(path.join(STATES_DIRECTORY, fileName)).states,
);

export async function reachState(preview, { scenario, platform, reach }) {
  await preview.openScenario(scenario, platform);
  await reach(preview);
}

/** Waits for the layout passes and transitions that follow a change. */
export async function waitForLayout(page) {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(250);
}

export async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await waitForLayout(page);
}
