import { isFreshFix } from '../../domain/locationFix';
import { mergePermissionCheck } from '../../domain/permissions';
import {
  locationPermissionChanged,
  selectLocationPermission,
} from '../slices/locationSlice';
import { updatePreferences } from './preferencesThunks';

/** Resolves the permission without prompting. */
export function checkLocationPermission() {
  return async (dispatch, getState, { device, permissions }) => {
    const status = await permissions.checkPermission('location');
    const permission =
      device.platform === 'android'
        ? mergePermissionCheck(selectLocationPermission(getState()), status)
        : status;
    dispatch(locationPermissionChanged(permission));
    return permission;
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
