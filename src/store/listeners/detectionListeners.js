import { selectIsSessionActive } from '../selectors/sessionSelectors';
import { selectPairedAdapter } from '../slices/adapterSlice';
import { selectConnectionStatus } from '../slices/connectionSlice';
import { selectIsStarted } from '../slices/phoneSlice';
import { selectPreferences } from '../slices/preferencesSlice';
import { waitForConnection } from '../thunks/connectionThunks';
import { waitForState } from '../thunks/waitForState';
import { matchChange } from './listenerHelpers';

// Their sum is TASK_TIMEOUT_MS in AdapterDetectedJobService.kt.
const DETECTION_CONNECTION_TIMEOUT_MS = 30_000;
const DETECTION_SESSION_TIMEOUT_MS = 120_000;

/** Android's scan that launches the app when the paired adapter powers up. */
export function addDetectionListeners(startListening) {
  startListening({
    predicate: matchChange(
      selectIsStarted,
      selectDetectionDeviceId,
      selectIsBluetoothBlocked,
    ),
    effect: updateDetection,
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
