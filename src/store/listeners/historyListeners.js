import { isAnyOf } from '@reduxjs/toolkit';
import { createSerialQueue } from '../../utils/promises';
import {
  selectCurrentRecord,
  selectIsSessionActive,
} from '../selectors/sessionSelectors';
import { adapterConnected, selectIsConnected } from '../slices/connectionSlice';
import { historyLoaded, selectHistoryStatus } from '../slices/historySlice';
import {
  downloadFinished,
  downloadRequested,
  downloadStarted,
} from '../slices/logDownloadSlice';
import { appStarted } from '../slices/phoneSlice';
import { sessionEnded } from '../slices/sessionSlice';
import { loadHistory } from '../thunks/historyThunks';
import { downloadLog } from '../thunks/logDownloadThunks';
import { waitForState } from '../thunks/waitForState';
import { waitForDelay } from './listenerHelpers';

const BACKFILL_TIMEOUT_MS = 10_000;
const RETRY_INTERVAL_MS = 3000;
const MAX_ATTEMPT_COUNT = 3;

const isDownloadTrigger = isAnyOf(
  adapterConnected,
  sessionEnded,
  downloadRequested,
  historyLoaded,
);

export function addHistoryListeners(startListening) {
  // Downloads run one after another, so that no entry is stored twice.
  const enqueueDownload = createSerialQueue();

  startListening({
    predicate: (action, state) =>
      appStarted.match(action) ||
      (isDownloadTrigger(action) && selectHistoryStatus(state) === 'failed'),
    effect: (action, { dispatch }) => dispatch(loadHistory()),
  });

  startListening({
    matcher: isDownloadTrigger,
    effect: async (action, listenerApi) => {
      const state = listenerApi.getState();
      // Only the driver's own request reports a missing connection.
      const canDownload =
        selectIsConnected(state) || downloadRequested.match(action);
      if (!canDownload || selectHistoryStatus(state) !== 'loaded') {
        return;
      }
      // This cancels waiting effects. A running download finishes first.
      listenerApi.cancelActiveListeners();
      let attemptCount = 1;
      while (
        (await enqueueDownload(() => runDownload(listenerApi))) &&
        attemptCount < MAX_ATTEMPT_COUNT
      ) {
        attemptCount += 1;
        await waitForDelay(listenerApi, RETRY_INTERVAL_MS);
      }
    },
  });
}

/** Resolves whether another attempt on this connection could store more. */
async function runDownload({ dispatch, getState, signal }) {
  if (signal.aborted) {
    return false;
  }
  dispatch(downloadStarted());
  await dispatch(waitForState(selectIsBackfillIdle, BACKFILL_TIMEOUT_MS));
  const { status, storedCount, hasOpenEntry } = await dispatch(downloadLog());
  dispatch(downloadFinished({ status, storedCount }));

  // The adapter may close an entry a moment after it reports the session's end.
  const isEntryClosing = hasOpenEntry && !selectIsSessionActive(getState());
  return (
    selectIsConnected(getState()) &&
    (status === 'interrupted' || isEntryClosing)
  );
}

/** Live's chart gets the link's bandwidth first. */
function selectIsBackfillIdle(state) {
  return (
    !selectIsConnected(state) || !selectCurrentRecord(state)?.needsBackfill
  );
}
