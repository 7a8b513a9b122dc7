import { expect } from '@playwright/test';
import { buildCurveCsv } from '../../dev/history/buildCurveCsv';
import { test } from './support/previewTest';

const TEST_PIN = '123456';

/** 30 minutes at 100 kW, which adds 10 kWh in every 6 minutes. */
function buildChargeCsv() {
  return buildCurveCsv(1799, second => ({
    soc: 20 + second / 36,
    v: 400,
    a: 250,
  }));
}

test('a driver pairs, watches a charge, changes the power limit and stops', async ({
  page,
  preview,
}) => {
  const { openScenario, callControl, pressControl, waitForText } = preview;

  await test.step('pair with the test PIN', async () => {
    await openScenario('firstLaunch');
    await pressControl('Connect adapter');
    await pressControl('Continue');
    await pressControl(/^Voltspan 4F2A/);
    await page.getByLabel('Adapter PIN').fill(TEST_PIN);
    await waitForText('Ready to charge');
  });

  await test.step('watch a replayed charge', async () => {
    await callControl('replaySession', { csvText: buildChargeCsv() });
    await waitForText('100.0 kW');
    await callControl('fastForward', 360);
    await waitForText(/^10\.\d kWh$/);
  });

  await test.step('reload during the charge', async () => {
    await page.reload();
    await waitForText(/^Charging$/);
    await waitForText(/^1[01]\.\d kWh$/);
    await waitForText(/^Added$/);
    await expect(
      page.getByRole('img', { name: /Battery from 20% to 3\d%\.$/ }),
    ).toBeVisible();
  });

  await test.step('change the power limit', async () => {
    const { settings } = await callControl('getAdapterState');
    await pressControl('Adapter', 'tab');
    await pressControl('Lower the power limit');
    await pressControl('Save to adapter');
    await waitForText('Saved to the adapter');
    expect(await callControl('getAdapterState')).toMatchObject({
      settings: { powerLimitKw: settings.powerLimitKw - 5 },
    });
  });

  await test.step('stop the charge', async () => {
    await pressControl('Live', 'tab');
    await pressControl('Stop charging');
    await pressControl('Stop now');
    await waitForText('Stopped by you');
    expect(await callControl('getAdapterState')).toMatchObject({
      state: 'ended',
      session: { endReason: 'user' },
    });
  });
});
