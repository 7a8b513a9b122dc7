import { createSlice } from '@reduxjs/toolkit';
import { getInstallOutcome, isCancellableStep } from '../../domain/firmware';
import { isSignInEnd } from './accountSlice';
import { adapterUnpaired } from './adapterSlice';
import { adapterConnected } from './connectionSlice';

const initialState = {
  /** The server's latest FirmwareRelease, as last reported. */
  release: null,
  isImageCached: false,
  /** @type {'idle'|'checking'|'checked'|'failed'} */
  checkStatus: 'idle',
  /** The `{kind, retryAfterMs}` of a failed check. */
  checkError: null,
  /**
   * The running or failed attempt: `{fromVersion, release, isDownloadOnly,
   * step, stepProgress, remainingMs, failure}`. `failure` is null while it runs.
   */
  update: null,
  /**
   * The last image that the adapter was asked to install: `{fromVersion,
   * toVersion, outcome, isAcknowledged}`. Only the adapter's own report changes
   * `outcome` from 'unconfirmed' to 'installed' or 'reverted'.
   */
  install: null,
};

function isUpdateRunning({ update }) {
  return update !== null && update.failure === null;
}

function reduceAdapterInfo(state, { payload: info }) {
  if (!state.install) {
    return;
  }
  const outcome = getInstallOutcome(state.install.toVersion, info);
  if (outcome === 'superseded') {
    state.install = null;
  } else if (outcome !== state.install.outcome) {
    Object.assign(state.install, { outcome, isAcknowledged: false });
  }
}

export const firmwareSlice = createSlice({
  name: 'firmware',
  initialState,
  reducers: {
    firmwareRestored(state, { payload: { release, install, isImageCached } }) {
      Object.assign(state, { release, install, isImageCached });
    },
    checkStarted(state) {
      state.checkStatus = 'checking';
    },
    checkSucceeded(state, { payload: { release, isImageCached } }) {
      Object.assign(state, { release, isImageCached, checkStatus: 'checked' });
    },
    checkFailed(state, { payload: checkError }) {
      Object.assign(state, { checkError, checkStatus: 'failed' });
    },
    /** A listener runs the update for as long as `selectIsUpdateRunning` holds. */
    updateRequested(state, { payload: request }) {
      if (isUpdateRunning(state)) {
        // A request to install extends a running download.
        state.update.isDownloadOnly &&= request.isDownloadOnly;
      } else {
        state.update = {
          ...request,
          step: 'download',
          stepProgress: 0,
          remainingMs: null,
          failure: null,
        };
      }
    },
    updateStepStarted(state, { payload: step }) {
      Object.assign(state.update, { step, stepProgress: 0, remainingMs: null });
    },
    updateProgressed(state, { payload: { stepProgress, remainingMs } }) {
      Object.assign(state.update, { stepProgress, remainingMs });
    },
    imageVerified(state, { payload: isValid }) {
      state.isImageCached = isValid;
    },
    updateFailed(state, { payload: failure }) {
      state.update.failure = failure;
    },
    updateCancelled(state) {
      if (state.update && isCancellableStep(state.update.step)) {
        state.update = null;
      }
    },
    updateEnded(state) {
      state.update = null;
    },
    installChanged(state, { payload: install }) {
      state.install = install;
    },
    /** The payload is `getInfo`'s result. */
    installReported: reduceAdapterInfo,
    /** The driver has seen a success or a failure. A rollback stays on display. */
    updateResultDismissed(state) {
      if (isUpdateRunning(state)) {
        return;
      }
      state.update = null;
      if (state.install?.outcome === 'installed') {
        state.install.isAcknowledged = true;
      }
    },
  },
  extraReducers: builder => {
    builder
      .addCase(adapterConnected, reduceAdapterInfo)
      .addCase(adapterUnpaired, () => initialState)
      .addMatcher(isSignInEnd, state => {
        state.checkStatus = 'idle';
      });
  },
  selectors: {
    selectRelease: state => state.release,
    selectIsImageCached: state => state.isImageCached,
    selectCheckStatus: state => state.checkStatus,
    selectCheckError: state => state.checkError,
    selectUpdate: state => state.update,
    selectIsUpdateRunning: isUpdateRunning,
    selectInstall: state => state.install,
  },
});

export const {
  firmwareRestored,
  checkStarted,
  checkSucceeded,
  checkFailed,
  updateRequested,
  updateStepStarted,
  updateProgressed,
  imageVerified,
  updateFailed,
  updateCancelled,
  updateEnded,
  installChanged,
  installReported,
  updateResultDismissed,
} = firmwareSlice.actions;
export const {
  selectRelease,
  selectIsImageCached,
  selectCheckStatus,
  selectCheckError,
  selectUpdate,
  selectIsUpdateRunning,
  selectInstall,
} = firmwareSlice.selectors;
