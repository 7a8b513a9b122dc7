import { screen } from '@testing-library/react-native';
import { TEST_PIN } from '../../dev/emulator/adapterEmulator';
import { bluetoothDenied } from '../../dev/scenarios/pairingScenarios';
import {
  enterPin,
  expectTabsVisible,
  openPairing,
  openPinScreen,
  WRONG_PIN,
} from '../support/pairingSteps';
import { advanceTimers, pressControl } from '../support/renderApp';

test('check 2: a denied permission is explained, with a button to the settings', async () => {
  const { environment } = await openPairing({ scenario: bluetoothDenied });

  await pressControl('Open settings');

  expect(screen.getByText('Bluetooth isn’t allowed')).toBeVisible();
  expect(environment.phone.calls.openSettingsCount).toBe(1);
});

test('check 2 on Android, which reveals a denial only when asked', async () => {
  await openPairing({ scenario: bluetoothDenied, platform: 'android' });

  await pressControl('Continue');

  expect(screen.getByText('Bluetooth isn’t allowed')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
});

test('check 3: five wrong PINs lock entry for 5 minutes', async () => {
  await openPinScreen();
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await enterPin(WRONG_PIN);
  }
  expect(screen.getByText('PIN entry is locked')).toBeVisible();
  expect(screen.getByText('5:00')).toBeVisible();

  await advanceTimers(298_000);
  expect(screen.queryByLabelText('Adapter PIN')).toBeNull();

  await advanceTimers(2000);
  await enterPin(TEST_PIN);
  expectTabsVisible();
});
