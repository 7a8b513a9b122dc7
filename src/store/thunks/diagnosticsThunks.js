import {
  getDiagnosticsUploadId,
  isCoveredByConsent,
} from '../../domain/uploads/diagnostics';
import { selectDiagnosticsJoinedAt } from '../selectors/diagnosticsSelectors';
import { selectAllUploads } from '../selectors/uploadSelectors';
import { selectAccountId } from '../slices/accountSlice';
import {
  selectHistoryStatus,
  selectSessionsByKey,
} from '../slices/historySlice';
import { selectUploadsLoadStatus } from '../slices/uploadsSlice';
import { updatePreferences } from './preferencesThunks';
import { deleteUpload, enqueueUpload } from './uploadThunks';

/** Either choice counts as asked. Resolves false when it cannot be stored. */
export function setDiagnosticsOptIn(isOptedIn) {
  return (dispatch, getState, { clock }) =>
    dispatch(
      updatePreferences({
        diagnosticsAsked: true,
        diagnosticsOptIn: isOptedIn,
        diagnosticsJoinedAt: isOptedIn ? clock.now() : null,
      }),
    );
}

/**
 * Makes the queue match the driver's consent: deletes the unsent diagnostics
 * that it does not cover, and queues each covered session that has no upload
 * under any account. It derives both from stored data, so the next run
 * completes one that a restart or a full disk interrupted.
 */
export function reconcileDiagnostics() {
  return async (dispatch, getState) => {
    const state = getState();
    if (
      selectHistoryStatus(state) !== 'loaded' ||
      selectUploadsLoadStatus(state) !== 'loaded'
    ) {
      return;
    }
    const joinedAt = selectDiagnosticsJoinedAt(state);
    const accountId = selectAccountId(state);
    const coveredKeys = new Set(
      Object.values(selectSessionsByKey(state))
        .filter(session => isCoveredByConsent(session, joinedAt))
        .map(session => session.key),
    );
    const uploads = selectAllUploads(state).filter(
      upload => upload.kind === 'diagnostics',
    );
    const uploadedKeys = new Set(uploads.map(upload => upload.sessionKey));

    const withdrawnUploads = uploads.filter(
      upload => upload.status !== 'sent' && !coveredKeys.has(upload.sessionKey),
    );
    // Sessions that arrive while signed out wait for the next sign-in.
    const newKeys = accountId
      ? [...coveredKeys].filter(sessionKey => !uploadedKeys.has(sessionKey))
      : [];

    await Promise.allSettled([
      ...withdrawnUploads.map(({ id }) => dispatch(deleteUpload(id))),
      ...newKeys.map(key => dispatch(enqueueDiagnostics(key, accountId))),
    ]);
  };
}

function enqueueDiagnostics(sessionKey, accountId) {
  const id = getDiagnosticsUploadId(sessionKey);
  return enqueueUpload({ id, kind: 'diagnostics', accountId, sessionKey });
}
