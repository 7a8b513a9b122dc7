import { screen } from '@testing-library/react-native';
import { firstLaunch } from '../../dev/scenarios/baseScenarios';
import { advanceTimers, pressControl, renderApp } from '../support/renderApp';

test('check 1: a fresh install plays a marked simulation from 20% to its end', async () => {
  await renderApp({ scenario: firstLaunch });

  await pressControl('Try without an adapter');
  expect(screen.getByRole('heading', { name: 'Simulation' })).toBeVisible();
  expect(screen.getByText('20%')).toBeVisible();

  await advanceTimers(60_000);
  expect(screen.getByText(/^2[1-9]%$/)).toBeVisible();

  await advanceTimers(11 * 60_000);
  expect(screen.getByText('Ended')).toBeVisible();
  expect(screen.getByText('20 → 80%')).toBeVisible();
});
