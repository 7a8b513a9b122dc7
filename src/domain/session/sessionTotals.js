/** A longer interval between samples is a gap: no energy is assumed for it. */
export const MAX_SAMPLE_INTERVAL_MS = 5000;

const MS_PER_HOUR = 3_600_000;

/**
 * @typedef {object} SessionTotals
 * @property {number} energyKwh A lower bound when `gapMs` is not 0.
 * @property {number} peakPowerKw
 * @property {?number} startSoc The first SoC that the car reported.
 * @property {?number} endSoc The last SoC that the car reported.
 * @property {number} durationMs
 * @property {number} gapMs The part of `durationMs` that lies in gaps.
 * @property {number} measuredSocGain SoC points gained outside gaps.
 * @property {?number} lastPowerKw Null before the first sample.
 */

/** Unrounded, and 0 for the slightly negative current of an idle sensor. */
export function computePowerKw({ v, a }) {
  return Math.max(0, (v * a) / 1000);
}

/**
 * The totals of a whole log are
 * `samples.reduce(addSampleToTotals, createTotals())`.
 *
 * @returns {SessionTotals}
 */
export function createTotals() {
  return {
    energyKwh: 0,
    peakPowerKw: 0,
    startSoc: null,
    endSoc: null,
    durationMs: 0,
    gapMs: 0,
    measuredSocGain: 0,
    lastPowerKw: null,
  };
}

/** False for a repeated or out-of-order sample. */
export function isSampleAfterTotals(totals, sample) {
  return totals.lastPowerKw === null || sample.t > totals.durationMs;
}

/** Integrates power by the trapezoidal rule. Returns new totals. */
export function addSampleToTotals(totals, sample) {
  if (!isSampleAfterTotals(totals, sample)) {
    return totals;
  }
  const intervalMs = sample.t - totals.durationMs;
  const powerKw = computePowerKw(sample);
  const next = {
    ...totals,
    peakPowerKw: Math.max(totals.peakPowerKw, sample.pkw),
    startSoc: totals.startSoc ?? sample.soc,
    endSoc: sample.soc ?? totals.endSoc,
    durationMs: sample.t,
    lastPowerKw: powerKw,
  };
  if (intervalMs > MAX_SAMPLE_INTERVAL_MS) {
    next.gapMs += intervalMs;
  } else if (totals.lastPowerKw !== null) {
    const meanPowerKw = (totals.lastPowerKw + powerKw) / 2;
    next.energyKwh += (meanPowerKw * intervalMs) / MS_PER_HOUR;
    next.measuredSocGain +=
      totals.endSoc === null ? 0 : next.endSoc - totals.endSoc;
  }
  return next;
}

/** Counts a gap between the last sample and the session's end at `endMs`. */
export function addEndToTotals(totals, endMs) {
  const intervalMs = endMs - totals.durationMs;
  return intervalMs > MAX_SAMPLE_INTERVAL_MS
    ? { ...totals, durationMs: endMs, gapMs: totals.gapMs + intervalMs }
    : totals;
}
