export const STALE_AFTER_MS = 5000;

// Longer than a DC charge, after which "Reconnecting" would be misleading.
export const STATUS_EXPIRY_MS = 2 * 60 * 60 * 1000;

// How far the adapter's clock may be ahead of the phone's and still be trusted.
const CLOCK_TOLERANCE_MS = 1000;
// An older sample could time out, and end the connection, before the next is due.
const MAX_ARRIVAL_AGE_MS = 2500;

/** A negative age means that the phone's clock changed, so it proves nothing. */
export function isFresh(sampledAt, now) {
  return now >= sampledAt && now - sampledAt < STALE_AFTER_MS;
}

/**
 * The latest time at which `sample` can have been measured, by the phone's clock
 * alone: `t` says how long after the previous sample of `record` that was.
 */
export function getMaxMeasurementTime({ sample, record, receivedAt }) {
  const { latestSample, lastSampleAt } = record;
  return latestSample
    ? Math.min(receivedAt, lastSampleAt + sample.t - latestSample.t)
    : receivedAt;
}

/**
 * When `sample` was measured according to the adapter's clock, or null when
 * that clock is unset or ahead. For a sample whose arrival may have been late.
 */
export function getMeasurementTime({ sample, startedAt, maxSampledAt }) {
  if (startedAt === null) {
    return null;
  }
  const sampledAt = startedAt + sample.t;
  return sampledAt <= maxSampledAt + CLOCK_TOLERANCE_MS
    ? Math.min(sampledAt, maxSampledAt)
    : null;
}

export function isLiveOnArrival(sampledAt, receivedAt) {
  return sampledAt !== null && receivedAt - sampledAt <= MAX_ARRIVAL_AGE_MS;
}
