export const MIN_POWER_LIMIT_KW = 10;
export const MAX_POWER_LIMIT_KW = 250;
export const POWER_LIMIT_STEP_KW = 5;

/** Returns the selectable limit nearest to `requestedKw`, at most `maxPowerKw`. */
export function clampPowerLimit(requestedKw, maxPowerKw) {
  const stepCount = Math.min(
    Math.round(requestedKw / POWER_LIMIT_STEP_KW),
    Math.floor(maxPowerKw / POWER_LIMIT_STEP_KW),
  );
  return Math.min(
    Math.max(stepCount * POWER_LIMIT_STEP_KW, MIN_POWER_LIMIT_KW),
    MAX_POWER_LIMIT_KW,
    maxPowerKw,
  );
}

/** Overlays `changes` on `settings`. Either may hold only some keys. */
export function mergeSettings(settings, changes) {
  return {
    ...settings,
    ...changes,
    features: { ...settings.features, ...changes.features },
  };
}

function pickChangedValues(currentValues, nextValues) {
  return Object.fromEntries(
    Object.entries(nextValues).filter(
      ([key, value]) =>
        Object.hasOwn(currentValues, key) && currentValues[key] !== value,
    ),
  );
}

/**
 * Returns the part of `changes` that differs from `settings`. A feature that
 * the firmware no longer reports is omitted.
 */
export function diffSettings(settings, { features = {}, ...otherChanges }) {
  const changedFeatures = pickChangedValues(settings.features, features);
  return {
    ...pickChangedValues(settings, otherChanges),
    ...(hasChanges(changedFeatures) && { features: changedFeatures }),
  };
}

export function hasChanges(changes) {
  return Object.keys(changes).length > 0;
}

/** A power limit that changed, but to less than requested, counts as applied. */
export function isWriteApplied({ previous, changes, readBack }) {
  const isClamped =
    readBack.powerLimitKw < changes.powerLimitKw &&
    readBack.powerLimitKw !== previous.powerLimitKw;
  return Object.keys(diffSettings(readBack, changes)).every(
    key => key === 'powerLimitKw' && isClamped,
  );
}
