import {
  selectIsSessionOpen,
  selectStopStatus,
} from '../selectors/sessionSelectors';
import {
  adapterInfoChanged,
  selectIsPaired,
  selectIsUnpairing,
  selectPairedAdapter,
} from '../slices/adapterSlice';
import {
  adapterDisconnected,
  bluetoothStateChanged,
  selectCanReconnect,
  selectHasConnectionWaiter,
  selectIsConnected,
} from '../slices/connectionSlice';
import {
  appStarted,
  selectIsForeground,
  selectIsStarted,
} from '../slices/phoneSlice';
import { selectPreferences } from '../slices/preferencesSlice';
import { linkClosed, selectSampleStatus } from '../slices/sessionSlice';
import { connectToPairedAdapter } from '../thunks/connectionThunks';
import { matchChange, waitForDelay } from './listenerHelpers';

const RECONNECT_INTERVAL_MS = 3000;

export function addConnectionListeners(startListening) {
  let unsubscribeFromBluetoothState = null;

  startListening({ actionCreator: appStarted, effect: watchDisconnections });

  // Only while paired, because on iOS the subscription prompts for permission.
  startListening({
    predicate: matchChange(selectIsPaired),
    effect: (action, { dispatch, getState, extra: { adapterLink } }) => {
      unsubscribeFromBluetoothState?.();
      unsubscribeFromBluetoothState = selectIsPaired(getState())
        ? adapterLink.onBluetoothState(bluetoothState =>
            dispatch(bluetoothStateChanged(bluetoothState)),
          )
        : null;
    },
  });

  startListening({
    predicate: matchChange(selectReconnectMode),
    effect: runConnectionAttempts,
  });

  startListening({
    predicate: matchChange(selectIsLinkStalled),
    effect: (action, { getState, extra: { adapterLink } }) => {
      if (selectIsLinkStalled(getState())) {
        adapterLink.disconnect();
      }
    },
  });

  startListening({ actionCreator: adapterInfoChanged, effect: storeAdapter });
}

/**
 * Timers stop in a suspended app, so in the background the system is asked to
 * hold a pending connection. Android completes one too slowly for a caller of
 * `waitForConnection`, such as a Stop from the lock screen.
 *
 * @returns {null|'direct'|'pending'}
 */
function selectReconnectMode(state) {
  if (
    !selectIsStarted(state) ||
    !selectIsPaired(state) ||
    selectIsUnpairing(state) ||
    !selectCanReconnect(state)
  ) {
    return null;
  }
  if (selectIsForeground(state) || selectHasConnectionWaiter(state)) {
    return 'direct';
  }
  const isConnectionNeeded =
    selectPreferences(state).autoConnect || selectIsSessionOpen(state);
  return isConnectionNeeded ? 'pending' : null;
}

/** A pending Stop keeps the link, which may still carry its acknowledgment. */
function selectIsLinkStalled(state) {
  return (
    selectIsConnected(state) &&
    selectSampleStatus(state) === 'timedOut' &&
    selectStopStatus(state) !== 'pending'
  );
}

function watchDisconnections(action, { dispatch, getState, extra }) {
  extra.adapterLink.onDisconnect(() => {
    dispatch(linkClosed());
    if (selectIsConnected(getState())) {
      dispatch(adapterDisconnected());
      dispatch(adapterInfoChanged({ lastSeenAt: extra.clock.now() }));
    }
  });
}

/** Repeats one attempt at a time until the mode changes, as success makes it. */
async function runConnectionAttempts(action, listenerApi) {
  const { dispatch, getState, signal } = listenerApi;
  listenerApi.cancelActiveListeners();
  const mode = selectReconnectMode(getState());
  if (mode === null) {
    return;
  }
  const isPending = mode === 'pending';
  if (!isPending && adapterDisconnected.match(action)) {
    await waitForDelay(listenerApi, RECONNECT_INTERVAL_MS);
  }
  while (!signal.aborted) {
    await dispatch(connectToPairedAdapter({ isPending, signal }));
    await waitForDelay(listenerApi, RECONNECT_INTERVAL_MS);
  }
}

async function storeAdapter(action, { getState, extra }) {
  const adapter = selectPairedAdapter(getState());
  if (!adapter || selectIsUnpairing(getState())) {
    return;
  }
  try {
    await extra.adapterRepository.writeAdapter(adapter);
  } catch {
    // The previous record stays valid, and each connection refreshes it.
  }
}
