import {
  formatAge,
  formatDateTime,
  formatDuration,
  formatTimer,
} from '../../src/utils/formatTime';

test.each([
  [59_999, '59 s'],
  [60_000, '1 min'],
  [3_590_000, '1 h'],
  [3_900_000, '1 h 5 min'],
])('formatDuration(%p) is %p', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

test('formatAge never shows a negative age', () => {
  expect(formatAge(-2000)).toBe('0 s ago');
});

test.each([
  [7000, '0:07'],
  [1_085_000, '18:05'],
  [3_729_000, '1:02:09'],
])('formatTimer(%p) is %p', (durationMs, expectedText) => {
  expect(formatTimer(durationMs)).toBe(expectedText);
});

describe('formatDateTime', () => {
  // A date without an offset is parsed in the local time zone.
  const nowMs = Date.parse('2027-01-08T00:10');

  test.each([
    ['2027-01-08T00:05', 'Today, 00:05'],
    ['2027-01-07T23:55', 'Yesterday, 23:55'],
    ['2027-01-02T16:30', '2 Jan, 16:30'],
    ['2026-12-30T09:02', '30 Dec 2026, 09:02'],
  ])('shows the local time %s as %p', (localTime, expectedText) => {
    expect(formatDateTime(Date.parse(localTime), nowMs)).toBe(expectedText);
  });

  test('shows null as "Date unknown"', () => {
    expect(formatDateTime(null, nowMs)).toBe('Date unknown');
  });
});
