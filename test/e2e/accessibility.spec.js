import { expect } from '@playwright/test';
import { listAxeViolations, test } from './support/previewTest';
import {
  reachState,
  screenStates,
  setColorScheme,
} from './support/screenStates';

for (const state of screenStates) {
  test(`${state.name} has no axe violation`, async ({ page, preview }) => {
    await reachState(preview, state);

    for (const colorScheme of ['light', 'dark']) {
      await setColorScheme(page, colorScheme);
      expect(await listAxeViolations(page)).toEqual([]);
    }
  });
}
