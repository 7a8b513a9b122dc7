import { execFileSync } from 'node:child_process';
import {
  formatLongDateTime,
  formatTimeRange,
  formatTotalEnergy,
} from '../../src/utils/formatHistory';
import { summarizeEntry } from '../support/historySupport';

const NOW_MS = Date.parse('2027-01-08T13:32:00Z');

/** Jest fixes the time zone at startup, so another one needs its own process. */
function formatInTimeZone(session, timeZone) {
  const script = `
    const loadModule = require('jiti').createJiti(process.cwd() + '/');
    const session = JSON.parse(process.argv[1]);
    console.log(loadModule('./src/utils/formatHistory.js').formatTimeRange(session, session.startedAt));
    console.log(loadModule('./src/utils/formatTime.js').formatDuration(session.durationMs));
  `;
  const output = execFileSync(
    process.execPath,
    ['-e', script, JSON.stringify(session)],
    {
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    },
  );
  return output.trim().split('\n');
}

test.each([
  ['Europe/Berlin', 'Sun 25 Oct, 02:50–02:20'],
  ['America/New_York', 'Sat 24 Oct, 20:50–21:20'],
])(
  'shows 30 min in %s for a session across the end of European summer time',
  (timeZone, expectedRange) => {
    const session = summarizeEntry({
      startedAt: Date.parse('2026-10-25T00:50:00Z'),
      durationSeconds: 1800,
    });

    expect(formatInTimeZone(session, timeZone)).toEqual([
      expectedRange,
      '30 min',
    ]);
  },
);

test.each([
  ['2027-01-07T17:10:00Z', 'Thu 7 Jan, 18:10'],
  ['2026-12-20T14:48:00Z', 'Sun 20 Dec 2026, 15:48'],
])('formats %s as %s', (time, expectedText) => {
  expect(formatLongDateTime(Date.parse(time), NOW_MS)).toBe(expectedText);
});

test('formats the range of an undated session', () => {
  expect(
    formatTimeRange({ startedAt: null, durationMs: 600_000 }, NOW_MS),
  ).toBe('Date unknown');
});

test.each([
  [46.84, '46.8 kWh'],
  [1511.6, '1,512 kWh'],
  [12_340, '12.3 MWh'],
])('formats a total of %d kWh as %s', (energyKwh, expectedText) => {
  expect(formatTotalEnergy(energyKwh)).toBe(expectedText);
});
