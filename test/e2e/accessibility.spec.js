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

    await setColorScheme(page, 'light');
    expect(await listAxeViolations(page)).toEqual([]);

    // The dark theme changes only colors.
    await setColorScheme(page, 'dark');
    expect(
      await listAxeViolations(page, { runOnly: 'color-contrast' }),
    ).toEqual([]);
  });
}
