import { getReportedEndReason } from '../history/storedSession';
import { buildSessionKey } from '../session/sessionKey';
import { UNKNOWN_LIMITS } from '../session/sessionLimits';

// Adapters number their sessions from 1.
const NO_SESSION_NUMBER = 0;

/** The fields that a snapshot and the server take unchanged. */
function pickSummaryFields(session) {
  return {
    serial: session.serial,
    sessionNumber: session.sessionNumber,
    firmwareVersion: session.firmwareVersion,
    chargerId: session.chargerId,
    carVin: session.carVin,
    startSoc: session.startSoc,
    endSoc: session.endSoc,
    energyKwh: session.energyKwh,
    peakPowerKw: session.peakPowerKw,
    faultCode: session.faultCode,
  };
}

/**
 * Copies what a report needs from a StoredSession or a live summary, so that it
 * can be sent even if History never receives the session.
 */
export function buildSessionSnapshot(session, location) {
  return {
    ...pickSummaryFields(session),
    key: buildSessionKey(session),
    startedAt: session.startedAt,
    durationMs: session.durationMs,
    limits: session.limits,
    endReason:
      session.state === 'fault' ? 'fault' : getReportedEndReason(session),
    logBlobRef: session.logBlobRef,
    location,
  };
}

/** Stands in for the live summary when `adapter` has a fault outside a session. */
export function summarizeAdapterFault({ serial, firmwareVersion }) {
  return {
    serial,
    firmwareVersion,
    sessionNumber: NO_SESSION_NUMBER,
    state: 'fault',
    startedAt: null,
    limits: UNKNOWN_LIMITS,
  };
}

export function isAdapterFault({ sessionNumber }) {
  return sessionNumber === NO_SESSION_NUMBER;
}

/**
 * @param session A StoredSession or a snapshot.
 * @returns {import('../../api/schema').components['schemas']['SessionSummaryRequest']}
 */
export function serializeSession(session) {
  const { startedAt, durationMs } = session;

  function formatTimestamp(offsetMs) {
    return startedAt === null
      ? null
      : new Date(startedAt + offsetMs).toISOString();
  }

  return {
    ...pickSummaryFields(session),
    ...session.limits,
    ...session.location,
    startedAt: formatTimestamp(0),
    endedAt: formatTimestamp(durationMs),
    endReason: getReportedEndReason(session),
  };
}
