import { createSlice } from '@reduxjs/toolkit';

/**
 * `pairedAdapter` is null or `{serial, deviceId, name, firmwareVersion,
 * maxPowerKw, pinRevision, lastSeenAt}`.
 */
export const adapterSlice = createSlice({
  name: 'adapter',
  initialState: { pairedAdapter: null, isUnpairing: false },
  reducers: {
    adapterRestored(state, { payload: adapter }) {
      state.pairedAdapter = adapter;
    },
    adapterPaired(state, { payload: adapter }) {
      state.pairedAdapter = adapter;
    },
    adapterInfoChanged(state, { payload: changes }) {
      if (state.pairedAdapter) {
        Object.assign(state.pairedAdapter, changes);
      }
    },
    unpairingChanged(state, { payload: isUnpairing }) {
      state.isUnpairing = isUnpairing;
    },
    adapterUnpaired(state) {
      state.isUnpairing = false;
      state.pairedAdapter = null;
    },
  },
  selectors: {
    selectPairedAdapter: state => state.pairedAdapter,
    selectIsPaired: state => state.pairedAdapter !== null,
    selectIsUnpairing: state => state.isUnpairing,
  },
});

export const {
  adapterRestored,
  adapterPaired,
  adapterInfoChanged,
  unpairingChanged,
  adapterUnpaired,
} = adapterSlice.actions;
export const { selectPairedAdapter, selectIsPaired, selectIsUnpairing } =
  adapterSlice.selectors;
