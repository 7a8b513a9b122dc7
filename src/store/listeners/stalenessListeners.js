import {
  STALE_AFTER_MS,
  STATUS_EXPIRY_MS,
  isFresh,
} from '../../domain/session/sampleFreshness';
import {
  selectIsSessionActive,
  selectLastSampleAt,
  selectSessionNumber,
} from '../selectors/sessionSelectors';
import { selectIsConnected } from '../slices/connectionSlice';
import { foregroundChanged, selectIsForeground } from '../slices/phoneSlice';
import {
  samplesTimedOut,
  selectIsStatusCurrent,
  selectSampleStatus,
  statusExpired,
} from '../slices/sessionSlice';
import { refreshStatus } from '../thunks/connectionThunks';
import { matchChange, waitForDelay } from './listenerHelpers';

const EXPIRY_CHECK_INTERVAL_MS = 60_000;

export function addStalenessListeners(startListening) {
  startListening({
    predicate: matchChange(
      selectSampleStatus,
      selectSessionNumber,
      selectLastSampleAt,
    ),
    effect: watchSampleTimeout,
  });

  startListening({ actionCreator: foregroundChanged, effect: checkSampleAge });
  startListening({ actionCreator: foregroundChanged, effect: checkIdleLink });

  startListening({
    predicate: matchChange(selectIsSessionUnreachable, selectIsForeground),
    effect: watchStatusExpiry,
  });
}

/** No timer runs while the app is suspended. */
function checkSampleAge(action, { dispatch, getState, extra: { clock } }) {
  const state = getState();
  if (
    selectSampleStatus(state) === 'live' &&
    !isFresh(selectLastSampleAt(state), clock.now())
  ) {
    dispatch(samplesTimedOut());
  }
}

/** Between sessions, no missing sample reveals a link that stopped notifying. */
function checkIdleLink(action, { dispatch, getState, getOriginalState }) {
  const state = getState();
  const hasEnteredForeground =
    selectIsForeground(state) && !selectIsForeground(getOriginalState());
  if (
    hasEnteredForeground &&
    selectIsConnected(state) &&
    !selectIsSessionActive(state)
  ) {
    dispatch(refreshStatus());
  }
}

function selectIsSessionUnreachable(state) {
  return selectIsSessionActive(state) && !selectIsStatusCurrent(state);
}

/** Polls the clock, because a timer does not count the time that a phone sleeps. */
async function watchStatusExpiry(action, listenerApi) {
  const { dispatch, getState, extra } = listenerApi;
  listenerApi.cancelActiveListeners();
  if (!selectIsSessionUnreachable(getState())) {
    return;
  }
  const lastContactAt = selectLastSampleAt(getState()) ?? extra.clock.now();
  do {
    if (extra.clock.now() - lastContactAt > STATUS_EXPIRY_MS) {
      dispatch(statusExpired());
    }
  } while (await waitForDelay(listenerApi, EXPIRY_CHECK_INTERVAL_MS));
}

/** Restarts with each sample, so a later change of the phone's clock has no effect. */
async function watchSampleTimeout(action, listenerApi) {
  const { dispatch, getState, extra } = listenerApi;
  listenerApi.cancelActiveListeners();
  const sampleStatus = selectSampleStatus(getState());
  if (sampleStatus !== 'awaiting' && sampleStatus !== 'live') {
    return;
  }
  const sampleAgeMs =
    sampleStatus === 'live'
      ? extra.clock.now() - selectLastSampleAt(getState())
      : 0;
  if (await waitForDelay(listenerApi, STALE_AFTER_MS - sampleAgeMs)) {
    dispatch(samplesTimedOut());
  }
}
