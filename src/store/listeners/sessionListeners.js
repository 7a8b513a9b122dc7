import { isAnyOf } from '@reduxjs/toolkit';
import {
  getSessionKey,
  summarizeSession,
} from '../../domain/session/sessionRecord';
import { isSampleOfStatus } from '../../domain/session/sessionState';
import { selectElapsedMs } from '../selectors/readingSelectors';
import { selectAdapterSettings } from '../slices/adapterSettingsSlice';
import { selectPairedAdapter } from '../slices/adapterSlice';
import {
  adapterDisconnected,
  selectIsConnected,
  selectOwnsLink,
} from '../slices/connectionSlice';
import { appStarted, foregroundChanged } from '../slices/phoneSlice';
import {
  backfillCompleted,
  sampleReceived,
  selectAdapterStatus,
  selectIsSimulated,
  selectSessionRecord,
  sessionEnded,
  sessionStarted,
  statusReceived,
} from '../slices/sessionSlice';
import { refreshStatus } from '../thunks/connectionThunks';
import { addBackfillListeners } from './backfillListeners';
import { matchChange } from './listenerHelpers';
import { addStalenessListeners } from './stalenessListeners';

const STORAGE_INTERVAL_MS = 30_000;

export function addSessionListeners(startListening) {
  addStalenessListeners(startListening);
  addBackfillListeners(startListening);

  startListening({ actionCreator: appStarted, effect: forwardLinkEvents });
  startListening({
    actionCreator: sampleReceived,
    effect: recoverMissedStatus,
  });
  startListening({
    actionCreator: statusReceived,
    effect: announceSessionChanges,
  });
  startListening({
    matcher: isAnyOf(
      sessionStarted,
      sessionEnded,
      backfillCompleted,
      adapterDisconnected,
      foregroundChanged,
    ),
    effect: storeLastSession,
  });
  startListening({
    predicate: matchChange(selectStorageIntervalIndex),
    effect: storeLastSession,
  });
}

function forwardLinkEvents(action, { dispatch, getState, extra }) {
  function subscribeToLink(link, selectIsSource) {
    link.onStatus(status => {
      if (selectIsSource(getState())) {
        const serial = selectPairedAdapter(getState())?.serial ?? null;
        dispatch(statusReceived({ serial, status }));
      }
    });
    link.onSample(sample => {
      if (selectIsSource(getState())) {
        const receivedAt = extra.clock.now();
        const adapterLimits = selectAdapterLimits(getState());
        dispatch(sampleReceived({ sample, receivedAt, adapterLimits }));
      }
    });
  }
  subscribeToLink(extra.adapterLink, selectOwnsLink);
  subscribeToLink(extra.simulatedLink, selectIsSimulated);
}

function selectAdapterLimits(state) {
  return {
    powerLimitKw: selectAdapterSettings(state)?.powerLimitKw ?? null,
    adapterMaxKw: selectPairedAdapter(state)?.maxPowerKw ?? null,
  };
}

/** A sample that contradicts the status shows that a status event was missed. */
async function recoverMissedStatus({ payload: { sample } }, listenerApi) {
  const state = listenerApi.getState();
  if (
    selectIsConnected(state) &&
    !isSampleOfStatus(sample, selectAdapterStatus(state))
  ) {
    listenerApi.unsubscribe();
    await listenerApi.dispatch(refreshStatus());
    listenerApi.subscribe();
  }
}

function announceSessionChanges(action, listenerApi) {
  const { dispatch, getState, getOriginalState, extra } = listenerApi;
  const previous = selectSessionRecord(getOriginalState());
  const record = selectSessionRecord(getState());
  if (!record || selectIsSimulated(getState())) {
    return;
  }
  const isNew = !previous || getSessionKey(previous) !== getSessionKey(record);
  const wasOpen = previous?.isClosed === false;
  if (isNew && wasOpen) {
    dispatch(sessionEnded(summarizeSession(previous)));
  }
  if (isNew && !record.isClosed) {
    dispatch(sessionStarted(summarizeSession(record)));
  }
  if ((isNew || wasOpen) && record.isClosed) {
    dispatch(sessionEnded(summarizeSession(record)));
    if (record.state === 'fault') {
      extra.haptics.playFeedback('error');
    }
  }
}

function selectStorageIntervalIndex(state) {
  return Math.floor((selectElapsedMs(state) ?? 0) / STORAGE_INTERVAL_MS);
}

async function storeLastSession(action, { getState, extra }) {
  const record = selectSessionRecord(getState());
  // The simulation runs only while no adapter is paired.
  if (!record || !selectPairedAdapter(getState())) {
    return;
  }
  try {
    await extra.lastSessionRepository.writeLastSession(record);
  } catch {
    // Nothing is lost: the adapter's log holds the session.
  }
}
