import { createSlice } from '@reduxjs/toolkit';
import { foregroundChanged } from './phoneSlice';

export const lockScreenSlice = createSlice({
  name: 'lockScreen',
  initialState: {
    /**
     * The plug-in prompt that this process is showing.
     *
     * @type {null|'start'|'information'}
     */
    promptKind: null,
    /** A session has run since the app was last in the foreground. */
    hasBackgroundSession: false,
    /** The navigator is to show Live, whichever screen is open. */
    isLiveScreenRequested: false,
  },
  reducers: {
    promptChanged(state, { payload: promptKind }) {
      state.promptKind = promptKind;
    },
    backgroundSessionDetected(state) {
      state.hasBackgroundSession = true;
    },
    liveScreenRequested(state) {
      state.isLiveScreenRequested = true;
    },
    liveScreenOpened(state) {
      state.isLiveScreenRequested = false;
    },
  },
  extraReducers: builder => {
    builder.addCase(foregroundChanged, (state, { payload: isForeground }) => {
      if (isForeground) {
        state.hasBackgroundSession = false;
      }
    });
  },
  selectors: {
    selectPromptKind: state => state.promptKind,
    selectHasBackgroundSession: state => state.hasBackgroundSession,
    selectIsLiveScreenRequested: state => state.isLiveScreenRequested,
  },
});

export const {
  promptChanged,
  backgroundSessionDetected,
  liveScreenRequested,
  liveScreenOpened,
} = lockScreenSlice.actions;
export const {
  selectPromptKind,
  selectHasBackgroundSession,
  selectIsLiveScreenRequested,
} = lockScreenSlice.selectors;
