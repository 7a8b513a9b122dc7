import { charging } from '../../../dev/scenarios/baseScenarios';
import { advanceTimers, renderApp } from '../../support/renderApp';

const COMPONENT_DIRECTORIES = {
  ChargeRing: 'live',
  LimitingFactorLine: 'live',
  LimitsCard: 'live',
  MetricsCard: 'layout',
  ReadingGauge: 'live',
  Screen: 'layout',
  ScreenHeader: 'layout',
  SessionChart: 'charts',
  StopButton: 'live',
};
const CONSTANT_SAMPLE = {
  soc: 60,
  v: 400,
  a: 250,
  vReq: 438,
  aReq: 280,
  remMin: 13,
};

/** Returns the render counts above 0 that one sample with `changes` causes. */
async function countRendersForSample(changes) {
  const spies = Object.entries(COMPONENT_DIRECTORIES).map(
    ([name, directory]) => [
      name,
      jest.spyOn(require(`../../../src/components/${directory}/${name}`), name),
    ],
  );
  const { controls } = await renderApp({ scenario: charging });
  controls.overrideSample(CONSTANT_SAMPLE);
  await advanceTimers(12_000);
  for (const [, spy] of spies) {
    expect(spy).toHaveBeenCalled();
    spy.mockClear();
  }

  controls.overrideSample({ ...CONSTANT_SAMPLE, ...changes });
  await advanceTimers(1000);

  return Object.fromEntries(
    spies
      .map(([name, spy]) => [name, spy.mock.calls.length])
      .filter(([, renderCount]) => renderCount > 0),
  );
}

test('a sample that changes only the time renders only the metrics and the chart', async () => {
  expect(await countRendersForSample({})).toEqual({
    MetricsCard: 1,
    SessionChart: 1,
  });
});

test('a new SoC also renders the ring', async () => {
  expect(await countRendersForSample({ soc: 61 })).toEqual({
    ChargeRing: 1,
    MetricsCard: 1,
    SessionChart: 1,
  });
});

test('a new requested voltage also renders one gauge', async () => {
  expect(await countRendersForSample({ vReq: 440 })).toEqual({
    MetricsCard: 1,
    ReadingGauge: 1,
    SessionChart: 1,
  });
});
