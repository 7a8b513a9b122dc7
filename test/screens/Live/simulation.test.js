import { screen } from '@testing-library/react-native';
import { firstLaunch } from '../../../dev/scenarios/baseScenarios';
import { confirmStop } from '../../support/liveSteps';
import {
  advanceTimers,
  pressControl,
  renderApp,
} from '../../support/renderApp';

async function renderSimulation() {
  const app = await renderApp({ scenario: firstLaunch });
  await pressControl('Try without an adapter');
  return app;
}

async function renderStoppedSimulation() {
  await renderSimulation();
  await advanceTimers(30_000);
  await confirmStop();
  await advanceTimers(3000);
}

test('plays 100 s in 10 s at 10×', async () => {
  await renderSimulation();

  await pressControl('10×', 'radio');
  await advanceTimers(10_000);

  expect(screen.getByText(/^1:4\d$/)).toBeVisible();
});

test('Exit returns to Welcome and leaves no timer', async () => {
  const { environment } = await renderSimulation();

  await pressControl('Exit simulation');

  expect(screen.getByText('Try without an adapter')).toBeVisible();
  expect(environment.phone.appProcess.timeoutIds.size).toBe(0);
});

test('keeps the ribbon after Stop', async () => {
  await renderStoppedSimulation();

  expect(screen.getByText('Stopped by you')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Simulation' })).toBeVisible();
});

test('Run again restarts from 20%', async () => {
  await renderStoppedSimulation();

  await pressControl('Run again');
  await advanceTimers(5000);

  expect(screen.getByText('20%')).toBeVisible();
});

test('Connect adapter replaces the simulation with pairing', async () => {
  await renderStoppedSimulation();

  await pressControl('Connect adapter');

  expect(
    screen.getByRole('heading', { name: 'Connect adapter' }),
  ).toBeVisible();
  expect(
    screen.queryByText('Simulation', { includeHiddenElements: true }),
  ).toBeNull();
});
