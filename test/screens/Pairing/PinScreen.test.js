import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_PIN } from '../../../dev/emulator/adapterEmulator';
import { counterfeitAdapter } from '../../../dev/scenarios/pairingScenarios';
import {
  enterPin,
  expectTabsVisible,
  openPairing,
  openPinScreen,
  selectAdapter,
  WRONG_PIN,
} from '../../support/pairingSteps';
import { advanceTimers, pressControl } from '../../support/renderApp';

const AUTHENTICATION_TIMEOUT_MS = 60_000;

test.each(['ios', 'android'])(
  'pairs on %s and keeps the connection',
  async platform => {
    const { controls, environment } = await openPinScreen({ platform });

    await enterPin(TEST_PIN);
    await advanceTimers(5000);

    expectTabsVisible();
    expect(controls.getAdapterState().isAuthenticated).toBe(true);
    expect(controls.getReceivedRequests('verifyToken')).toEqual([]);
    expect(environment.phone.calls.haptics).toEqual(['notificationSuccess']);
  },
);

test('accepts a pasted PIN with spaces', async () => {
  await openPinScreen();

  await enterPin(` ${TEST_PIN.slice(0, 3)} ${TEST_PIN.slice(3)}`);

  expectTabsVisible();
});

test('keeps the PIN out of the store and the phone’s storage', async () => {
  const { store, environment } = await openPinScreen();

  await enterPin(TEST_PIN);

  const storedText = JSON.stringify([
    store.getState(),
    environment.phone.state,
  ]);
  expect(storedText).not.toMatch(new RegExp(`\\b${TEST_PIN}\\b`));
});

test('clears a wrong PIN and shows the remaining attempts', async () => {
  const { controls, environment } = await openPinScreen();
  controls.setPinFailureCount(3);

  await enterPin(WRONG_PIN);

  expect(screen.getByText('That PIN didn’t match. 1 try left.')).toBeVisible();
  expect(screen.getByLabelText('Adapter PIN')).toHaveDisplayValue('');
  expect(environment.phone.calls.haptics).toEqual(['notificationError']);
});

test('sends one verifyPin when a second PIN is entered during the request', async () => {
  const { controls } = await openPinScreen();

  fireEvent.changeText(screen.getByLabelText('Adapter PIN'), WRONG_PIN);
  await enterPin('111111');

  expect(controls.getReceivedRequests('verifyPin')).toHaveLength(1);
});

test('continues the lockout countdown after an app restart', async () => {
  const { controls, restartApp } = await openPinScreen();
  controls.setPinFailureCount(4);
  await enterPin(WRONG_PIN);
  await advanceTimers(60_000);

  await restartApp();
  await pressControl('Connect adapter');
  await advanceTimers(1000);
  await selectAdapter();

  expect(screen.getByRole('timer')).toHaveTextContent(/^3:5\d$/);
});

test('reconnects on submit after the adapter has dropped the phone', async () => {
  const { controls } = await openPinScreen();
  await advanceTimers(AUTHENTICATION_TIMEOUT_MS);
  expect(controls.getAdapterState().isConnected).toBe(false);

  await enterPin(TEST_PIN);

  expectTabsVisible();
});

test('does not repeat a PIN whose response was lost', async () => {
  const { controls } = await openPinScreen();
  controls.setFault('loseResponse', 'verifyPin');

  await enterPin(WRONG_PIN);
  await advanceTimers(10_000);

  expect(screen.getByText(/The adapter didn’t answer/)).toBeVisible();
  expect(controls.getReceivedRequests('verifyPin')).toHaveLength(1);
});

test.each(['ios', 'android'])(
  'retries a failed connection on %s',
  async platform => {
    const { controls } = await openPairing({ platform });
    controls.setFault('connectionFailure', 1);
    await selectAdapter();
    expect(screen.getByText('Couldn’t connect')).toBeVisible();

    await pressControl('Retry');

    expect(screen.getByText('Enter the adapter PIN')).toBeVisible();
  },
);

test.each(['setDiskFull', 'setKeychainLocked'])(
  'shows a failed write after %s and pairs on Retry',
  async controlName => {
    const { controls } = await openPinScreen();
    controls[controlName](true);
    await enterPin(TEST_PIN);
    expect(screen.getByText(/couldn’t save the pairing/)).toBeVisible();

    controls[controlName](false);
    await pressControl('Retry');

    expectTabsVisible();
  },
);

describe('a counterfeit', () => {
  test('gets no PIN field and no request', async () => {
    const { controls } = await openPinScreen({ scenario: counterfeitAdapter });

    expect(screen.getByText('Unsupported adapter')).toBeVisible();
    expect(screen.queryByLabelText('Adapter PIN')).toBeNull();
    expect(controls.getAdapterState().receivedRequests).toEqual([]);
  });

  test('cannot be selected again', async () => {
    await openPinScreen({ scenario: counterfeitAdapter });

    await pressControl('Choose another adapter');

    expect(
      screen.getByRole('button', { name: /Unsupported adapter/ }),
    ).toBeDisabled();
  });

  test('does not receive the PIN when it answers the reconnection', async () => {
    const { controls } = await openPinScreen();
    await advanceTimers(AUTHENTICATION_TIMEOUT_MS);
    controls.setFault('counterfeitCertificate');

    await enterPin(TEST_PIN);

    expect(screen.getByText('Unsupported adapter')).toBeVisible();
    expect(controls.getReceivedRequests('verifyPin')).toEqual([]);
  });
});

describe('Back', () => {
  test('disconnects', async () => {
    const { controls } = await openPinScreen();

    await pressControl('Back');

    expect(controls.getAdapterState().isConnected).toBe(false);
  });

  test('cancels a connection attempt without an error', async () => {
    const { controls, environment } = await openPairing();
    controls.setFault('connectionTimeout');
    await selectAdapter();

    await pressControl('Back');

    expect(controls.getSubscriptionCounts().pendingConnections).toBe(0);
    expect(environment.phone.calls.haptics).toEqual([]);
  });
});
