import {
  formatCurrent,
  formatEnergy,
  formatPower,
  formatSocRange,
  formatVoltage,
} from '../../src/utils/formatReadings';

test.each([
  [100, '100.0 kW'],
  [118.36, '118.4 kW'],
  [-0, '0.0 kW'],
  [-0.04, '0.0 kW'],
  [null, '—'],
])('formatPower(%p) is %p', (powerKw, expectedText) => {
  expect(formatPower(powerKw)).toBe(expectedText);
});

test('formatEnergy keeps one decimal', () => {
  expect(formatEnergy(25.24)).toBe('25.2 kWh');
});

test('formatVoltage rounds to whole volts', () => {
  expect(formatVoltage(399.6)).toBe('400 V');
});

test('formatCurrent shows a negative sensor offset as 0 A', () => {
  expect(formatCurrent(-2.5)).toBe('0 A');
});

test.each([
  [20, 80, '20 → 80%'],
  [0, 5, '0 → 5%'],
  [20, 20, '20%'],
  [20, null, '20%'],
  [null, null, '—'],
])('formatSocRange(%p, %p) is %p', (startSoc, endSoc, expectedText) => {
  expect(formatSocRange(startSoc, endSoc)).toBe(expectedText);
});
