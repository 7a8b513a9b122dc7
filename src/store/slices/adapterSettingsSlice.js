import { createSlice } from '@reduxjs/toolkit';
import {
  clampPowerLimit,
  diffSettings,
  hasChanges,
  mergeSettings,
} from '../../domain/adapterSettings';
import { adapterUnpaired } from './adapterSlice';
import { adapterConnected } from './connectionSlice';

const initialState = {
  // The values last read from the adapter.
  settings: null,
  // 'loading' | 'loaded' | 'failed'
  readStatus: 'loading',
  // The driver's unsaved changes: only keys that differ from `settings`.
  edits: {},
  // 'idle' | 'saving' | 'saved' | 'failed'
  saveStatus: 'idle',
  // The changes that the latest save sent.
  writtenChanges: {},
};

export const adapterSettingsSlice = createSlice({
  name: 'adapterSettings',
  initialState,
  reducers: {
    settingsReadStarted(state) {
      state.readStatus = 'loading';
    },
    settingsRead(state, { payload: settings }) {
      state.settings = settings;
      state.readStatus = 'loaded';
      state.edits = diffSettings(settings, state.edits);
      // The write was applied and only its confirmation was lost.
      if (state.saveStatus === 'failed' && !hasChanges(state.edits)) {
        state.saveStatus = 'saved';
      }
    },
    settingsReadFailed(state) {
      state.readStatus = 'failed';
    },
    settingsEdited(state, { payload: changes }) {
      if (state.saveStatus !== 'saving') {
        const edits = mergeSettings(state.edits, changes);
        state.edits = diffSettings(state.settings, edits);
        state.saveStatus = 'idle';
      }
    },
    editsDiscarded(state) {
      state.edits = {};
      state.saveStatus = 'idle';
    },
    saveStarted(state) {
      state.saveStatus = 'saving';
      state.writtenChanges = state.edits;
    },
    saveSucceeded(state) {
      state.edits = {};
      state.saveStatus = 'saved';
    },
    saveFailed(state) {
      // Unpairing resets the state before the save that it interrupts fails.
      if (state.saveStatus === 'saving') {
        state.saveStatus = 'failed';
      }
    },
    saveResultDismissed(state) {
      if (state.saveStatus === 'saved') {
        state.saveStatus = 'idle';
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(adapterUnpaired, () => initialState)
      // The maximum can change between connections, with new firmware.
      .addCase(adapterConnected, ({ edits }, { payload: { maxPowerKw } }) => {
        if (edits.powerLimitKw > maxPowerKw) {
          edits.powerLimitKw = clampPowerLimit(edits.powerLimitKw, maxPowerKw);
        }
      }),
  selectors: {
    /** The values last read from the adapter, or null before the first read. */
    selectAdapterSettings: state => state.settings,
    selectSettingsReadStatus: state => state.readStatus,
    selectSettingsEdits: state => state.edits,
    selectHasUnsavedSettings: state => hasChanges(state.edits),
    /** False during a save, which must not keep the driver from Stop. */
    selectShouldConfirmLeaving: state =>
      hasChanges(state.edits) && state.saveStatus !== 'saving',
    selectSettingsSaveStatus: state => state.saveStatus,
    selectWrittenChanges: state => state.writtenChanges,
    selectWasLimitClamped: ({ settings, writtenChanges }) =>
      settings?.powerLimitKw < writtenChanges.powerLimitKw,
  },
});

export const {
  settingsReadStarted,
  settingsRead,
  settingsReadFailed,
  settingsEdited,
  editsDiscarded,
  saveStarted,
  saveSucceeded,
  saveFailed,
  saveResultDismissed,
} = adapterSettingsSlice.actions;
export const {
  selectAdapterSettings,
  selectSettingsReadStatus,
  selectSettingsEdits,
  selectHasUnsavedSettings,
  selectShouldConfirmLeaving,
  selectSettingsSaveStatus,
  selectWrittenChanges,
  selectWasLimitClamped,
} = adapterSettingsSlice.selectors;
