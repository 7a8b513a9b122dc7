import { POWER_CHART } from '../../../src/components/charts/chartDefinitions';
import { buildChartLayout } from '../../../src/components/charts/chartLayout';

function buildLayout(pointFields, definition = POWER_CHART) {
  const series = pointFields.map((fields, index) => ({
    t: index * 1000,
    powerKw: 50,
    soc: 40,
    segmentIndex: 0,
    ...fields,
  }));
  return buildChartLayout(series, definition, { width: 340, height: 120 });
}

function countSubpaths(path) {
  return path.match(/M/g).length;
}

test.each([
  [0, ['0', '10', '20']],
  [49.7, ['0', '30', '60']],
  [118.4, ['0', '75', '150']],
  [250, ['0', '150', '300']],
])('gives a peak of %p kW the ticks %p', (powerKw, expectedLabels) => {
  const { valueTicks } = buildLayout([{ powerKw }]);

  expect(valueTicks.map(tick => tick.leftLabel)).toEqual(expectedLabels);
});

test.each([
  [0.2, ['0', '1 min']],
  [18, ['0', '5', '10', '15 min']],
  [31, ['0', '10', '20', '30 min']],
  [600, ['0', '180', '360', '540 min']],
])('gives %p minutes the ticks %p', (minutes, expectedLabels) => {
  const { timeTicks } = buildLayout([{ t: minutes * 60_000 }]);

  expect(timeTicks.map(tick => tick.label)).toEqual(expectedLabels);
});

test('breaks both lines and the area at a gap', () => {
  const { primaryPath, secondaryPath, areaPath } = buildLayout(
    [0, 0, 1, 1].map(segmentIndex => ({ segmentIndex })),
  );

  expect([primaryPath, secondaryPath, areaPath].map(countSubpaths)).toEqual([
    2, 2, 2,
  ]);
});

test('breaks only the line whose reading is missing', () => {
  const { primaryPath, secondaryPath } = buildLayout([{}, { soc: null }, {}]);

  expect([primaryPath, secondaryPath].map(countSubpaths)).toEqual([1, 2]);
});

test('fits one axis to two lines of the same unit', () => {
  const { valueTicks } = buildLayout([{ a: 100, aReq: 280 }], {
    primary: { field: 'a' },
    secondary: { field: 'aReq' },
  });

  expect(valueTicks.at(-1)).toMatchObject({
    leftLabel: '300',
    rightLabel: null,
  });
});
