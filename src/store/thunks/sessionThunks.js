import { getSessionKey } from '../../domain/session/sessionRecord';
import { ignoreError } from '../../utils/promises';
import { selectCurrent } from '../selectors/readingSelectors';
import {
  selectCanStop,
  selectPhase,
  selectSessionKey,
  selectSessionNumber,
  selectStartStatus,
  selectStopStatus,
} from '../selectors/sessionSelectors';
import {
  selectIsSimulated,
  selectIsStatusCurrent,
  selectSampleStatus,
  selectSessionRecord,
  selectStopStep,
  startStatusChanged,
  stopStepChanged,
} from '../slices/sessionSlice';
import { waitForState } from './waitForState';

const START_TIMEOUT_MS = 5000;
const STOP_RETRY_INTERVAL_MS = 5000;
const STOP_ACK_TIMEOUT_MS = 15_000;
const STOP_COMPLETION_TIMEOUT_MS = 15_000;
// Above the offset of an idle current sensor.
const MAX_IDLE_CURRENT_A = 3;

function getSessionLink(state, { adapterLink, simulatedLink }) {
  return selectIsSimulated(state) ? simulatedLink : adapterLink;
}

/**
 * Starts the session that waits for it; with `sessionNumber`, only that one.
 * Resolves 'started', 'failed', 'notConnected' or 'ignored'.
 */
export function startCharging({ sessionNumber } = {}) {
  return async (dispatch, getState, services) => {
    const state = getState();
    if (!selectIsStatusCurrent(state)) {
      dispatch(startStatusChanged('notConnected'));
      services.haptics.playFeedback('error');
      return 'notConnected';
    }
    const currentNumber = selectSessionNumber(state);
    if (
      (sessionNumber ?? currentNumber) !== currentNumber ||
      selectPhase(state) !== 'readyToStart' ||
      selectStartStatus(state) === 'pending'
    ) {
      return 'ignored';
    }

    dispatch(startStatusChanged('pending'));
    // The status decides the outcome, since a response can be lost.
    getSessionLink(state, services)
      .startCharging(currentNumber)
      .catch(ignoreError);
    const isSettled = next => selectStartStatus(next) !== 'pending';
    if (!(await dispatch(waitForState(isSettled, START_TIMEOUT_MS)))) {
      dispatch(startStatusChanged('failed'));
    }
    const hasFailed = selectStartStatus(getState()) === 'failed';
    services.haptics.playFeedback(hasFailed ? 'error' : 'success');
    return hasFailed ? 'failed' : 'started';
  };
}

/**
 * Stops session `sessionNumber`, and never another. The command is not queued:
 * without a connection nothing is sent, then or later. Resolves with
 * - 'ended': the adapter reports that the session is over;
 * - 'stopping': it reports that it is stopping, and no current flows;
 * - 'unconfirmed': the car may still be charging;
 * - 'notConnected', or 'ignored' (another session, a Stop is already pending or
 *   there is nothing to stop): nothing was sent.
 */
export function stopCharging({ sessionNumber }) {
  return async (dispatch, getState, { haptics }) => {
    const state = getState();
    if (!selectIsStatusCurrent(state)) {
      // The warning about an unconfirmed Stop matters more, so it stays.
      if (selectStopStep(state) === null) {
        dispatch(stopStepChanged('notConnected'));
      }
      haptics.playFeedback('error');
      return 'notConnected';
    }
    if (
      sessionNumber !== selectSessionNumber(state) ||
      !selectCanStop(state) ||
      selectStopStatus(state) === 'pending'
    ) {
      return 'ignored';
    }

    haptics.playFeedback('warning');
    dispatch(stopStepChanged('sent'));
    await dispatch(sendStopAttempts(sessionNumber));
    const isSettled = next => selectStopStep(next) !== 'acknowledged';
    await dispatch(waitForState(isSettled, STOP_COMPLETION_TIMEOUT_MS));

    const sessionKey = selectSessionKey(state);
    const outcome = selectStopOutcome(getState(), sessionKey);
    dispatch(stopStepChanged(outcome === 'unconfirmed' ? outcome : null));
    haptics.playFeedback(outcome === 'unconfirmed' ? 'error' : 'success');
    return outcome;
  };
}

/** Sends at 0, 5 and 10 s. Resolves when the step leaves 'sent', or at 15 s. */
function sendStopAttempts(sessionNumber) {
  return async (dispatch, getState, services) => {
    const link = getSessionLink(getState(), services);
    const deadline = services.clock.now() + STOP_ACK_TIMEOUT_MS;
    const hasResponse = state => selectStopStep(state) !== 'sent';
    let isWaiting = true;

    function recordResponse(stopStep) {
      if (isWaiting && !hasResponse(getState())) {
        dispatch(stopStepChanged(stopStep));
      }
    }
    function handleError(error) {
      if (!error.mayHaveExecuted) {
        recordResponse('unconfirmed');
      }
    }

    // Each request stays open until the deadline, so that a late acknowledgment
    // counts. The clock check drops retries that a suspension made overdue.
    let timeoutMs = STOP_ACK_TIMEOUT_MS;
    while (
      timeoutMs > 0 &&
      services.clock.now() < deadline &&
      !hasResponse(getState())
    ) {
      link
        .stopCharging(sessionNumber, { timeoutMs })
        .then(() => recordResponse('acknowledged'), handleError);
      await dispatch(waitForState(hasResponse, STOP_RETRY_INTERVAL_MS));
      timeoutMs -= STOP_RETRY_INTERVAL_MS;
    }
    isWaiting = false;
  };
}

function selectStopOutcome(state, sessionKey) {
  const record = selectSessionRecord(state);
  // Only the adapter's status closes or replaces the record of a real session.
  if (!record || record.isClosed || getSessionKey(record) !== sessionKey) {
    return 'ended';
  }
  const hasCurrentCeased =
    selectStopStep(state) === 'acknowledged' &&
    selectPhase(state) === 'stopping' &&
    selectSampleStatus(state) === 'live' &&
    selectCurrent(state) <= MAX_IDLE_CURRENT_A;
  return hasCurrentCeased ? 'stopping' : 'unconfirmed';
}
