import { paired } from '../../../dev/scenarios/baseScenarios';
import {
  selectHistoryTotals,
  selectVisitedSites,
} from '../../../src/store/selectors/historySelectors';
import { downloadRequested } from '../../../src/store/slices/logDownloadSlice';
import {
  DOWNLOAD_MS,
  HAMBURG,
  LEIPZIG,
  buildConstantCurve,
  listStoredSessions,
} from '../../support/historySupport';
import { advanceTimers, launchStore } from '../../support/launchStore';
import {
  RECONNECTION_MS,
  buildSessionScenario,
  computeLoggedEnergyKwh,
} from '../../support/sessionSupport';

test('separates the samples and locations of sessions that a disconnection spans', async () => {
  const { store, controls } = await launchStore({ scenario: paired });
  controls.setLocation(LEIPZIG);
  controls.plugIn({ startSoc: 10, chargerMaxKw: 80 });
  await advanceTimers(30_000);

  controls.setInRange(false);
  await advanceTimers(RECONNECTION_MS);
  controls.endSession();
  controls.setLocation(HAMBURG);
  controls.plugIn({ startSoc: 50, chargerMaxKw: 40 });
  controls.setInRange(true);
  await advanceTimers(30_000);
  controls.endSession();
  await advanceTimers(DOWNLOAD_MS);

  expect(listStoredSessions(store)).toMatchObject([
    { sessionNumber: 2, location: HAMBURG, startSoc: 50, peakPowerKw: 40 },
    { sessionNumber: 1, location: LEIPZIG, startSoc: 10, peakPowerKw: 80 },
  ]);
});

test('stores 20 kWh and 5 kWh for two starts without unplugging', async () => {
  const { store, controls } = await launchStore({ scenario: paired });

  for (const durationSeconds of [720, 180]) {
    const csvText = buildConstantCurve({ durationSeconds, amps: 250 });
    controls.replaySession({ csvText, speedMultiplier: 100 });
    await advanceTimers(10 * durationSeconds + DOWNLOAD_MS);
  }

  expect(listStoredSessions(store)).toMatchObject([
    { energyKwh: expect.closeTo(5) },
    { energyKwh: expect.closeTo(20) },
  ]);
  expect(selectHistoryTotals(store.getState()).energyKwh).toBeCloseTo(25);
});

test('stores one session and one visit after five disconnections, a restart and two downloads', async () => {
  const { controls, restartApp } = await launchStore({
    scenario: buildSessionScenario(),
  });
  for (let count = 0; count < 5; count++) {
    controls.dropConnection();
    await advanceTimers(RECONNECTION_MS);
  }
  const store = await restartApp();
  controls.endSession();
  for (let count = 0; count < 2; count++) {
    store.dispatch(downloadRequested());
    await advanceTimers(DOWNLOAD_MS);
  }

  const expectedEnergyKwh = computeLoggedEnergyKwh(controls, 1, Infinity);
  expect(listStoredSessions(store)).toMatchObject([
    { energyKwh: expect.closeTo(expectedEnergyKwh, 6), isEnergyAtLeast: false },
  ]);
  expect(selectVisitedSites(store.getState())).toMatchObject([
    { visits: [{}] },
  ]);
});
