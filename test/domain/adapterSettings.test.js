import {
  clampPowerLimit,
  diffSettings,
} from '../../src/domain/adapterSettings';

test.each([
  { requestedKw: 122, maxPowerKw: 200, expectedKw: 120 },
  { requestedKw: 124.99999, maxPowerKw: 200, expectedKw: 125 },
  { requestedKw: 0, maxPowerKw: 200, expectedKw: 10 },
  { requestedKw: 250, maxPowerKw: 188, expectedKw: 185 },
  { requestedKw: 300, maxPowerKw: 400, expectedKw: 250 },
  { requestedKw: 10, maxPowerKw: 7, expectedKw: 7 },
])(
  'clamps $requestedKw kW to $expectedKw kW when maxPowerKw is $maxPowerKw',
  ({ requestedKw, maxPowerKw, expectedKw }) => {
    expect(clampPowerLimit(requestedKw, maxPowerKw)).toBe(expectedKw);
  },
);

test('omits an edit of a feature that the firmware no longer reports', () => {
  const settings = { features: { statusLight: true } };

  expect(diffSettings(settings, { features: { buzzer: true } })).toEqual({});
});
