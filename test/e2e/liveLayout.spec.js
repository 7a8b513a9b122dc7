import { expect } from '@playwright/test';
import { test } from './support/previewTest';

test.use({ viewport: { width: 320, height: 568 } });

test('SoC, power and Stop need no scrolling at 320×568', async ({
  page,
  preview,
}) => {
  await preview.openScenario('charging');

  for (const locator of [
    page.getByRole('progressbar', { name: 'Battery' }),
    page.getByLabel(/^Power \d/),
    page.getByRole('button', { name: 'Stop charging' }),
  ]) {
    await expect(locator).toBeInViewport({ ratio: 1 });
  }
});
