import {
  appStarted,
  foregroundChanged,
  networkChanged,
} from '../slices/phoneSlice';
import { restoreAccount } from './accountThunks';
import { restoreAdapter } from './adapterThunks';
import { restoreFirmware } from './firmwareThunks';
import { restorePreferences } from './preferencesThunks';

/** Runs once per process, whether or not a screen is ever mounted. */
export function startApp() {
  return async (dispatch, getState, { appState, network }) => {
    dispatch(foregroundChanged(appState.isForeground()));
    appState.onChange(isForeground =>
      dispatch(foregroundChanged(isForeground)),
    );
    network.onChange(isOnline => dispatch(networkChanged(isOnline)));

    // An unreadable record leaves its defaults in place; the app still opens.
    await Promise.allSettled([
      dispatch(restorePreferences()),
      dispatch(restoreAdapter()).then(() => dispatch(restoreFirmware())),
      dispatch(restoreAccount()),
    ]);
    dispatch(appStarted());
  };
}
