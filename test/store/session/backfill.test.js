import { paired } from '../../../dev/scenarios/baseScenarios';
import {
  selectPhase,
  selectSessionSummary,
} from '../../../src/store/selectors/sessionSelectors';
import { advanceTimers, launchStore } from '../../support/launchStore';
import {
  RECONNECTION_MS,
  buildSessionScenario,
  computeLoggedEnergyKwh,
} from '../../support/sessionSupport';

let store;
let controls;
let restartApp;

async function launchScenario(scenario, options) {
  ({ store, controls, restartApp } = await launchStore({
    scenario,
    ...options,
  }));
}

function getSummary() {
  return selectSessionSummary(store.getState());
}

function countChartSegments() {
  return new Set(getSummary().chartSeries.map(point => point.segmentIndex))
    .size;
}

function expectWholeSession() {
  const { sessionNumber, durationMs, energyKwh, isEnergyAtLeast, chartSeries } =
    getSummary();
  expect(energyKwh).toBeCloseTo(
    computeLoggedEnergyKwh(controls, sessionNumber, durationMs),
    9,
  );
  expect(isEnergyAtLeast).toBe(false);
  expect(chartSeries[0].t).toBe(0);
  expect(countChartSegments()).toBe(1);
}

/** Calls `changeAdapter` after a minute out of range, then reconnects. */
async function leaveAndReturn(changeAdapter) {
  controls.setInRange(false);
  await advanceTimers(60_000);
  changeAdapter?.();
  controls.setInRange(true);
  await advanceTimers(RECONNECTION_MS);
}

describe('after joining at minute 10', () => {
  beforeEach(() =>
    launchScenario(buildSessionScenario({ elapsedSeconds: 600 })),
  );

  test('covers the session from its start', () => {
    expectWholeSession();
    expect(getSummary().startSoc).toBe(20);
  });

  test('covers a disconnection', async () => {
    await leaveAndReturn();

    expectWholeSession();
  });

  test('covers an app restart', async () => {
    await advanceTimers(20_000);

    store = await restartApp();

    expectWholeSession();
  });

  test('includes a peak that occurred while disconnected', async () => {
    controls.overrideSample({ v: 400, a: 450 });

    await leaveAndReturn(() => {
      controls.overrideSample(null);
      controls.fastForward(2);
    });

    expect(getSummary().peakPowerKw).toBe(180);
  });

  test('includes a peak among samples that an open link did not deliver', async () => {
    controls.setFault('stopSamples', 1);
    controls.overrideSample({ v: 400, a: 450 });
    await advanceTimers(1000);

    controls.overrideSample(null);
    await advanceTimers(2000);

    expect(getSummary().peakPowerKw).toBe(180);
  });

  test('reads no byte of the log twice', async () => {
    await leaveAndReturn();
    await leaveAndReturn();

    const [{ sizeBytes }] = controls.getAdapterState().logEntries;
    const requestedBytes = controls
      .getReceivedRequests('readLogEntry')
      .reduce((sum, { params }) => sum + params.length, 0);
    expect(requestedBytes).toBeLessThanOrEqual(sizeBytes);
  });

  test('covers a session that ended while disconnected', async () => {
    await leaveAndReturn(() => controls.endSession());

    expect(selectPhase(store.getState())).toBe('ended');
    expect(getSummary().durationMs).toBeGreaterThan(660_000);
    expectWholeSession();
  });

  test('takes the end from the log when the car was unplugged meanwhile', async () => {
    await leaveAndReturn(() => {
      controls.endSession({ faultCode: 'overTemperature' });
      controls.unplug();
    });

    expect(selectPhase(store.getState())).toBe('idle');
    expect(getSummary()).toMatchObject({
      isEndKnown: true,
      faultCode: 'overTemperature',
    });
    expectWholeSession();
  });

  test("keeps a session's samples out of the one that replaced it", async () => {
    await leaveAndReturn(() => {
      controls.plugIn({ startSoc: 60, chargerMaxA: 50 });
      controls.fastForward(60);
    });

    expect(getSummary()).toMatchObject({ sessionNumber: 2, startSoc: 60 });
    expect(getSummary().peakPowerKw).toBeLessThan(25);
    expect(getSummary().chartSeries.every(({ soc }) => soc >= 60)).toBe(true);
    expectWholeSession();
  });

  test('claims no end for a session that a power loss cut off', async () => {
    await leaveAndReturn(() => {
      controls.cutPower();
      controls.restorePower();
    });

    expect(getSummary()).toMatchObject({
      isEndKnown: false,
      endReason: null,
      isEnergyAtLeast: true,
    });
    expect(getSummary().durationMs).toBeGreaterThan(650_000);
  });

  test('keeps the readings when the log entry was overwritten', async () => {
    const expectedEnergyKwh = getSummary().energyKwh;
    controls.setInRange(false);
    await advanceTimers(60_000);
    controls.unplug();
    controls.addLogEntry({ durationSeconds: 30 });
    controls.setLogCapacity(1);

    controls.setInRange(true);
    store = await restartApp();

    expect(getSummary()).toMatchObject({
      energyKwh: expectedEnergyKwh,
      isEnergyAtLeast: true,
      isEndKnown: false,
    });
  });
});

describe('with a log that cannot be read at first', () => {
  beforeEach(() =>
    launchScenario(buildSessionScenario({ elapsedSeconds: 600 }), {
      startupMs: 0,
    }),
  );

  test('reads "at least" until a retry succeeds', async () => {
    controls.setFault('rejectRequest', 'listLogEntries');

    await advanceTimers(2000);
    expect(getSummary().isEnergyAtLeast).toBe(true);
    await advanceTimers(3000);

    expectWholeSession();
  });

  test('resumes a read that a disconnection interrupted', async () => {
    controls.setFault('failLogTransfer', 1);

    await advanceTimers(2 * RECONNECTION_MS);

    expectWholeSession();
  });
});

test('breaks the chart and reads "at least" for a gap in the log itself', async () => {
  await launchScenario(paired);
  const rows = [0, 1, 2, 60, 61, 62].map(seconds => `${seconds},50,400,90`);

  controls.replaySession({
    csvText: ['time_s,soc_percent,voltage_v,current_a', ...rows].join('\n'),
  });
  await advanceTimers(70_000);

  expect(getSummary()).toMatchObject({
    isEndKnown: true,
    isEnergyAtLeast: true,
  });
  expect(getSummary().energyKwh).toBeCloseTo(0.04, 9);
  expect(countChartSegments()).toBe(2);
});
