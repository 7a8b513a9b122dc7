import { v5 as deriveUuid } from 'uuid';

const UPLOAD_ID_NAMESPACE = '7c1d5b52-3f0e-4a57-9d26-58b1e0c4a9f3';

/**
 * Whether a StoredSession provably started after the driver joined. A start
 * that is unknown, or later than its own download, proves nothing.
 *
 * @param {?number} joinedAt Null while the driver is not in the program.
 */
export function isCoveredByConsent({ startedAt, downloadedAt }, joinedAt) {
  return (
    joinedAt !== null &&
    startedAt !== null &&
    joinedAt <= startedAt &&
    startedAt <= downloadedAt
  );
}

/** A session that is queued again has the same id, so the server stores it once. */
export function getDiagnosticsUploadId(sessionKey) {
  return deriveUuid(sessionKey, UPLOAD_ID_NAMESPACE);
}
