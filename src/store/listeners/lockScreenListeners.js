import { isAnyOf } from '@reduxjs/toolkit';
import { LIVE_SCREEN_URL } from '../../config/routeNames';
import { describeEndAlert, needsEndAlert } from '../../domain/session/endAlert';
import {
  selectSessionKey,
  selectStopStatus,
} from '../selectors/sessionSelectors';
import {
  adapterPaired,
  adapterUnpaired,
  selectIsPaired,
} from '../slices/adapterSlice';
import { selectIsForeground } from '../slices/phoneSlice';
import {
  selectAdapterStatus,
  sessionEnded,
  sessionStarted,
} from '../slices/sessionSlice';
import {
  handleNotifierAction,
  openLiveScreen,
  showStopWarning,
} from '../thunks/lockScreenThunks';
import { addChargingDisplayListeners } from './chargingDisplayListeners';
import {
  addDetectionListeners,
  followDetectedAdapter,
} from './detectionListeners';
import { matchChange } from './listenerHelpers';
import { addPlugInListeners } from './plugInListeners';

export function addLockScreenListeners(startListening) {
  addDetectionListeners(startListening);
  addPlugInListeners(startListening);
  addChargingDisplayListeners(startListening);

  let isRegistered = false;
  startListening({
    predicate: () => !isRegistered,
    effect: (action, listenerApi) => {
      isRegistered = true;
      registerLaunchHandlers(listenerApi);
    },
  });
  startListening({
    actionCreator: adapterPaired,
    effect: requestNotificationPermission,
  });
  startListening({ actionCreator: sessionEnded, effect: showEndAlert });
  startListening({
    predicate: matchChange(selectStopStatus),
    effect: updateStopWarning,
  });
  startListening({
    matcher: isAnyOf(sessionStarted, adapterUnpaired),
    effect: (action, { extra }) => extra.notifier.cancel('endAlert'),
  });
  startListening({
    matcher: isAnyOf(sessionEnded, adapterUnpaired),
    effect: (action, { extra }) => extra.notifier.cancel('stopWarning'),
  });
}

/**
 * Runs on the store's first action, while the bundle is still being evaluated.
 * The event that launched the app can arrive before `appStarted`.
 */
function registerLaunchHandlers({ dispatch, extra }) {
  extra.notifier.onAction(notifierAction =>
    dispatch(handleNotifierAction(notifierAction)),
  );
  extra.linking.onUrl(url => {
    if (url === LIVE_SCREEN_URL) {
      dispatch(openLiveScreen());
    }
  });
  extra.backgroundDetection.registerTask(() =>
    dispatch(followDetectedAdapter()),
  );
}

async function requestNotificationPermission(
  action,
  { extra: { permissions } },
) {
  if ((await permissions.checkPermission('notifications')) === 'requestable') {
    await permissions.requestPermission('notifications');
  }
}

function showEndAlert({ payload }, { getState, extra }) {
  const state = getState();
  const status = selectAdapterStatus(state);
  // An adapter that a fault made reboot reports the fault without the session.
  const isAdapterFault = status.state === 'fault' && status.session === null;
  const summary = isAdapterFault ? { ...payload, endReason: 'fault' } : payload;
  if (needsEndAlert(summary, { isForeground: selectIsForeground(state) })) {
    extra.notifier.show({
      id: 'endAlert',
      sessionKey: selectSessionKey(state),
      ...describeEndAlert(summary),
    });
  }
}

/** Also covers a driver who taps Stop on Live, then leaves it or locks the phone. */
function updateStopWarning(action, { dispatch, getState, extra }) {
  const state = getState();
  const stopStatus = selectIsPaired(state) ? selectStopStatus(state) : null;
  if (stopStatus === 'pending') {
    extra.notifier.cancel('stopWarning');
  } else if (stopStatus === 'unconfirmed' && selectIsForeground(state)) {
    dispatch(openLiveScreen());
  } else if (stopStatus === 'unconfirmed') {
    dispatch(
      showStopWarning({ sessionKey: selectSessionKey(state), stopStatus }),
    );
  }
}
