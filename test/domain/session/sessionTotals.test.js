import {
  addEndToTotals,
  addSampleToTotals,
  createTotals,
} from '../../../src/domain/session/sessionTotals';
import { buildSample, buildSamples } from '../../support/buildSample';

function computeTotals(samples) {
  return samples.reduce(addSampleToTotals, createTotals());
}

test('integrates unrounded power', () => {
  const totals = computeTotals(buildSamples(0, 1800, { v: 400, a: 126.2 }));

  expect(totals.energyKwh).toBeCloseTo(25.24, 6);
});

test('integrates by the trapezoidal rule over the real interval', () => {
  const totals = computeTotals([
    buildSample({ t: 0, a: 0 }),
    buildSample({ t: 3600, a: 250 }),
  ]);

  expect(totals.energyKwh).toBeCloseTo(0.05, 9);
});

test('adds no energy for negative current', () => {
  const totals = computeTotals(buildSamples(0, 10, { a: -2.5 }));

  expect(totals).toMatchObject({ energyKwh: 0, peakPowerKw: 0 });
});

test('integrates an interval of exactly 5 s', () => {
  const totals = computeTotals([buildSample(), buildSample({ t: 5000 })]);

  expect(totals.gapMs).toBe(0);
  expect(totals.energyKwh).toBeCloseTo(500 / 3600, 9);
});

test('assumes no energy for an interval over 5 s', () => {
  const totals = computeTotals([buildSample(), buildSample({ t: 5001 })]);

  expect(totals).toMatchObject({ energyKwh: 0, gapMs: 5001 });
});

test('counts the time before a late first sample as a gap', () => {
  expect(computeTotals(buildSamples(60, 61)).gapMs).toBe(60_000);
});

test('counts the time between the last sample and a late end as a gap', () => {
  const totals = addEndToTotals(computeTotals(buildSamples(0, 10)), 70_000);

  expect(totals).toMatchObject({ durationMs: 70_000, gapMs: 60_000 });
});

test('ignores repeated and out-of-order samples', () => {
  const samples = buildSamples(0, 10);

  expect(computeTotals([...samples, ...samples])).toEqual(
    computeTotals(samples),
  );
});

test('takes the peak from the highest pkw', () => {
  const samples = [80, 95.5, 60].map((pkw, index) =>
    buildSample({ t: index * 1000, pkw }),
  );

  expect(computeTotals(samples).peakPowerKw).toBe(95.5);
});

test('takes the start and end SoC from the first and last valid values', () => {
  const samples = [null, 69, 75, null].map((soc, index) =>
    buildSample({ t: index * 1000, soc }),
  );

  expect(computeTotals(samples)).toMatchObject({ startSoc: 69, endSoc: 75 });
});
