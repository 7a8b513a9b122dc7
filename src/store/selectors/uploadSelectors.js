import { createSelector } from '@reduxjs/toolkit';
import { isCoveredByConsent } from '../../domain/uploads/diagnostics';
import { isAdapterFault } from '../../domain/uploads/sessionSnapshot';
import { compareSendOrder } from '../../domain/uploads/upload';
import { selectAccountId } from '../slices/accountSlice';
import { selectPairedAdapter } from '../slices/adapterSlice';
import { selectIsConnected } from '../slices/connectionSlice';
import {
  selectHistoryStatus,
  selectSessionByKey,
  selectSessionsByKey,
} from '../slices/historySlice';
import { selectIsOnline } from '../slices/phoneSlice';
import { selectSendingId, selectUploadsById } from '../slices/uploadsSlice';
import { selectDiagnosticsJoinedAt } from './diagnosticsSelectors';

/** The uploads of every account. */
export const selectAllUploads = createSelector(selectUploadsById, uploadsById =>
  Object.values(uploadsById),
);

const selectAccountUploads = createSelector(
  selectAllUploads,
  selectAccountId,
  (uploads, accountId) =>
    uploads.filter(upload => upload.accountId === accountId),
);

/** What the signed-in account has queued and may send, in sending order. */
export const selectSendableUploads = createSelector(
  selectAccountUploads,
  selectSessionsByKey,
  selectDiagnosticsJoinedAt,
  (uploads, sessionsByKey, joinedAt) => {
    function hasConsent({ kind, sessionKey }) {
      const session = sessionsByKey[sessionKey];
      return (
        kind === 'report' || (session && isCoveredByConsent(session, joinedAt))
      );
    }
    return uploads
      .filter(upload => upload.status === 'queued' && hasConsent(upload))
      .sort(compareSendOrder);
  },
);

/** A request needs History, which holds the reference to each log. */
export function selectCanStartUpload(state) {
  return (
    selectIsOnline(state) &&
    selectSendingId(state) === null &&
    selectHistoryStatus(state) !== 'loading'
  );
}

/** Whether the connected adapter is about to deliver this session's log. */
export function selectIsLogPending(state, sessionSnapshot) {
  return (
    !isAdapterFault(sessionSnapshot) &&
    selectSessionByKey(state, sessionSnapshot.key) === null &&
    selectIsConnected(state) &&
    selectPairedAdapter(state)?.serial === sessionSnapshot.serial
  );
}

/** The signed-in account's reports, newest first. */
export const selectReports = createSelector(selectAccountUploads, uploads =>
  uploads
    .filter(upload => upload.kind === 'report')
    .sort((first, second) => second.createdAt - first.createdAt),
);

/** The signed-in account's uploads, counted by kind and status. */
export const selectUploadCounts = createSelector(
  selectAccountUploads,
  uploads => {
    const counts = {
      report: { queued: 0, sent: 0, failed: 0 },
      diagnostics: { queued: 0, sent: 0, failed: 0 },
    };
    uploads.forEach(({ kind, status }) => (counts[kind][status] += 1));
    return counts;
  },
);

/**
 * A report's status, with 'queued' refined by what it waits for.
 *
 * @returns {'sent'|'failed'|'signInRequired'|'offline'|'rateLimited'|'retrying'|'awaitingLog'|'sending'}
 */
export function selectReportProgress(state, report) {
  if (report.status !== 'queued') {
    return report.status;
  }
  if (report.accountId !== selectAccountId(state)) {
    return 'signInRequired';
  }
  if (!selectIsOnline(state)) {
    return 'offline';
  }
  // The error of any queued report delays all of them.
  const errorKinds = selectSendableUploads(state)
    .filter(upload => upload.kind === 'report' && upload.lastError)
    .map(upload => upload.lastError.kind);
  if (errorKinds.length > 0) {
    return errorKinds.includes('rateLimited') ? 'rateLimited' : 'retrying';
  }
  return selectIsLogPending(state, report.sessionSnapshot)
    ? 'awaitingLog'
    : 'sending';
}
