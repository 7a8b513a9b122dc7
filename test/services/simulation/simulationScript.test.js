import { max, sum } from 'd3-array';
import {
  SIMULATED_EQUIPMENT,
  buildSimulationScript,
} from '../../../src/services/simulation/simulationScript';

const script = buildSimulationScript();
const samples = script.flatMap(({ sample }) => sample ?? []);
const chargingSamples = samples.filter(({ state }) => state === 'charging');

test('the car ends the session after 12 minutes', () => {
  expect(script.slice(720)).toMatchObject([
    { state: 'ended', endReason: 'car' },
  ]);
});

test('SoC rises from 20% to 80% and never falls', () => {
  const socValues = samples.map(({ soc }) => soc);
  expect([socValues[0], socValues.at(-1)]).toEqual([20, 80]);
  expect(socValues).toEqual(
    [...socValues].sort((first, second) => first - second),
  );
});

test('power ramps to 120 kW, then tapers', () => {
  expect(chargingSamples[0].pkw).toBeLessThan(10);
  expect(chargingSamples[30].pkw).toBe(120);
  expect(max(samples, ({ pkw }) => pkw)).toBe(120);
  expect(chargingSamples.at(-1).pkw).toBeLessThan(60);
});

test('the energy delivered is 60% of the capacity', () => {
  const energyWh = sum(samples, ({ v, a }) => (v * a) / 3600);
  expect(energyWh / SIMULATED_EQUIPMENT.capacityWh).toBeCloseTo(0.6, 2);
});

test('remMin is the time until charging stops, rounded up', () => {
  const endTimeMs = chargingSamples.at(-1).t;
  for (const { t, remMin } of chargingSamples) {
    const excessMinutes = remMin - (endTimeMs - t) / 60_000;
    expect(excessMinutes).toBeGreaterThan(-0.2);
    expect(excessMinutes).toBeLessThan(1.1);
  }
});

test('the current never exceeds what the car requests', () => {
  expect(chargingSamples.filter(({ a, aReq }) => a > aReq)).toEqual([]);
});
