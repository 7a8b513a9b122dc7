const MAX_ATTEMPT_COUNTS = { report: 3, diagnostics: Infinity };
const MIN_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;
const RETRY_DELAY_FACTOR = 3;

/**
 * One item of the queue that sends problem reports and diagnostics.
 *
 * @typedef {object} Upload
 * @property {string} id A UUID. The server stores each id once.
 * @property {'report'|'diagnostics'} kind
 * @property {string} accountId The only account that may send or see it.
 * @property {string} sessionKey
 * @property {number} createdAt
 * @property {'queued'|'sent'|'failed'} status
 * @property {number} attemptCount The timeouts and 5xx responses so far.
 * @property {?{kind: string, occurredAt: number, retryDelayMs: number}} lastError
 *   `kind` is that of the ApiError.
 * @property {boolean} [hasLog] Once sent: whether the log was included.
 * @property {string} [description] Of a report.
 * @property {boolean} [contactBack] Of a report.
 * @property {object} [sessionSnapshot] Of a report; see sessionSnapshot.js.
 */

export const NEWLY_QUEUED = {
  status: 'queued',
  attemptCount: 0,
  lastError: null,
};

/** Returns the fields of `upload` that change after a failed request. */
export function getFailureChanges(upload, { kind, retryAfterMs }, nowMs) {
  const isAttempt = kind === 'timeout' || kind === 'server';
  const attemptCount = upload.attemptCount + (isAttempt ? 1 : 0);
  const hasFailed =
    kind === 'rejected' || attemptCount >= MAX_ATTEMPT_COUNTS[upload.kind];
  return {
    status: hasFailed ? 'failed' : 'queued',
    attemptCount,
    lastError: {
      kind,
      occurredAt: nowMs,
      retryDelayMs: retryAfterMs ?? getBackoffMs(upload.lastError),
    },
  };
}

function getBackoffMs(previousError) {
  const delayMs = (previousError?.retryDelayMs ?? 0) * RETRY_DELAY_FACTOR;
  return Math.min(Math.max(delayMs, MIN_RETRY_DELAY_MS), MAX_RETRY_DELAY_MS);
}

/** A clock that was set back to before `startedAt` ends the delay. */
export function getRemainingDelayMs(startedAt, delayMs, nowMs) {
  return nowMs < startedAt ? 0 : Math.max(0, startedAt + delayMs - nowMs);
}

/**
 * How long the route of `kind` is paused. An error delays every queued upload
 * of its kind, because a rate limit or an outage applies to all of them.
 */
export function getRouteDelayMs(queuedUploads, kind, nowMs) {
  const delays = queuedUploads
    .filter(upload => upload.kind === kind && upload.lastError)
    .map(({ lastError: { occurredAt, retryDelayMs } }) =>
      getRemainingDelayMs(occurredAt, retryDelayMs, nowMs),
    );
  return Math.max(0, ...delays);
}

/** Reports go first. An upload that keeps failing moves behind the others. */
export function compareSendOrder(first, second) {
  if (first.kind !== second.kind) {
    return first.kind === 'report' ? -1 : 1;
  }
  return getQueuedAt(first) - getQueuedAt(second);
}

function getQueuedAt({ createdAt, lastError }) {
  return lastError?.occurredAt ?? createdAt;
}
