import { screen } from '@testing-library/react-native';
import { autoCharge } from '../../../dev/scenarios/autoChargeScenarios';
import { paired } from '../../../dev/scenarios/baseScenarios';
import { LIVE_SCREEN_URL } from '../../../src/config/routeNames';
import { confirmStop } from '../../support/liveSteps';
import {
  CONNECTION_MS,
  pairedInManualMode,
} from '../../support/lockScreenSupport';
import {
  advanceTimers,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import { buildSessionScenario } from '../../support/sessionSupport';
import { openSettingsRow } from '../../support/settingsSteps';

const NAVIGATION_MS = 500;

/** Leaves the app on a screen above the tabs, locks the phone and plugs in. */
async function plugInWhileLocked(scenario) {
  const { controls } = await renderApp({ scenario });
  await openSettingsRow(/^Privacy/);
  controls.setForeground(false);
  controls.plugInAtOutlet({ hasChargerId: false });
  await advanceTimers(CONNECTION_MS);
  return controls;
}

function expectLiveSelected() {
  expect(screen.getByRole('tab', { name: 'Live' })).toBeSelected();
}

test('a press on a notification opens Live', async () => {
  const controls = await plugInWhileLocked(paired);

  controls.pressNotification('prompt');
  await advanceTimers(NAVIGATION_MS);

  expectLiveSelected();
});

test('the Start action opens Live', async () => {
  const controls = await plugInWhileLocked(pairedInManualMode);

  controls.pressNotificationAction('Start');
  await advanceTimers(NAVIGATION_MS);

  expectLiveSelected();
});

test('a press on the prompt opens the picker when Auto Charge needs a choice', async () => {
  const controls = await plugInWhileLocked(autoCharge);

  controls.pressNotification('prompt');
  await advanceTimers(NAVIGATION_MS);

  expect(screen.getByRole('radio', { name: 'Outlet A2' })).toBeOnTheScreen();
});

test('LIVE_SCREEN_URL opens Live each time', async () => {
  const { controls } = await renderApp({ scenario: paired });
  controls.openDeepLink(LIVE_SCREEN_URL);
  await pressControl('History', 'tab');

  controls.openDeepLink(LIVE_SCREEN_URL);
  await advanceTimers(NAVIGATION_MS);

  expectLiveSelected();
});

test('LIVE_SCREEN_URL stays on Welcome without an adapter', async () => {
  const { controls } = await renderApp();

  controls.openDeepLink(LIVE_SCREEN_URL);
  await advanceTimers(NAVIGATION_MS);

  expect(screen.getByText('Connect adapter')).toBeOnTheScreen();
});

test('an unconfirmed Stop returns to Live from another tab', async () => {
  const { controls } = await renderApp({ scenario: buildSessionScenario() });
  controls.setFault('ignoreStop');
  await confirmStop();
  await pressControl('History', 'tab');

  await advanceTimers(15_000);
  await advanceTimers(NAVIGATION_MS);

  expect(screen.getByText('Couldn’t confirm the stop.')).toBeVisible();
});
