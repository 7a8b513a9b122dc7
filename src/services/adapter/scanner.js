import { toByteArray } from 'base64-js';
import {
  decodeAdvertisedSerial,
  SERVICE_UUID,
} from '../../protocol/gattProfile';
import { ignoreError } from '../../utils/promises';
import { ScanMode } from './bleConstants';
import { translateBleError } from './bleErrors';
import { ensureBluetoothOn } from './bluetoothState';
import { throwIfCancelled } from './cancellation';

// Without duplicates iOS reports an adapter once, possibly before its scan
// response, and never updates the signal strength.
const SCAN_OPTIONS = { scanMode: ScanMode.LowLatency, allowDuplicates: true };

/** Scans until the returned function is called or `onError` has been called. */
export function scanForAdapters(manager, { onAdapter, onError }) {
  const controller = new AbortController();
  const { signal } = controller;
  let isScanning = false;

  function stopScan() {
    controller.abort();
    if (isScanning) {
      isScanning = false;
      manager.stopDeviceScan().catch(ignoreError);
    }
  }

  function handleError(error) {
    if (!signal.aborted) {
      stopScan();
      onError(translateBleError(error, 'scanFailed'));
    }
  }

  function handleScanResult(error, device) {
    if (error) {
      handleError(error);
      return;
    }
    const serial = decodeAdvertisedSerial(
      toByteArray(device.manufacturerData ?? ''),
    );
    if (serial !== null) {
      onAdapter({
        deviceId: device.id,
        name: device.localName ?? device.name ?? serial,
        serial,
        rssi: device.rssi,
      });
    }
  }

  async function startScan() {
    await ensureBluetoothOn(manager, signal);
    throwIfCancelled(signal);
    isScanning = true;
    await manager.startDeviceScan(
      [SERVICE_UUID],
      SCAN_OPTIONS,
      handleScanResult,
    );
  }

  startScan().catch(handleError);
  return stopScan;
}
