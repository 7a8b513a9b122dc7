import { smallFirmwareUpdate } from '../../dev/scenarios/firmwareScenarios';
import { selectFirmwareStatus } from '../../src/store/selectors/firmwareSelectors';
import {
  selectIsUpdateRunning,
  selectUpdate,
} from '../../src/store/slices/firmwareSlice';
import { requestUpdate } from '../../src/store/thunks/firmwareThunks';
import { advanceTimers, launchStore } from './launchStore';

const POLL_INTERVAL_MS = 20;
const WAIT_TIMEOUT_MS = 180_000;

export function launchWithUpdate() {
  return launchStore({ scenario: smallFirmwareUpdate });
}

export function getFirmwareStatus(store) {
  return selectFirmwareStatus(store.getState());
}

export function getUpdate(store) {
  return selectUpdate(store.getState());
}

async function advanceUntil(predicate) {
  for (let elapsedMs = 0; !predicate(); elapsedMs += POLL_INTERVAL_MS) {
    if (elapsedMs > WAIT_TIMEOUT_MS) {
      throw new Error(`predicate is false after ${WAIT_TIMEOUT_MS} ms`);
    }
    await advanceTimers(POLL_INTERVAL_MS);
  }
}

export function finishUpdate(store) {
  return advanceUntil(() => !selectIsUpdateRunning(store.getState()));
}

export function runUpdate(store, options) {
  store.dispatch(requestUpdate(options));
  return finishUpdate(store);
}

/** Starts the update and returns once the adapter has part of the image. */
export function startTransfer({ store, controls }) {
  store.dispatch(requestUpdate());
  return advanceUntil(
    () => controls.getAdapterState().firmware.stagedBytes > 16_000,
  );
}

/** Starts the update and returns before the reboot that follows installFirmware. */
export function startInstall({ store, controls }) {
  store.dispatch(requestUpdate());
  return advanceUntil(
    () => controls.getReceivedRequests('installFirmware').length > 0,
  );
}
