const STRONG_RSSI_DBM = -65;
const GOOD_RSSI_DBM = -80;

/**
 * Returns `results` with `advertisement` applied. Results keep their order of
 * discovery, so that a row never moves while the driver reaches for it.
 */
export function applyAdvertisement(results, advertisement) {
  const { deviceId, rssi } = advertisement;
  const update = { ...advertisement, isInRange: true };
  if (!results.some(result => result.deviceId === deviceId)) {
    return [...results, update];
  }
  // Successive readings differ by 10 dB or more; the mean steadies the label.
  return results.map(result =>
    result.deviceId === deviceId
      ? { ...update, rssi: (result.rssi + rssi) / 2 }
      : result,
  );
}

/**
 * Expires the results last seen at or before `cutoffTime`. One that precedes a
 * result in range is only marked, because removing it would move that row.
 */
export function expireScanResults(results, cutoffTime) {
  const markedResults = results.map(result => ({
    ...result,
    isInRange: result.seenAt > cutoffTime,
  }));
  const lastIndex = markedResults.findLastIndex(result => result.isInRange);
  return markedResults.slice(0, lastIndex + 1);
}

/** @returns {'strong' | 'good' | 'weak'} */
export function getSignalLevel(rssi) {
  if (rssi >= STRONG_RSSI_DBM) {
    return 'strong';
  }
  return rssi >= GOOD_RSSI_DBM ? 'good' : 'weak';
}
