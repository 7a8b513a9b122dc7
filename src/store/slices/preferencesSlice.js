import { createSlice } from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    autoConnect: true,
    diagnosticsAsked: false,
    diagnosticsOptIn: false,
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
