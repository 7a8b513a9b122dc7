import { canSearch } from '../../domain/autoCharge';
import { decodeChargerId } from '../../domain/session/chargerId';
import { awaitWithTimeout } from '../../utils/timers';
import {
  selectPaymentStatus,
  selectStartableSessionKey,
} from '../selectors/autoChargeSelectors';
import {
  selectCurrentRecord,
  selectSession,
} from '../selectors/sessionSelectors';
import {
  attemptUpdated,
  searchCancelled,
  searchStarted,
} from '../slices/autoChargeSlice';
import { selectIsForeground } from '../slices/phoneSlice';
import { callAsAccount } from './accountRequestThunks';
import { getFreshFix } from './locationThunks';
import { refreshNetworks } from './networkLinkThunks';

const OPTIONAL_FIX_TIMEOUT_MS = 3000;
// Longer than the timeouts of a search, so only a suspended app exceeds it.
const MAX_SEARCH_DURATION_MS = 45_000;
const REFUSAL_CODES = ['adapterNotLinked', 'alreadyStarted', 'linkDisabled'];

/** Finds the plug-in's EVSE, and starts it if its charger id identifies it. */
export function runAutoCharge() {
  return async (dispatch, getState, { clock }) => {
    const sessionKey = selectStartableSessionKey(getState());
    const status = selectPaymentStatus(getState());
    const isForeground = selectIsForeground(getState());
    if (sessionKey === null || !canSearch({ status, isForeground })) {
      return;
    }
    const deadline = clock.now() + MAX_SEARCH_DURATION_MS;
    const updateAttempt = changes =>
      dispatch(attemptUpdated({ sessionKey, ...changes }));

    dispatch(searchStarted(sessionKey));
    try {
      const result = await dispatch(searchEvses(sessionKey));
      if (result === null) {
        dispatch(searchCancelled(sessionKey));
      } else if (result.start) {
        dispatch(receiveStartState(sessionKey, result.start));
      } else if (clock.now() > deadline) {
        // The car may have left without the app having processed that yet.
        updateAttempt({ status: 'unreachable' });
      } else if (result.match) {
        await dispatch(requestStart(sessionKey, result.match));
      } else if (result.candidates.length > 0) {
        updateAttempt({ status: 'needsChoice', candidates: result.candidates });
      } else {
        updateAttempt({ status: result.location ? 'noEvse' : 'needsLocation' });
      }
    } catch (error) {
      dispatch(failAttempt(sessionKey, error));
    }
  };
}

/** Starts the candidate that the driver chose for the session `sessionKey`. */
export function chooseEvse({ sessionKey, evse }) {
  return async (dispatch, getState) => {
    if (
      selectStartableSessionKey(getState()) === sessionKey &&
      selectPaymentStatus(getState()) === 'needsChoice'
    ) {
      await dispatch(requestStart(sessionKey, evse));
    }
  };
}

export function receiveStartState(sessionKey, startState) {
  return (dispatch, getState, { clock }) => {
    const { id: startId, remainingSeconds, ...fields } = startState;
    const deadline = clock.now() + remainingSeconds * 1000;
    dispatch(attemptUpdated({ ...fields, sessionKey, startId, deadline }));
  };
}

/** Resolves null if the session stops being startable meanwhile. */
function searchEvses(sessionKey) {
  return async (dispatch, getState) => {
    const isStartable = () =>
      selectStartableSessionKey(getState()) === sessionKey;
    const plugIn = selectPlugIn(getState());
    const chargerId = decodeChargerId(selectSession(getState()).chargerId);
    const isFixRequired = chargerId === null && selectIsForeground(getState());
    // Another phone may have disabled the link; then no location is sent.
    const [fix] = await Promise.all([
      dispatch(isFixRequired ? getFreshFix() : getOptionalFix()),
      dispatch(refreshNetworks()),
    ]);
    if (!isStartable()) {
      return null;
    }
    const location = fix && {
      lat: fix.lat,
      lon: fix.lon,
      accuracyMeters: fix.accuracyMeters,
    };
    const result = await dispatch(
      callAsAccount(accountApi =>
        accountApi.searchEvses({ ...plugIn, chargerId, location }),
      ),
    );
    return isStartable() ? { ...result, location } : null;
  };
}

function getOptionalFix() {
  return (dispatch, getState, { clock }) =>
    awaitWithTimeout(dispatch(getFreshFix()), clock, OPTIONAL_FIX_TIMEOUT_MS);
}

function requestStart(sessionKey, { id: evseId, label, networkName }) {
  return async (dispatch, getState) => {
    const body = { ...selectPlugIn(getState()), evseId };
    const names = { evseLabel: label, networkName };
    dispatch(attemptUpdated({ sessionKey, status: 'pending', ...names }));
    try {
      const startState = await dispatch(
        callAsAccount(accountApi => accountApi.requestStart(body)),
      );
      dispatch(receiveStartState(sessionKey, startState));
    } catch (error) {
      dispatch(failAttempt(sessionKey, error));
    }
  };
}

function failAttempt(sessionKey, { code }) {
  const status = REFUSAL_CODES.includes(code) ? code : 'unreachable';
  return attemptUpdated({ sessionKey, status });
}

function selectPlugIn(state) {
  const { serial, session } = selectCurrentRecord(state);
  return { serial, sessionNumber: session.sessionNumber };
}
