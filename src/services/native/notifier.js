import { createLiveActivity } from './notifications/liveActivity';
import { createNotificationCenter } from './notifications/notificationCenter';

/**
 * @typedef {object} Message An audible notification.
 * @property {'prompt'|'endAlert'|'stopWarning'} id
 * @property {string} sessionKey
 * @property {string} title
 * @property {string} body
 * @property {boolean} [canStart] Adds the actions Start and Dismiss.
 *
 * @typedef {object} ChargingDisplay The silent display of a session.
 * @property {'charging'} id
 * @property {string} sessionKey
 * @property {object} content The fields of ContentState in ChargingAttributes.swift.
 * @property {number} updatedAt When `content` was current, in Unix milliseconds.
 * @property {boolean} [hasAlert] An 'endAlert' message reports the same end.
 *
 * @typedef {object} NotifierAction
 * @property {'start'|'dismiss'|'stop'|'open'} type 'open' is a press on the body.
 * @property {string} [sessionKey] Absent for 'open'.
 */

/** The lock screen: notifications, and on iOS the Live Activity. */
export function createNotifier(
  { LiveActivity, Notifee, Platform },
  permissions,
) {
  const notificationCenter = createNotificationCenter(
    Notifee,
    Platform.OS,
    permissions,
  );
  const liveActivity = LiveActivity && createLiveActivity(LiveActivity);
  let lastOperation = Promise.resolve();

  // The native calls complete in any order, so an update could otherwise bring
  // back a display that was cancelled after it.
  function enqueueOperation(operation) {
    lastOperation = lastOperation.then(operation).catch(error => {
      console.warn('Notifier operation failed', error);
    });
    return lastOperation;
  }

  async function showChargingDisplay(display) {
    const isShownAsActivity = await liveActivity?.showDisplay(display);
    if (isShownAsActivity || display.hasAlert) {
      await notificationCenter.cancelDisplay();
    } else {
      await notificationCenter.showDisplay(display);
    }
  }

  async function cancelChargingDisplay() {
    await liveActivity?.cancelDisplay();
    await notificationCenter.cancelDisplay();
  }

  return {
    /**
     * Replaces the notification with the same `id`. Never rejects.
     *
     * @param {Message|ChargingDisplay} notification
     */
    show: notification =>
      enqueueOperation(() =>
        notification.id === 'charging'
          ? showChargingDisplay(notification)
          : notificationCenter.showMessage(notification),
      ),

    /** Also removes what an earlier process showed. Never rejects. */
    cancel: id =>
      enqueueOperation(() =>
        id === 'charging'
          ? cancelChargingDisplay()
          : notificationCenter.cancelMessage(id),
      ),

    /**
     * Registers the only handler, which also receives the action that launched
     * the app. The process is kept running until the handler has resolved and
     * its notifications are shown.
     *
     * @param {(action: NotifierAction) => Promise<void>} handler
     */
    onAction(handler) {
      async function handleAction(action) {
        await handler(action);
        await lastOperation;
      }
      const unsubscribeFromNotifications =
        notificationCenter.onAction(handleAction);
      const unsubscribeFromActivity = liveActivity?.onAction(handleAction);
      return () => {
        unsubscribeFromNotifications();
        unsubscribeFromActivity?.();
      };
    },
  };
}
