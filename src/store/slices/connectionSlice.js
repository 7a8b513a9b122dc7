import { createSlice } from '@reduxjs/toolkit';
import { adapterPaired, adapterUnpaired } from './adapterSlice';

const STATUSES_BY_BLUETOOTH_STATE = {
  off: 'bluetoothOff',
  unsupported: 'bluetoothOff',
  unauthorized: 'bluetoothUnauthorized',
};

const FAILURES_BY_ERROR_CODE = {
  invalidToken: 'pinRequired',
  unsupportedAdapter: 'unsupportedAdapter',
  bluetoothUnauthorized: 'bluetoothUnauthorized',
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    /**
     * 'adopting' lasts while pairing hands over its open connection.
     *
     * @type {'disconnected'|'connecting'|'adopting'|'connected'}
     */
    linkState: 'disconnected',
    /** Why the last attempt failed, when the driver has to be told. */
    failure: null,
    bluetoothState: 'unknown',
    /** The number of unsettled `waitForConnection` calls. */
    waiterCount: 0,
  },
  reducers: {
    bluetoothStateChanged(state, { payload: bluetoothState }) {
      state.bluetoothState = bluetoothState;
    },
    connectionAttemptStarted(state) {
      state.linkState = 'connecting';
      if (state.failure === 'bluetoothUnauthorized') {
        state.failure = null;
      }
    },
    connectionAttemptFailed(state, { payload: errorCode }) {
      state.linkState = 'disconnected';
      state.failure = FAILURES_BY_ERROR_CODE[errorCode] ?? null;
    },
    /** Authenticated, with a current status. The payload is `getInfo`'s result. */
    adapterConnected(state) {
      state.linkState = 'connected';
      state.failure = null;
    },
    adapterDisconnected(state) {
      state.linkState = 'disconnected';
    },
    connectionWaiterAdded(state) {
      state.waiterCount += 1;
    },
    connectionWaiterRemoved(state) {
      state.waiterCount -= 1;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(adapterPaired, state => {
        state.linkState = 'adopting';
        state.failure = null;
      })
      .addCase(adapterUnpaired, state => {
        state.failure = null;
        state.bluetoothState = 'unknown';
      });
  },
  selectors: {
    selectConnectionStatus({ linkState, failure, bluetoothState }) {
      if (linkState === 'connected') {
        return 'connected';
      }
      if (failure === 'pinRequired') {
        return failure;
      }
      return (
        STATUSES_BY_BLUETOOTH_STATE[bluetoothState] ??
        failure ??
        (linkState === 'disconnected' ? 'disconnected' : 'connecting')
      );
    },
    selectIsConnected: state => state.linkState === 'connected',
    /** False while the link is closed, or open for pairing. */
    selectOwnsLink: state => state.linkState !== 'disconnected',
    selectCanReconnect: ({ linkState, failure, bluetoothState }) =>
      (linkState === 'disconnected' || linkState === 'connecting') &&
      failure !== 'pinRequired' &&
      bluetoothState === 'on',
    selectHasConnectionWaiter: state => state.waiterCount > 0,
  },
});

export const {
  bluetoothStateChanged,
  connectionAttemptStarted,
  connectionAttemptFailed,
  adapterConnected,
  adapterDisconnected,
  connectionWaiterAdded,
  connectionWaiterRemoved,
} = connectionSlice.actions;
export const {
  selectConnectionStatus,
  selectIsConnected,
  selectOwnsLink,
  selectCanReconnect,
  selectHasConnectionWaiter,
} = connectionSlice.selectors;
