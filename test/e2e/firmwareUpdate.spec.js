import { expect } from '@playwright/test';
import { runInDjangoShell } from '../../dev/server/processes';
import { openFirmware } from './support/firmwareSteps';
import { test } from './support/serverTest';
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
    `print(AdapterLink.objects.get(account__email="${email}").serial)`,
    stack.environment,
  );
  expect(linkedSerial.trim()).toBe('VS26-004F2A');
});
