import { estimateRemainingMs } from '../../domain/firmware';
import { FirmwareUpdateError } from '../../domain/FirmwareUpdateError';
import { throttleCalls } from '../../utils/timers';
import { selectUpdateBlockers } from '../selectors/firmwareSelectors';
import { selectIsSessionActive } from '../selectors/sessionSelectors';
import { updateProgressed } from '../slices/firmwareSlice';
import { callAsAccount } from './accountRequestThunks';
import { waitForConnection } from './connectionThunks';

const PROGRESS_INTERVAL_MS = 250;
const RECONNECT_TIMEOUT_MS = 30_000;
const MAX_ATTEMPTS_WITHOUT_PROGRESS = 3;
const RESUMABLE_ERROR_CODES = [
  'disconnected',
  'notConnected',
  'timeout',
  'bluetoothOff',
];

export function assertUpdateAllowed() {
  return async (dispatch, getState, { device }) => {
    const batteryPercent = await device.getBatteryPercent();
    const [blocker] = selectUpdateBlockers(getState(), batteryPercent);
    if (blocker) {
      throw new FirmwareUpdateError(blocker);
    }
  };
}

/** Returns an `onProgress(offset)` that dispatches at most once per interval. */
function createProgressReporter({ dispatch, clock, sizeBytes, signal }) {
  let start = null;

  function reportProgress(offset) {
    if (signal.aborted) {
      return;
    }
    start ??= { offset, time: clock.now() };
    const remainingMs = estimateRemainingMs({
      transferredBytes: offset - start.offset,
      elapsedMs: clock.now() - start.time,
      remainingBytes: sizeBytes - offset,
    });
    const stepProgress = Math.min(1, offset / sizeBytes);
    dispatch(updateProgressed({ stepProgress, remainingMs }));
  }

  return throttleCalls(reportProgress, clock, PROGRESS_INTERVAL_MS);
}

export function downloadImage({ url, sizeBytes }, signal) {
  return (dispatch, getState, { clock, firmwareRepository }) =>
    dispatch(
      callAsAccount(accountApi =>
        accountApi.downloadFirmware({
          url,
          path: firmwareRepository.imagePath,
          onProgress: createProgressReporter({
            dispatch,
            clock,
            sizeBytes,
            signal,
          }),
          signal,
        }),
      ),
    );
}

/** Stages the cached image on the adapter, and resumes after a lost connection. */
export function transferImage({ sha256, sizeBytes }, signal) {
  return async (dispatch, getState, services) => {
    const { adapterLink, clock, firmwareRepository } = services;
    const image = await firmwareRepository.readImage();
    let maxOffset = 0;
    let failureCount = 0;

    function sendRemainder() {
      const reportProgress = createProgressReporter({
        dispatch,
        clock,
        sizeBytes,
        signal,
      });
      function onProgress(offset) {
        if (offset > maxOffset) {
          maxOffset = offset;
          failureCount = 0;
        }
        reportProgress(offset);
      }
      return adapterLink.sendFirmware({ image, sha256, onProgress, signal });
    }

    while (!signal.aborted) {
      await dispatch(waitForConnection({ timeoutMs: RECONNECT_TIMEOUT_MS }));
      await dispatch(assertUpdateAllowed());
      try {
        await sendRemainder();
        return;
      } catch (error) {
        failureCount += 1;
        // An unresponsive link is replaced, unless a session depends on it.
        if (error.code === 'timeout' && !selectIsSessionActive(getState())) {
          await adapterLink.disconnect();
        }
        if (
          !RESUMABLE_ERROR_CODES.includes(error.code) ||
          failureCount >= MAX_ATTEMPTS_WITHOUT_PROGRESS
        ) {
          throw error;
        }
      }
    }
  };
}
