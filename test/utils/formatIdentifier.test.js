import fc from 'fast-check';
import { formatIdentifier } from '../../src/utils/formatIdentifier';

test.each([
  ['statusLight', 'Status light'],
  ['cold_weather-boost', 'Cold weather boost'],
  ['useCANFilter', 'Use CAN filter'],
  ['strictCCS2', 'Strict CCS2'],
  ['boost800V', 'Boost 800 V'],
])('labels %s as "%s"', (key, expectedLabel) => {
  expect(formatIdentifier(key)).toBe(expectedLabel);
});

test('gives every valid key a label', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[\w-]{1,64}$/), key => {
      expect(formatIdentifier(key)).toMatch(/\S/);
    }),
    { seed: 1, examples: [['_']] },
  );
});
