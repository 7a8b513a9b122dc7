import { screen } from '@testing-library/react-native';
import { charging, paired } from '../../../dev/scenarios/baseScenarios';
import * as scenarios from '../../../dev/scenarios/liveScenarios';
import { pinChangedElsewhere } from '../../../dev/scenarios/pairingScenarios';
import {
  advanceTimers,
  pressControl,
  renderApp,
} from '../../support/renderApp';

describe('without a session', () => {
  test.each([
    ['Adapter not connected', scenarios.outOfRange],
    ['Bluetooth is off', scenarios.pairedWithBluetoothOff],
    ['Bluetooth isn’t allowed', scenarios.bluetoothRevoked],
    ['Enter the PIN again', pinChangedElsewhere],
    ['Unsupported adapter', scenarios.pairedAdapterCounterfeited],
    ['Ready to charge', paired],
  ])('shows "%s"', async (expectedTitle, scenario) => {
    await renderApp({ scenario });

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
  });

  test('opens system settings for a revoked permission', async () => {
    const { environment } = await renderApp({
      scenario: scenarios.bluetoothRevoked,
    });

    await pressControl('Open settings');

    expect(environment.phone.calls.openSettingsCount).toBe(1);
  });

  test('opens PIN entry for a revoked token', async () => {
    await renderApp({ scenario: pinChangedElsewhere });

    await pressControl('Enter PIN');

    expect(screen.getByLabelText('Adapter PIN')).toBeOnTheScreen();
  });

  test('shows the last session after a restart out of range', async () => {
    const { controls, restartApp } = await renderApp({ scenario: charging });
    controls.endSession({ endReason: 'user' });
    await advanceTimers(1000);
    controls.setInRange(false);

    await restartApp();

    expect(screen.getByText(/ · Stopped by you$/)).toBeVisible();
  });

  test('does not claim an end when Bluetooth is turned off during a charge', async () => {
    const { controls } = await renderApp({ scenario: charging });

    controls.setBluetoothState('PoweredOff');
    await advanceTimers(1000);

    expect(screen.getByText('Your car may still be charging')).toBeVisible();
    expect(screen.getByText('Last known readings')).toBeVisible();
  });
});

describe('before charging', () => {
  test.each([
    ['Pay at the charger', 'Payment', scenarios.awaitingPayment],
    ['Checking the cable', 'Cable check', scenarios.cableCheck],
    ['Starting', 'Power-up', scenarios.precharge],
  ])('shows the badge "%s" at step "%s"', async (badge, step, scenario) => {
    await renderApp({ scenario });

    expect(screen.getByText(badge)).toBeVisible();
    expect(
      screen.getByLabelText(`${step}, in progress`, { exact: false }),
    ).toBeVisible();
  });

  test('starts a session that waits in manual mode', async () => {
    await renderApp({ scenario: scenarios.readyToStart });

    await pressControl('Start charging');
    await advanceTimers(8000);

    expect(screen.getByText('Charging')).toBeVisible();
  });

  test('offers Start again when the request is ignored', async () => {
    const { controls } = await renderApp({ scenario: scenarios.readyToStart });
    controls.setFault('ignoreRequest', 'startCharging');

    await pressControl('Start charging');
    await advanceTimers(5000);

    expect(screen.getByText('Couldn’t confirm the start')).toBeVisible();
    expect(
      screen.getByRole('button', { name: 'Start charging' }),
    ).toBeEnabled();
  });

  test('stops asking for payment when the connection is lost', async () => {
    const { controls } = await renderApp({
      scenario: scenarios.awaitingPayment,
    });

    controls.setInRange(false);
    await advanceTimers(6000);

    expect(screen.getByText('Connection lost')).toBeVisible();
    expect(screen.queryByText('Waiting for payment')).toBeNull();
  });
});

describe('after the end', () => {
  test.each([
    ['Ended by the car', { endReason: 'car' }],
    ['Ended by the charger', { endReason: 'charger' }],
    ['Stopped on the adapter', { endReason: 'adapterButton' }],
    ['The cable check failed', { endReason: 'fault', faultCode: 'insulation' }],
    ['Stopped by a fault', { endReason: 'fault', faultCode: 'newFaultCode' }],
  ])('shows "%s"', async (expectedTitle, sessionEnd) => {
    const { controls } = await renderApp({ scenario: charging });

    controls.endSession(sessionEnd);
    await advanceTimers(1000);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
  });

  test('shows no totals of an earlier session for a fault outside a session', async () => {
    const { controls } = await renderApp({ scenario: charging });
    controls.unplug();
    await advanceTimers(1000);

    controls.sendMessage({
      event: 'status',
      data: { state: 'fault', pendingStep: null, session: null },
    });
    await advanceTimers(1000);

    expect(screen.getByText('Fault')).toBeVisible();
    expect(screen.queryByText(/kWh/)).toBeNull();
  });
});
