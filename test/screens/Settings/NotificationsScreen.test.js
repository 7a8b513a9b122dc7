import { screen } from '@testing-library/react-native';
import { paired } from '../../../dev/scenarios/baseScenarios';
import {
  advanceTimers,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import { openSettingsRow } from '../../support/settingsSteps';

const AUTO_CONNECT = 'Auto-connect on plug-in';

test('auto-connect stays off after a restart', async () => {
  const { restartApp } = await renderApp({ scenario: paired });
  await openSettingsRow('Notifications');

  await pressControl(AUTO_CONNECT, 'switch');
  await restartApp();
  await openSettingsRow('Notifications');

  expect(screen.getByRole('switch', { name: AUTO_CONNECT })).not.toBeChecked();
});

test('a failed save restores the switch and says so', async () => {
  const { controls } = await renderApp({ scenario: paired });
  await openSettingsRow('Notifications');
  controls.setDiskFull(true);

  await pressControl(AUTO_CONNECT, 'switch');

  expect(screen.getByRole('switch', { name: AUTO_CONNECT })).toBeChecked();
  expect(screen.getByText('Couldn’t save the change')).toBeVisible();
});

test('a permission granted in the system settings is shown on return', async () => {
  const { controls } = await renderApp({ scenario: paired });
  controls.setPermission('notifications', 'blocked');
  await openSettingsRow('Notifications');
  expect(screen.getByText('Notifications are off')).toBeVisible();

  controls.setForeground(false);
  controls.setPermission('notifications', 'granted');
  controls.setForeground(true);
  await advanceTimers(0);

  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('on Android a refused request leads to the system settings', async () => {
  const { controls, environment } = await renderApp({
    scenario: paired,
    platform: 'android',
  });
  controls.setPermission('notifications', 'blocked');
  await openSettingsRow('Notifications');

  await pressControl('Allow notifications');
  controls.setForeground(true);
  await advanceTimers(0);
  await pressControl('Open settings');

  expect(environment.phone.calls.openSettingsCount).toBe(1);
});

test('says when Live Activities are turned off', async () => {
  const { controls } = await renderApp({ scenario: paired });
  controls.setLiveActivitiesEnabled(false);

  await openSettingsRow('Notifications');

  expect(
    screen.getByText('Turn on to see live values on your lock screen.'),
  ).toBeVisible();
});
