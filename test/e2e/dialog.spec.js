import { expect } from '@playwright/test';
import { test } from './support/previewTest';

test('a double tap on Stop does not also confirm its dialog', async ({
  page,
  preview,
}) => {
  await preview.openScenario('charging');
  await preview.waitForText('Stop charging');
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 3000));

  await page
    .getByRole('button', { name: 'Stop charging' })
    .dblclick({ delay: 100 });
  await preview.advanceClock(1000);

  await expect(page.getByRole('dialog')).toBeVisible();
  expect(
    await preview.callControl('getReceivedRequests', 'stopCharging'),
  ).toEqual([]);
});
