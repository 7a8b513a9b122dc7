import { act, screen } from '@testing-library/react-native';
import { firstLaunch, paired } from '../../dev/scenarios/baseScenarios';
import { selectPhase } from '../../src/store/selectors/sessionSelectors';
import { setSimulationSpeed } from '../../src/store/thunks/simulationThunks';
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

test('check 1: a finished simulation leaves no entry in History', async () => {
  const { store, environment, restartApp } = await renderApp();
  await pressControl('Try without an adapter');
  act(() => store.dispatch(setSimulationSpeed(10)));
  await advanceTimers(80_000);
  expect(selectPhase(store.getState())).toBe('ended');

  await paired(environment);
  await restartApp();
  await pressControl('History', 'tab');

  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});
