import { createSlice } from '@reduxjs/toolkit';
import { isSignInEnd } from './accountSlice';

const initialState = {
  /**
   * `{sessionKey, status}`, and as they become known `candidates`, `startId`,
   * `networkName`, `evseLabel` and the result's `deadline`.
   */
  attempt: null,
  /** The session whose picker opens as soon as a choice is needed. */
  pickerSessionKey: null,
};

export const autoChargeSlice = createSlice({
  name: 'autoCharge',
  initialState,
  reducers: {
    searchStarted(state, { payload: sessionKey }) {
      state.attempt = { sessionKey, status: 'searching' };
    },
    searchCancelled(state, { payload: sessionKey }) {
      if (state.attempt?.sessionKey === sessionKey) {
        state.attempt = null;
      }
    },
    attemptUpdated(state, { payload: changes }) {
      if (state.attempt?.sessionKey === changes.sessionKey) {
        Object.assign(state.attempt, changes);
      }
    },
    pickerRequestChanged(state, { payload: sessionKey }) {
      state.pickerSessionKey = sessionKey;
    },
  },
  extraReducers: builder => builder.addMatcher(isSignInEnd, () => initialState),
});

export const {
  searchStarted,
  searchCancelled,
  attemptUpdated,
  pickerRequestChanged,
} = autoChargeSlice.actions;
