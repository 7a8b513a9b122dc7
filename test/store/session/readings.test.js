import { paired } from '../../../dev/scenarios/baseScenarios';
import {
  selectCurrent,
  selectEnergyKwh,
  selectLimitingFactor,
  selectLimits,
  selectPowerKw,
  selectRemainingTime,
  selectRequestedCurrent,
  selectRequestedVoltage,
  selectSoc,
  selectVoltage,
} from '../../../src/store/selectors/readingSelectors';
import {
  selectPhase,
  selectSession,
} from '../../../src/store/selectors/sessionSelectors';
import {
  sessionEnded,
  sessionStarted,
} from '../../../src/store/slices/sessionSlice';
import { advanceTimers, launchStore } from '../../support/launchStore';
import {
  buildSessionScenario,
  recordActions,
} from '../../support/sessionSupport';

/** Every charging sample of the session has `sampleFields`. */
function launchWithSample(sampleFields, sessionOptions) {
  return launchStore({
    scenario: async environment => {
      environment.controls.overrideSample(sampleFields);
      await buildSessionScenario(sessionOptions)(environment);
    },
  });
}

test('passes through every phase of a session', async () => {
  const { store, controls } = await launchStore({ scenario: paired });
  const phases = new Set([selectPhase(store.getState())]);
  store.subscribe(() => phases.add(selectPhase(store.getState())));

  controls.plugIn({ holdAt: 'start', startSoc: 79.9 });
  await advanceTimers(1000);
  controls.releaseHold();
  await advanceTimers(60_000);

  expect([...phases]).toEqual([
    'idle',
    'readyToStart',
    'payment',
    'cableCheck',
    'precharge',
    'charging',
    'stopping',
    'ended',
  ]);
});

test('recovers a missed status when a sample contradicts it', async () => {
  const { store, controls } = await launchStore({ scenario: paired });
  controls.setFault('stopNotifying');
  controls.plugIn();
  await advanceTimers(10_000);

  controls.setFault('stopNotifying', false);
  await advanceTimers(1500);

  expect(selectPhase(store.getState())).toBe('charging');
});

test('exposes the readings of the latest sample', async () => {
  const { store } = await launchWithSample({
    soc: 62,
    v: 400.3,
    a: 250,
    vReq: 438,
    aReq: 280,
    remMin: 13,
  });
  const state = store.getState();

  expect(selectSoc(state)).toBe(62);
  expect(selectPowerKw(state)).toBe(100.1);
  expect(selectVoltage(state)).toBe(400.3);
  expect(selectCurrent(state)).toBe(250);
  expect(selectRequestedVoltage(state)).toBe(438);
  expect(selectRequestedCurrent(state)).toBe(280);
  expect(selectRemainingTime(state)).toEqual({
    minutes: 13,
    isApproximate: false,
  });
});

test('does not present an earlier SoC when the car stops sending it', async () => {
  const { store, controls } = await launchWithSample({ soc: 62 });

  controls.overrideSample({ soc: null });
  await advanceTimers(1000);

  expect(selectSoc(store.getState())).toBeNull();
});

test('keeps the SoC but no power once the session has ended', async () => {
  const { store, controls } = await launchWithSample({ soc: 62 });

  controls.endSession();
  await advanceTimers(100);

  expect(selectSoc(store.getState())).toBe(62);
  expect(selectPowerKw(store.getState())).toBeNull();
});

test('adds 25.24 kWh in 30 minutes at 400 V and 126.2 A', async () => {
  const { store } = await launchWithSample({ v: 400, a: 126.2 });
  const initialEnergyKwh = selectEnergyKwh(store.getState());

  await advanceTimers(30 * 60_000);

  expect(selectEnergyKwh(store.getState()) - initialEnergyKwh).toBeCloseTo(
    25.24,
    6,
  );
});

test('neither ends nor splits the session during 3 s at 0 A', async () => {
  const { store, controls, environment } = await launchWithSample(null);
  const actions = recordActions(store, sessionStarted, sessionEnded);

  controls.overrideSample({ a: 0 });
  await advanceTimers(3000);
  expect(selectPhase(store.getState())).toBe('charging');
  controls.overrideSample(null);
  await advanceTimers(3000);

  expect(actions).toEqual([]);
  expect(environment.phone.calls.haptics).toEqual([]);
});

test('presents a negative current as zero power, current and energy', async () => {
  const { store } = await launchWithSample({ a: -2.5 });

  expect(selectPowerKw(store.getState())).toBe(0);
  expect(selectCurrent(store.getState())).toBe(0);
  expect(selectEnergyKwh(store.getState())).toBe(0);
});

test('approximates the remaining time when the car sends 600 minutes', async () => {
  const { store } = await launchWithSample(
    { soc: 50, v: 400, a: 250, remMin: 600 },
    { capacityWh: 60_000, elapsedSeconds: 90 },
  );

  expect(selectRemainingTime(store.getState())).toEqual({
    minutes: 18,
    isApproximate: true,
  });
});

test('has no VIN when the car sends a filler', async () => {
  const { store } = await launchWithSample(null, { carVin: 'F'.repeat(17) });

  expect(selectSession(store.getState()).carVin).toBeNull();
});

test('keeps the latest non-zero limits', async () => {
  const { store, controls } = await launchWithSample(null, {
    chargerMaxV: 920,
    chargerMaxA: 248,
  });

  controls.updateSession({ chargerMaxV: 0, chargerMaxA: 62 });
  await advanceTimers(100);

  expect(selectLimits(store.getState())).toMatchObject({
    chargerMaxV: 920,
    chargerMaxA: 62,
  });
});

test("names the charger's current limit after 10 s", async () => {
  const { store } = await launchWithSample(null, { chargerMaxA: 200 });
  expect(selectLimitingFactor(store.getState())).toBeNull();

  await advanceTimers(10_000);

  expect(selectLimitingFactor(store.getState())).toMatchObject({
    source: 'charger',
    limitA: 200,
  });
});

test("names the driver's power limit", async () => {
  const { store } = await launchStore({
    scenario: async environment => {
      environment.controls.setAdapterSettings({ powerLimitKw: 50 });
      await buildSessionScenario()(environment);
    },
  });

  await advanceTimers(11_000);

  expect(selectLimitingFactor(store.getState())).toMatchObject({
    source: 'powerLimit',
    limitKw: 50,
  });
});

test.each(
  Object.entries({
    selectLimitingFactor,
    selectLimits,
    selectRemainingTime,
    selectSession,
  }),
)('%s keeps its reference across an equal sample', async (_, selector) => {
  const { store } = await launchWithSample({ a: 250, remMin: 13 });
  await advanceTimers(11_000);
  const expectedResult = selector(store.getState());

  await advanceTimers(1000);

  expect(expectedResult).not.toBeNull();
  expect(selector(store.getState())).toBe(expectedResult);
});
