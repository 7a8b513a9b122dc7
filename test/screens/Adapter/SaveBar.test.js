import { screen } from '@testing-library/react-native';
import {
  disconnectAdapter,
  openAdapterTab,
  reconnectAdapter,
} from '../../support/adapterSteps';
import { advanceTimers, pressControl } from '../../support/renderApp';

const REQUEST_TIMEOUT_MS = 5000;

/** Raises the limit from 120 to 125 kW and saves it with a fault injected. */
async function saveWithFault(...fault) {
  const app = await openAdapterTab();
  await pressControl('Raise the power limit');
  app.controls.setFault(...fault);
  await pressControl('Save to adapter');
  return app;
}

test('writes only the changed keys', async () => {
  const { controls } = await openAdapterTab();
  controls.setAdapterSettings({ features: { buzzer: true } });
  await reconnectAdapter(controls);
  await pressControl('When I tap Start', 'radio');
  await pressControl('Status light', 'switch');

  await pressControl('Save to adapter');

  const [{ params }] = controls.getReceivedRequests('writeSettings');
  expect(params).toEqual({
    chargingMode: 'manual',
    features: { statusLight: true },
  });
});

test.each([
  ['Raise the power limit', 'button', 'The power limit applies at once.'],
  ['Voltage matching', 'switch', 'Applies from the next session.'],
])('says when "%s" takes effect', async (name, role, expectedText) => {
  await openAdapterTab();
  await pressControl(name, role);

  await pressControl('Save to adapter');

  expect(screen.getByText('Saved to the adapter')).toBeVisible();
  expect(screen.getByText(expectedText)).toBeVisible();
});

test('shows the read-back limit when the adapter clamps it', async () => {
  const { controls } = await openAdapterTab();
  await pressControl('Raise the power limit');
  controls.setMaxPowerKw(100);

  await pressControl('Save to adapter');

  expect(screen.getByText('100 kW')).toBeVisible();
  expect(screen.getByText('Saved, limited to 100 kW')).toBeVisible();
  expect(screen.getByText(/highest limit/)).toBeVisible();
});

test.each(['rejectSettingsWrite', 'ignoreSettingsWrite'])(
  'keeps the edits after %s',
  async faultName => {
    const { environment } = await saveWithFault(faultName);

    expect(screen.getByText('Couldn’t confirm the save')).toBeVisible();
    expect(screen.getByText('125 kW')).toBeVisible();
    expect(environment.phone.calls.haptics).toEqual(['notificationError']);
  },
);

test('does not claim a save that it could not read back', async () => {
  await saveWithFault('rejectRequest', 'readSettings');

  expect(screen.getByText('Couldn’t confirm the save')).toBeVisible();
});

test('shows no outdated value after an unconfirmed save is discarded', async () => {
  await saveWithFault('rejectRequest', 'readSettings');

  await pressControl('Discard');

  expect(screen.queryByText('120 kW')).toBeNull();
});

test('disables the form while saving', async () => {
  await saveWithFault('ignoreRequest', 'writeSettings');

  expect(screen.getByRole('button', { name: 'Saving…' })).toBeDisabled();
  expect(screen.getByRole('switch', { name: 'Status light' })).toBeDisabled();
});

test('saves the kept edits after a reconnection', async () => {
  const { controls } = await saveWithFault('ignoreRequest', 'writeSettings');
  await disconnectAdapter(controls);
  expect(
    screen.getByRole('button', { name: 'Save to adapter' }),
  ).toBeDisabled();

  await reconnectAdapter(controls);
  await pressControl('Save to adapter');

  expect(controls.getAdapterState().settings.powerLimitKw).toBe(125);
});

test('confirms a write whose response was lost by reading it back', async () => {
  await saveWithFault('loseResponse', 'writeSettings');

  await advanceTimers(REQUEST_TIMEOUT_MS);

  expect(screen.getByText('Saved to the adapter')).toBeVisible();
});

test('confirms on reconnection a write that preceded the disconnection', async () => {
  const { controls } = await saveWithFault('loseResponse', 'writeSettings');

  await reconnectAdapter(controls);

  expect(screen.getByText('Saved to the adapter')).toBeVisible();
});
