import { fireEvent, screen } from '@testing-library/react-native';
import { signInExpired } from '../../../dev/scenarios/accountScenarios';
import { paired } from '../../../dev/scenarios/baseScenarios';
import {
  renderFirmware,
  runUpdateFrom,
  UPDATE_MS,
} from '../../support/firmwareSteps';
import {
  advanceTimers,
  getButton,
  pressControl,
} from '../../support/renderApp';
import { completeSignIn } from '../../support/signInSteps';

test('leads from the prompt through sign-in and linking to the update', async () => {
  const { controls } = await renderFirmware(paired);

  await pressControl('Sign in');
  await completeSignIn(controls);
  await pressControl('Link to my account');

  expect(screen.getByText('Version 1.5.0 is available')).toBeVisible();
  expect(screen.getByText(/more reliably at 800 V chargers/)).toBeVisible();
});

test('says that the sign-in expired', async () => {
  await renderFirmware(signInExpired);

  expect(screen.getByText('Your sign-in has expired')).toBeVisible();
});

test('the row shows the running and the available version', async () => {
  await renderFirmware();

  await pressControl('Back');

  expect(screen.getByText('Version 1.4.2')).toBeVisible();
  expect(screen.getByText('1.5.0 available')).toBeVisible();
});

test.each([
  ['setBatteryPercent', 19, /battery is too low/],
  ['setInRange', false, 'Connect the adapter to update'],
  ['setOnline', false, 'You’re offline'],
])('%s(%s) disables Install with a reason', async (control, value, reason) => {
  const { controls } = await renderFirmware();

  controls[control](value);
  await advanceTimers(3000);

  expect(getButton('Install')).toBeDisabled();
  expect(screen.getByText(reason)).toBeVisible();
});

test('an image that was downloaded for later installs offline', async () => {
  const { controls } = await renderFirmware();
  await pressControl(/^Download for later/);
  controls.setOnline(false);

  await runUpdateFrom('Install');

  expect(screen.getByText('Updated to 1.5.0')).toBeVisible();
});

test('shows the failure of a download for later', async () => {
  const { controls } = await renderFirmware();
  controls.setDownloadCorrupt(true);

  await pressControl(/^Download for later/);

  expect(screen.getByText('The download was damaged')).toBeVisible();
});

test('the update continues after leaving the screen', async () => {
  await renderFirmware();
  await pressControl('Install');
  await pressControl('Back');
  expect(screen.getByText('Updating…')).toBeVisible();

  await advanceTimers(UPDATE_MS);

  expect(screen.getByText('Version 1.5.0')).toBeVisible();
  expect(screen.getByText('Updated')).toBeVisible();
});

test('Cancel returns to the available update', async () => {
  await renderFirmware();
  await pressControl('Install');
  await advanceTimers(400);

  await pressControl('Cancel');

  expect(getButton('Install')).toBeEnabled();
});

test('a double tap on Install does not cancel', async () => {
  await renderFirmware();

  fireEvent.press(getButton('Install'));
  await advanceTimers(100);
  await runUpdateFrom('Cancel');

  expect(screen.getByText('Updated to 1.5.0')).toBeVisible();
});

test('a failed transfer keeps the old version and offers Retry', async () => {
  const { controls } = await renderFirmware();
  controls.setFault('failTransfer');

  await runUpdateFrom('Install');

  expect(screen.getByText('The transfer didn’t finish')).toBeVisible();
  expect(getButton('Retry')).toBeEnabled();
  expect(controls.getAdapterState().firmware.version).toBe('1.4.2');
});

test('is up to date when opened after Done', async () => {
  await renderFirmware();
  await runUpdateFrom('Install');

  await pressControl('Done');
  await pressControl(/^Firmware/);

  expect(screen.getByText('You’re up to date')).toBeVisible();
});
