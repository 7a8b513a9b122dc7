import {
  getLockScreenState,
  removeNotification,
  updateLockScreenState,
} from '../phone/lockScreen/lockScreenState';

const PRESS_EVENT_TYPE = 1;
const ACTION_PRESS_EVENT_TYPE = 2;

export function createLockScreenControls({ phone }) {
  const isAndroid = phone.platform === 'android';
  const getState = () => getLockScreenState(phone);

  function listActions({ android, ios }) {
    if (isAndroid) {
      return android.actions.map(({ title, pressAction }) => ({
        title,
        pressAction,
        opensApp: Boolean(pressAction.launchActivity),
      }));
    }
    const category = getState().categories.find(
      ({ id }) => id === ios.categoryId,
    );
    return category.actions.map(({ id, title, foreground }) => ({
      title,
      pressAction: { id },
      opensApp: Boolean(foreground),
    }));
  }

  function listVisiblePayloads() {
    const { notifications, foregroundServiceId } = getState();
    const hasTimedOut = ({ id, android, postedAt }) =>
      isAndroid &&
      id !== foregroundServiceId &&
      Date.now() >= postedAt + (android.timeoutAfter ?? Infinity);
    return Object.values(notifications).filter(
      payload => !hasTimedOut(payload),
    );
  }

  function getActivity() {
    const { activity } = getState();
    if (!activity || Date.now() >= (activity.dismissAt ?? Infinity)) {
      return null;
    }
    return {
      ...activity.content,
      isExpired: Date.now() >= (activity.staleAt ?? Infinity),
    };
  }

  function appendToQueue(queueName, entry) {
    updateLockScreenState(phone, {
      [queueName]: [...getState()[queueName], entry],
    });
  }

  function emitPress(type, notification, { pressAction, opensApp }) {
    if (!isAndroid || notification.android.autoCancel !== false) {
      removeNotification(phone, notification.id);
    }
    if (opensApp) {
      phone.updateState({ appState: 'active' });
    }
    appendToQueue('pendingEvents', {
      type,
      detail: { notification, pressAction },
    });
    phone.events.emit('notificationAction');
  }

  return {
    /** What the driver sees and has heard. `isExpired` is ActivityKit's `isStale`. */
    getLockScreen: () => ({
      activity: getActivity(),
      notifications: listVisiblePayloads().map(payload => ({
        id: payload.id,
        title: payload.title,
        body: payload.body,
        progressPercent:
          (isAndroid && payload.android.progress?.current) || null,
        actions: listActions(payload).map(({ title }) => title),
      })),
      sounds: phone.calls.notificationSounds,
      hasForegroundService: getState().foregroundServiceId !== null,
      detectionDeviceId: getState().detectionDeviceId,
    }),

    /** After `terminateApp`, the next app process receives the action. */
    pressNotificationAction(title) {
      const hasTitle = action => action.title === title;
      const notification = listVisiblePayloads().find(payload =>
        listActions(payload).some(hasTitle),
      );
      if (!notification) {
        throw new Error(`no notification has an action with title ${title}`);
      }
      emitPress(
        ACTION_PRESS_EVENT_TYPE,
        notification,
        listActions(notification).find(hasTitle),
      );
    },

    /** Presses the body of the notification with `id`. */
    pressNotification(id) {
      emitPress(PRESS_EVENT_TYPE, getState().notifications[id], {
        pressAction: { id: 'default' },
        opensApp: true,
      });
    },

    pressActivityStop() {
      if (!getActivity()?.canStop) {
        throw new Error('no Live Activity has a Stop button');
      }
      const { sessionKey } = getState().activity;
      appendToQueue('pendingStopRequests', {
        sessionKey,
        requestedAt: Date.now(),
      });
      phone.events.emit('stopIntent');
    },

    terminateApp: () => phone.appProcess.terminate(),

    setLiveActivitiesEnabled(areActivitiesEnabled) {
      const activity = areActivitiesEnabled ? getState().activity : null;
      updateLockScreenState(phone, { areActivitiesEnabled, activity });
    },

    setBatteryOptimized: isBatteryOptimized =>
      updateLockScreenState(phone, { isBatteryOptimized }),
  };
}
