import { MAX_SAMPLE_INTERVAL_MS, computePowerKw } from './sessionTotals';

const AGREEMENT_MS = 10_000;
const MIN_POWER_KW = 1;
const RELATIVE_TOLERANCE = 0.03;
const MIN_TOLERANCE_KW = 0.5;
const MIN_TOLERANCE_A = 2;

/**
 * @typedef {object} LimitingFactor
 * @property {'car'|'charger'|'powerLimit'|'adapter'} source
 * @property {?number} limitA Set when the charger's current limit is reached.
 * @property {?number} limitKw Set when a power limit is reached.
 */

/**
 * What limits the power of one sample, or null when no known limit explains it.
 * The car is tested last because it lowers its request to the other limits.
 *
 * @param limits `powerLimitKw`, `adapterMaxKw`, `chargerMaxA` and
 *   `chargerMaxKw`, each null when unknown.
 * @returns {?LimitingFactor}
 */
export function findLimitingFactor(sample, limits) {
  const powerKw = computePowerKw(sample);
  if (sample.state !== 'charging' || powerKw < MIN_POWER_KW) {
    return null;
  }
  const isAtPower = limitKw => isAtLimit(powerKw, limitKw, MIN_TOLERANCE_KW);
  const isAtCurrent = limitA => isAtLimit(sample.a, limitA, MIN_TOLERANCE_A);
  const { powerLimitKw, adapterMaxKw, chargerMaxA, chargerMaxKw } = limits;

  if (powerLimitKw !== adapterMaxKw && isAtPower(powerLimitKw)) {
    return { source: 'powerLimit', limitA: null, limitKw: powerLimitKw };
  }
  if (isAtPower(adapterMaxKw)) {
    return { source: 'adapter', limitA: null, limitKw: adapterMaxKw };
  }
  if (isAtCurrent(chargerMaxA)) {
    return { source: 'charger', limitA: chargerMaxA, limitKw: null };
  }
  if (isAtPower(chargerMaxKw)) {
    return { source: 'charger', limitA: null, limitKw: chargerMaxKw };
  }
  if (isAtCurrent(sample.aReq)) {
    return { source: 'car', limitA: null, limitKw: null };
  }
  return null;
}

function isAtLimit(value, limit, minTolerance) {
  const tolerance = Math.max(limit * RELATIVE_TOLERANCE, minTolerance);
  return limit > 0 && Math.abs(value - limit) <= tolerance;
}

/** `factor` is the one to show. The other fields time the agreement. */
export function createFactorTracker() {
  return {
    factor: null,
    confirmedAtMs: 0,
    candidateSource: null,
    candidateSinceMs: 0,
    lastSampleMs: 0,
  };
}

/**
 * Adopts `candidate`, found at time `t`, after 10 s of uninterrupted agreement,
 * and drops a factor that no sample has confirmed for 10 s.
 */
export function updateFactorTracker(tracker, candidate, t) {
  const candidateSource = candidate?.source ?? null;
  const isAgreementIntact =
    candidateSource === tracker.candidateSource &&
    t - tracker.lastSampleMs <= MAX_SAMPLE_INTERVAL_MS;
  const candidateSinceMs = isAgreementIntact ? tracker.candidateSinceMs : t;
  const next = {
    ...tracker,
    candidateSource,
    candidateSinceMs,
    lastSampleMs: t,
  };

  const confirmsFactor = candidateSource === tracker.factor?.source;
  if (confirmsFactor || t - candidateSinceMs >= AGREEMENT_MS) {
    next.factor = candidate;
    next.confirmedAtMs = t;
  } else if (t - tracker.confirmedAtMs > AGREEMENT_MS) {
    next.factor = null;
  }
  return next;
}
