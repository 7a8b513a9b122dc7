/**
 * Returns stored sessions newest first. An undated session keeps its position
 * in its adapter's log: it started before the next entry, and before its own
 * download.
 */
export function sortSessions(sessions) {
  const nextTimesBySerial = new Map();
  return sessions
    .slice()
    .sort((first, second) => second.sessionNumber - first.sessionNumber)
    .map(session => {
      const nextTime = nextTimesBySerial.get(session.serial) ?? Infinity;
      const time =
        session.startedAt ?? Math.min(nextTime, session.downloadedAt);
      nextTimesBySerial.set(session.serial, time);
      return { session, time };
    })
    .sort((first, second) => second.time - first.time)
    .map(({ session }) => session);
}

/**
 * Splits sorted sessions into runs of one calendar month in the phone's time
 * zone. Undated sessions form a run whose `monthStart` is null, unless the
 * sessions on both sides of them are from one month.
 *
 * @returns {{monthStart: ?number, sessions: object[]}[]}
 */
export function groupSessionsByMonth(sortedSessions) {
  const runs = [];
  let month = null;
  sortedSessions.forEach(({ startedAt }, index) => {
    const isAfterUndated = runs[runs.length - 1]?.monthStart === null;
    if (startedAt === null) {
      if (!isAfterUndated) {
        runs.push({ monthStart: null, startIndex: index });
      }
    } else if (month === null || startedAt < month.monthStart) {
      month = { monthStart: getMonthStart(startedAt), startIndex: index };
      runs.push(month);
    } else if (isAfterUndated) {
      runs.pop();
    }
  });
  return runs.map(({ monthStart, startIndex }, runIndex) => ({
    monthStart,
    sessions: sortedSessions.slice(startIndex, runs[runIndex + 1]?.startIndex),
  }));
}

function getMonthStart(unixTimeMs) {
  const date = new Date(unixTimeMs);
  return new Date(date.getFullYear(), date.getMonth()).getTime();
}

export function computeHistoryTotals(sessions) {
  const totals = {
    sessionCount: sessions.length,
    energyKwh: 0,
    isEnergyAtLeast: false,
    peakPowerKw: 0,
  };
  sessions.forEach(session => {
    if (session.hasCharged) {
      totals.energyKwh += session.energyKwh;
      totals.isEnergyAtLeast ||= session.isEnergyAtLeast;
      totals.peakPowerKw = Math.max(totals.peakPowerKw, session.peakPowerKw);
    }
  });
  return totals;
}
