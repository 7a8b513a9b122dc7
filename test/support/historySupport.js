import { buildLogEntry } from '../../dev/emulator/log/logEntryBuilder';
import { buildCurveCsv } from '../../dev/history/buildCurveCsv';
import { readLogBytes } from '../../dev/history/readLogBytes';
import { seedHistory } from '../../dev/history/seedHistory';
import { paired } from '../../dev/scenarios/baseScenarios';
import { summarizeLog } from '../../src/domain/history/storedSession';
import { selectStoredSessions } from '../../src/store/selectors/historySelectors';

/** Enough for a few short entries. */
export const DOWNLOAD_MS = 2000;

/** Options of a log entry that reaches full power and downloads in 0.2 s. */
export const SHORT_ENTRY = { durationSeconds: 60 };

export const LEIPZIG = { lat: 51.3966, lon: 12.4028 };
export const HAMBURG = { lat: 53.5511, lon: 9.9937 };

/** A scenario in which the adapter holds `entries` and the phone none. */
export function buildLogScenario(entries) {
  return async environment => {
    await paired(environment);
    entries.forEach(environment.controls.addLogEntry);
  };
}

/** A scenario in which `entries` are already stored; see `seedHistory`. */
export function buildHistoryScenario(entries) {
  return async environment => {
    await paired(environment);
    await seedHistory(environment, entries);
  };
}

export function listStoredSessions(store) {
  return selectStoredSessions(store.getState());
}

/** Newest first. */
export function listSessionNumbers(store) {
  return listStoredSessions(store).map(session => session.sessionNumber);
}

/** The `csvText` of a charge at 400 V and a constant current. */
export function buildConstantCurve({ durationSeconds, amps }) {
  return buildCurveCsv(durationSeconds, () => ({ soc: 50, v: 400, a: amps }));
}

/** Summarizes the entry that `buildLogEntry(options)` builds. */
export function summarizeEntry(options) {
  return summarizeLog(readLogBytes(buildLogEntry(options)));
}
