import { screen } from '@testing-library/react-native';
import { signedIn } from '../../../dev/scenarios/accountScenarios';
import {
  autoCharge,
  autoChargeLinkExpired,
  autoChargeNoNetworks,
  autoChargeOffline,
} from '../../../dev/scenarios/autoChargeScenarios';
import { RESPONSE_MS } from '../../support/accountSupport';
import { buildLastRedirect } from '../../support/autoChargeSupport';
import {
  advanceTimers,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import { openSettingsRow } from '../../support/settingsSteps';

async function openAutoCharge(scenario) {
  const app = await renderApp({ scenario });
  await openSettingsRow('Auto Charge');
  return app;
}

async function returnFromBrowser({ controls, environment }, code) {
  controls.openDeepLink(buildLastRedirect(environment, code));
  await advanceTimers(RESPONSE_MS);
}

test('says that no network is configured', async () => {
  await openAutoCharge(autoChargeNoNetworks);

  expect(screen.getByText('No networks yet')).toBeOnTheScreen();
});

test('loads the networks once the phone is online', async () => {
  const { controls } = await openAutoCharge(autoChargeOffline);
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();

  controls.setOnline(true);
  await advanceTimers(RESPONSE_MS);

  expect(screen.getByText('Not linked')).toBeOnTheScreen();
});

test('completes a link once, although the redirect arrives twice', async () => {
  const app = await openAutoCharge(signedIn);
  await pressControl('Link Test Network');

  await returnFromBrowser(app);
  await returnFromBrowser(app);

  expect(screen.getByText('Test Network is linked')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Test Network' })).toBeChecked();
});

test('completes a link whose redirect launches the app', async () => {
  const { environment, restartApp } = await openAutoCharge(signedIn);
  await pressControl('Link Test Network');
  environment.phone.state.initialUrl = buildLastRedirect(environment);

  await restartApp();

  expect(screen.getByText('Test Network is linked')).toBeOnTheScreen();
});

test.each([
  ['accept', null, /Access wasn’t allowed/],
  ['tokenEndpointDown', 'code-1', /couldn’t finish the sign-in/],
])('explains a failed link (%s, code %s)', async (behaviorName, code, text) => {
  const app = await openAutoCharge(signedIn);
  app.controls.updateTestNetwork({ behaviorName });
  await pressControl('Link Test Network');

  await returnFromBrowser(app, code);

  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.getByText('Not linked')).toBeOnTheScreen();
});

test('relinks an expired link', async () => {
  const app = await openAutoCharge(autoChargeLinkExpired);
  await pressControl('Relink Test Network');

  await returnFromBrowser(app);

  expect(screen.getByText('Auto Charge is on')).toBeOnTheScreen();
});

test('keeps the switch on when turning it off fails', async () => {
  const { controls } = await openAutoCharge(autoCharge);
  controls.setBackendFault('updateNetworkLink', { status: 500 });

  await pressControl('Test Network', 'switch');

  expect(screen.getByText('Couldn’t turn Test Network off')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Test Network' })).toBeChecked();
});

test('unlinks after a confirmation', async () => {
  const { controls } = await openAutoCharge(autoCharge);

  await pressControl('Unlink Test Network');
  await pressControl('Unlink network');

  expect(screen.getByText('Not linked')).toBeOnTheScreen();
  expect(controls.getBackendState().networkLinks).toEqual([]);
});

test('deletes the stored links when the sign-in ends', async () => {
  const { environment } = await renderApp({ scenario: autoCharge });
  const listKeys = () => Object.keys(environment.phone.state.records);
  expect(listKeys()).toContain('chargingNetworks');

  environment.controls.expireTokens();
  await openSettingsRow('Auto Charge');

  expect(listKeys()).not.toContain('chargingNetworks');
});
