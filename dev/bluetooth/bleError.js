// The values of react-native-ble-plx, which cannot be imported without its
// native module.
const ERROR_CODES = {
  OperationCancelled: 2,
  OperationTimedOut: 3,
  BluetoothUnsupported: 100,
  BluetoothUnauthorized: 101,
  BluetoothPoweredOff: 102,
  BluetoothInUnknownState: 103,
  BluetoothResetting: 104,
  DeviceConnectionFailed: 200,
  DeviceDisconnected: 201,
  DeviceNotFound: 204,
  DeviceNotConnected: 205,
  ServiceNotFound: 302,
  CharacteristicWriteFailed: 401,
  CharacteristicReadFailed: 402,
  CharacteristicNotFound: 404,
  ScanStartFailed: 600,
  LocationServicesDisabled: 601,
};

export const STATE_ERROR_NAMES = {
  PoweredOn: null,
  PoweredOff: 'BluetoothPoweredOff',
  Resetting: 'BluetoothResetting',
  Unauthorized: 'BluetoothUnauthorized',
  Unknown: 'BluetoothInUnknownState',
  Unsupported: 'BluetoothUnsupported',
};

/** @param {keyof ERROR_CODES} codeName */
export function createBleError(codeName, { androidErrorCode = null } = {}) {
  return Object.assign(new Error(codeName), {
    name: 'BleError',
    errorCode: ERROR_CODES[codeName],
    androidErrorCode,
    attErrorCode: null,
    iosErrorCode: null,
    reason: null,
  });
}

/** The error of an operation that starts in `bluetoothState`, or null. */
export function findStateError(bluetoothState) {
  const codeName = STATE_ERROR_NAMES[bluetoothState];
  return codeName && createBleError(codeName);
}
