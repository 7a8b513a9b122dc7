import { BleError, BleErrorCode } from 'react-native-ble-plx';
import { AdapterError } from '../../../src/domain/AdapterError';
import { translateBleError } from '../../../src/services/adapter/bleErrors';

test.each([
  ['BluetoothPoweredOff', 'bluetoothOff'],
  ['BluetoothUnauthorized', 'bluetoothUnauthorized'],
  ['LocationServicesDisabled', 'locationServicesOff'],
  ['OperationTimedOut', 'timeout'],
  ['DeviceDisconnected', 'connectionFailed'],
])(
  'translates %s during a connection attempt to %s',
  (codeName, expectedCode) => {
    const cause = new BleError({ errorCode: BleErrorCode[codeName] }, {});

    expect(translateBleError(cause, 'connectionFailed')).toMatchObject({
      code: expectedCode,
      cause,
    });
  },
);

test('returns an AdapterError unchanged', () => {
  const error = new AdapterError('cancelled');

  expect(translateBleError(error, 'connectionFailed')).toBe(error);
});
