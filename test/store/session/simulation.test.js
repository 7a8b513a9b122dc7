import { charging } from '../../../dev/scenarios/baseScenarios';
import { selectElapsedMs } from '../../../src/store/selectors/readingSelectors';
import {
  selectIsStale,
  selectSessionNumber,
  selectSessionSummary,
} from '../../../src/store/selectors/sessionSelectors';
import { adapterConnected } from '../../../src/store/slices/connectionSlice';
import {
  selectIsSimulated,
  sessionEnded,
  sessionStarted,
} from '../../../src/store/slices/sessionSlice';
import { unpairAdapter } from '../../../src/store/thunks/adapterThunks';
import { stopCharging } from '../../../src/store/thunks/sessionThunks';
import {
  exitSimulation,
  setSimulationSpeed,
  startSimulation,
} from '../../../src/store/thunks/simulationThunks';
import { advanceTimers, launchStore } from '../../support/launchStore';
import { recordActions, shiftSystemTime } from '../../support/sessionSupport';

const SIMULATION_MS = 12 * 60_000;

async function launchSimulation() {
  const launched = await launchStore();
  launched.store.dispatch(startSimulation());
  return launched;
}

test('charges from 20% to 80% in 12 minutes', async () => {
  const { store } = await launchSimulation();

  await advanceTimers(SIMULATION_MS);

  expect(selectSessionSummary(store.getState())).toMatchObject({
    isSimulated: true,
    state: 'ended',
    startSoc: 20,
    endSoc: 80,
    isEnergyAtLeast: false,
  });
});

test('touches no storage, permission or Bluetooth, and announces nothing', async () => {
  const { store, controls, environment } = await launchStore();
  const actions = recordActions(
    store,
    adapterConnected,
    sessionStarted,
    sessionEnded,
  );
  const handleStorageWrite = jest.fn();
  environment.phone.events.on('storageWrite', handleStorageWrite);

  store.dispatch(startSimulation());
  controls.setForeground(false);
  await advanceTimers(SIMULATION_MS);
  store.dispatch(exitSimulation());
  await advanceTimers(1000);

  expect(handleStorageWrite).not.toHaveBeenCalled();
  expect(environment.phone.calls.permissionRequests).toEqual([]);
  expect(controls.getSubscriptionCounts().stateListeners).toBe(0);
  expect(actions).toEqual([]);
});

test('plays ten times as fast at speed 10', async () => {
  const { store } = await launchSimulation();

  store.dispatch(setSimulationSpeed(10));
  await advanceTimers(6000);

  expect(selectElapsedMs(store.getState())).toBe(60_000);
});

test('restarts from the beginning at normal speed', async () => {
  const { store } = await launchSimulation();
  store.dispatch(setSimulationSpeed(10));
  await advanceTimers(6000);

  store.dispatch(startSimulation());
  await advanceTimers(3000);

  expect(selectElapsedMs(store.getState())).toBe(3000);
});

test('ends on Stop', async () => {
  const { store } = await launchSimulation();
  await advanceTimers(30_000);

  const sessionNumber = selectSessionNumber(store.getState());
  store.dispatch(stopCharging({ sessionNumber }));
  await advanceTimers(3000);

  expect(selectSessionSummary(store.getState()).endReason).toBe('user');
});

test('is live again with the first sample after a suspension', async () => {
  const { store, controls } = await launchSimulation();
  shiftSystemTime(60_000);
  controls.setForeground(true);

  await advanceTimers(1000);

  expect(selectIsStale(store.getState())).toBe(false);
});

test('leaves no timer and no summary on exit', async () => {
  const { store, environment } = await launchSimulation();
  await advanceTimers(30_000);

  store.dispatch(exitSimulation());

  expect(selectSessionSummary(store.getState())).toBeNull();
  expect(environment.phone.appProcess.timeoutIds.size).toBe(0);
});

test('restores the last real session on exit', async () => {
  const { store } = await launchStore({ scenario: charging });
  store.dispatch(unpairAdapter());
  await advanceTimers(1000);
  const expectedSummary = selectSessionSummary(store.getState());

  store.dispatch(startSimulation());
  await advanceTimers(30_000);
  store.dispatch(exitSimulation());

  expect(selectSessionSummary(store.getState())).toEqual(expectedSummary);
});

test('does not start while an adapter is paired', async () => {
  const { store } = await launchStore({ scenario: charging });

  store.dispatch(startSimulation());

  expect(selectIsSimulated(store.getState())).toBe(false);
});
