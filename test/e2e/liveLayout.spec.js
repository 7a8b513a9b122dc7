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

test('the age of stale readings stays visible above a Stop warning', async ({
  page,
  preview,
}) => {
  await preview.openScenario('charging');
  await preview.waitForText('Stop charging');
  await preview.callControl('setInRange', false);

  await preview.pressControl('Stop · Not connected');
  await preview.pressControl('Stop now');
  await preview.waitForText('Stop wasn’t sent');

  await expect(page.getByText(/^\d+ s ago$/)).toBeInViewport({ ratio: 1 });
});
