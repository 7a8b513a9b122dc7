import { createSelector } from '@reduxjs/toolkit';
import { STATUS_EXPIRY_MS } from '../../domain/session/sampleFreshness';
import {
  getSessionKey,
  summarizeSession,
} from '../../domain/session/sessionRecord';
import {
  getStatusPhase,
  isActiveState,
  isStopPending,
  isStoppableState,
} from '../../domain/session/sessionState';
import { selectIsPaired } from '../slices/adapterSlice';
import { selectConnectionStatus } from '../slices/connectionSlice';
import {
  selectAdapterStatus,
  selectIsStatusCurrent,
  selectSampleStatus,
  selectSessionRecord,
  selectStopStep,
  sessionSlice,
} from '../slices/sessionSlice';

/**
 * What Live and the lock screen present. Without a current status: notConnected,
 * reconnecting (during an active session), bluetoothOff, bluetoothUnauthorized,
 * pinRequired or unsupportedAdapter. With one: idle, handshake, readyToStart,
 * payment, cableCheck, precharge, charging, stopping, ended or fault.
 */
export function selectPhase(state) {
  if (selectIsStatusCurrent(state)) {
    return getStatusPhase(selectAdapterStatus(state));
  }
  const connectionStatus = selectConnectionStatus(state);
  if (!['disconnected', 'connecting', 'connected'].includes(connectionStatus)) {
    return connectionStatus;
  }
  return selectIsSessionActive(state) ? 'reconnecting' : 'notConnected';
}

/** As last reported, so it stays true while the link is down. */
export function selectIsSessionActive(state) {
  return isActiveState(selectAdapterStatus(state)?.state);
}

/** Also true after a restart, when only the stored record tells of the session. */
export function selectMayBeCharging(state, nowMs) {
  const record = selectSessionRecord(state);
  return (
    selectIsSessionActive(state) ||
    (record?.isClosed === false &&
      nowMs - record.lastSampleAt <= STATUS_EXPIRY_MS)
  );
}

/** The record of the session in the adapter's status, if there is one. */
export function selectCurrentRecord(state) {
  const status = selectAdapterStatus(state);
  return status?.session && status.state !== 'idle'
    ? selectSessionRecord(state)
    : null;
}

export function selectSession(state) {
  return selectCurrentRecord(state)?.session ?? null;
}

export function selectSessionNumber(state) {
  return selectSession(state)?.sessionNumber ?? null;
}

/** True when the readings of an active session must not be presented as live. */
export function selectIsStale(state) {
  const sampleStatus = selectSampleStatus(state);
  if (!selectIsSessionActive(state) || sampleStatus === 'live') {
    return false;
  }
  return sampleStatus !== 'awaiting' || selectLastSampleAt(state) !== null;
}

/** Unix milliseconds, or null before the session's first sample. */
export function selectLastSampleAt(state) {
  return selectCurrentRecord(state)?.lastSampleAt ?? null;
}

/** @returns {null|'pending'|'unconfirmed'|'notConnected'} */
export function selectStopStatus(state) {
  const stopStep = selectStopStep(state);
  return isStopPending(stopStep) ? 'pending' : stopStep;
}

/** @returns {null|'pending'|'failed'|'notConnected'} */
export function selectStartStatus(state) {
  return sessionSlice.selectSlice(state).startStatus;
}

/** Whether to offer Stop. It stays on offer until a requested stop is confirmed. */
export function selectCanStop(state) {
  return (
    isStoppableState(selectAdapterStatus(state)?.state) ||
    (selectIsSessionActive(state) && selectStopStep(state) !== null)
  );
}

/** The current session, or else the last known one. Changes with every sample. */
export const selectSessionSummary = createSelector(
  selectSessionRecord,
  record => record && summarizeSession(record),
);

/** Identifies the current session, or else the last known one. */
export function selectSessionKey(state) {
  const record = selectSessionRecord(state);
  return record && getSessionKey(record);
}

/** After a restart, this is known before the adapter has sent a status. */
export function selectIsSessionOpen(state) {
  return (
    selectIsPaired(state) && selectSessionRecord(state)?.isClosed === false
  );
}
