import { screen } from '@testing-library/react-native';
import { pinChangedElsewhere } from '../../../dev/scenarios/pairingScenarios';
import { enterPin } from '../../support/pairingSteps';
import {
  advanceTimers,
  pressControl,
  renderApp,
} from '../../support/renderApp';

async function openPinScreen() {
  const app = await renderApp({ scenario: pinChangedElsewhere });
  await pressControl('Adapter', 'tab');
  await pressControl('Enter PIN');
  return app;
}

test('returns to the Adapter tab, connected, after the new PIN', async () => {
  const { controls } = await openPinScreen();

  await enterPin(controls.getAdapterState().pin);

  expect(screen.getByText('Power limit')).toBeVisible();
});

test('is reachable from Live', async () => {
  const { controls } = await renderApp({ scenario: pinChangedElsewhere });
  await pressControl('Enter PIN');

  await enterPin(controls.getAdapterState().pin);

  expect(screen.getByRole('tab', { name: 'Live' })).toBeSelected();
  expect(controls.getAdapterState().isAuthenticated).toBe(true);
});

test('reconnects with the new token after a restart', async () => {
  const { controls, restartApp } = await openPinScreen();
  await enterPin(controls.getAdapterState().pin);

  await restartApp();

  expect(controls.getAdapterState().isAuthenticated).toBe(true);
});

test('stays paired after Back', async () => {
  await openPinScreen();

  await pressControl('Back');
  await advanceTimers(5000);

  expect(screen.getByRole('button', { name: 'Enter PIN' })).toBeVisible();
});

test('refuses a genuine adapter whose key differs from the stored one', async () => {
  const { store } = await renderApp({ scenario: pinChangedElsewhere });
  await store.dispatch((dispatch, getState, { adapterRepository }) =>
    adapterRepository.writeCredentials({ publicKey: 'ab'.repeat(32) }),
  );

  await pressControl('Adapter', 'tab');
  await pressControl('Enter PIN');

  expect(screen.getByText('Unsupported adapter')).toBeVisible();
  expect(screen.queryByLabelText('Adapter PIN')).toBeNull();
});

test('does not connect while the stored key cannot be read', async () => {
  const { controls } = await renderApp({ scenario: pinChangedElsewhere });
  controls.setKeychainLocked(true);

  await pressControl('Adapter', 'tab');
  await pressControl('Enter PIN');

  expect(screen.getByText('Couldn’t read the pairing')).toBeVisible();
  expect(controls.getAdapterState().isConnected).toBe(false);
});
