import { createSlice, isAnyOf, original } from '@reduxjs/toolkit';
import { foregroundChanged, networkChanged } from './phoneSlice';

/** Lets the uploads that could not reach the server try again at once. */
function clearOfflineErrors(state, uploadsById) {
  Object.values(uploadsById)
    .filter(upload => upload.lastError?.kind === 'offline')
    .forEach(upload => {
      state.uploadsById[upload.id] = { ...upload, lastError: null };
    });
}

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: {
    /** @type {'loading'|'loaded'|'failed'} */
    loadStatus: 'loading',
    /** @type {Record<string, import('../../domain/uploads/upload').Upload>} */
    uploadsById: {},
    /** The id of the one upload whose request is in flight. */
    sendingId: null,
  },
  reducers: {
    uploadsLoaded(state, { payload: uploads }) {
      state.loadStatus = 'loaded';
      state.uploadsById = {
        ...Object.fromEntries(uploads.map(upload => [upload.id, upload])),
        // An upload that was queued during the load is the newer version.
        ...original(state.uploadsById),
      };
      clearOfflineErrors(state, state.uploadsById);
    },
    uploadsLoadFailed(state) {
      state.loadStatus = 'failed';
    },
    uploadChanged(state, { payload: upload }) {
      state.uploadsById[upload.id] = upload;
    },
    uploadRemoved(state, { payload: id }) {
      delete state.uploadsById[id];
    },
    sendingIdChanged(state, { payload: id }) {
      state.sendingId = id;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(
      isAnyOf(networkChanged, foregroundChanged),
      (state, { payload: isAvailable }) => {
        if (isAvailable) {
          clearOfflineErrors(state, original(state.uploadsById));
        }
      },
    );
  },
  selectors: {
    selectUploadsLoadStatus: state => state.loadStatus,
    selectUploadsById: state => state.uploadsById,
    selectUploadById: (state, id) => state.uploadsById[id] ?? null,
    selectSendingId: state => state.sendingId,
  },
});

export const {
  uploadsLoaded,
  uploadsLoadFailed,
  uploadChanged,
  uploadRemoved,
  sendingIdChanged,
} = uploadsSlice.actions;
export const {
  selectUploadsLoadStatus,
  selectUploadsById,
  selectUploadById,
  selectSendingId,
} = uploadsSlice.selectors;
