import { screen } from '@testing-library/react-native';
import {
  advanceTimers,
  getButton,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import {
  completeSignIn,
  enterCode,
  submitEmail,
} from '../../support/signInSteps';

async function openSignIn() {
  const app = await renderApp();
  await pressControl('Settings');
  await pressControl('Sign in');
  return app;
}

async function openCodeStep() {
  const { controls } = await openSignIn();
  await submitEmail();
  return { controls, code: controls.listMail()[0].code };
}

function expectSignedIn() {
  expect(screen.getByText('Signed in')).toBeVisible();
}

test('ignores the case of an email and the spaces around it', async () => {
  const { controls } = await openSignIn();

  await completeSignIn(controls, '  Alex@Example.COM ');

  expect(screen.getByText('alex@example.com')).toBeVisible();
});

test.each(['', 'alex', 'alex@example', 'a..b@example.com', 'a b@example.com'])(
  'sends no request for the email "%s"',
  async email => {
    const { controls } = await openSignIn();

    await submitEmail(email);

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Enter (an|your) email/,
    );
    expect(controls.getBackendRequests()).toEqual([]);
  },
);

test('accepts a pasted code with spaces', async () => {
  const { code } = await openCodeStep();

  await enterCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`);

  expectSignedIn();
});

test('clears a wrong code and accepts the right one', async () => {
  const { code } = await openCodeStep();
  await enterCode(code === '000000' ? '111111' : '000000');
  expect(screen.getByText(/didn’t match/)).toBeVisible();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');

  await enterCode(code);

  expectSignedIn();
});

test('says that a code has expired after 10 minutes', async () => {
  const { code } = await openCodeStep();
  await advanceTimers(600_000);

  await enterCode(code);

  expect(screen.getByText(/That code has expired/)).toBeVisible();
});

test('offers a new code at once when the last one has expired', async () => {
  const { controls, code } = await openCodeStep();
  controls.expireSignInCodes();

  await enterCode(code);

  expect(getButton('Send a new code')).toBeEnabled();
});

test('offers a new code only after 30 s', async () => {
  const { controls } = await openCodeStep();
  expect(getButton('New code in 0:30')).toBeDisabled();
  await advanceTimers(30_000);

  await pressControl('Send a new code');

  expect(controls.listMail()).toHaveLength(2);
  expect(getButton('New code in 0:30')).toBeDisabled();
});

test('disables Send code until Retry-After has passed', async () => {
  const { controls } = await openSignIn();
  controls.setBackendFault('*', { status: 429, retryAfterSeconds: 120 });
  await submitEmail();
  expect(screen.getByText(/Try again in 2 min/)).toBeVisible();
  expect(getButton('Send code')).toBeDisabled();

  await advanceTimers(120_000);

  expect(getButton('Send code')).toBeEnabled();
});

test('keeps a code that was entered offline', async () => {
  const { controls, code } = await openCodeStep();
  controls.setOnline(false);
  await enterCode(code);
  expect(screen.getByText('You’re offline')).toBeVisible();
  controls.setOnline(true);

  await pressControl('Continue');

  expectSignedIn();
});

test('reports a timeout and keeps the email', async () => {
  const { controls } = await openSignIn();
  controls.setBackendFault('*', { isHanging: true });

  await submitEmail('alex@example.com');
  await advanceTimers(15_000);

  expect(screen.getByText(/took too long/)).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('alex@example.com');
});

test('accepts an earlier code without sending another', async () => {
  const { code } = await openCodeStep();
  await pressControl('Back');

  await pressControl('I already have a code');
  await enterCode(code);

  expectSignedIn();
});
