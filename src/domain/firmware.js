export const MIN_BATTERY_PERCENT = 20;

export const UPDATE_STEPS = [
  'download',
  'verify',
  'transfer',
  'reboot',
  'confirm',
];

// The range of the overall progress that each step covers.
const STEP_PROGRESS_RANGES = {
  download: [0, 0.1],
  verify: [0.1, 0.1],
  transfer: [0.1, 0.9],
  reboot: [0.92, 0.92],
  confirm: [0.96, 0.96],
};

// The adapter's boot plus the phone's reconnection.
const EXPECTED_REBOOT_MS = 5000;

function parseVersion(version) {
  const [major, minor, patch] = version.match(/\d+/g) ?? [];
  return [major, minor, patch].map(part => Number(part ?? 0));
}

/** Negative, zero or positive as `version` precedes, equals or follows `otherVersion`. */
export function compareVersions(version, otherVersion) {
  const otherParts = parseVersion(otherVersion);
  const differences = parseVersion(version).map(
    (part, index) => part - otherParts[index],
  );
  return differences.find(difference => difference !== 0) ?? 0;
}

/**
 * The reasons why an image may not be sent or installed now.
 *
 * @param {?number} conditions.batteryPercent Null when unknown, which passes.
 * @returns {('notConnected'|'sessionActive'|'lowBattery')[]}
 */
export function listUpdateBlockers({
  isConnected,
  isSessionActive,
  batteryPercent,
}) {
  const isBatteryLow =
    batteryPercent !== null && batteryPercent < MIN_BATTERY_PERCENT;
  return [
    !isConnected && 'notConnected',
    isConnected && isSessionActive && 'sessionActive',
    isBatteryLow && 'lowBattery',
  ].filter(Boolean);
}

/** Once installFirmware may have been sent, only the adapter decides the result. */
export function isCancellableStep(step) {
  return UPDATE_STEPS.indexOf(step) < UPDATE_STEPS.indexOf('reboot');
}

/** A fraction of the whole update, from the fraction of its current step. */
export function getOverallProgress({ step, stepProgress }) {
  const [start, end] = STEP_PROGRESS_RANGES[step];
  return start + (end - start) * stepProgress;
}

/** The time to the end of the update, or null before any byte was transferred. */
export function estimateRemainingMs({
  transferredBytes,
  elapsedMs,
  remainingBytes,
}) {
  return transferredBytes > 0
    ? (remainingBytes * elapsedMs) / transferredBytes + EXPECTED_REBOOT_MS
    : null;
}

/**
 * What the adapter's `getInfo` result says about an installation of `toVersion`.
 *
 * @returns {'reverted'|'unconfirmed'|'installed'|'superseded'}
 */
export function getInstallOutcome(
  toVersion,
  { firmwareVersion, isFirmwareConfirmed },
) {
  const order = compareVersions(firmwareVersion, toVersion);
  if (order !== 0) {
    return order < 0 ? 'reverted' : 'superseded';
  }
  return isFirmwareConfirmed ? 'installed' : 'unconfirmed';
}
