import { needsEndAlert } from '../../domain/session/endAlert';
import {
  selectDisplayContent,
  selectDisplayPhase,
  selectStatusText,
} from '../selectors/lockScreenSelectors';
import {
  selectIsSessionOpen,
  selectLastSampleAt,
  selectSessionKey,
  selectSessionSummary,
  selectStopStatus,
} from '../selectors/sessionSelectors';
import { backgroundSessionDetected } from '../slices/lockScreenSlice';
import { appStarted, selectIsForeground } from '../slices/phoneSlice';
import {
  selectIsStatusCurrent,
  selectSessionRecord,
} from '../slices/sessionSlice';
import { ACTION_CONNECTION_TIMEOUT_MS } from '../thunks/lockScreenThunks';
import { waitForState } from '../thunks/waitForState';
import { matchChange } from './listenerHelpers';

const UPDATE_INTERVAL_MS = 5000;
const BACKFILL_TIMEOUT_MS = 3000;
// A Stop that launched the app reports its failure on the existing display first.
const ORPHAN_TIMEOUT_MS = ACTION_CONNECTION_TIMEOUT_MS + 5000;

export function addChargingDisplayListeners(startListening) {
  startListening({ actionCreator: appStarted, effect: removeOrphanedDisplay });

  startListening({
    predicate: matchChange(selectIsSessionInBackground),
    effect: (action, { dispatch, getState }) => {
      if (selectIsSessionInBackground(getState())) {
        dispatch(backgroundSessionDetected());
      }
    },
  });

  startListening({
    predicate: matchChange(
      selectDisplayPhase,
      selectSessionKey,
      selectStatusText,
      selectStopStatus,
      selectUpdateIntervalIndex,
      // In the foreground, a Live Activity or a service replaces the fallback.
      selectIsForeground,
    ),
    effect: updateDisplay,
  });
}

/** Throttles new readings without a timer. Any other change is shown at once. */
function selectUpdateIntervalIndex(state) {
  return Math.floor((selectLastSampleAt(state) ?? 0) / UPDATE_INTERVAL_MS);
}

function selectIsSessionInBackground(state) {
  return selectIsSessionOpen(state) && !selectIsForeground(state);
}

async function updateDisplay(action, listenerApi) {
  const { dispatch, getState, getOriginalState, extra } = listenerApi;
  const phase = selectDisplayPhase(getState());
  const previousPhase = selectDisplayPhase(getOriginalState());

  if (phase === 'ended') {
    // An ended Live Activity cannot be updated, so the end is shown only once,
    // after the adapter's log has completed the totals.
    if (previousPhase !== 'ended') {
      const isComplete = state => !selectSessionRecord(state).needsBackfill;
      await dispatch(waitForState(isComplete, BACKFILL_TIMEOUT_MS));
      showDisplay(getState(), extra);
    }
    return;
  }
  if (previousPhase === 'ended' || (previousPhase !== null && phase === null)) {
    extra.notifier.cancel('charging');
  }
  showDisplay(getState(), extra);
}

function showDisplay(state, { clock, notifier }) {
  const phase = selectDisplayPhase(state);
  if (phase === null) {
    return;
  }
  const summary = selectSessionSummary(state);
  const isEnded = phase === 'ended';
  notifier.show({
    id: 'charging',
    sessionKey: selectSessionKey(state),
    content: selectDisplayContent(state),
    updatedAt: isEnded ? clock.now() : (summary.lastSampleAt ?? clock.now()),
    hasAlert: isEnded && needsEndAlert(summary, { isForeground: false }),
  });
}

/**
 * A display outlives the process. While its session may still be running it is
 * kept for the next status, because iOS cannot start another in the background.
 */
async function removeOrphanedDisplay(action, { dispatch, getState, extra }) {
  if (selectIsSessionOpen(getState())) {
    await dispatch(waitForState(selectIsStatusCurrent, ORPHAN_TIMEOUT_MS));
  }
  if (selectDisplayPhase(getState()) === null) {
    extra.notifier.cancel('charging');
  }
}
