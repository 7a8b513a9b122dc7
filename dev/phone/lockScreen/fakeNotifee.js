import {
  drainQueue,
  getLockScreenState,
  removeNotification,
  updateLockScreenState,
} from './lockScreenState';

/** Notifee. Each sound that it plays is recorded in `phone.calls.notificationSounds`. */
export function createFakeNotifee(phone, appProcess) {
  const isAndroid = phone.platform === 'android';
  const getState = () => getLockScreenState(phone);
  const isInBackground = () => phone.state.appState === 'background';
  const launchEvents = drainQueue(phone, 'pendingEvents');
  let handleBackgroundEvent = null;

  function stopService() {
    const { foregroundServiceId } = getState();
    if (foregroundServiceId) {
      removeNotification(phone, foregroundServiceId);
      updateLockScreenState(phone, { foregroundServiceId: null });
    }
  }

  function startService(id) {
    const { foregroundServiceId, isBatteryOptimized } = getState();
    if (!foregroundServiceId && isInBackground() && isBatteryOptimized) {
      throw new Error('startForegroundService() not allowed');
    }
    updateLockScreenState(phone, { foregroundServiceId: id });
  }

  function hasSound({ android, ios }) {
    const channel = getState().channels.find(
      ({ id }) => id === android.channelId,
    );
    return Boolean(isAndroid ? channel.sound : ios.sound);
  }

  function displayNotification(payload) {
    if (isAndroid && payload.android.asForegroundService) {
      startService(payload.id);
    }
    // Without the permission, the service runs and nothing is shown.
    if (phone.state.permissions.notifications !== 'granted') {
      return;
    }
    if (hasSound(payload)) {
      phone.calls.notificationSounds.push(payload.id);
    }
    updateLockScreenState(phone, {
      notifications: {
        ...getState().notifications,
        [payload.id]: { ...payload, postedAt: Date.now() },
      },
    });
  }

  function cancelNotification(id) {
    if (id !== getState().foregroundServiceId) {
      removeNotification(phone, id);
    }
  }

  function bindToProcess(operation) {
    return (...args) =>
      appProcess.waitIfTerminated().then(() => operation(...args));
  }

  // On Android the event of an action that opens the app is not delivered.
  const isDropped = ({ detail }) => Boolean(detail.pressAction.launchActivity);

  // The service ends with its process. A page reload ends one without the signal.
  stopService();
  appProcess.signal.addEventListener('abort', stopService);
  phone.calls.notificationSounds ??= [];

  return {
    createChannels: bindToProcess(channels =>
      updateLockScreenState(phone, { channels }),
    ),
    setNotificationCategories: bindToProcess(categories =>
      updateLockScreenState(phone, { categories }),
    ),
    displayNotification: bindToProcess(displayNotification),
    cancelNotification: bindToProcess(cancelNotification),
    stopForegroundService: bindToProcess(stopService),
    isBatteryOptimizationEnabled: bindToProcess(
      () => getState().isBatteryOptimized,
    ),
    getInitialNotification: bindToProcess(
      () => launchEvents.at(-1)?.detail ?? null,
    ),

    registerForegroundService() {},

    onBackgroundEvent(handler) {
      handleBackgroundEvent = handler;
    },

    onForegroundEvent(handleForegroundEvent) {
      const deliverEvent = bindToProcess(event =>
        isInBackground()
          ? handleBackgroundEvent(event)
          : handleForegroundEvent(event),
      );
      launchEvents.filter(event => !isDropped(event)).forEach(deliverEvent);
      return appProcess.subscribe('notificationAction', () =>
        drainQueue(phone, 'pendingEvents').forEach(deliverEvent),
      ).remove;
    },
  };
}
