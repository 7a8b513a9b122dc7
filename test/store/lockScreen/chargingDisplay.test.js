import {
  charging,
  firstLaunch,
  paired,
} from '../../../dev/scenarios/baseScenarios';
import { unpairAdapter } from '../../../src/store/thunks/adapterThunks';
import {
  setSimulationSpeed,
  startSimulation,
} from '../../../src/store/thunks/simulationThunks';
import { advanceTimers } from '../../support/launchStore';
import {
  CONNECTION_MS,
  launchWithFakeNotifier,
} from '../../support/lockScreenSupport';

function getContent(notifier) {
  return notifier.getVisible('charging').content;
}

test('shows the battery level, the power, the time left and Stop', async () => {
  const { controls, notifier } = await launchWithFakeNotifier({
    scenario: charging,
  });

  controls.overrideSample({ soc: 62, v: 400, a: 250, remMin: 13 });
  await advanceTimers(6000);

  expect(getContent(notifier)).toMatchObject({
    phase: 'live',
    statusText: 'Charging',
    socText: '62%',
    valueText: '100.0 kW',
    detailText: '13 min left',
    canStop: true,
  });
});

test('offers no Stop before precharge', async () => {
  const { controls, notifier } = await launchWithFakeNotifier({
    scenario: paired,
  });

  controls.plugIn({ holdAt: 'payment' });
  await advanceTimers(CONNECTION_MS);

  expect(getContent(notifier)).toMatchObject({
    statusText: 'Pay at the charger',
    canStop: false,
  });
});

test('updates the readings every 5 s', async () => {
  const { notifier } = await launchWithFakeNotifier({ scenario: charging });
  const initialCount = notifier.listShown('charging').length;

  await advanceTimers(60_000);

  expect(notifier.listShown('charging')).toHaveLength(initialCount + 12);
});

test('shows a lost connection without waiting for the next update', async () => {
  const { controls, notifier } = await launchWithFakeNotifier({
    scenario: charging,
  });

  controls.setInRange(false);
  await advanceTimers(100);

  expect(getContent(notifier)).toMatchObject({
    phase: 'stale',
    statusText: 'Not updating',
    detailText: '',
    asOfText: 'as of 14:32',
  });
});

test('turns live again after a reconnection', async () => {
  const { controls, notifier } = await launchWithFakeNotifier({
    scenario: charging,
  });
  controls.setInRange(false);
  await advanceTimers(60_000);

  controls.setInRange(true);
  await advanceTimers(CONNECTION_MS);

  expect(getContent(notifier).phase).toBe('live');
});

test('shows the end once, with the totals of the time out of range', async () => {
  const { controls, notifier } = await launchWithFakeNotifier({
    scenario: charging,
  });
  controls.setInRange(false);
  await advanceTimers(20 * 60_000);

  controls.setInRange(true);
  await advanceTimers(CONNECTION_MS);

  const endedContents = notifier
    .listShown('charging')
    .map(({ content }) => content)
    .filter(({ phase }) => phase === 'ended');
  expect(endedContents).toMatchObject([
    {
      socText: '80%',
      valueText: expect.stringMatching(/^[\d.]+ kWh$/),
      detailText: 'added in 30 min',
      canStop: false,
    },
  ]);
});

test('claims no final battery level when the log cannot be read', async () => {
  const { controls, notifier } = await launchWithFakeNotifier({
    scenario: charging,
  });
  controls.setInRange(false);
  await advanceTimers(20 * 60_000);

  controls.setFault('ignoreRequest', { method: 'readLogEntry' });
  controls.setInRange(true);
  await advanceTimers(CONNECTION_MS);

  expect(getContent(notifier)).toMatchObject({
    phase: 'ended',
    socText: '—',
    valueText: expect.stringMatching(/^At least/),
  });
});

test('removes the ended display when the app is opened', async () => {
  const { controls, notifier } = await launchWithFakeNotifier({
    scenario: charging,
  });
  controls.endSession();
  await advanceTimers(CONNECTION_MS);

  controls.setForeground(true);

  expect(notifier.getVisible('charging')).toBeNull();
});

test('leaves no display after an end that the driver saw in the app', async () => {
  const { controls, notifier } = await launchWithFakeNotifier({
    scenario: charging,
    isLocked: false,
  });

  controls.endSession();
  await advanceTimers(CONNECTION_MS);
  controls.setForeground(false);
  await advanceTimers(CONNECTION_MS);

  expect(notifier.getVisible('charging')).toBeNull();
});

test('removes the display when the adapter is unpaired', async () => {
  const { notifier, store } = await launchWithFakeNotifier({
    scenario: charging,
    isLocked: false,
  });

  store.dispatch(unpairAdapter());
  await advanceTimers(1000);

  expect(notifier.getVisible('charging')).toBeNull();
});

test('shows nothing for the simulation', async () => {
  const { notifier, store } = await launchWithFakeNotifier({
    scenario: firstLaunch,
  });

  store.dispatch(startSimulation());
  store.dispatch(setSimulationSpeed(10));
  await advanceTimers(90_000);

  expect(
    ['prompt', 'charging', 'endAlert'].flatMap(notifier.listShown),
  ).toEqual([]);
});
