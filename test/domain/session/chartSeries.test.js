import fc from 'fast-check';

import {
  MAX_POINT_COUNT,
  appendToChartSeries,
  createChartSeries,
} from '../../../src/domain/session/chartSeries';

function buildSample(fields) {
  return { t: 0, soc: 50, v: 400, a: 100, vReq: 440, aReq: 120, ...fields };
}

function buildSamples(sampleCount, getFields = () => ({})) {
  return Array.from({ length: sampleCount }, (_, index) =>
    buildSample({ t: index * 1000, ...getFields(index) }),
  );
}

function appendSamples(samples) {
  return samples.reduce(appendToChartSeries, createChartSeries());
}

function findMaximum(series, field) {
  return Math.max(...series.map(point => point[field]));
}

test('appendToChartSeries leaves its input unchanged', () => {
  const series = createChartSeries([buildSample({ t: 0 })]);

  appendToChartSeries(series, buildSample({ t: 1000 }));

  expect(series).toHaveLength(1);
});

describe.each([
  ['createChartSeries', createChartSeries],
  ['appendToChartSeries', appendSamples],
])('%s', (_, buildSeries) => {
  test('derives power from voltage and current', () => {
    const [point] = buildSeries([buildSample({ v: 400, a: 250 })]);

    expect(point.powerKw).toBe(100);
  });

  test('plots a negative current as zero power', () => {
    const [point] = buildSeries([buildSample({ a: -2.5 })]);

    expect(point.powerKw).toBe(0);
  });

  test('starts a segment only after a gap over 5 s', () => {
    const series = buildSeries([0, 5000, 10001].map(t => buildSample({ t })));

    expect(series.map(point => point.segmentIndex)).toEqual([0, 0, 1]);
  });

  test('keeps the first and last sample of a long session', () => {
    const series = buildSeries(buildSamples(3600));

    expect([series[0].t, series.at(-1).t]).toEqual([0, 3_599_000]);
  });

  test.each([
    ['powerKw', { v: 500, a: 300 }, 150],
    ['a', { v: 200, a: 200 }, 200],
    ['v', { v: 800, a: 50 }, 800],
  ])('keeps a one-second peak of %s', (field, peakFields, expectedPeak) => {
    const samples = buildSamples(3600, index =>
      index === 777 ? peakFields : {},
    );

    expect(findMaximum(buildSeries(samples), field)).toBe(expectedPeak);
  });

  test('keeps both edges of a short gap in a long session', () => {
    const samples = buildSamples(3600).filter(
      ({ t }) => t <= 1_000_000 || t >= 1_006_000,
    );

    const series = buildSeries(samples);

    const gapEndIndex = series.findIndex(point => point.segmentIndex === 1);
    expect(series[gapEndIndex - 1].t).toBe(1_000_000);
    expect(series[gapEndIndex].t).toBe(1_006_000);
  });

  test('stays within MAX_POINT_COUNT for any readings and gaps', () => {
    const readings = fc.record({
      v: fc.integer({ min: 0, max: 1000 }),
      a: fc.integer({ min: -10, max: 500 }),
      intervalMs: fc.constantFrom(1000, 1000, 6000, 60_000),
    });
    const sessions = fc.array(readings, { minLength: 900, maxLength: 1200 });

    fc.assert(
      fc.property(sessions, session => {
        let t = 0;
        const samples = session.map(({ v, a, intervalMs }) => {
          t += intervalMs;
          return buildSample({ t, v, a });
        });

        expect(buildSeries(samples).length).toBeLessThanOrEqual(
          MAX_POINT_COUNT,
        );
      }),
      { seed: 27930, numRuns: 15 },
    );
  });
});
