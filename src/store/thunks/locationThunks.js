import { isFreshFix } from '../../domain/locationFix';
import {
  locationPermissionChanged,
  selectLocationPermission,
} from '../slices/locationSlice';
import { updatePreferences } from './preferencesThunks';

/** Resolves the permission without prompting. */
export function checkLocationPermission() {
  return async (dispatch, getState, { device, permissions }) => {
    const permission = await permissions.checkPermission('location');
    // On Android only a request tells 'blocked' from 'requestable'.
    const isStillBlocked =
      device.platform === 'android' &&
      permission === 'requestable' &&
      selectLocationPermission(getState()) === 'blocked';
    if (!isStillBlocked) {
      dispatch(locationPermissionChanged(permission));
    }
    return selectLocationPermission(getState());
  };
}

/** Shows the system's prompt, or its settings once the prompt is blocked. */
export function requestLocationPermission() {
  return async (dispatch, getState, { permissions }) => {
    if (selectLocationPermission(getState()) === 'blocked') {
      await permissions.openSystemSettings();
      return;
    }
    const permission = await permissions.requestPermission('location');
    dispatch(locationPermissionChanged(permission));
    await dispatch(updatePreferences({ locationAsked: true }));
  };
}

/**
 * Resolves where the phone is now, or null without permission or without a fix
 * under 60 s old. Never prompts and never rejects.
 */
export function getFreshFix() {
  return async (dispatch, getState, { clock, location }) => {
    try {
      if ((await dispatch(checkLocationPermission())) !== 'granted') {
        return null;
      }
      const fix = await location.getCurrentFix();
      return isFreshFix(fix, clock.now()) ? fix : null;
    } catch {
      return null;
    }
  };
}
