import { expect } from '@playwright/test';
import { openFirmware } from './support/firmwareSteps';
import { runInDjangoShell, test } from './support/serverTest';
import { linkFromSettings, signInFromSettings } from './support/signInSteps';

const UPDATE_TIMEOUT_MS = 60_000;

test('signs in by mail, links, and updates through a dropped connection', async ({
  page,
  preview,
  stack,
}) => {
  const { callControl, openScenario, pressControl } = preview;
  await openScenario('paired');
  const email = await signInFromSettings(preview, stack);
  await linkFromSettings(preview);
  await openFirmware(preview);
  await callControl('setFault', 'failTransfer', 1);

  await pressControl('Install');

  await expect(page.getByText('Updated to 1.5.0')).toBeVisible({
    timeout: UPDATE_TIMEOUT_MS,
  });
  expect(
    await callControl('getReceivedRequests', 'beginFirmware'),
  ).toHaveLength(2);
  const firmware = await page.evaluate(
    () => window.devControls.getAdapterState().firmware,
  );
  expect(firmware).toMatchObject({ version: '1.5.0', isConfirmed: true });
  const linkedSerial = await runInDjangoShell(
    stack,
    `print(AdapterLink.objects.get(account__email="${email}").serial)`,
  );
  expect(linkedSerial.trim()).toBe('VS26-004F2A');
});
