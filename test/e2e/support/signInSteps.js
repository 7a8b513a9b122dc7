import { randomUUID } from 'node:crypto';
import { waitForMail } from './serverTest';

/** The tests of a worker share a database, and each email has a rate limit. */
export function createUniqueEmail() {
  return `driver-${randomUUID().slice(0, 8)}@example.com`;
}

/** Completes the open Sign in screen with the code that the real server mails. */
export async function completeSignIn({ page, pressControl }, stack, email) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await pressControl('Send code');
  const { code } = await waitForMail(stack, email);
  await page.getByLabel('Sign-in code').fill(code);
}

/** Signs in from the Settings tab, and resolves to the new account's email. */
export async function signInFromSettings(preview, stack) {
  const email = createUniqueEmail();
  await preview.pressControl('Settings', 'tab');
  await preview.pressControl('Sign in');
  await completeSignIn(preview, stack, email);
  await preview.waitForText(/^Signed in$/);
  return email;
}

/** Links the connected adapter from the open Settings tab. */
export async function linkFromSettings({ pressControl, waitForText }) {
  await waitForText(/^Connected$/);
  await pressControl('Link adapter');
  await pressControl('Link to my account');
  await waitForText('Linked adapter');
}
