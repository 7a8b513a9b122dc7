import { utf8ToBytes } from '@noble/hashes/utils.js';
import { fromByteArray } from 'base64-js';
import { SERVICE_UUID } from '../../src/protocol/gattProfile';
import { createBleError, findStateError } from './bleError';
import { DEFAULT_MTU } from './linkLayer';

const ADVERTISING_INTERVAL_MS = 500;
const ANDROID_SCAN_LIMIT = 5;
const ANDROID_SCAN_WINDOW_MS = 30_000;
// The Bluetooth SIG reserves this company id for tests.
const COMPANY_ID = [0xff, 0xff];

/** The scanning part of one BleManager. */
export function createBleScanner({ radioState, deliverEvent }) {
  const listeners = [];
  let hasRemovableListener = false;
  let timeoutId;

  function findThrottleError() {
    if (radioState.platform !== 'android') {
      return null;
    }
    radioState.scanStartTimes = radioState.scanStartTimes.filter(
      startTime => Date.now() - startTime < ANDROID_SCAN_WINDOW_MS,
    );
    if (radioState.scanStartTimes.length >= ANDROID_SCAN_LIMIT) {
      return createBleError('ScanStartFailed');
    }
    radioState.scanStartTimes.push(Date.now());
    return null;
  }

  function findStartError() {
    if (radioState.faults.consumeFault('locationServicesOff')) {
      return createBleError('LocationServicesDisabled');
    }
    if (radioState.faults.consumeFault('scanFailure')) {
      return createBleError('ScanStartFailed');
    }
    return findStateError(radioState.bluetoothState) ?? findThrottleError();
  }

  function notifyListeners(error, device) {
    deliverEvent(() =>
      [...listeners].forEach(listener => listener(error, device)),
    );
  }

  function scheduleResults({ reportedIds, hasDuplicates }) {
    timeoutId = setTimeout(() => {
      for (const peripheral of radioState.peripherals.values()) {
        const isDue = hasDuplicates || !reportedIds.has(peripheral.id);
        if (isDue && peripheral.isReachable()) {
          reportedIds.add(peripheral.id);
          notifyListeners(null, buildScanResult(peripheral));
        }
      }
      scheduleResults({ reportedIds, hasDuplicates });
    }, ADVERTISING_INTERVAL_MS);
  }

  return {
    getListenerCount: () => listeners.length,

    async startDeviceScan(serviceUuids, options, listener) {
      clearTimeout(timeoutId);
      listeners.push(listener);
      hasRemovableListener = true;
      const error = findStartError();
      if (error) {
        notifyListeners(error, null);
      } else if (!serviceUuids?.length || serviceUuids.includes(SERVICE_UUID)) {
        scheduleResults({
          reportedIds: new Set(),
          hasDuplicates:
            radioState.platform === 'android' || options?.allowDuplicates,
        });
      }
    },

    // ble-plx remembers only the latest listener, so an earlier one leaks.
    async stopDeviceScan() {
      clearTimeout(timeoutId);
      if (hasRemovableListener) {
        listeners.pop();
        hasRemovableListener = false;
      }
    },
  };
}

function buildScanResult({ id, adapter, rssi }) {
  return {
    id,
    name: adapter.name,
    localName: adapter.name,
    rssi,
    mtu: DEFAULT_MTU,
    isConnectable: true,
    serviceUUIDs: [SERVICE_UUID],
    manufacturerData: fromByteArray(
      Uint8Array.of(...COMPANY_ID, ...utf8ToBytes(adapter.serial)),
    ),
  };
}
