import fc from 'fast-check';
import {
  compareVersions,
  estimateRemainingMs,
  getInstallOutcome,
  getOverallProgress,
  listUpdateBlockers,
  UPDATE_STEPS,
} from '../../src/domain/firmware';

const READY = { isConnected: true, isSessionActive: false, batteryPercent: 80 };

test.each([
  ['1.10.0', '1.9.0', 1],
  ['2.0.0', '1.99.99', 1],
  ['1.4.2', '1.4.2', 0],
  ['1.4.2', '1.4.10', -1],
  ['1.5', '1.5.0', 0],
])('compares %s with %s as %i', (version, otherVersion, expectedSign) => {
  expect(Math.sign(compareVersions(version, otherVersion))).toBe(expectedSign);
});

test('compares any two texts antisymmetrically', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (first, second) => {
      expect(
        compareVersions(first, second) + compareVersions(second, first),
      ).toBe(0);
    }),
    { seed: 1 },
  );
});

test.each([
  [{}, []],
  [{ batteryPercent: 20 }, []],
  [{ batteryPercent: null }, []],
  [{ batteryPercent: 19 }, ['lowBattery']],
  [{ isSessionActive: true }, ['sessionActive']],
  [{ isConnected: false, isSessionActive: true }, ['notConnected']],
  [{ isConnected: false, batteryPercent: 5 }, ['notConnected', 'lowBattery']],
])('conditions %j give blockers %j', (conditions, expectedBlockers) => {
  expect(listUpdateBlockers({ ...READY, ...conditions })).toEqual(
    expectedBlockers,
  );
});

test.each([
  ['1.5.0', true, 'installed'],
  ['1.5.0', false, 'unconfirmed'],
  ['1.4.2', true, 'reverted'],
  ['1.6.0', true, 'superseded'],
])(
  'installing 1.5.0 with reported version %s and confirmation %s is %s',
  (firmwareVersion, isFirmwareConfirmed, expectedOutcome) => {
    const info = { firmwareVersion, isFirmwareConfirmed };

    expect(getInstallOutcome('1.5.0', info)).toBe(expectedOutcome);
  },
);

test('overall progress never decreases and stays below 100%', () => {
  const values = UPDATE_STEPS.flatMap(step =>
    [0, 1].map(stepProgress => getOverallProgress({ step, stepProgress })),
  );

  expect(values).toEqual(values.toSorted((first, second) => first - second));
  expect(values.at(-1)).toBeLessThan(1);
});

test('estimates the remaining transfer at the measured rate, plus the reboot', () => {
  const transfer = {
    transferredBytes: 1000,
    elapsedMs: 2000,
    remainingBytes: 3000,
  };

  expect(estimateRemainingMs(transfer)).toBe(6000 + 5000);
});
