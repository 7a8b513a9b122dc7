import { isAnyOf } from '@reduxjs/toolkit';
import {
  selectIsSessionActive,
  selectSessionKey,
} from '../selectors/sessionSelectors';
import { selectIsConnected } from '../slices/connectionSlice';
import { selectLocationPermission } from '../slices/locationSlice';
import {
  appStarted,
  foregroundChanged,
  selectIsForeground,
} from '../slices/phoneSlice';
import { checkLocationPermission, getFreshFix } from '../thunks/locationThunks';
import { matchChange, waitForDelay } from './listenerHelpers';

const RETRY_INTERVAL_MS = 30_000;
const MAX_ATTEMPT_COUNT = 3;

/** Records each session's location, for the log download to join later. */
export function addLocationListeners(startListening) {
  startListening({
    matcher: isAnyOf(appStarted, foregroundChanged),
    effect: (action, { dispatch }) => dispatch(checkLocationPermission()),
  });

  startListening({
    predicate: matchChange(
      selectNearbySessionKey,
      selectIsForeground,
      selectLocationPermission,
    ),
    effect: captureLocation,
  });
}

/** A connection during a session is the evidence that the phone is at its charger. */
function selectNearbySessionKey(state) {
  return selectIsConnected(state) && selectIsSessionActive(state)
    ? selectSessionKey(state)
    : null;
}

async function captureLocation(action, listenerApi) {
  const { getState, extra, signal } = listenerApi;
  listenerApi.cancelActiveListeners();
  const sessionKey = selectNearbySessionKey(getState());
  if (sessionKey === null) {
    return;
  }
  try {
    if (await extra.sessionRepository.readLocation(sessionKey)) {
      return;
    }
    const fix = await acquireFix(listenerApi);
    // The session's end and a disconnection both abort `signal`.
    if (fix && !signal.aborted) {
      await extra.sessionRepository.writeLocation(sessionKey, fix);
    }
  } catch {
    // The session is listed without a location.
  }
}

/** Retries only in the foreground, because the permission yields no fix outside it. */
async function acquireFix(listenerApi) {
  const { dispatch, getState, signal } = listenerApi;
  for (let attemptCount = 1; !signal.aborted; attemptCount++) {
    const fix = await dispatch(getFreshFix());
    const canRetry =
      attemptCount < MAX_ATTEMPT_COUNT &&
      selectIsForeground(getState()) &&
      selectLocationPermission(getState()) === 'granted';
    if (fix || !canRetry) {
      return fix;
    }
    await waitForDelay(listenerApi, RETRY_INTERVAL_MS);
  }
  return null;
}
