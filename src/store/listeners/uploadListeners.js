import { least } from 'd3-array';
import {
  getRemainingDelayMs,
  getRouteDelayMs,
} from '../../domain/uploads/upload';
import { createSerialQueue } from '../../utils/promises';
import { selectDiagnosticsJoinedAt } from '../selectors/diagnosticsSelectors';
import {
  selectCanStartUpload,
  selectIsLogPending,
  selectSendableUploads,
} from '../selectors/uploadSelectors';
import { accountDeleted, selectAccountId } from '../slices/accountSlice';
import { selectIsConnected } from '../slices/connectionSlice';
import { selectSessionsByKey } from '../slices/historySlice';
import {
  appStarted,
  foregroundChanged,
  selectIsForeground,
} from '../slices/phoneSlice';
import { selectUploadsLoadStatus, uploadsLoaded } from '../slices/uploadsSlice';
import { reconcileDiagnostics } from '../thunks/diagnosticsThunks';
import {
  deleteAccountUploads,
  resumeUploadDeletion,
} from '../thunks/uploadDeletionThunks';
import { loadUploads, sendUpload } from '../thunks/uploadThunks';
import { matchChange, waitForDelay } from './listenerHelpers';

// Twice the transfer time of the largest log entry.
const LOG_DOWNLOAD_TIMEOUT_MS = 120_000;

export function addUploadListeners(startListening) {
  startListening({
    predicate: (action, state) =>
      appStarted.match(action) ||
      (foregroundChanged.match(action) &&
        selectUploadsLoadStatus(state) === 'failed'),
    effect: (action, { dispatch }) => dispatch(loadUploads()),
  });

  startListening({
    predicate: matchChange(
      selectSendableUploads,
      selectCanStartUpload,
      selectIsConnected,
      // A timer does not advance while the app is suspended.
      selectIsForeground,
    ),
    effect: scheduleNextUpload,
  });

  // Runs are sequential, so that each sees the writes of the one before.
  const enqueueReconciliation = createSerialQueue();
  startListening({
    predicate: matchChange(
      selectSessionsByKey,
      selectUploadsLoadStatus,
      selectDiagnosticsJoinedAt,
      selectAccountId,
    ),
    effect: (action, { dispatch }) =>
      enqueueReconciliation(() => dispatch(reconcileDiagnostics())),
  });

  startListening({
    actionCreator: accountDeleted,
    effect: ({ payload: accountId }, { dispatch }) =>
      dispatch(deleteAccountUploads(accountId)),
  });
  startListening({
    actionCreator: uploadsLoaded,
    effect: (action, { dispatch }) => dispatch(resumeUploadDeletion()),
  });
}

/** The end of each request changes `selectCanStartUpload`, which schedules the next. */
async function scheduleNextUpload(action, listenerApi) {
  const { dispatch, getState, extra } = listenerApi;
  listenerApi.cancelActiveListeners();
  if (!selectCanStartUpload(getState())) {
    return;
  }
  const next = findNextUpload(getState(), extra.clock.now());
  if (next && (await waitForDelay(listenerApi, next.delayMs))) {
    await dispatch(sendUpload(next.upload));
  }
}

/** Returns the `{upload, delayMs}` that is due first, if anything is queued. */
function findNextUpload(state, nowMs) {
  const uploads = selectSendableUploads(state);
  const routeDelaysMs = {
    report: getRouteDelayMs(uploads, 'report', nowMs),
    diagnostics: getRouteDelayMs(uploads, 'diagnostics', nowMs),
  };

  function getLogDelayMs({ kind, sessionSnapshot, createdAt }) {
    return kind === 'report' && selectIsLogPending(state, sessionSnapshot)
      ? getRemainingDelayMs(createdAt, LOG_DOWNLOAD_TIMEOUT_MS, nowMs)
      : 0;
  }

  const candidates = uploads.map(upload => ({
    upload,
    delayMs: Math.max(routeDelaysMs[upload.kind], getLogDelayMs(upload)),
  }));
  return least(candidates, candidate => candidate.delayMs);
}
