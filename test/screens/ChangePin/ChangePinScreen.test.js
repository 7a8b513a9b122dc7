import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_PIN } from '../../../dev/emulator/adapterEmulator';
import {
  disconnectAdapter,
  openAdapterTab,
  reconnectAdapter,
} from '../../support/adapterSteps';
import { WRONG_PIN } from '../../support/pairingSteps';
import { advanceTimers, pressControl } from '../../support/renderApp';

const NEW_PIN = '004810';

async function openChangePin() {
  const app = await openAdapterTab();
  await pressControl('Change PIN');
  return app;
}

async function submitPins({
  oldPin = TEST_PIN,
  newPin = NEW_PIN,
  confirmation = newPin,
} = {}) {
  fireEvent.changeText(screen.getByLabelText('Current PIN'), oldPin);
  fireEvent.changeText(screen.getByLabelText('New PIN'), newPin);
  fireEvent.changeText(screen.getByLabelText('Confirm new PIN'), confirmation);
  await pressControl('Save new PIN');
}

test('changes the PIN, leading zeros included', async () => {
  const { controls, environment } = await openChangePin();

  await submitPins();

  expect(screen.getByText('PIN changed')).toBeVisible();
  expect(controls.getAdapterState().pin).toBe(NEW_PIN);
  expect(environment.phone.calls.haptics).toEqual(['notificationSuccess']);
});

test('opens an empty form after Done and a restart', async () => {
  const { restartApp } = await openChangePin();
  await submitPins();
  await pressControl('Done');

  await restartApp();
  await pressControl('Adapter', 'tab');
  await pressControl('Change PIN');

  expect(screen.getByLabelText('New PIN')).toHaveDisplayValue('');
});

test.each([
  [{ oldPin: '' }, 'Enter your current PIN.'],
  [{ newPin: '' }, 'Enter a new PIN.'],
  [{ confirmation: '' }, 'Enter the new PIN again.'],
  [{ newPin: '48100' }, 'A PIN has exactly 6 digits.'],
  [{ confirmation: '004811' }, 'The new PINs don’t match.'],
  [{ newPin: TEST_PIN }, 'Choose a PIN that differs from the current one.'],
])('sends nothing for %j', async (pins, expectedError) => {
  const { controls } = await openChangePin();

  await submitPins(pins);

  expect(screen.getByText(expectedError)).toBeVisible();
  expect(controls.getReceivedRequests('changePin')).toEqual([]);
});

test('clears only the current PIN when it is wrong', async () => {
  await openChangePin();

  await submitPins({ oldPin: WRONG_PIN });

  expect(screen.getByText(/4 tries left/)).toBeVisible();
  expect(screen.getByLabelText('Current PIN')).toHaveDisplayValue('');
  expect(screen.getByLabelText('New PIN')).toHaveDisplayValue(NEW_PIN);
});

test('locks for 5 minutes after the fifth wrong PIN', async () => {
  const { controls } = await openChangePin();
  controls.setPinFailureCount(4);
  await submitPins({ oldPin: WRONG_PIN });
  expect(screen.getByRole('timer')).toHaveTextContent('5:00');

  await advanceTimers(300_000);
  await submitPins();

  expect(screen.getByText('PIN changed')).toBeVisible();
});

test('shows a lockout that began before the screen opened', async () => {
  const { controls } = await openAdapterTab();
  controls.setPinFailureCount(5);

  await pressControl('Change PIN');

  expect(screen.getByText('PIN entry is locked')).toBeVisible();
});

test('keeps the typed PINs until the adapter reconnects', async () => {
  const { controls } = await openChangePin();
  await disconnectAdapter(controls);
  await submitPins();
  expect(screen.getByText('Adapter not connected')).toBeVisible();

  await reconnectAdapter(controls);
  await pressControl('Save new PIN');

  expect(controls.getAdapterState().pin).toBe(NEW_PIN);
});

test('says that the current PIN applies when the adapter refuses', async () => {
  const { controls } = await openChangePin();
  controls.setFault('rejectRequest', 'changePin');

  await submitPins();

  expect(screen.getByText(/Your current PIN still applies/)).toBeVisible();
});

describe.each([
  ['loseResponse', 'PIN changed'],
  ['ignoreRequest', 'PIN not changed'],
])('after %s', (faultName, expectedTitle) => {
  async function submitWithFault() {
    const app = await openChangePin();
    app.controls.setFault(faultName, 'changePin');
    await submitPins();
    return app;
  }

  test('says that the result is unknown while not connected', async () => {
    const { controls } = await submitWithFault();

    await disconnectAdapter(controls);

    expect(screen.getByText('Not confirmed yet')).toBeVisible();
  });

  test(`shows "${expectedTitle}" after reconnecting`, async () => {
    const { controls } = await submitWithFault();

    await reconnectAdapter(controls);

    expect(screen.getByText(expectedTitle)).toBeVisible();
  });

  test(`shows "${expectedTitle}" after the request times out`, async () => {
    await submitWithFault();

    await advanceTimers(5000);

    expect(screen.getByText(expectedTitle)).toBeVisible();
  });

  test(`shows "${expectedTitle}" after an app restart`, async () => {
    const { restartApp } = await submitWithFault();

    await restartApp();
    await pressControl('Adapter', 'tab');
    await pressControl(/^Change PIN/);

    expect(screen.getByText(expectedTitle)).toBeVisible();
  });
});
