import { hasChanges, isWriteApplied } from '../../domain/adapterSettings';
import { ignoreError } from '../../utils/promises';
import {
  saveFailed,
  saveStarted,
  saveSucceeded,
  selectAdapterSettings,
  selectSettingsEdits,
  selectSettingsSaveStatus,
  settingsRead,
  settingsReadFailed,
  settingsReadStarted,
} from '../slices/adapterSettingsSlice';

/** Resolves the settings, or null when they could not be read. */
export function readAdapterSettings() {
  return async (dispatch, getState, { adapterLink }) => {
    dispatch(settingsReadStarted());
    const settings = await adapterLink.readSettings().catch(() => null);
    dispatch(settings ? settingsRead(settings) : settingsReadFailed());
    return settings;
  };
}

/**
 * Writes the edited keys, reads the settings back and resolves whether they
 * were saved. A failure keeps the edits.
 */
export function saveAdapterSettings() {
  return async (dispatch, getState, { adapterLink, haptics }) => {
    const previous = selectAdapterSettings(getState());
    const changes = selectSettingsEdits(getState());
    const isSaving = selectSettingsSaveStatus(getState()) === 'saving';
    if (isSaving || !hasChanges(changes)) {
      return false;
    }

    dispatch(saveStarted());
    // Only the read-back decides: a write without a response may have been
    // applied, and an acknowledged one may not have been.
    await adapterLink.writeSettings(changes).catch(ignoreError);
    const readBack = await dispatch(readAdapterSettings());
    const isSaved =
      readBack !== null && isWriteApplied({ previous, changes, readBack });

    dispatch(isSaved ? saveSucceeded() : saveFailed());
    haptics.playFeedback(isSaved ? 'success' : 'error');
    return isSaved;
  };
}
