import { expect } from '@playwright/test';
import { runInDjangoShell } from '../../dev/server/processes';
import { answerSignInPage, openPicker } from './support/autoChargeSteps';
import { test } from './support/serverTest';
import { linkFromSettings, signInFromSettings } from './support/signInSteps';

const CHARGING_TIMEOUT_MS = 40_000;

// One worker, so that the server starts once.
test.describe.configure({ mode: 'default' });

test.beforeEach(async ({ preview, stack }) => {
  // Each test restarts the page's clock, and so may repeat a session number.
  await runInDjangoShell(
    'StartRequest.objects.all().delete()',
    stack.environment,
  );
  stack.network.setBehavior('accept');
  stack.network.exchanges.length = 0;

  await preview.openScenario('paired');
  await signInFromSettings(preview, stack);
  await linkFromSettings(preview);
  await preview.pressControl('Auto Charge');
  await answerSignInPage(preview, 'Sign in and allow');
  await preview.waitForText('Auto Charge is on');
  await preview.pressControl('Back');
  await preview.pressControl('Live', 'tab');
});

function listCommandedUids({ network }) {
  return network.exchanges
    .filter(({ route }) => route.endsWith('START_SESSION'))
    .map(({ request }) => JSON.parse(request.bodyText).evse_uid);
}

function waitForCharging(page) {
  return expect(page.getByText('Started by Auto Charge.')).toBeVisible({
    timeout: CHARGING_TIMEOUT_MS,
  });
}

test('starts charging by the charger id', async ({ page, preview, stack }) => {
  await preview.callControl('plugInAtOutlet');

  await waitForCharging(page);
  expect(listCommandedUids(stack)).toEqual(['1042-1']);
});

test('starts charging through the picker', async ({ page, preview, stack }) => {
  await openPicker(preview);
  await preview.pressControl('Outlet A2', 'radio');
  expect(listCommandedUids(stack)).toEqual([]);

  await preview.pressControl('Start outlet A2');

  await waitForCharging(page);
  expect(listCommandedUids(stack)).toEqual(['1042-2']);
});

test('reports an occupied outlet over a socket with no token in its URL', async ({
  page,
  preview,
  stack,
}) => {
  stack.network.setBehavior('occupied');
  const socketPromise = page.waitForEvent('websocket');

  await preview.callControl('plugInAtOutlet');

  await preview.waitForText('That outlet is in use');
  expect((await socketPromise).url()).toMatch(/\/starts\/[0-9a-f-]{36}$/);
});
