import { AdapterError } from '../../domain/AdapterError';
import { BleErrorCode } from './bleConstants';

const CODES_BY_BLE_ERROR_CODE = {
  [BleErrorCode.OperationTimedOut]: 'timeout',
  [BleErrorCode.BluetoothUnauthorized]: 'bluetoothUnauthorized',
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.LocationServicesDisabled]: 'locationServicesOff',
};

/**
 * Converts a BleError to an AdapterError. Most library codes do not identify
 * the failure (Android reports a failed connection attempt as a disconnection),
 * so the caller names the failed operation with `defaultCode`.
 */
export function translateBleError(error, defaultCode) {
  if (error instanceof AdapterError) {
    return error;
  }
  const code = CODES_BY_BLE_ERROR_CODE[error.errorCode] ?? defaultCode;
  return new AdapterError(code, { cause: error });
}
