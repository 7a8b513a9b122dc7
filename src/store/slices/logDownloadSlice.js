import { createAction, createSlice } from '@reduxjs/toolkit';
import { adapterUnpaired } from './adapterSlice';
import { adapterDisconnected } from './connectionSlice';

/** The driver pressed "Download log". */
export const downloadRequested = createAction('logDownload/downloadRequested');

const initialState = {
  /**
   * The last five are outcomes. 'entryFailed' means that the adapter could not
   * send some entries; the others are stored.
   *
   * @type {'idle'|'checking'|'downloading'|'upToDate'|'notConnected'|'interrupted'|'entryFailed'|'storageFailed'}
   */
  status: 'idle',
  /** @type {?{entryIndex: number, entryCount: number, fraction: number}} */
  progress: null,
  /** The sessions that the last download added. */
  storedCount: 0,
  /** The adapter overwrote entries that this phone had not downloaded. */
  hasLostEntries: false,
};

export const logDownloadSlice = createSlice({
  name: 'logDownload',
  initialState,
  reducers: {
    downloadStarted(state) {
      state.status = 'checking';
    },
    downloadProgressed(state, { payload: progress }) {
      state.status = 'downloading';
      state.progress = progress;
    },
    downloadFinished(state, { payload: { status, storedCount = 0 } }) {
      state.status = status;
      state.storedCount = storedCount;
      state.progress = null;
    },
    entriesLost(state) {
      state.hasLostEntries = true;
    },
    lostEntriesAcknowledged(state) {
      state.hasLostEntries = false;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(adapterDisconnected, state => {
        // The adapter may record sessions while it is out of range.
        if (state.status === 'upToDate') {
          state.status = 'idle';
        }
      })
      .addCase(adapterUnpaired, () => initialState);
  },
  selectors: { selectLogDownload: state => state },
});

export const {
  downloadStarted,
  downloadProgressed,
  downloadFinished,
  entriesLost,
  lostEntriesAcknowledged,
} = logDownloadSlice.actions;
export const { selectLogDownload } = logDownloadSlice.selectors;
