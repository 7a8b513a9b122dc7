import {
  ANDROID_CHANNELS,
  buildDisplayPayload,
  buildMessagePayload,
  ENDED_NOTIFICATION_ID,
  IOS_CATEGORIES,
  ONGOING_NOTIFICATION_ID,
} from './notificationPayloads';

// The values of Notifee's enum.
const EventType = { PRESS: 1, ACTION_PRESS: 2 };

function decodeAction({ pressAction, notification }) {
  return { type: pressAction.id, sessionKey: notification.data.sessionKey };
}

/** Notifications through Notifee, and Android's foreground service. */
export function createNotificationCenter(Notifee, platform, permissions) {
  const isAndroid = platform === 'android';
  let isConfigured = false;
  let finishServiceTask = null;

  Notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishServiceTask = resolve;
      }),
  );

  async function displayNotification(payload) {
    if (!isConfigured) {
      await Notifee.createChannels(ANDROID_CHANNELS);
      await Notifee.setNotificationCategories(IOS_CATEGORIES);
      isConfigured = true;
    }
    await Notifee.displayNotification(payload);
  }

  /** Android 12 and later refuse to start the service from the background. */
  async function tryDisplayAsService(display) {
    // Android 14 terminates an app that starts a `connectedDevice` service
    // without the Bluetooth permission.
    if ((await permissions.checkPermission('bluetooth')) !== 'granted') {
      return false;
    }
    try {
      await displayNotification(
        buildDisplayPayload(display, { asForegroundService: true }),
      );
      return true;
    } catch {
      return false;
    }
  }

  async function cancelOngoingNotification() {
    finishServiceTask?.();
    await Notifee.stopForegroundService();
    await Notifee.cancelNotification(ONGOING_NOTIFICATION_ID);
  }

  return {
    showMessage: message => displayNotification(buildMessagePayload(message)),

    cancelMessage: id => Notifee.cancelNotification(id),

    async showDisplay(display) {
      if (display.content.phase === 'ended') {
        await cancelOngoingNotification();
      } else if (isAndroid && (await tryDisplayAsService(display))) {
        return;
      }
      await displayNotification(
        buildDisplayPayload(display, { asForegroundService: false }),
      );
    },

    async cancelDisplay() {
      await cancelOngoingNotification();
      await Notifee.cancelNotification(ENDED_NOTIFICATION_ID);
    },

    onAction(handler) {
      async function handleEvent({ type, detail }) {
        if (type === EventType.ACTION_PRESS) {
          await handler(decodeAction(detail));
        } else if (type === EventType.PRESS) {
          await handler({ type: 'open' });
        }
      }

      // On Android, Notifee drops the event of an action that opens the app
      // before JavaScript has loaded.
      async function handleLaunchAction() {
        const detail = await Notifee.getInitialNotification();
        if (detail?.pressAction?.id === 'start') {
          await handler(decodeAction(detail));
        }
      }

      Notifee.onBackgroundEvent(handleEvent);
      const unsubscribe = Notifee.onForegroundEvent(handleEvent);
      if (isAndroid) {
        handleLaunchAction();
      }
      return () => {
        unsubscribe();
        Notifee.onBackgroundEvent(async () => {});
      };
    },
  };
}
