import { createSlice } from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    autoConnect: true,
    diagnosticsAsked: false,
    diagnosticsOptIn: false,
    /** Unix milliseconds. Only sessions that started since then are shared. */
    diagnosticsJoinedAt: null,
    locationAsked: false,
  },
  reducers: {
    preferencesChanged(state, { payload: changes }) {
      Object.assign(state, changes);
    },
  },
  selectors: { selectPreferences: state => state },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;
