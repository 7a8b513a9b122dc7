// The react-native-ble-plx constants that this directory uses. Importing the
// library loads its native module, which only services/native/ may do. A test
// compares these values with the library's.

export const BleErrorCode = {
  OperationTimedOut: 3,
  BluetoothUnauthorized: 101,
  BluetoothPoweredOff: 102,
  LocationServicesDisabled: 601,
};

export const ConnectionPriority = { High: 1 };

export const ScanMode = { LowLatency: 2 };

export const State = {
  PoweredOff: 'PoweredOff',
  PoweredOn: 'PoweredOn',
  Unauthorized: 'Unauthorized',
  Unsupported: 'Unsupported',
};
