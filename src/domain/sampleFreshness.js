export const STALE_AFTER_MS = 5000;

// How far the adapter's clock may be ahead of the phone's and still be trusted.
const CLOCK_TOLERANCE_MS = 1000;
// An older sample could time out, and end the connection, before the next is due.
const MAX_ARRIVAL_AGE_MS = 2500;

/** A negative age means that the phone's clock changed, so it proves nothing. */
export function isFresh(sampledAt, now) {
  return now >= sampledAt && now - sampledAt < STALE_AFTER_MS;
}

/**
 * When `sample` was measured according to the adapter's clock, or null when
 * that clock is unset or ahead. For a sample whose arrival may have been late.
 */
export function getMeasurementTime({ sample, startedAt, receivedAt }) {
  if (startedAt === null) {
    return null;
  }
  const sampledAt = startedAt + sample.t;
  return sampledAt <= receivedAt + CLOCK_TOLERANCE_MS
    ? Math.min(sampledAt, receivedAt)
    : null;
}

export function isLiveOnArrival(sampledAt, receivedAt) {
  return sampledAt !== null && receivedAt - sampledAt <= MAX_ARRIVAL_AGE_MS;
}
