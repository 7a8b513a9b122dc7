import { expect } from '@playwright/test';
import { test } from './support/previewTest';

// What a 260-point number pad leaves of a 320×568 screen.
const VIEWPORT_ABOVE_KEYBOARD = { width: 320, height: 308 };
const NEW_PIN = '246810';

test('pairs, drags the power limit past the maximum and saves the maximum', async ({
  preview,
}) => {
  const { page, callControl, pressControl, waitForText } = preview;
  await preview.openScenario('firstLaunch');
  await callControl('setAdapterSettings', { powerLimitKw: 120 });
  await pressControl('Connect adapter');
  await pressControl('Continue');
  await pressControl(/^Voltspan 4F2A/);
  await expect(page.getByLabel('Adapter PIN')).toBeFocused();
  await page.keyboard.type((await callControl('getAdapterState')).pin);
  await pressControl('Adapter', 'tab');

  await page
    .getByRole('slider')
    .dragTo(page.getByRole('button', { name: 'Raise the power limit' }), {
      force: true,
    });
  await pressControl('Save to adapter');

  await waitForText('Saved to the adapter');
  const { settings } = await callControl('getAdapterState');
  expect(settings.powerLimitKw).toBe(200);
});

test.describe('with the keyboard open on a small phone', () => {
  test.use({ viewport: VIEWPORT_ABOVE_KEYBOARD });

  test('a wrong PIN shows its error and keeps the focus', async ({
    preview,
  }) => {
    const { page, pressControl } = preview;
    await preview.openScenario('readyToPair');
    await pressControl('Connect adapter');
    await pressControl(/^Voltspan 4F2A/);

    await page.getByLabel('Adapter PIN').pressSequentially('000000');

    await expect(page.getByText('4 tries left')).toBeInViewport({ ratio: 1 });
    await expect(page.getByLabel('Adapter PIN')).toBeFocused();
  });

  test('Change PIN moves through its fields and then closes the keyboard', async ({
    preview,
  }) => {
    const { page, callControl, pressControl, waitForText } = preview;
    await preview.openScenario('paired');
    await pressControl('Adapter', 'tab');
    await waitForText('Power limit');
    await pressControl('Change PIN');
    const pinsByLabel = {
      'Current PIN': (await callControl('getAdapterState')).pin,
      'New PIN': NEW_PIN,
      'Confirm new PIN': NEW_PIN,
    };

    for (const [label, pin] of Object.entries(pinsByLabel)) {
      const field = page.getByLabel(label, { exact: true });
      await expect(field).toBeFocused();
      await expect(field).toBeInViewport({ ratio: 1 });
      await page.keyboard.type(pin);
    }

    await expect(page.getByLabel('Confirm new PIN')).not.toBeFocused();
    await expect(page.getByRole('alert')).toHaveCount(0);
  });
});
