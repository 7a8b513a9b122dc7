import { defineStates } from '../support/defineStates';

const RATE_LIMIT = { status: 429, code: 'throttled', retryAfterSeconds: 1500 };

async function openSignIn({ pressControl }) {
  await pressControl('Settings');
  await pressControl('Sign in');
}

async function submitEmail({ page, pressControl }, email = 'alex@example.com') {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await pressControl('Send code');
}

/** Returns a step that calls `control` on the code step, then enters a wrong code. */
function createCodeEntry(control) {
  return async preview => {
    await submitEmail(preview);
    await preview.waitForText('Check your email');
    const [{ code }] = await preview.callControl('listMail');
    if (control) {
      await preview.callControl(...control);
    }
    const wrongCode = code === '481516' ? '234200' : '481516';
    await preview.page.getByLabel('Sign-in code').fill(wrongCode);
  };
}

export const states = defineStates(
  { scenario: 'firstLaunch', open: openSignIn },
  [
    { name: 'sign-in-email', expectedText: 'What’s your email?' },
    {
      name: 'sign-in-invalid-email',
      act: preview => submitEmail(preview, 'alex@example'),
      expectedText: 'Enter an email like',
    },
    {
      name: 'sign-in-offline',
      control: ['setOnline', false],
      expectedText: 'You’re offline',
    },
    {
      name: 'sign-in-rate-limited',
      control: ['setBackendFault', '*', RATE_LIMIT],
      act: submitEmail,
      expectedText: 'Too many tries',
    },
    {
      name: 'sign-in-resend-countdown',
      act: submitEmail,
      expectedText: 'New code in',
    },
    {
      name: 'sign-in-code',
      async act(preview) {
        await submitEmail(preview);
        await preview.page.getByLabel('Sign-in code').fill('481');
        await preview.advanceClock(30_000);
      },
      expectedText: 'Send a new code',
    },
    {
      name: 'sign-in-wrong-code',
      act: createCodeEntry(),
      expectedText: 'didn’t match',
    },
    {
      name: 'sign-in-expired-code',
      act: createCodeEntry(['expireSignInCodes']),
      expectedText: 'That code has expired',
    },
    {
      name: 'sign-in-server-error',
      act: createCodeEntry(['setBackendFault', '*', { status: 500 }]),
      expectedText: 'Couldn’t sign you in',
    },
  ],
);
