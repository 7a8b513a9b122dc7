import { original } from '@reduxjs/toolkit';
import {
  getMaxMeasurementTime,
  getMeasurementTime,
  isLiveOnArrival,
} from '../../domain/session/sampleFreshness';
import {
  applySample,
  applyStatus,
  closeRecord,
  createSessionRecord,
  markSamplesMissed,
} from '../../domain/session/sessionRecord';
import {
  getStatusPhase,
  isActiveState,
  isSampleOfStatus,
  isStopPending,
} from '../../domain/session/sessionState';

// The session slice's reducers for the events of an AdapterLink.

export function reduceStatus(state, { payload: { serial, status } }) {
  const { record, isStatusCurrent } = original(state);
  const isSameSession =
    record?.serial === serial &&
    record.session.sessionNumber === status.session?.sessionNumber;
  const isActive = isActiveState(status.state);

  if (status.state === 'idle' || !status.session) {
    state.record = record && closeRecord(record);
  } else if (isSameSession) {
    state.record = applyStatus(record, status);
  } else {
    const newRecord = createSessionRecord({ serial, status });
    const isJoinedLate =
      !state.simulation && (!isStatusCurrent || status.state !== 'handshake');
    state.record = isJoinedLate ? markSamplesMissed(newRecord) : newRecord;
  }

  if (!isActive) {
    state.sampleStatus = null;
  } else if (!isSameSession || !isStatusCurrent) {
    state.sampleStatus = 'awaiting';
    state.mayNextSampleBeOld = !state.simulation;
  }

  if (!isActive || !isSameSession || state.stopStep === 'notConnected') {
    state.stopStep = null;
  }
  const awaitsStart = getStatusPhase(status) === 'readyToStart';
  if (!awaitsStart || !isSameSession || state.startStatus === 'notConnected') {
    state.startStatus = null;
  }
  state.status = status;
  state.isStatusCurrent = true;
}

export function reduceSample(state, { payload }) {
  const { sample, receivedAt, adapterLimits } = payload;
  const { record, sampleStatus, mayNextSampleBeOld, hasSampleTimedOut } =
    original(state);
  if (sampleStatus === null || !isSampleOfStatus(sample, state.status)) {
    return;
  }
  state.mayNextSampleBeOld = false;
  if (record.latestSample && sample.t <= record.latestSample.t) {
    return;
  }
  const { startedAt } = record.session;
  const maxSampledAt = mayNextSampleBeOld
    ? getMaxMeasurementTime({ sample, record, receivedAt })
    : receivedAt;
  const sampledAt = mayNextSampleBeOld
    ? getMeasurementTime({ sample, startedAt, maxSampledAt })
    : receivedAt;
  state.record = applySample(record, {
    sample,
    sampledAt: sampledAt ?? maxSampledAt,
    adapterLimits,
  });
  const needsNextSample = mayNextSampleBeOld && hasSampleTimedOut;
  if (!needsNextSample && isLiveOnArrival(sampledAt, receivedAt)) {
    state.sampleStatus = 'live';
    state.hasSampleTimedOut = false;
  }
}

export function reduceSampleTimeout(state) {
  state.sampleStatus = 'timedOut';
  state.hasSampleTimedOut = true;
  state.mayNextSampleBeOld = !state.simulation;
  state.record.isTailMissing = true;
}

export function reduceLinkClosure(state) {
  const { record, sampleStatus, isStatusCurrent } = original(state);
  if (!isStatusCurrent) {
    return;
  }
  if (sampleStatus === null) {
    state.status = null;
  } else {
    state.record = markSamplesMissed(record);
  }
  state.isStatusCurrent = false;
  state.sampleStatus = null;
  if (isStopPending(state.stopStep)) {
    state.stopStep = 'unconfirmed';
  }
  if (state.startStatus === 'pending') {
    state.startStatus = 'failed';
  }
}
