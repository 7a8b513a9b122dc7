import {
  selectLimitingFactor,
  selectPowerKw,
} from '../../../src/store/selectors/readingSelectors';
import {
  selectIsStale,
  selectLastSampleAt,
  selectPhase,
} from '../../../src/store/selectors/sessionSelectors';
import {
  adapterConnected,
  adapterDisconnected,
} from '../../../src/store/slices/connectionSlice';
import { advanceTimers, launchStore } from '../../support/launchStore';
import {
  RECONNECTION_MS,
  buildSessionScenario,
  recordActions,
} from '../../support/sessionSupport';
import { getSampleAgeMs, recordStaleness } from './stalenessSupport';

let store;
let controls;
let environment;
let restartApp;

beforeEach(async () => {
  ({ store, controls, environment, restartApp } = await launchStore({
    scenario: buildSessionScenario(),
  }));
});

test('stays live while samples arrive', async () => {
  const staleness = recordStaleness(store);

  await advanceTimers(60_000);

  expect([...staleness]).toEqual([false]);
});

test.each([0, 1000, 2000, 3000, 4000])(
  'turns stale exactly 5 s after a last sample %i ms after launch',
  async offsetMs => {
    await advanceTimers(offsetMs);
    controls.setFault('stopSamples');

    await advanceTimers(4950 - getSampleAgeMs(store));
    expect(selectIsStale(store.getState())).toBe(false);
    await advanceTimers(50);
    expect(selectIsStale(store.getState())).toBe(true);
  },
);

test('turns stale at once when the link drops, and keeps the readings', async () => {
  const expectedPowerKw = selectPowerKw(store.getState());

  controls.dropConnection();
  await advanceTimers(0);

  expect(selectPhase(store.getState())).toBe('reconnecting');
  expect(selectIsStale(store.getState())).toBe(true);
  expect(selectPowerKw(store.getState())).toBe(expectedPowerKw);
});

test('names no limiting factor while stale', async () => {
  await advanceTimers(11_000);
  expect(selectLimitingFactor(store.getState())).not.toBeNull();

  controls.dropConnection();
  await advanceTimers(0);

  expect(selectLimitingFactor(store.getState())).toBeNull();
});

test('reconnects a link that has stopped notifying', async () => {
  const connections = recordActions(store, adapterConnected);
  controls.setFault('stopNotifying');
  await advanceTimers(5000);

  controls.setFault('stopNotifying', false);
  await advanceTimers(RECONNECTION_MS);

  expect(connections).toHaveLength(1);
  expect(selectIsStale(store.getState())).toBe(false);
});

test('reconnects again when no sample follows a reconnection for 5 s', async () => {
  controls.setFault('stopSamples');
  controls.dropConnection();
  await advanceTimers(0);
  const actions = recordActions(store, adapterConnected, adapterDisconnected);
  const staleness = recordStaleness(store);

  await advanceTimers(13_000);

  expect(actions.map(({ type }) => type)).toEqual([
    adapterConnected.type,
    adapterDisconnected.type,
    adapterConnected.type,
  ]);
  expect([...staleness]).toEqual([true]);
});

test('stays stale when the adapter resends a sample that arrived before', async () => {
  const expectedSampleAt = selectLastSampleAt(store.getState());
  controls.setSpeed(0);
  controls.dropConnection();
  await advanceTimers(0);
  const staleness = recordStaleness(store);

  await advanceTimers(30_000);

  expect([...staleness]).toEqual([true]);
  expect(selectLastSampleAt(store.getState())).toBe(expectedSampleAt);
});

test('presents an old resent sample as stale, with its real age', async () => {
  controls.setInRange(false);
  await advanceTimers(10_000);
  controls.setSpeed(0);
  await advanceTimers(60_000);
  controls.setInRange(true);

  store = await restartApp({ startupMs: 0 });
  const staleness = recordStaleness(store);
  await advanceTimers(1000);

  expect([...staleness]).toEqual([true]);
  expect(getSampleAgeMs(store)).toBeGreaterThan(60_000);
});

test('presents a recent resent sample as live', async () => {
  await advanceTimers(600);

  store = await restartApp({ startupMs: 800 });

  expect(selectPhase(store.getState())).toBe('charging');
  expect(selectIsStale(store.getState())).toBe(false);
});

test('each sample replaces the timer of the previous one', async () => {
  await advanceTimers(60_000);

  expect(environment.phone.appProcess.timeoutIds.size).toBe(1);
});

test('treats a disconnection after the end as not connected', async () => {
  controls.endSession();
  await advanceTimers(10_000);
  expect(selectPhase(store.getState())).toBe('ended');

  controls.setInRange(false);
  await advanceTimers(0);

  expect(selectPhase(store.getState())).toBe('notConnected');
  expect(selectIsStale(store.getState())).toBe(false);
});

test('stays live after a pause just short of 5 s', async () => {
  const staleness = recordStaleness(store);
  controls.setSpeed(0);
  await advanceTimers(3700 - getSampleAgeMs(store));

  controls.setSpeed(0.9);
  await advanceTimers(60_000);

  expect([...staleness]).toEqual([false]);
});

test.each([4200, 60_000])(
  "stays connected when the adapter's clock is %i ms behind",
  async lagMs => {
    const { startedAt } = controls.getAdapterState().session;
    controls.updateSession({ startedAt: startedAt - lagMs });
    const disconnections = recordActions(store, adapterDisconnected);

    controls.dropConnection();
    await advanceTimers(30_000);

    expect(disconnections).toHaveLength(1);
  },
);

test('reconnects an idle link that has stopped notifying when the app is opened', async () => {
  const disconnections = recordActions(store, adapterDisconnected);
  controls.unplug();
  controls.setForeground(false);
  await advanceTimers(1000);
  controls.setFault('stopNotifying');

  controls.setForeground(true);
  await advanceTimers(5000);

  expect(disconnections).toHaveLength(1);
});

test("presents an old resent sample as stale when the adapter's clock is fast by its age", async () => {
  const sampleAgeMs = 60_000;
  const { startedAt } = controls.getAdapterState().session;
  controls.updateSession({ startedAt: startedAt + sampleAgeMs });
  controls.setInRange(false);
  await advanceTimers(10_000);
  controls.setSpeed(0);
  await advanceTimers(sampleAgeMs);
  controls.setInRange(true);

  store = await restartApp({ startupMs: 0 });
  const staleness = recordStaleness(store);
  await advanceTimers(1000);

  expect([...staleness]).toEqual([true]);
});
