import { paired } from '../../dev/scenarios/baseScenarios';
import { selectSessionSummary } from '../../src/store/selectors/sessionSelectors';
import { advanceTimers, launchStore } from '../support/launchStore';
import { curves, readCurveFile } from './referenceCurves';

const ENERGY_TOLERANCE_KWH = 0.05;
const PEAK_TOLERANCE_KW = 0.1;
const RECOVERY_MS = 20_000;

describe.each(curves)('$file', curve => {
  const durationMs = curve.duration_s * 1000;
  let store;
  let controls;
  let restartApp;

  beforeEach(async () => {
    ({ store, controls, restartApp } = await launchStore({ scenario: paired }));
    controls.replaySession({ csvText: readCurveFile(curve.file) });
  });

  function expectReferenceTotals() {
    const summary = selectSessionSummary(store.getState());
    expect(
      Math.abs(summary.energyKwh - curve.energy_kwh_excluding_gaps),
    ).toBeLessThanOrEqual(ENERGY_TOLERANCE_KWH);
    expect(
      Math.abs(summary.peakPowerKw - curve.peak_power_kw),
    ).toBeLessThanOrEqual(PEAK_TOLERANCE_KW);
    expect(summary).toMatchObject({
      state: 'ended',
      durationMs,
      startSoc: Math.round(curve.start_soc_percent),
      endSoc: Math.round(curve.end_soc_percent),
      isEnergyAtLeast: curve.max_interval_s > 5,
    });
  }

  test('matches the reference totals on a link without faults', async () => {
    await advanceTimers(durationMs + RECOVERY_MS);

    expectReferenceTotals();
  });

  test('matches them after disconnections, a restart and a missed end', async () => {
    const stepMs = Math.ceil(durationMs / 6);
    await advanceTimers(stepMs);
    controls.dropConnection();
    await advanceTimers(stepMs);
    controls.setInRange(false);
    await advanceTimers(stepMs);
    controls.setInRange(true);
    await advanceTimers(stepMs);
    store = await restartApp();
    await advanceTimers(stepMs);
    controls.setInRange(false);
    await advanceTimers(stepMs);
    controls.setInRange(true);
    await advanceTimers(RECOVERY_MS);

    expectReferenceTotals();
  });
});
