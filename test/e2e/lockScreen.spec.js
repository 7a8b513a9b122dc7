import { expect } from '@playwright/test';
import { test } from './support/previewTest';

test.use({ viewport: { width: 1200, height: 900 } });

test("Stop on the control panel's lock screen ends the session", async ({
  page,
  preview,
}) => {
  const lockScreen = page.getByRole('group', { name: 'Lock screen' });
  await preview.openScenario('charging');
  await expect(lockScreen).toContainText('min left');
  await preview.pressControl('Phone locked', 'checkbox');

  await lockScreen.getByRole('button', { name: 'Stop' }).click();

  await expect(lockScreen).toContainText('Ended');
  const { session } = await preview.callControl('getAdapterState');
  expect(session.endReason).toBe('user');
});
