import { UNKNOWN_LIMITS, mergeLimits } from '../session/sessionLimits';
import { isFinalState } from '../session/sessionState';
import { findLastStep } from '../session/sessionSteps';
import { addEndToTotals } from '../session/sessionTotals';
import { buildSparkline } from './sparkline';

/**
 * The summary of a downloaded log entry. History and the map need nothing else.
 *
 * @typedef {object} StoredSession
 * @property {string} key Its identity: serial and session number.
 * @property {string} serial
 * @property {number} sessionNumber
 * @property {?number} startedAt Null when the adapter's clock was unset.
 * @property {number} downloadedAt
 * @property {number} durationMs
 * @property {?string} firmwareVersion The version that ran this session.
 * @property {?string} chargerId As reported; see chargerId.js.
 * @property {?string} carVin
 * @property {object} limits See sessionLimits.js.
 * @property {?string} lastStep The furthest of SESSION_STEPS that it reached.
 * @property {boolean} hasCharged False for a failed attempt.
 * @property {null|'user'|'car'|'charger'|'fault'} endReason
 * @property {boolean} isStoppedOnAdapter A `user` end by the adapter's button.
 * @property {?string} faultCode
 * @property {number} energyKwh
 * @property {boolean} isEnergyAtLeast Some readings are missing.
 * @property {number} gapMs
 * @property {number} peakPowerKw
 * @property {?number} startSoc
 * @property {?number} endSoc
 * @property {Array<?number>} sparkline
 * @property {'complete'|'truncated'|'corrupt'|'unreadable'|'oversized'} logStatus
 * @property {?string} logBlobRef The log's file. Null for an oversized entry.
 * @property {?{lat: number, lon: number}} location
 * @property {?string} siteId
 */

/** The inverse of `buildSessionKey`. */
export function parseSessionKey(key) {
  const [serial, sessionNumber] = key.split('/');
  return { serial, sessionNumber: Number(sessionNumber) };
}

/**
 * Returns the fields of a StoredSession that its log determines.
 *
 * @param {import('./sessionLog').SessionLog} log
 */
export function summarizeLog(log) {
  const statuses = log.statuses.filter(({ status }) => status.session);
  const reports = statuses.map(({ status }) => status.session);
  const end = statuses.filter(({ status }) => isFinalState(status.state)).pop();
  const totals = end ? addEndToTotals(log.totals, end.t) : log.totals;
  const lastStep = findLastStep(statuses);

  function findLatestValue(field) {
    return reports.reduce((value, report) => report[field] ?? value, null);
  }

  return {
    startedAt: findLatestValue('startedAt'),
    durationMs: totals.durationMs,
    firmwareVersion: findLatestValue('firmwareVersion'),
    chargerId: findLatestValue('chargerId'),
    carVin: findLatestValue('carVin'),
    limits: reports.reduce(mergeLimits, UNKNOWN_LIMITS),
    lastStep,
    // Corruption may have destroyed the status that announced charging.
    hasCharged:
      totals.energyKwh > 0 && (lastStep === 'charging' || log.isCorrupt),
    ...summarizeEnd(end?.status),
    energyKwh: totals.energyKwh,
    isEnergyAtLeast: totals.gapMs > 0 || !end,
    gapMs: totals.gapMs,
    peakPowerKw: totals.peakPowerKw,
    startSoc: totals.startSoc,
    endSoc: totals.endSoc,
    sparkline: buildSparkline(log.chartSeries),
    logStatus: getLogStatus(log, Boolean(end)),
  };
}

function summarizeEnd(finalStatus) {
  const { endReason = null, faultCode = null } = finalStatus?.session ?? {};
  if (finalStatus?.state === 'fault') {
    return { endReason: 'fault', isStoppedOnAdapter: false, faultCode };
  }
  const isStoppedOnAdapter = endReason === 'adapterButton';
  return {
    endReason: isStoppedOnAdapter ? 'user' : endReason,
    isStoppedOnAdapter,
    faultCode,
  };
}

function getLogStatus({ statuses, chartSeries, isCorrupt }, hasEnd) {
  if (statuses.length === 0 && chartSeries.length === 0) {
    return 'unreadable';
  }
  if (isCorrupt) {
    return 'corrupt';
  }
  return hasEnd ? 'complete' : 'truncated';
}

/** False when the summary holds nothing but the session's identity. */
export function hasReadableLog({ logStatus }) {
  return logStatus !== 'unreadable' && logStatus !== 'oversized';
}

/** False for a damaged log, because charging may have begun in its lost part. */
export function isFailedAttempt({ hasCharged, logStatus }) {
  return !hasCharged && ['complete', 'truncated'].includes(logStatus);
}

/** The `endReason` as the adapter reported it, which tells its button from the app's. */
export function getReportedEndReason({ endReason, isStoppedOnAdapter }) {
  return isStoppedOnAdapter ? 'adapterButton' : endReason;
}

/** Gives a stored session the shape that `summarizeSession` gives a live one. */
export function convertToLiveSummary(session, chartSeries) {
  return {
    ...session,
    state: session.endReason === 'fault' ? 'fault' : 'ended',
    endReason: getReportedEndReason(session),
    isEndKnown: session.endReason !== null,
    chartSeries,
  };
}
