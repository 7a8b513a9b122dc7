import { fireEvent, screen } from '@testing-library/react-native';
import { readyToPair } from '../../dev/scenarios/pairingScenarios';
import { advanceTimers, pressControl, renderApp } from './renderApp';

export const WRONG_PIN = '000000';

/** Renders the app and opens Pairing. Adapters in range are listed. */
export async function openPairing(options) {
  const app = await renderApp({ scenario: readyToPair, ...options });
  await pressControl('Connect adapter');
  await advanceTimers(1000);
  return app;
}

export function selectAdapter() {
  return pressControl(/^Voltspan 4F2A/);
}

export async function openPinScreen(options) {
  const app = await openPairing(options);
  await selectAdapter();
  return app;
}

export async function enterPin(pin) {
  fireEvent.changeText(screen.getByLabelText('Adapter PIN'), pin);
  await advanceTimers(1000);
}

export function expectTabsVisible() {
  expect(screen.getByRole('tab', { name: 'Adapter' })).toBeVisible();
}
