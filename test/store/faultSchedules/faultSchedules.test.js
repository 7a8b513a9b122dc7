import fc from 'fast-check';
import {
  selectIsStale,
  selectPhase,
  selectSessionSummary,
  selectStopStatus,
} from '../../../src/store/selectors/sessionSelectors';
import { advanceTimers, launchStore } from '../../support/launchStore';
import {
  RECONNECTION_MS,
  buildSessionScenario,
  computeLoggedEnergyKwh,
} from '../../support/sessionSupport';
import { createSafetyMonitor } from './safetyMonitor';
import { STEPS, clearFaults } from './scheduleSteps';

const SCHEDULE_COUNT = Number(process.env.FAULT_SCHEDULE_COUNT ?? 200);
const SEED = Number(process.env.FAULT_SCHEDULE_SEED ?? 27930);
const TIMEOUT_PER_SCHEDULE_MS = 2000;
// Long enough for a pending Stop to settle and the link to recover after it.
const RECOVERY_MS = 35_000;

const delayArbitrary = fc.oneof(
  // Within one exchange of messages, or the connection that follows a restart.
  fc.integer({ min: 0, max: 450 }),
  // Within the connection attempt that follows a disconnection.
  fc.integer({ min: 3000, max: 3450 }),
  fc.integer({ min: 0, max: 16_000 }),
);

const scheduleArbitrary = fc.record({
  platform: fc.constantFrom('ios', 'android'),
  isStateRestored: fc.boolean(),
  steps: fc.array(
    fc.record({
      name: fc.oneof(
        { weight: 6, arbitrary: fc.constantFrom(...Object.keys(STEPS)) },
        { weight: 1, arbitrary: fc.constant('clearFaults') },
      ),
      delayMs: delayArbitrary,
    }),
    { minLength: 1, maxLength: 16, size: 'max' },
  ),
});

function countResources({ controls, environment: { phone }, monitor }) {
  return {
    ...controls.getSubscriptionCounts(),
    phoneSubscriptions: phone.appProcess.subscriptions.size,
    linkSubscriptions: monitor.countLinkSubscriptions(),
  };
}

function expectRecovery({ store, controls }) {
  const state = store.getState();
  const { session } = controls.getAdapterState();
  expect(selectIsStale(state)).toBe(false);
  expect(selectStopStatus(state)).not.toBe('pending');
  if (session) {
    const { sessionNumber, energyKwh, isEnergyAtLeast, durationMs } =
      selectSessionSummary(state);
    expect(sessionNumber).toBe(session.sessionNumber);
    expect(isEnergyAtLeast).toBe(false);
    expect(energyKwh).toBeCloseTo(
      computeLoggedEnergyKwh(controls, sessionNumber, durationMs),
      9,
    );
  }
}

async function runSchedule({ platform, isStateRestored, steps }) {
  const launched = await launchStore({
    scenario: buildSessionScenario({ elapsedSeconds: 20 }),
    platform,
  });
  const { controls, environment } = launched;
  const monitor = createSafetyMonitor(environment);
  const run = { ...launched, monitor, dialogSessionNumber: 1 };
  controls.setStateRestoration(isStateRestored);
  monitor.observeStore(run.store);
  const expectedResources = countResources(run);

  for (const { name, delayMs } of steps) {
    await STEPS[name](run);
    await advanceTimers(delayMs);
  }
  clearFaults(run);
  await advanceTimers(RECOVERY_MS);
  expect(selectIsStale(run.store.getState())).toBe(false);
  // Opening the app reveals a session that a muted link hid from start to end.
  controls.setForeground(false);
  controls.setForeground(true);
  await advanceTimers(RECONNECTION_MS);
  expect([...monitor.violations]).toEqual([]);
  expectRecovery(run);

  controls.unplug();
  // On an idle link, only this next frame reveals an earlier lost packet.
  await advanceTimers(RECONNECTION_MS);
  expect(selectPhase(run.store.getState())).toBe('idle');
  expect(environment.phone.appProcess.timeoutIds.size).toBe(0);
  expect(countResources(run)).toEqual(expectedResources);
}

test.each([
  [
    'a new session’s first sample that a suspension delayed',
    [
      ['confirmStopDialog', 3000],
      ['plugInAndWaitForStart', 0],
      ['resumeFromSuspension', 0],
    ],
  ],
  [
    'an old sample with a current timestamp that follows a sample timeout',
    [
      ['stopSamples', 0],
      ['replugAndCharge', 0],
      ['stopMeasuring', 7196],
    ],
  ],
  [
    'a sample of a session whose status was missed',
    [
      ['plugInAndWaitForStart', 0],
      ['stopNotifying', 0],
      ['replugAndCharge', 3000],
    ],
  ],
  [
    'a sample of a missed session in the same state',
    [
      ['plugInAndWaitForStart', 0],
      ['stopNotifying', 0],
      ['plugInAndWaitForStart', 0],
    ],
  ],
  [
    'the last sample of a silent link after two clock changes',
    [
      ['setClockBack', 3000],
      ['setClockBack', 0],
      ['stopNotifying', 3990],
    ],
  ],
])('%s is not shown as live', (description, steps) =>
  runSchedule({
    platform: 'ios',
    isStateRestored: false,
    steps: steps.map(([name, delayMs]) => ({ name, delayMs })),
  }),
);

test(
  'no fault schedule causes a false end, a misdirected Stop, a stale value shown as live or a leak',
  () =>
    fc.assert(fc.asyncProperty(scheduleArbitrary, runSchedule), {
      numRuns: SCHEDULE_COUNT,
      seed: SEED,
      unbiased: true,
    }),
  SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS,
);
