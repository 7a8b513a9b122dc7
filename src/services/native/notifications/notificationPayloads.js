import { joinDetails } from '../../../utils/formatText';
import { DISPLAY_LIFETIMES_MS } from './displayLifetimes';

export const ONGOING_NOTIFICATION_ID = 'charging';
// Stopping the foreground service removes its notification some time later, so
// the notification that follows it needs another id.
export const ENDED_NOTIFICATION_ID = 'chargingEnded';

// The values of Notifee's enums.
const AndroidImportance = { DEFAULT: 3, HIGH: 4 };
const AndroidStyle = { BIGTEXT: 1 };
const AndroidVisibility = { PUBLIC: 1 };

const ICON_COLOR = '#2F54EB';
const AUDIBLE_CHANNEL = {
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

export const ANDROID_CHANNELS = [
  { id: 'prompt', name: 'Adapter plugged in', ...AUDIBLE_CHANNEL },
  { id: 'endAlert', name: 'Charging ended', ...AUDIBLE_CHANNEL },
  { id: 'stopWarning', name: 'Stop didn’t work', ...AUDIBLE_CHANNEL },
  // No sound. A lower importance would hide it from the lock screen.
  {
    id: 'charging',
    name: 'Charging progress',
    importance: AndroidImportance.DEFAULT,
    vibration: false,
    badge: false,
  },
];

// Start opens the app, because only an app in the foreground may start a Live
// Activity or a foreground service.
const ACTIONS_BY_CATEGORY = {
  start: [
    { id: 'start', title: 'Start', foreground: true },
    { id: 'dismiss', title: 'Dismiss', foreground: false },
  ],
  stop: [{ id: 'stop', title: 'Stop', destructive: true }],
  none: [],
};

export const IOS_CATEGORIES = Object.entries(ACTIONS_BY_CATEGORY).map(
  ([id, actions]) => ({ id, actions }),
);

function buildAndroidOptions({ channelId, categoryId, body }) {
  return {
    channelId,
    smallIcon: 'ic_notification',
    color: ICON_COLOR,
    visibility: AndroidVisibility.PUBLIC,
    showTimestamp: true,
    // Notifee parses the text as HTML, where a newline is only a space.
    style: { type: AndroidStyle.BIGTEXT, text: body.replaceAll('\n', '<br>') },
    pressAction: { id: 'default' },
    actions: ACTIONS_BY_CATEGORY[categoryId].map(
      ({ id, title, foreground }) => ({
        title,
        pressAction: foreground ? { id, launchActivity: 'default' } : { id },
      }),
    ),
  };
}

export function buildMessagePayload({ id, sessionKey, title, body, canStart }) {
  const categoryId = canStart ? 'start' : 'none';
  return {
    id,
    title,
    body,
    data: { sessionKey },
    android: buildAndroidOptions({ channelId: id, categoryId, body }),
    ios: { categoryId, sound: 'default', interruptionLevel: 'timeSensitive' },
  };
}

/**
 * Without a foreground service the process can be suspended at any moment, so
 * the text states the time of its values.
 */
export function buildDisplayPayload(display, { asForegroundService }) {
  const { sessionKey, content, updatedAt } = display;
  const isEnded = content.phase === 'ended';
  const isLive = content.phase === 'live';
  const categoryId = content.canStop ? 'stop' : 'none';
  const readings = isEnded
    ? `${content.valueText} ${content.detailText}`
    : joinDetails(
        content.valueText,
        content.detailText,
        !(isLive && asForegroundService) && content.asOfText,
      );
  const body = content.warningText
    ? `${content.warningText}\n${readings}`
    : readings;
  const hasProgress = isLive && content.socPercent !== null;

  return {
    id: isEnded ? ENDED_NOTIFICATION_ID : ONGOING_NOTIFICATION_ID,
    title: joinDetails(
      content.statusText,
      content.socPercent !== null && content.socText,
    ),
    body,
    data: { sessionKey },
    android: {
      ...buildAndroidOptions({ channelId: 'charging', categoryId, body }),
      ...(hasProgress && {
        progress: { max: 100, current: content.socPercent },
      }),
      asForegroundService,
      autoCancel: isEnded,
      ongoing: asForegroundService,
      onlyAlertOnce: true,
      timestamp: updatedAt,
      timeoutAfter: DISPLAY_LIFETIMES_MS[content.phase],
    },
    ios: {
      categoryId,
      interruptionLevel: 'passive',
      foregroundPresentationOptions: {
        banner: false,
        list: true,
        sound: false,
      },
    },
  };
}
