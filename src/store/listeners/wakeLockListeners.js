import { selectStopStatus } from '../selectors/sessionSelectors';
import { selectIsPaired } from '../slices/adapterSlice';
import { matchChange, waitForDelay } from './listenerHelpers';

// Lets the notification of the outcome reach the system.
const RELEASE_DELAY_MS = 1000;

/**
 * Keeps the phone awake during a Stop. If the driver locked it meanwhile, the
 * retries and the warning would otherwise wait until something else wakes it.
 */
export function addWakeLockListeners(startListening) {
  startListening({
    predicate: matchChange(selectIsStopPending),
    effect: updateWakeLock,
  });
}

function selectIsStopPending(state) {
  return selectIsPaired(state) && selectStopStatus(state) === 'pending';
}

async function updateWakeLock(action, listenerApi) {
  const { clock } = listenerApi.extra;
  listenerApi.cancelActiveListeners();
  if (selectIsStopPending(listenerApi.getState())) {
    clock.acquireWakeLock();
  } else if (await waitForDelay(listenerApi, RELEASE_DELAY_MS)) {
    clock.releaseWakeLock();
  }
}
