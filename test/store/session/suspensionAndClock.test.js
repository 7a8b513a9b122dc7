import {
  selectIsStale,
  selectPhase,
  selectSessionSummary,
} from '../../../src/store/selectors/sessionSelectors';
import { stopCharging } from '../../../src/store/thunks/sessionThunks';
import { advanceTimers, launchStore } from '../../support/launchStore';
import {
  buildSessionScenario,
  shiftSystemTime,
} from '../../support/sessionSupport';
import { getSampleAgeMs, recordStaleness } from './stalenessSupport';

const HOUR_MS = 3_600_000;

let store;
let controls;

beforeEach(async () => {
  ({ store, controls } = await launchStore({
    scenario: buildSessionScenario(),
  }));
});

test.each([
  ['a suspension', 10 * 60_000],
  ['a suspension during which the clock was set back', -HOUR_MS],
])('is stale before any timer runs after %s', async (_, offsetMs) => {
  controls.setForeground(false);
  shiftSystemTime(offsetMs);

  controls.setForeground(true);

  expect(selectIsStale(store.getState())).toBe(true);
});

test('stays live on returning to the foreground while samples arrive', async () => {
  controls.setForeground(false);
  await advanceTimers(60_000);

  controls.setForeground(true);

  expect(selectIsStale(store.getState())).toBe(false);
});

test.each([-HOUR_MS, -3000, HOUR_MS])(
  'turns stale within 5 s when the clock changes by %i ms after the last sample',
  async offsetMs => {
    await advanceTimers(2000);
    const remainingMs = 5000 - getSampleAgeMs(store);
    controls.setFault('stopSamples');

    shiftSystemTime(offsetMs);
    await advanceTimers(remainingMs);

    expect(selectIsStale(store.getState())).toBe(true);
  },
);

test.each([-HOUR_MS, HOUR_MS])(
  'stays live when the clock changes by %i ms between samples',
  async offsetMs => {
    const staleness = recordStaleness(store);

    shiftSystemTime(offsetMs);
    await advanceTimers(20_000);

    expect([...staleness]).toEqual([false]);
  },
);

test('presents the session as last known after 2 hours without a connection', async () => {
  controls.setForeground(false);
  controls.setInRange(false);
  await advanceTimers(0);

  shiftSystemTime(3 * HOUR_MS);
  controls.setForeground(true);

  expect(selectPhase(store.getState())).toBe('notConnected');
  expect(selectSessionSummary(store.getState()).isEndKnown).toBe(false);
});

test('does not present a sample that a suspension held back as live', async () => {
  // A pending Stop keeps the link open although it is stale.
  controls.setFault('ignoreStop');
  store.dispatch(stopCharging({ sessionNumber: 1 }));
  controls.fastForward(1);
  shiftSystemTime(10 * 60_000);

  controls.setForeground(true);
  await advanceTimers(500);

  expect(selectIsStale(store.getState())).toBe(true);
});
