import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  // 'idle' | 'sending' | 'unconfirmed' | 'changed' | 'notChanged'
  status: 'idle',
  // While 'unconfirmed': the adapter's pinRevision before the request.
  previousRevision: null,
  // The AdapterError code of the latest request that changed nothing.
  errorCode: null,
  remainingAttempts: null,
  lockedUntil: null,
};

export const pinChangeSlice = createSlice({
  name: 'pinChange',
  initialState,
  reducers: {
    pinChangeStarted: () => ({ ...initialState, status: 'sending' }),
    pinChangeSucceeded: () => ({ ...initialState, status: 'changed' }),
    pinChangeFailed: (state, { payload: failure }) => ({
      ...initialState,
      ...failure,
    }),
    pinChangeResponseLost: (state, { payload: previousRevision }) => ({
      ...initialState,
      status: 'unconfirmed',
      previousRevision,
    }),
    // A change from another phone revokes this phone's token, so a higher
    // revision on an authenticated connection is this phone's own change.
    pinRevisionRead(state, { payload: pinRevision }) {
      if (state.status === 'unconfirmed') {
        state.status =
          pinRevision > state.previousRevision ? 'changed' : 'notChanged';
      }
    },
    pinLockoutChanged(state, { payload: lockedUntil }) {
      state.lockedUntil = lockedUntil;
      state.errorCode = null;
    },
    pinChangeCleared: () => initialState,
  },
  selectors: {
    selectPinChange: state => state,
    selectPinChangeStatus: state => state.status,
  },
});

export const {
  pinChangeStarted,
  pinChangeSucceeded,
  pinChangeFailed,
  pinChangeResponseLost,
  pinRevisionRead,
  pinLockoutChanged,
  pinChangeCleared,
} = pinChangeSlice.actions;
export const { selectPinChange, selectPinChangeStatus } =
  pinChangeSlice.selectors;
