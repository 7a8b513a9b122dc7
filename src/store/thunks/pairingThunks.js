import {
  advertisementReceived,
  bluetoothStateChanged,
  permissionAnswered,
  permissionChecked,
  scanFailed,
  scanResultsExpired,
} from '../slices/pairingSlice';

const SCAN_TIMEOUT_MS = 20_000;
const SCAN_RESULT_TTL_MS = 8000;
const REFRESH_INTERVAL_MS = 1000;

export function checkBluetoothPermission() {
  return async (dispatch, getState, { permissions }) => {
    dispatch(permissionChecked(await permissions.checkPermission('bluetooth')));
  };
}

export function requestBluetoothPermission() {
  return async (dispatch, getState, { permissions }) => {
    const status = await permissions.requestPermission('bluetooth');
    dispatch(permissionAnswered(status));
  };
}

/**
 * Returns the unsubscribe function. Dispatch it only once the permission is
 * granted: on iOS, reading the state opens the system prompt.
 */
export function observeBluetoothState() {
  return (dispatch, getState, { adapterLink }) =>
    adapterLink.onBluetoothState(state =>
      dispatch(bluetoothStateChanged(state)),
    );
}

/**
 * Scans until the returned function is called, the scan fails, or no adapter
 * has advertised for SCAN_TIMEOUT_MS.
 */
export function startScan() {
  return (dispatch, getState, { adapterLink, clock, haptics }) => {
    const startedAt = clock.now();
    // An adapter advertises many times a second. Each is reported once per interval.
    const reportedDeviceIds = new Set();
    let lastActivityAt = startedAt;
    let timeoutId = clock.setTimeout(refreshResults, REFRESH_INTERVAL_MS);
    const stopLinkScan = adapterLink.scan({
      onAdapter: handleAdvertisement,
      onError: error => failScan(error.code),
    });

    function handleAdvertisement(adapter) {
      lastActivityAt = clock.now();
      if (!reportedDeviceIds.has(adapter.deviceId)) {
        reportedDeviceIds.add(adapter.deviceId);
        dispatch(advertisementReceived({ ...adapter, seenAt: lastActivityAt }));
      }
    }

    function refreshResults() {
      if (clock.now() - lastActivityAt >= SCAN_TIMEOUT_MS) {
        failScan('noneFound');
        return;
      }
      timeoutId = clock.setTimeout(refreshResults, REFRESH_INTERVAL_MS);
      reportedDeviceIds.clear();
      // Results of the previous scan get a full TTL to be seen again.
      const cutoffTime = clock.now() - SCAN_RESULT_TTL_MS;
      if (cutoffTime >= startedAt) {
        dispatch(scanResultsExpired(cutoffTime));
      }
    }

    function failScan(scanFailure) {
      stopScan();
      dispatch(scanFailed(scanFailure));
      haptics.playFeedback('warning');
    }

    function stopScan() {
      clock.clearTimeout(timeoutId);
      stopLinkScan();
    }

    return stopScan;
  };
}
