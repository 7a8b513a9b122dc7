import { createSlice } from '@reduxjs/toolkit';

/** The state of the app process and of the phone that it runs on. */
export const phoneSlice = createSlice({
  name: 'phone',
  initialState: { isStarted: false, isForeground: true, isOnline: true },
  reducers: {
    /** The paired adapter and the preferences have been restored. */
    appStarted(state) {
      state.isStarted = true;
    },
    foregroundChanged(state, { payload: isForeground }) {
      state.isForeground = isForeground;
    },
    networkChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
  },
  selectors: {
    selectIsStarted: state => state.isStarted,
    selectIsForeground: state => state.isForeground,
    selectIsOnline: state => state.isOnline,
  },
});

export const { appStarted, foregroundChanged, networkChanged } =
  phoneSlice.actions;
export const { selectIsStarted, selectIsForeground, selectIsOnline } =
  phoneSlice.selectors;
