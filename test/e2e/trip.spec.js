import { expect } from '@playwright/test';
import { runInDjangoShell } from '../../dev/server/processes';
import { openFirmware } from './support/firmwareSteps';
import { sendReport, typeDescription } from './support/reportSteps';
import { test } from './support/serverTest';
import {
  completeSignIn,
  createUniqueEmail,
  linkFromSettings,
} from './support/signInSteps';
import {
  CHARGE_SECONDS,
  expectMetrics,
  finishCharge,
  startCharge,
} from './support/tripSteps';

const TRIP_TIMEOUT_MS = 360_000;
const UPDATE_TIMEOUT_MS = 60_000;
const DAY_MS = 24 * 3_600_000;
const NEW_PIN = '654321';

const HAMBURG = { lat: 53.5511, lon: 9.9937 };
const HANOVER = { lat: 52.3759, lon: 9.732 };
const LEIPZIG = { lat: 51.3966, lon: 12.4028 };
const MUNICH = { lat: 48.1351, lon: 11.582 };

test('a trip of six stops keeps every session and report', async ({
  page,
  preview,
  stack,
}) => {
  test.setTimeout(TRIP_TIMEOUT_MS);
  const { callControl, pressControl, waitForText } = preview;
  const email = createUniqueEmail();
  await preview.openScenario('paired');
  await waitForText('Ready to charge');

  await test.step('stop 1: report a failed attempt', async () => {
    await callControl('plugIn', { holdAt: 'cableCheck' });
    await expectMetrics(page, { Step: '3 of 5' });
    await callControl('endSession', { faultCode: 'insulation' });
    await waitForText('The cable check failed');
    await waitForText('Ended at step 3 of 5');

    await pressControl('Report a problem');
    await typeDescription(preview);
    await pressControl('Sign in');
    await completeSignIn(preview, stack, email);
    await pressControl('Send report');
    await waitForText('Report sent');
    await pressControl('Done');
  });

  await test.step('stop 2: walk out of range', async () => {
    await startCharge(preview, { powerKw: 200, location: HAMBURG });
    await callControl('setInRange', false);
    await waitForText('Reconnecting…');
    await pressControl('Stop · Not connected');
    await pressControl('Stop now');
    await waitForText('Not connected, so Stop wasn’t sent.');

    await callControl('fastForward', CHARGE_SECONDS);
    await callControl('setInRange', true);
    await waitForText('Help improve charging?');
    await pressControl('Not now');
    await waitForText('Ended by the car');
    await expectMetrics(page, { Battery: '20 → 30%', Added: '10.0 kWh' });
  });

  await test.step('stop 3: restart the app while charging', async () => {
    await startCharge(preview, { powerKw: 160, location: HANOVER });
    await callControl('fastForward', CHARGE_SECONDS / 2);
    await waitForText(/^[4-7]\.\d kWh$/);
    await page.reload();
    await waitForText('Stop charging');
    await finishCharge(preview);
    await expectMetrics(page, { Added: '8.0 kWh', Peak: '160.0 kW' });
  });

  await test.step('stop 4: stop after a PIN change on another phone', async () => {
    await startCharge(preview, {
      powerKw: 40,
      idleSeconds: 300,
      location: LEIPZIG,
    });
    await callControl('setInRange', false);
    await callControl('fastForward', CHARGE_SECONDS);
    await callControl('changePinFromAnotherPhone', NEW_PIN);
    await callControl('setInRange', true);
    await waitForText('Your car may still be charging');

    await pressControl('Enter PIN');
    await page.getByLabel('Adapter PIN').fill(NEW_PIN);
    await pressControl('Stop charging');
    await pressControl('Stop now');
    await waitForText('Stopped by you');
    await expectMetrics(page, { Added: '2.0 kWh' });
  });

  await test.step('stop 5: report during a day offline', async () => {
    await callControl('setOnline', false);
    await startCharge(preview, { powerKw: 120, location: MUNICH });
    await finishCharge(preview);
    await pressControl(/^Session details/);
    await waitForText('6.0 kWh');
    await pressControl('Report a problem');
    await sendReport(preview);
    await waitForText('Report queued');
    await pressControl('Done');
    await pressControl('Back');

    await callControl('unplug');
    await page.clock.fastForward(DAY_MS);
    await waitForText(/^Yesterday, .* · Ended by the car$/);
    await callControl('setOnline', true);
  });

  await test.step('stop 6: update the firmware, then charge', async () => {
    await pressControl('Settings', 'tab');
    await linkFromSettings(preview);
    await openFirmware(preview);
    await pressControl('Install');
    await expect(page.getByText('Updated to 1.5.0')).toBeVisible({
      timeout: UPDATE_TIMEOUT_MS,
    });
    await pressControl('Done');

    await pressControl('Live', 'tab');
    await startCharge(preview, { powerKw: 100, location: MUNICH });
    await finishCharge(preview);
    await expectMetrics(page, { Added: '5.0 kWh' });
    await waitForText('All 5 steps completed');
  });

  await test.step('sign out, unpair and review the trip', async () => {
    await pressControl('Settings', 'tab');
    await pressControl('Sign out');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Sign out' })
      .click();
    await pressControl('Unpair adapter');
    await pressControl('Unpair');
    await waitForText('Try without an adapter');

    await pressControl('History');
    await expectMetrics(page, {
      Sessions: '6',
      Added: '31.0 kWh',
      'Best peak': '200.0 kW',
    });
    await waitForText('Didn’t start');
    await pressControl('Map');
    await waitForText(/^4\schargers\s·\s5\svisits/);
  });

  const reportedSessionNumbers = await runInDjangoShell(
    `print([report.session_number for report in ProblemReport.objects.filter(account__email="${email}").order_by("session_number")])`,
    stack.environment,
  );
  expect(JSON.parse(reportedSessionNumbers)).toEqual([1, 5]);
});
