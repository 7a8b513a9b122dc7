import { screen } from '@testing-library/react-native';
import { charging, paired } from '../../../dev/scenarios/baseScenarios';
import { version } from '../../../package.json';
import {
  advanceTimers,
  pressControl,
  renderApp,
} from '../../support/renderApp';

const CHARGE_WARNING = /Unpairing won.t stop this charge/;

async function openSettingsTab(scenario) {
  const app = await renderApp({ scenario });
  await pressControl('Settings', 'tab');
  return app;
}

async function openUnpairDialog(scenario) {
  const app = await openSettingsTab(scenario);
  await pressControl('Unpair adapter');
  return app;
}

test('shows Not connected after the adapter leaves range', async () => {
  const { controls } = await openSettingsTab(paired);
  expect(screen.getByText('Connected')).toBeVisible();

  controls.setInRange(false);
  await advanceTimers(1000);

  expect(screen.getByText('Not connected')).toBeVisible();
});

test('returns to Welcome after Unpair', async () => {
  await openUnpairDialog(paired);

  await pressControl('Unpair');

  expect(screen.getByText('Try without an adapter')).toBeVisible();
});

test('keeps the pairing after Cancel', async () => {
  await openUnpairDialog(paired);

  await pressControl('Cancel');

  expect(screen.getByText('Connected')).toBeVisible();
});

test('warns before unpairing during a charge', async () => {
  await openUnpairDialog(charging);

  expect(screen.getByText(CHARGE_WARNING)).toBeVisible();
});

test('shows no charge warning while the adapter is idle', async () => {
  await openUnpairDialog(paired);

  expect(screen.queryByText(CHARGE_WARNING)).not.toBeOnTheScreen();
});

test('shows an error when the pairing cannot be deleted', async () => {
  const { environment } = await openUnpairDialog(paired);
  environment.phone.events.on('storageWrite', () => {
    throw new Error('EIO: i/o error');
  });

  await pressControl('Unpair');

  expect(screen.getByText(/Couldn.t unpair/)).toBeVisible();
});

test('shows the app version in About with no adapter paired', async () => {
  await renderApp();

  await pressControl('Settings');
  await pressControl('About');

  expect(screen.getByText(`Version ${version}`)).toBeVisible();
});
