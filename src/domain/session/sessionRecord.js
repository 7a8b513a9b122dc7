import {
  createFactorTracker,
  findLimitingFactor,
  updateFactorTracker,
} from './limitingFactor';
import { buildSessionKey } from './sessionKey';
import { UNKNOWN_LIMITS, mergeLimits } from './sessionLimits';
import { addSampleToReadings, createReadings } from './sessionReadings';
import { isFinalState } from './sessionState';
import { SESSION_STEPS, findLastStep } from './sessionSteps';
import { MAX_SAMPLE_INTERVAL_MS, addEndToTotals } from './sessionTotals';

// Samples are 1 s apart, so a longer interval means that one may be missing.
const MAX_CONSECUTIVE_INTERVAL_MS = 1500;

/**
 * What the phone knows about one session. Every function here returns a new
 * record and leaves its argument unchanged.
 *
 * @typedef {object} SessionRecord
 * @property {?string} serial Null in the simulation.
 * @property {object} session The session fields of the last status, without limits.
 * @property {string} state The last state that the adapter reported for it.
 * @property {string} lastStep The furthest of SESSION_STEPS that it reached.
 * @property {object} limits
 * @property {object} readings
 * @property {?object} latestSample The last sample that arrived as an event.
 * @property {?number} lastSampleAt Unix milliseconds of `latestSample`.
 * @property {object} factorTracker
 * @property {boolean} isClosed The adapter has ended it or no longer reports it.
 * @property {boolean} isTailMissing It may have continued after `readings` end.
 * @property {boolean} needsBackfill The log may hold samples that `readings` lack.
 */

/** @returns {SessionRecord} */
export function createSessionRecord({ serial, status }) {
  const record = {
    serial,
    lastStep: SESSION_STEPS[0],
    limits: UNKNOWN_LIMITS,
    readings: createReadings(),
    latestSample: null,
    lastSampleAt: null,
    factorTracker: createFactorTracker(),
    isClosed: false,
    isTailMissing: false,
    needsBackfill: false,
  };
  return applyStatus(record, status);
}

export function getSessionKey({ serial, session }) {
  return buildSessionKey({ serial, sessionNumber: session.sessionNumber });
}

function getFurthestStep({ lastStep }, statuses) {
  const step = findLastStep(statuses);
  return SESSION_STEPS.indexOf(step) > SESSION_STEPS.indexOf(lastStep)
    ? step
    : lastStep;
}

/** An active `status` reopens a record that another adapter's status closed. */
export function applyStatus(record, status) {
  const { state, session } = status;
  const next = {
    ...record,
    state,
    lastStep: getFurthestStep(record, [{ status }]),
    session: {
      sessionNumber: session.sessionNumber,
      startedAt: session.startedAt,
      firmwareVersion: session.firmwareVersion,
      chargerId: session.chargerId,
      carVin: session.carVin,
      capacityWh: session.capacityWh,
      endReason: session.endReason,
      faultCode: session.faultCode,
    },
    limits: mergeLimits(record.limits, session),
  };
  return isFinalState(state) ? closeRecord(next) : { ...next, isClosed: false };
}

/** Records that the session is over, whether or not its end was reported. */
export function closeRecord(record) {
  if (record.isClosed) {
    return record;
  }
  const needsBackfill =
    record.needsBackfill || record.isTailMissing || !isFinalState(record.state);
  return { ...record, isClosed: true, needsBackfill };
}

/** Records that the adapter may have measured samples that did not arrive. */
export function markSamplesMissed(record) {
  return { ...record, isTailMissing: true, needsBackfill: true };
}

/** @param adapterLimits `powerLimitKw` and `adapterMaxKw`. */
export function applySample(record, { sample, sampledAt, adapterLimits }) {
  const readings = addSampleToReadings(record.readings, sample);
  const intervalMs = sample.t - record.readings.totals.durationMs;
  const factor = findLimitingFactor(sample, {
    ...record.limits,
    ...adapterLimits,
  });
  return {
    ...record,
    readings,
    latestSample: sample,
    lastSampleAt: sampledAt,
    factorTracker: updateFactorTracker(record.factorTracker, factor, sample.t),
    isTailMissing: false,
    needsBackfill:
      record.needsBackfill || intervalMs > MAX_CONSECUTIVE_INTERVAL_MS,
  };
}

/**
 * Merges what was read from the session's log entry.
 *
 * @param {object} backfill
 * @param {object} backfill.readings The logged samples, then the live ones since.
 * @param {{t: number, status: object}[]} backfill.statuses
 * @param {boolean} backfill.isComplete The entry will not grow.
 */
export function applyBackfill(record, { readings, statuses, isComplete }) {
  const end = statuses.find(({ status }) => isFinalState(status.state)) ?? null;
  // A session that closed during the read has a tail that is still unread.
  const needsBackfill = record.isClosed && !isComplete && end === null;
  const lastStep = getFurthestStep(record, statuses);
  let next = { ...record, lastStep, needsBackfill };
  // An open record waits for the status event, which also ends a pending Stop.
  const hasEnd = record.isClosed && end !== null;
  if (hasEnd && !isFinalState(record.state)) {
    next = applyStatus(next, end.status);
  }
  // A damaged or overwritten entry can hold less than what arrived live.
  if (getMeasuredMs(readings) < getMeasuredMs(record.readings)) {
    return next;
  }
  if (!hasEnd) {
    return { ...next, readings };
  }
  const totals = addEndToTotals(readings.totals, end.t);
  return { ...next, readings: { ...readings, totals }, isTailMissing: false };
}

function getMeasuredMs({ totals }) {
  return totals.durationMs - totals.gapMs;
}

export function isEnergyAtLeast({ readings, isTailMissing }) {
  return isTailMissing || readings.totals.gapMs > 0;
}

/** Whether `readings` hold only the few samples since joining a session late. */
export function isEnergyPending({ readings, needsBackfill, isTailMissing }) {
  return (
    needsBackfill &&
    isEnergyAtLeast({ readings, isTailMissing }) &&
    getMeasuredMs(readings) <= MAX_SAMPLE_INTERVAL_MS
  );
}

/** False for a failed attempt, although precharge delivers some energy too. */
export function hasCharged({ lastStep, readings }) {
  return lastStep === 'charging' && readings.totals.energyKwh > 0;
}

export function summarizeSession(record) {
  const { totals, chartSeries } = record.readings;
  return {
    ...record.session,
    serial: record.serial,
    isSimulated: record.serial === null,
    state: record.state,
    isEndKnown: isFinalState(record.state),
    hasCharged: hasCharged(record),
    isTailMissing: record.isTailMissing,
    energyKwh: totals.energyKwh,
    isEnergyAtLeast: isEnergyAtLeast(record),
    peakPowerKw: totals.peakPowerKw,
    startSoc: totals.startSoc,
    endSoc: totals.endSoc,
    durationMs: totals.durationMs,
    lastSampleAt: record.lastSampleAt,
    limits: record.limits,
    chartSeries,
  };
}
