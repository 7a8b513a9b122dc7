import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test, waitForMail } from './support/serverTest';

async function createAccount({ request, stack }, email) {
  await request.post('/api/auth/code', { data: { email } });
  const { code } = await waitForMail(stack, email);
  await request.post('/api/auth/verify', { data: { email, code } });
}

async function requestDeletionCode({ page, stack }, email) {
  await page.goto(`${stack.serverUrl}/account/delete`);
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByRole('heading')).toHaveText('Check your email');
}

async function submitCode(page, code) {
  await page.getByLabel('6-digit code').fill(code);
  await page.getByRole('button', { name: 'Delete my account' }).click();
}

test('deletes an account with the mailed code', async ({
  page,
  request,
  stack,
}) => {
  const email = 'deleted@example.com';
  await createAccount({ request, stack }, email);
  await requestDeletionCode({ page, stack }, email);

  await submitCode(page, (await waitForMail(stack, email)).code);

  await expect(page.getByRole('heading')).toHaveText('Account deleted');
});

test('shows a code error without an axe violation', async ({ page, stack }) => {
  await requestDeletionCode({ page, stack }, 'mistyped@example.com');

  await submitCode(page, '123');

  await expect(page.getByText('Enter the 6 digits')).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});
