import {
  STOP_INSTRUCTION,
  STOP_WARNING_TITLES,
} from '../../config/sessionTexts';
import { selectNeedsEvseChoice } from '../selectors/autoChargeSelectors';
import { selectHasSomethingToStart } from '../selectors/lockScreenSelectors';
import {
  selectSessionKey,
  selectSessionNumber,
  selectStopStatus,
} from '../selectors/sessionSelectors';
import { pickerRequestChanged } from '../slices/autoChargeSlice';
import { liveScreenRequested, promptChanged } from '../slices/lockScreenSlice';
import { stopStepChanged } from '../slices/sessionSlice';
import { waitForConnection } from './connectionThunks';
import { startCharging, stopCharging } from './sessionThunks';

// Together with the 15 s of Stop retries, this fits in the 30 s that iOS allows.
export const ACTION_CONNECTION_TIMEOUT_MS = 10_000;

const START_PROMPT = {
  title: 'Voltspan',
  body: 'Adapter connected – start charging?',
};
const INFORMATION_PROMPT = {
  title: 'Adapter connected',
  body: 'Tap to follow the charge.',
};

export function showPrompt() {
  return (dispatch, getState, { notifier }) => {
    const canStart = selectHasSomethingToStart(getState());
    dispatch(promptChanged(canStart ? 'start' : 'information'));
    notifier.show({
      id: 'prompt',
      sessionKey: selectSessionKey(getState()),
      ...(canStart ? START_PROMPT : INFORMATION_PROMPT),
      canStart,
    });
  };
}

export function closePrompt() {
  return (dispatch, getState, { notifier }) => {
    dispatch(promptChanged(null));
    notifier.cancel('prompt');
  };
}

/** @param {'unconfirmed'|'notConnected'} stopStatus */
export function showStopWarning({ sessionKey, stopStatus }) {
  return (dispatch, getState, { notifier }) =>
    notifier.show({
      id: 'stopWarning',
      sessionKey,
      title: STOP_WARNING_TITLES[stopStatus],
      body: STOP_INSTRUCTION,
    });
}

/** When Auto Charge needs a choice, entering the foreground opens its picker instead. */
export function openLiveScreen() {
  return (dispatch, getState) => {
    if (!selectNeedsEvseChoice(getState())) {
      dispatch(liveScreenRequested());
    }
  };
}

/** Needs no screen, and no restored state: the action may have launched the app. */
export function handleNotifierAction({ type, sessionKey }) {
  return async dispatch => {
    if (type === 'stop') {
      await dispatch(stopFromLockScreen(sessionKey));
    } else if (type === 'start') {
      dispatch(openLiveScreen());
      await dispatch(startFromLockScreen(sessionKey));
    } else if (type === 'open') {
      dispatch(openLiveScreen());
    } else {
      dispatch(closePrompt());
    }
  };
}

/**
 * A timer does not fire in a suspended app. The clock check keeps an action
 * from being carried out when the app resumes much later.
 */
function connectForAction() {
  return async (dispatch, getState, { clock }) => {
    const timeoutMs = ACTION_CONNECTION_TIMEOUT_MS;
    const deadline = clock.now() + timeoutMs;
    const isConnected = await dispatch(waitForConnection({ timeoutMs }));
    return isConnected && clock.now() <= deadline;
  };
}

function startFromLockScreen(sessionKey) {
  return async (dispatch, getState) => {
    // Start has opened the app, which shows the EVSE picker if Auto Charge needs
    // a choice, and also shows a missing connection.
    dispatch(pickerRequestChanged(sessionKey));
    const isConnected = await dispatch(connectForAction());
    if (isConnected && sessionKey === selectSessionKey(getState())) {
      const sessionNumber = selectSessionNumber(getState());
      await dispatch(startCharging({ sessionNumber }));
    }
  };
}

function stopFromLockScreen(sessionKey) {
  return async (dispatch, getState) => {
    if (!(await dispatch(connectForAction()))) {
      if (selectStopStatus(getState()) === null) {
        dispatch(stopStepChanged('notConnected'));
      }
      dispatch(showStopWarning({ sessionKey, stopStatus: 'notConnected' }));
    } else if (sessionKey === selectSessionKey(getState())) {
      const sessionNumber = selectSessionNumber(getState());
      await dispatch(stopCharging({ sessionNumber }));
    }
  };
}
