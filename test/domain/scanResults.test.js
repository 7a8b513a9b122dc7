import {
  applyAdvertisement,
  expireScanResults,
  getSignalLevel,
} from '../../src/domain/scanResults';

test.each([
  [-65, 'strong'],
  [-66, 'good'],
  [-80, 'good'],
  [-81, 'weak'],
])('rates %d dBm as %s', (rssi, expectedLevel) => {
  expect(getSignalLevel(rssi)).toBe(expectedLevel);
});

test('averages a new reading with the previous one', () => {
  const results = [{ deviceId: 'A', rssi: -50 }];

  const [{ rssi }] = applyAdvertisement(results, { deviceId: 'A', rssi: -70 });

  expect(rssi).toBe(-60);
});

test('restores an expired result at its index', () => {
  const results = expireScanResults(
    [
      { deviceId: 'A', rssi: -50, seenAt: 0 },
      { deviceId: 'B', rssi: -50, seenAt: 2000 },
    ],
    1000,
  );

  const [firstResult] = applyAdvertisement(results, {
    deviceId: 'A',
    rssi: -50,
    seenAt: 3000,
  });

  expect(firstResult).toMatchObject({ deviceId: 'A', isInRange: true });
});
