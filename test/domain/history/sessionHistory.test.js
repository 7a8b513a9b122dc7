import {
  computeHistoryTotals,
  groupSessionsByMonth,
  sortSessions,
} from '../../../src/domain/history/sessionHistory';
import { formatMonth } from '../../../src/utils/formatHistory';

/** One adapter's sessions in log order. A null time is an unset clock. */
function buildLog(startTimes, serial = 'A') {
  return startTimes.map((startTime, index) => ({
    key: `${serial}${index + 1}`,
    serial,
    sessionNumber: index + 1,
    startedAt: startTime && Date.parse(startTime),
    downloadedAt: Date.parse('2027-03-01'),
  }));
}

function listKeys(sessions) {
  return sessions.map(session => session.key);
}

function listMonths(sessions) {
  return groupSessionsByMonth(sortSessions(sessions)).map(month => [
    formatMonth(month.monthStart),
    ...listKeys(month.sessions),
  ]);
}

test('sorts the sessions of two adapters newest first', () => {
  const sessions = [
    ...buildLog(['2027-01-01', '2027-01-03'], 'A'),
    ...buildLog(['2027-01-02', '2027-01-04'], 'B'),
  ];

  expect(listKeys(sortSessions(sessions))).toEqual(['B2', 'A2', 'B1', 'A1']);
});

test('keeps undated sessions in log order', () => {
  const sessions = buildLog([
    null,
    '2027-01-02',
    null,
    null,
    '2027-01-05',
    null,
  ]);

  expect(listKeys(sortSessions(sessions))).toEqual([
    'A6',
    'A5',
    'A4',
    'A3',
    'A2',
    'A1',
  ]);
});

test('splits months at midnight in the phone’s time zone', () => {
  expect(
    listMonths(buildLog(['2026-12-31T22:59Z', '2026-12-31T23:00Z'])),
  ).toEqual([
    ['January 2027', 'A2'],
    ['December 2026', 'A1'],
  ]);
});

test('keeps an undated session in the month that surrounds it', () => {
  expect(listMonths(buildLog(['2027-01-02', null, '2027-01-05']))).toEqual([
    ['January 2027', 'A3', 'A2', 'A1'],
  ]);
});

test('does not guess the month of an undated session between two months', () => {
  expect(listMonths(buildLog(['2026-12-20', null, '2027-01-05']))).toEqual([
    ['January 2027', 'A3'],
    ['Date unknown', 'A2'],
    ['December 2026', 'A1'],
  ]);
});

test('makes the total energy a lower bound when that of one session is', () => {
  const totals = computeHistoryTotals([
    { hasCharged: true, energyKwh: 20, peakPowerKw: 80, isEnergyAtLeast: true },
    { hasCharged: true, energyKwh: 5, peakPowerKw: 95, isEnergyAtLeast: false },
  ]);

  expect(totals).toEqual({
    sessionCount: 2,
    energyKwh: 25,
    peakPowerKw: 95,
    isEnergyAtLeast: true,
  });
});
