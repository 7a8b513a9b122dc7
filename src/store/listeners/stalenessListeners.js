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
  selectSessionRecord,
  statusExpired,
} from '../slices/sessionSlice';
import { refreshStatus } from '../thunks/connectionThunks';
import { matchChange, waitForDelay } from './listenerHelpers';

const EXPIRY_CHECK_INTERVAL_MS = 60_000;

export function addStalenessListeners(startListening) {
  startListening({
    predicate: matchChange(selectSampleStatus, selectSessionNumber),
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

async function watchSampleTimeout(action, listenerApi) {
  const { dispatch, getState, signal } = listenerApi;
  listenerApi.cancelActiveListeners();
  const sampleStatus = selectSampleStatus(getState());
  if (sampleStatus === 'awaiting') {
    await waitForDelay(listenerApi, STALE_AFTER_MS);
  } else if (sampleStatus === 'live') {
    await waitUntilSampleIsStale(listenerApi);
  } else {
    return;
  }
  if (!signal.aborted) {
    dispatch(samplesTimedOut());
  }
}

/**
 * Uses one timer and extends it when it fires. Restarting it on every sample
 * would pile up iOS background tasks, which `clearTimeout` does not end.
 */
async function waitUntilSampleIsStale(listenerApi) {
  const { clock } = listenerApi.extra;
  let record = selectSessionRecord(listenerApi.getState());
  let dueAt = record.lastSampleAt + STALE_AFTER_MS;
  while (
    dueAt > clock.now() &&
    (await waitForDelay(listenerApi, dueAt - clock.now()))
  ) {
    const previousRecord = record;
    record = selectSessionRecord(listenerApi.getState());
    if (record.latestSample === previousRecord.latestSample) {
      return;
    }
    // If the clock was set back after the sample, the interval between the two
    // arrivals is still right. If it was set back before, the sample's time is.
    const intervalMs = Math.abs(
      record.lastSampleAt - previousRecord.lastSampleAt,
    );
    dueAt = Math.min(
      record.lastSampleAt + STALE_AFTER_MS,
      clock.now() + Math.min(intervalMs, STALE_AFTER_MS),
    );
  }
}
