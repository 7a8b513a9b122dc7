import { paired } from '../../../dev/scenarios/baseScenarios';
import { selectPowerKw } from '../../../src/store/selectors/readingSelectors';
import {
  selectPhase,
  selectSessionSummary,
} from '../../../src/store/selectors/sessionSelectors';
import {
  sessionEnded,
  sessionStarted,
} from '../../../src/store/slices/sessionSlice';
import { advanceTimers, launchStore } from '../../support/launchStore';
import { RECONNECTION_MS, recordActions } from '../../support/sessionSupport';

let store;
let controls;
let environment;
let restartApp;
let actions;

beforeEach(async () => {
  ({ store, controls, environment, restartApp } = await launchStore({
    scenario: paired,
  }));
  actions = recordActions(store, sessionStarted, sessionEnded);
  controls.plugIn();
  await advanceTimers(100_500);
});

function listSessionEvents() {
  return actions.map(({ type, payload }) => [type, payload.sessionNumber]);
}

test('restores the summary of an ended session without the adapter', async () => {
  controls.endSession();
  await advanceTimers(100);
  const expectedSummary = selectSessionSummary(store.getState());
  controls.setInRange(false);

  store = await restartApp();

  expect(expectedSummary).toMatchObject({
    isEndKnown: true,
    endReason: 'car',
    isEnergyAtLeast: false,
  });
  expect(selectSessionSummary(store.getState())).toEqual(expectedSummary);
});

test('restores an unfinished session as last known, not as live or ended', async () => {
  controls.setInRange(false);

  store = await restartApp();

  expect(selectPhase(store.getState())).toBe('notConnected');
  expect(selectPowerKw(store.getState())).toBeNull();
  expect(selectSessionSummary(store.getState())).toMatchObject({
    isEndKnown: false,
    isEnergyAtLeast: true,
    durationMs: 90_000,
  });
});

test('keeps the summary after the car is unplugged', async () => {
  controls.unplug();
  await advanceTimers(100);

  expect(selectPhase(store.getState())).toBe('idle');
  expect(selectSessionSummary(store.getState()).durationMs).toBe(100_000);
});

test('continues live when the summary cannot be stored', async () => {
  controls.setDiskFull(true);

  await advanceTimers(60_000);

  expect(selectSessionSummary(store.getState()).durationMs).toBe(160_000);
});

test('announces a start and an end once across reconnections', async () => {
  controls.dropConnection();
  await advanceTimers(RECONNECTION_MS);
  controls.endSession();
  await advanceTimers(100);
  controls.dropConnection();
  await advanceTimers(RECONNECTION_MS);
  controls.unplug();
  await advanceTimers(100);

  expect(listSessionEvents()).toEqual([
    [sessionStarted.type, 1],
    [sessionEnded.type, 1],
  ]);
});

test('does not announce the start again after an app restart', async () => {
  store = await restartApp({ startupMs: 0 });
  actions = recordActions(store, sessionStarted, sessionEnded);
  await advanceTimers(1000);

  controls.endSession();
  await advanceTimers(100);

  expect(listSessionEvents()).toEqual([[sessionEnded.type, 1]]);
});

test('announces the end of a session that was replaced while disconnected', async () => {
  controls.dropConnection();
  controls.plugIn();
  await advanceTimers(RECONNECTION_MS);

  expect(listSessionEvents()).toEqual([
    [sessionStarted.type, 1],
    [sessionEnded.type, 1],
    [sessionStarted.type, 2],
  ]);
  expect(actions[1].payload.isEndKnown).toBe(false);
});

test('plays the error haptic for a fault', async () => {
  controls.endSession({ faultCode: 'insulation' });
  await advanceTimers(100);

  expect(selectPhase(store.getState())).toBe('fault');
  expect(environment.phone.calls.haptics).toEqual(['notificationError']);
});
