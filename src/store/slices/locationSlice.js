import { createSlice } from '@reduxjs/toolkit';

export const locationSlice = createSlice({
  name: 'location',
  initialState: {
    /** @type {null|'granted'|'requestable'|'blocked'} Null until checked. */
    permission: null,
  },
  reducers: {
    locationPermissionChanged(state, { payload: permission }) {
      state.permission = permission;
    },
  },
  selectors: { selectLocationPermission: state => state.permission },
});

export const { locationPermissionChanged } = locationSlice.actions;
export const { selectLocationPermission } = locationSlice.selectors;
