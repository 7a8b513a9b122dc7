import { createSimulatedAdapterLink } from '../../../src/services/simulation/simulatedAdapterLink';

let link, samples, statuses;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  link = createSimulatedAdapterLink({
    clock: { now: Date.now, setTimeout, clearTimeout },
  });
  samples = [];
  statuses = [];
  link.onSample(sample => samples.push(sample));
  link.onStatus(status => statuses.push(status));
  await link.connect();
});

test('emits each state once and then holds no timer', () => {
  jest.advanceTimersByTime(720_000);
  expect(statuses.map(({ state }) => state)).toEqual([
    'handshake',
    'precharge',
    'charging',
    'stopping',
    'ended',
  ]);
  expect(jest.getTimerCount()).toBe(0);
});

test('at 10× emits ten samples a second, 1 s apart in t', () => {
  link.setSpeed(10);
  jest.advanceTimersByTime(1000);
  expect(samples.map(({ t }) => t / 1000)).toEqual([
    0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10,
  ]);
});

test('stopCharging ends the session at the SoC that it has reached', async () => {
  jest.advanceTimersByTime(120_000);
  const { soc } = samples.at(-1);
  await link.stopCharging(1);
  jest.runAllTimers();
  expect(samples.at(-1)).toMatchObject({ t: 122_000, soc, a: 0 });
  expect(statuses.at(-1).session.endReason).toBe('user');
});

test('a status listener that disconnects receives no further sample', () => {
  link.onStatus(link.disconnect);
  jest.runAllTimers();
  expect(samples.map(({ state }) => state)).toEqual(['handshake', 'handshake']);
});

test('a new connection starts the script again', async () => {
  jest.advanceTimersByTime(120_000);
  await link.disconnect();
  await link.connect();
  expect(samples.at(-1)).toMatchObject({ t: 0, soc: 20 });
});
