import { AdapterError } from '../../domain/AdapterError';
import { ApiError } from '../../domain/ApiError';
import { FirmwareUpdateError } from '../../domain/FirmwareUpdateError';
import { ignoreError } from '../../utils/promises';
import { selectIsSessionActive } from '../selectors/sessionSelectors';
import { selectIsConnected } from '../slices/connectionSlice';
import {
  imageVerified,
  installChanged,
  selectInstall,
  selectUpdate,
  updateEnded,
  updateFailed,
  updateStepStarted,
} from '../slices/firmwareSlice';
import { waitForConnection } from './connectionThunks';
import { checkFirmware, confirmInstall, storeFirmware } from './firmwareThunks';
import {
  assertUpdateAllowed,
  downloadImage,
  transferImage,
} from './firmwareTransferThunks';
import { waitForState } from './waitForState';

const SHUTDOWN_TIMEOUT_MS = 15_000;
const BOOT_TIMEOUT_MS = 60_000;

const FAILURES_BY_ADAPTER_ERROR_CODE = {
  checksumMismatch: 'transferCorrupted',
  invalidImage: 'imageRejected',
};

/** Runs the steps of the requested update until `signal` aborts. Never rejects. */
export function runFirmwareUpdate(signal) {
  return async dispatch => {
    let outcome = updateEnded();
    try {
      await dispatch(runUpdateSteps(signal));
    } catch (error) {
      outcome = reportUpdateError(error);
    }
    // After Cancel, `update` in the state may belong to a later attempt.
    if (!signal.aborted) {
      dispatch(outcome);
    }
  };
}

function runUpdateSteps(signal) {
  return async (dispatch, getState, { firmwareRepository }) => {
    const { fromVersion, release } = selectUpdate(getState());

    function startStep(step) {
      if (signal.aborted) {
        throw new AdapterError('cancelled');
      }
      dispatch(updateStepStarted(step));
    }

    if (!(await firmwareRepository.hasImage(release))) {
      await dispatch(downloadImage(release, signal));
    }

    startStep('verify');
    const isImageValid = await firmwareRepository.hasImage(release);
    dispatch(imageVerified(isImageValid));
    if (!isImageValid) {
      throw new FirmwareUpdateError('checksumMismatch');
    }
    if (selectUpdate(getState())?.isDownloadOnly) {
      return;
    }

    startStep('transfer');
    await dispatch(transferImage(release, signal));
    await dispatch(assertUpdateAllowed());

    startStep('reboot');
    await dispatch(
      installImage({ fromVersion, toVersion: release.version }, signal),
    );
    await dispatch(
      waitForState(state => !selectIsConnected(state), SHUTDOWN_TIMEOUT_MS),
    );
    await dispatch(waitForConnection({ timeoutMs: BOOT_TIMEOUT_MS }));

    // Without a response, the install stays unconfirmed until the next connection.
    startStep('confirm');
    await dispatch(confirmInstall()).catch(ignoreError);
  };
}

/** Stores the attempt first, so that a rollback is noticed after an app restart. */
function installImage(versions, signal) {
  return async (dispatch, getState, { adapterLink }) => {
    const previousInstall = selectInstall(getState());
    dispatch(
      installChanged({
        ...versions,
        outcome: 'unconfirmed',
        isAcknowledged: false,
      }),
    );
    try {
      await dispatch(storeFirmware());
      await adapterLink.installFirmware();
    } catch (error) {
      if (!error.mayHaveExecuted && !signal.aborted) {
        dispatch(installChanged(previousInstall));
        throw error;
      }
    }
  };
}

function reportUpdateError(error) {
  return (dispatch, getState, { haptics }) => {
    if (error.kind === 'unauthorized') {
      dispatch(updateEnded());
      return;
    }
    dispatch(updateFailed(selectFailureReason(getState(), error)));
    haptics.playFeedback('error');
    // The release was withdrawn, or the adapter moved to another account.
    if (error.kind === 'rejected') {
      dispatch(checkFirmware());
    }
  };
}

function selectFailureReason(state, error) {
  if (error instanceof FirmwareUpdateError) {
    return error.reason;
  }
  if (error instanceof AdapterError) {
    return error.code === 'invalidState' && selectIsSessionActive(state)
      ? 'sessionActive'
      : (FAILURES_BY_ADAPTER_ERROR_CODE[error.code] ?? 'transferFailed');
  }
  const isRequestError = error instanceof ApiError && error.kind !== 'storage';
  return isRequestError ? 'downloadFailed' : 'storageFailed';
}
