import { paired } from '../../dev/scenarios/baseScenarios';
import { POWER_CHART } from '../../src/components/charts/chartDefinitions';
import { buildChartLayout } from '../../src/components/charts/chartLayout';
import { selectSessionSummary } from '../../src/store/selectors/sessionSelectors';
import { readSessionLog } from '../../src/store/thunks/sessionLogThunks';
import {
  buildLogScenario,
  listStoredSessions,
} from '../support/historySupport';
import { advanceTimers, launchStore } from '../support/launchStore';
import { curves, readCurveFile } from './referenceCurves';

const DOWNLOAD_MS = 5000;

async function downloadCurve(fileName) {
  const { store } = await launchStore({
    scenario: buildLogScenario([{ csvText: readCurveFile(fileName) }]),
    startupMs: DOWNLOAD_MS,
  });
  const [session] = listStoredSessions(store);
  const { signal } = new AbortController();
  const logRead = store.dispatch(readSessionLog({ ...session, signal }));
  await advanceTimers(1000);
  return { session, series: (await logRead).chartSeries };
}

describe.each(curves)('$file', curve => {
  test('is stored with the totals of the live path', async () => {
    const { store, controls } = await launchStore({ scenario: paired });

    controls.replaySession({ csvText: readCurveFile(curve.file) });
    await advanceTimers(curve.duration_s * 1000 + DOWNLOAD_MS);

    const {
      energyKwh,
      isEnergyAtLeast,
      peakPowerKw,
      startSoc,
      endSoc,
      durationMs,
    } = selectSessionSummary(store.getState());
    expect(energyKwh).toBeCloseTo(curve.energy_kwh_excluding_gaps, 1);
    expect(listStoredSessions(store)).toMatchObject([
      { energyKwh, isEnergyAtLeast, peakPowerKw, startSoc, endSoc, durationMs },
    ]);
  });

  test('keeps its peak in the downsampled chart', async () => {
    const { series } = await downloadCurve(curve.file);

    expect(Math.max(...series.map(point => point.powerKw))).toBeCloseTo(
      curve.peak_power_kw,
      1,
    );
  });
});

describe('the curve with a gap of 502 s', () => {
  const { file } = curves.find(curve => curve.max_interval_s === 502);

  test('has an energy of at least 14.48 kWh', async () => {
    const { session } = await downloadCurve(file);

    expect(session).toMatchObject({
      energyKwh: expect.closeTo(14.48),
      isEnergyAtLeast: true,
    });
  });

  test('breaks the line there and at its second gap, of 6 s', async () => {
    const { series } = await downloadCurve(file);

    const { primaryPath } = buildChartLayout(series, POWER_CHART, {
      width: 340,
      height: 170,
    });

    expect(primaryPath.match(/M/g)).toHaveLength(3);
  });
});
