import { selectAccountLinkStatus } from '../selectors/accountSelectors';
import { selectFirmwareVersion } from '../selectors/firmwareSelectors';
import { selectPairedAdapter } from '../slices/adapterSlice';
import {
  checkFailed,
  checkStarted,
  checkSucceeded,
  firmwareRestored,
  installReported,
  selectCheckStatus,
  selectInstall,
  selectRelease,
  updateRequested,
} from '../slices/firmwareSlice';
import {
  refreshLinkedAdapters,
  removeLinkedAdapter,
} from './accountLinkThunks';
import { callAsAccount } from './accountRequestThunks';

function selectSerial(state) {
  return selectPairedAdapter(state)?.serial ?? null;
}

/** Precedes the first connection, whose version is compared with `install`. */
export function restoreFirmware() {
  return async (dispatch, getState, { firmwareRepository }) => {
    const firmware = await firmwareRepository.readFirmware();
    if (firmware && firmware.serial === selectSerial(getState())) {
      const { release, install } = firmware;
      const isImageCached =
        release !== null && (await firmwareRepository.hasImage(release));
      dispatch(firmwareRestored({ release, install, isImageCached }));
    }
  };
}

export function storeFirmware() {
  return (dispatch, getState, { firmwareRepository }) =>
    firmwareRepository.writeFirmware({
      serial: selectSerial(getState()),
      release: selectRelease(getState()),
      install: selectInstall(getState()),
    });
}

/** Asks the server for the paired adapter's latest release. Never rejects. */
export function checkFirmware() {
  return async (dispatch, getState, { firmwareRepository }) => {
    const serial = selectSerial(getState());
    if (selectCheckStatus(getState()) === 'checking') {
      return;
    }
    dispatch(checkStarted());
    try {
      const release = await dispatch(fetchLatestRelease(serial));
      const isImageCached =
        release !== null && (await firmwareRepository.hasImage(release));
      if (selectSerial(getState()) === serial) {
        dispatch(checkSucceeded({ release, isImageCached }));
      }
    } catch ({ kind, retryAfterMs }) {
      // Signing out and unpairing have already reset the check.
      if (kind !== 'unauthorized' && selectSerial(getState()) === serial) {
        dispatch(checkFailed({ kind, retryAfterMs }));
      }
    }
  };
}

/** Resolves null when the adapter is not linked or nothing is published. */
function fetchLatestRelease(serial) {
  return async (dispatch, getState) => {
    if (selectAccountLinkStatus(getState()) !== 'linked') {
      await dispatch(refreshLinkedAdapters());
    }
    if (selectAccountLinkStatus(getState()) !== 'linked') {
      return null;
    }
    try {
      return await dispatch(
        callAsAccount(accountApi => accountApi.getLatestFirmware(serial)),
      );
    } catch (error) {
      if (error.code === 'adapterNotLinked') {
        dispatch(removeLinkedAdapter(serial));
      } else if (error.code !== 'noFirmwareRelease') {
        throw error;
      }
      return null;
    }
  };
}

/** Starts the update to the known release; `isDownloadOnly` only caches it. */
export function requestUpdate({ isDownloadOnly = false } = {}) {
  return (dispatch, getState) => {
    const fromVersion = selectFirmwareVersion(getState());
    const release = selectRelease(getState());
    dispatch(updateRequested({ fromVersion, release, isDownloadOnly }));
  };
}

/**
 * Reads the running version from the adapter, after confirming its image if
 * that is still necessary. Rejects with an AdapterError.
 */
export function confirmInstall() {
  return async (dispatch, getState, { adapterLink }) => {
    let info = await adapterLink.getInfo();
    if (!info.isFirmwareConfirmed) {
      await adapterLink.confirmFirmware();
      info = await adapterLink.getInfo();
    }
    dispatch(installReported(info));
  };
}
