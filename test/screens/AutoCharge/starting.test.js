import { screen } from '@testing-library/react-native';
import {
  autoCharge,
  autoChargeAdapterNotLinked,
} from '../../../dev/scenarios/autoChargeScenarios';
import {
  listStartedLabels,
  REQUEST_MS,
  RESULT_MS,
} from '../../support/autoChargeSupport';
import {
  advanceTimers,
  pressControl,
  renderApp,
} from '../../support/renderApp';

async function plugInWithoutChargerId(prepare) {
  const app = await renderApp({ scenario: autoCharge });
  prepare?.(app.controls);
  app.controls.plugInAtOutlet({ label: 'A2', hasChargerId: false });
  await advanceTimers(REQUEST_MS);
  return app;
}

function lockPhone(controls) {
  controls.setForeground(false);
}

test('starts only the outlet that the driver selects and confirms', async () => {
  const { controls } = await plugInWithoutChargerId();
  await pressControl('Choose outlet');
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();

  await pressControl('Outlet A2', 'radio');
  await pressControl('Start outlet A2');

  expect(listStartedLabels(controls)).toEqual(['A2']);
  expect(screen.getByText('Starting outlet A2')).toBeOnTheScreen();
});

test.each([
  ['Start', controls => controls.pressNotificationAction('Start')],
  ['a tap', controls => controls.setForeground(true)],
])('opens the picker after %s on the notification', async (name, openApp) => {
  const { controls } = await plugInWithoutChargerId(lockPhone);

  openApp(controls);
  await advanceTimers(REQUEST_MS);

  expect(screen.getAllByRole('radio')).toHaveLength(4);
  expect(listStartedLabels(controls)).toEqual([]);
});

test('opens the picker when Start launches the app', async () => {
  const { controls, restartApp } = await plugInWithoutChargerId(lockPhone);
  controls.terminateApp();
  controls.pressNotificationAction('Start');

  await restartApp();
  await advanceTimers(REQUEST_MS);

  expect(screen.getByText('Choose your outlet')).toBeOnTheScreen();
});

test('lists the outlets once location is allowed', async () => {
  await plugInWithoutChargerId(controls =>
    controls.setPermission('location', 'requestable'),
  );
  await pressControl('Choose outlet');

  await pressControl('Allow location');

  expect(screen.getAllByRole('radio')).toHaveLength(4);
});

test('closes the picker when the driver pays at the charger', async () => {
  const { controls } = await plugInWithoutChargerId();
  await pressControl('Choose outlet');

  controls.releaseHold();
  await advanceTimers(RESULT_MS);

  expect(screen.queryByText('Choose your outlet')).toBeNull();
});

test.each([
  ['occupied', /outlet A1 is busy.*pay at the charger/],
  ['reject', /Check your account.*pay at the charger/],
  ['malformedResponse', /no usable answer.*pay at the charger/],
])('explains %s on Live', async (behaviorName, expectedText) => {
  const { controls } = await renderApp({ scenario: autoCharge });
  controls.updateTestNetwork({ behaviorName });

  controls.plugInAtOutlet();
  await advanceTimers(RESULT_MS);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('starts once the driver has linked the adapter from Live', async () => {
  const { controls } = await renderApp({
    scenario: autoChargeAdapterNotLinked,
  });
  controls.plugInAtOutlet();
  await advanceTimers(REQUEST_MS);

  await pressControl('Link adapter');
  await pressControl('Link to my account');
  await advanceTimers(REQUEST_MS);

  expect(listStartedLabels(controls)).toEqual(['A1']);
});
