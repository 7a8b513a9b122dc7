import { createSlice } from '@reduxjs/toolkit';
import { mergePermissionCheck } from '../../domain/permissions';
import {
  applyAdvertisement,
  expireScanResults,
} from '../../domain/scanResults';
import { adapterUnpaired } from './adapterSlice';

const initialState = {
  // null | 'requestable' | 'refused' (can be asked again) | 'blocked' | 'granted'
  permission: null,
  bluetoothState: 'unknown',
  scanResults: [],
  // Why the scan ended: null, 'noneFound' or an AdapterError code.
  scanFailure: null,
  unsupportedDeviceIds: [],
};

const STEPS_BY_PERMISSION = {
  requestable: 'permissionRequest',
  refused: 'permissionRefused',
  blocked: 'bluetoothUnauthorized',
};

const STEPS_BY_BLUETOOTH_STATE = {
  off: 'bluetoothOff',
  unauthorized: 'bluetoothUnauthorized',
  unsupported: 'bluetoothUnsupported',
};

function getPairingStep({ permission, bluetoothState, scanFailure }) {
  if (permission === null) {
    return 'checkingPermission';
  }
  return (
    STEPS_BY_PERMISSION[permission] ??
    STEPS_BY_BLUETOOTH_STATE[bluetoothState] ??
    scanFailure ??
    'scanning'
  );
}

/** The search for an adapter: permission, Bluetooth state and scan. */
export const pairingSlice = createSlice({
  name: 'pairing',
  initialState,
  reducers: {
    permissionChecked(state, { payload: status }) {
      state.permission = mergePermissionCheck(state.permission, status);
    },
    permissionAnswered(state, { payload: status }) {
      state.permission = status === 'requestable' ? 'refused' : status;
    },
    bluetoothStateChanged(state, { payload: bluetoothState }) {
      state.bluetoothState = bluetoothState;
      if (bluetoothState === 'on') {
        state.scanFailure = null;
      } else {
        state.scanResults = [];
      }
    },
    advertisementReceived(state, { payload: advertisement }) {
      state.scanResults = applyAdvertisement(state.scanResults, advertisement);
    },
    scanResultsExpired(state, { payload: cutoffTime }) {
      state.scanResults = expireScanResults(state.scanResults, cutoffTime);
    },
    scanFailed(state, { payload: scanFailure }) {
      state.scanFailure = scanFailure;
      state.scanResults = [];
    },
    scanRetried(state) {
      state.scanFailure = null;
    },
    unsupportedAdapterFound(state, { payload: deviceId }) {
      state.unsupportedDeviceIds.push(deviceId);
    },
    pairingClosed: () => initialState,
  },
  extraReducers: builder =>
    builder.addCase(adapterUnpaired, () => initialState),
  selectors: {
    selectPairingStep: getPairingStep,
    selectHasBluetoothPermission: state => state.permission === 'granted',
    selectScanResults: state => state.scanResults,
    selectUnsupportedDeviceIds: state => state.unsupportedDeviceIds,
  },
});

export const {
  permissionChecked,
  permissionAnswered,
  bluetoothStateChanged,
  advertisementReceived,
  scanResultsExpired,
  scanFailed,
  scanRetried,
  unsupportedAdapterFound,
  pairingClosed,
} = pairingSlice.actions;
export const {
  selectPairingStep,
  selectHasBluetoothPermission,
  selectScanResults,
  selectUnsupportedDeviceIds,
} = pairingSlice.selectors;
