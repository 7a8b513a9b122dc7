import { expect } from '@playwright/test';
import { test } from './support/previewTest';

test('the second tap of a double tap does not reach the dialog', async ({
  page,
  preview,
}) => {
  await preview.openScenario('paired');
  await preview.pressControl('Settings', 'tab');
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 10_000));

  await page
    .getByRole('button', { name: 'Unpair adapter' })
    .dblclick({ delay: 100 });

  await expect(page.getByRole('dialog')).toBeVisible();
});
