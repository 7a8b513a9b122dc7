import { estimateRemainingTime } from '../../../src/domain/session/remainingTime';
import {
  addSampleToReadings,
  createReadings,
} from '../../../src/domain/session/sessionReadings';
import { buildSamples } from '../../support/buildSample';

function estimateAfter(samples, capacityWh = null) {
  return estimateRemainingTime({
    ...samples.reduce(addSampleToReadings, createReadings()),
    sample: samples.at(-1),
    capacityWh,
  });
}

/** At 100 kW, one SoC point in 36 s is 1 kWh: a 100 kWh pack. */
function buildRisingSamples({ fromSeconds = 0, startSoc, pointCount }) {
  return buildSamples(fromSeconds, fromSeconds + pointCount * 36).map(
    (sample, index) => ({ ...sample, soc: startSoc + Math.floor(index / 36) }),
  );
}

test("prefers the car's estimate", () => {
  expect(estimateAfter(buildSamples(0, 1, { remMin: 13 }), 80_000)).toEqual({
    minutes: 13,
    isApproximate: false,
  });
});

test.each([null, 0, 600])('falls back to capacityWh for remMin %s', remMin => {
  expect(estimateAfter(buildSamples(0, 1, { remMin }), 80_000)).toEqual({
    minutes: 24,
    isApproximate: true,
  });
});

test('averages power over the last 60 s only', () => {
  const samples = [
    ...buildSamples(0, 99, { a: 500 }),
    ...buildSamples(100, 129, { a: 150 }),
    ...buildSamples(130, 159, { a: 50 }),
  ];

  expect(estimateAfter(samples, 80_000).minutes).toBe(60);
});

test('has no estimate below a mean power of 1 kW', () => {
  expect(estimateAfter(buildSamples(0, 60, { a: 2 }), 80_000)).toBeNull();
});

test('has no estimate without a SoC', () => {
  expect(estimateAfter(buildSamples(0, 60, { soc: null }), 80_000)).toBeNull();
});

test('has no estimate without capacityWh before 5 SoC points', () => {
  const samples = buildRisingSamples({ startSoc: 45, pointCount: 4 });

  expect(estimateAfter(samples)).toBeNull();
});

test('derives the capacity from the energy of 5 SoC points', () => {
  const samples = buildRisingSamples({ startSoc: 45, pointCount: 5 });

  expect(estimateAfter(samples)).toEqual({ minutes: 30, isApproximate: true });
});

test('leaves SoC gained during a gap out of the derived capacity', () => {
  const samples = [
    ...buildRisingSamples({ startSoc: 10, pointCount: 3 }),
    ...buildRisingSamples({ fromSeconds: 1000, startSoc: 47, pointCount: 3 }),
  ];

  expect(estimateAfter(samples).minutes).toBe(30);
});
