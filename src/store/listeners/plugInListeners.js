import { selectHasSomethingToStart } from '../selectors/lockScreenSelectors';
import { selectIsSessionActive } from '../selectors/sessionSelectors';
import {
  adapterUnpaired,
  selectIsPaired,
  selectPairedAdapter,
} from '../slices/adapterSlice';
import {
  adapterConnected,
  selectConnectionStatus,
} from '../slices/connectionSlice';
import { selectPromptKind } from '../slices/lockScreenSlice';
import {
  foregroundChanged,
  selectIsForeground,
  selectIsStarted,
} from '../slices/phoneSlice';
import { selectPreferences } from '../slices/preferencesSlice';
import { sessionEnded, sessionStarted } from '../slices/sessionSlice';
import { waitForConnection } from '../thunks/connectionThunks';
import { closePrompt, showPrompt } from '../thunks/lockScreenThunks';
import { waitForState } from '../thunks/waitForState';
import { matchChange } from './listenerHelpers';

// Their sum is TASK_TIMEOUT_MS in AdapterDetectedJobService.kt.
const DETECTION_CONNECTION_TIMEOUT_MS = 30_000;
const DETECTION_SESSION_TIMEOUT_MS = 120_000;

export function addPlugInListeners(startListening) {
  startListening({
    predicate: matchChange(
      selectIsStarted,
      selectDetectionDeviceId,
      selectIsBluetoothBlocked,
    ),
    effect: updateDetection,
  });

  // It fires once per session, also across restarts, and so does the prompt.
  startListening({
    actionCreator: sessionStarted,
    effect: (action, { dispatch, getState }) => {
      const state = getState();
      if (!selectIsForeground(state) && selectPreferences(state).autoConnect) {
        dispatch(showPrompt());
      }
    },
  });

  startListening({
    predicate: matchChange(selectHasSomethingToStart),
    effect: updatePrompt,
  });

  startListening({
    predicate: isPromptObsolete,
    effect: (action, { dispatch }) => dispatch(closePrompt()),
  });
}

/** The task that keeps the process running after Android detected the adapter. */
export function followDetectedAdapter() {
  return async dispatch => {
    await dispatch(
      waitForConnection({ timeoutMs: DETECTION_CONNECTION_TIMEOUT_MS }),
    );
    const isIdle = state => !selectIsSessionActive(state);
    await dispatch(waitForState(isIdle, DETECTION_SESSION_TIMEOUT_MS));
  };
}

function selectDetectionDeviceId(state) {
  const adapter = selectPairedAdapter(state);
  return adapter && selectPreferences(state).autoConnect
    ? adapter.deviceId
    : null;
}

/** Android drops the scan meanwhile, so it is registered again afterwards. */
function selectIsBluetoothBlocked(state) {
  return ['bluetoothOff', 'bluetoothUnauthorized'].includes(
    selectConnectionStatus(state),
  );
}

function updateDetection(action, { getState, extra: { backgroundDetection } }) {
  if (!selectIsStarted(getState())) {
    return;
  }
  const deviceId = selectDetectionDeviceId(getState());
  if (deviceId) {
    backgroundDetection.startDetection(deviceId);
  } else {
    backgroundDetection.stopDetection();
  }
}

function updatePrompt(action, { dispatch, getState }) {
  const canStart = selectHasSomethingToStart(getState());
  const promptKind = selectPromptKind(getState());
  if (canStart && promptKind === 'information') {
    dispatch(showPrompt());
  } else if (
    !canStart &&
    promptKind !== 'information' &&
    selectIsPaired(getState())
  ) {
    dispatch(closePrompt());
  }
}

function isPromptObsolete(action, state) {
  if (foregroundChanged.match(action)) {
    return selectIsForeground(state);
  }
  // An earlier process may have left a prompt that is no longer valid.
  if (adapterConnected.match(action)) {
    return (
      selectPromptKind(state) === null && !selectHasSomethingToStart(state)
    );
  }
  return sessionEnded.match(action) || adapterUnpaired.match(action);
}
