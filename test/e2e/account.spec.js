import { expect } from '@playwright/test';
import { runInDjangoShell } from '../../dev/server/processes';
import { test, waitForMail } from './support/serverTest';
import { signInFromSettings } from './support/signInSteps';

const PANEL_VIEWPORT = { width: 1280, height: 900 };

// One worker, so that the server starts once.
test.describe.configure({ mode: 'default' });

test('deleting the account removes it from the server', async ({
  preview,
  stack,
}) => {
  await preview.openScenario('paired');
  const email = await signInFromSettings(preview, stack);

  await preview.pressControl('Delete account');
  await preview.pressControl('Delete for good');

  await preview.waitForText('Your account was deleted');
  const accountCount = await runInDjangoShell(
    `print(Account.objects.filter(email="${email}").count())`,
    stack.environment,
  );
  expect(accountCount.trim()).toBe('0');
});

test('a token that the server revoked is reported after a reload', async ({
  page,
  preview,
  stack,
}) => {
  await preview.openScenario('paired');
  const email = await signInFromSettings(preview, stack);
  await runInDjangoShell(
    `DeviceToken.objects.filter(account__email="${email}").delete()`,
    stack.environment,
  );

  await page.reload();
  await preview.pressControl('Settings', 'tab');

  await expect(page.getByText('Your sign-in has expired')).toBeVisible();
});

test('the control panel shows the code that the server mailed', async ({
  page,
  preview,
  stack,
}) => {
  await page.setViewportSize(PANEL_VIEWPORT);
  await preview.openScenario('paired');

  const email = await signInFromSettings(preview, stack);

  const { code } = await waitForMail(stack, email);
  await expect(page.locator('#panel').getByText(code)).toBeVisible();
});

test('a signed-in scenario works beside the real server', async ({
  page,
  preview,
}) => {
  await preview.openScenario('signedIn');

  await preview.pressControl('Adapter', 'tab');

  await expect(page.getByText('1.5.0 available')).toBeVisible();
});
