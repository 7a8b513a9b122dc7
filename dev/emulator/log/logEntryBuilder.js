import { LogRecordType } from '../../../src/protocol/logEntry';
import { buildReplayOptions } from '../session/replayOptions';
import { createSessionMachine } from '../session/sessionMachine';
import {
  DEFAULT_SESSION_OPTIONS,
  buildSessionState,
  isSessionActive,
} from '../session/sessionState';
import { inferEnding, parseCandump } from './candumpParser';
import { encodeRecords, setStartedAt } from './logRecords';

const FAILED_ATTEMPT_SECONDS = 40;
const EMPTY_PACK_VOLTS = 340;

/**
 * Runs a whole session at once and returns the bytes of its log entry. Other
 * keys are session options: see DEFAULT_SESSION_OPTIONS.
 *
 * @param {object} options
 * @param {?number} [options.startedAt] Null for an unset clock. By default the
 *   session has just ended.
 * @param {number} [options.durationSeconds] Ends it then, not at `targetSoc`.
 * @param {string} [options.endPhase] A setup phase that it never leaves.
 * @param {number} [options.peakPowerKw]
 * @param {string} [options.csvText] Replaces the samples; see buildReplayOptions.
 * @param {string} [options.canLogText] Replaces the CAN frames and CCS messages.
 * @param {boolean} [options.isTruncated] Power is lost before the shutdown.
 */
export function buildLogEntry({
  sessionNumber = 1,
  firmwareVersion = null,
  startedAt,
  endPhase,
  durationSeconds = endPhase ? FAILED_ATTEMPT_SECONDS : undefined,
  peakPowerKw,
  csvText,
  canLogText,
  isTruncated = false,
  ...sessionOptions
} = {}) {
  const canRecords = canLogText ? parseCandump(canLogText) : null;
  // A capture without samples determines the duration.
  const captureMs = csvText ? undefined : canRecords?.at(-1)[1];
  const durationMs =
    durationSeconds === undefined ? captureMs : durationSeconds * 1000;
  const session = buildSessionState({
    sessionNumber,
    firmwareVersion,
    startedAt: null,
    options: {
      ...(csvText && buildReplayOptions(csvText)),
      ...(peakPowerKw && buildPeakOptions(peakPowerKw)),
      ...(canRecords && !sessionOptions.endReason && inferEnding(canRecords)),
      ...sessionOptions,
      holdAt: durationMs === undefined ? null : (endPhase ?? 'charging'),
    },
  });

  let records = runSession(session, durationMs ?? Infinity);
  if (canRecords) {
    records = [...records.filter(isStatusOrSample), ...canRecords];
    records.sort((first, second) => first[1] - second[1]);
  }
  if (isTruncated) {
    records = records.slice(0, findShutdownIndex(records));
  }
  setStartedAt(
    records,
    startedAt === undefined ? Date.now() - session.t : startedAt,
  );
  return encodeRecords(records, { isTruncated });
}

function runSession(session, durationMs) {
  const records = [];
  const machine = createSessionMachine({
    session,
    appendRecord: record => records.push(record),
  });
  machine.beginSession({ isManualStart: false });
  while (isSessionActive(session) && session.t < durationMs) {
    machine.advanceSecond();
  }
  if (isSessionActive(session)) {
    machine.endSession(session);
  }
  return records;
}

/** Makes the charger's power the only limit before the car's taper. */
function buildPeakOptions(peakPowerKw) {
  const peakAmps = Math.ceil((peakPowerKw * 100) / EMPTY_PACK_VOLTS) * 10;
  return {
    chargerMaxKw: peakPowerKw,
    chargerMaxA: Math.max(DEFAULT_SESSION_OPTIONS.chargerMaxA, peakAmps),
    carMaxA: Math.max(DEFAULT_SESSION_OPTIONS.carMaxA, peakAmps),
  };
}

function isStatusOrSample([recordType]) {
  return [LogRecordType.STATUS, LogRecordType.SAMPLE].includes(recordType);
}

/** The index after the last sample that precedes the shutdown. */
function findShutdownIndex(records) {
  const statusIndex = records.findIndex(
    ([recordType, , status]) =>
      recordType === LogRecordType.STATUS &&
      ['stopping', 'fault'].includes(status.state),
  );
  const recordTypes = records.map(([recordType]) => recordType);
  return recordTypes.lastIndexOf(LogRecordType.SAMPLE, statusIndex) + 1;
}
