import { createSlice, nanoid } from '@reduxjs/toolkit';

const initialState = {
  // Identifies one visit to the PIN screen, so that late results are ignored.
  entryId: null,
  // {deviceId, serial, publicKey?}. Once known, only `publicKey` gets the PIN.
  target: null,
  // 'connecting' | 'connectionFailed' | 'ready' | 'verifying' | 'storing' | 'paired'
  step: 'connecting',
  // null, 'storageFailed' or an AdapterError code.
  errorCode: null,
  remainingAttempts: null,
  lockedUntil: null,
};

/** Authorizing one adapter and entering its PIN. */
export const pinEntrySlice = createSlice({
  name: 'pinEntry',
  initialState,
  reducers: {
    pinEntryOpened: {
      prepare: target => ({ payload: { target, entryId: nanoid() } }),
      reducer: (state, { payload }) => ({ ...initialState, ...payload }),
    },
    pinEntryUpdated(state, { payload: changes }) {
      if (changes.entryId === state.entryId) {
        Object.assign(state, changes);
      }
    },
    pinEntryUnlocked(state) {
      state.lockedUntil = null;
      state.errorCode = null;
    },
    pinEntryClosed: () => initialState,
  },
  selectors: { selectPinEntry: state => state },
});

export const {
  pinEntryOpened,
  pinEntryUpdated,
  pinEntryUnlocked,
  pinEntryClosed,
} = pinEntrySlice.actions;
export const { selectPinEntry } = pinEntrySlice.selectors;
