import {
  preferencesChanged,
  selectPreferences,
} from '../slices/preferencesSlice';

export function restorePreferences() {
  return async (dispatch, getState, { preferencesRepository }) => {
    dispatch(preferencesChanged(await preferencesRepository.readPreferences()));
  };
}

/**
 * Applies `changes` at once and stores them. When the write fails, restores the
 * previous values and resolves false.
 */
export function updatePreferences(changes) {
  return async (dispatch, getState, { preferencesRepository }) => {
    const previous = selectPreferences(getState());
    dispatch(preferencesChanged(changes));
    try {
      await preferencesRepository.writePreferences(
        selectPreferences(getState()),
      );
      return true;
    } catch {
      const entries = Object.keys(changes).map(key => [key, previous[key]]);
      dispatch(preferencesChanged(Object.fromEntries(entries)));
      return false;
    }
  };
}
