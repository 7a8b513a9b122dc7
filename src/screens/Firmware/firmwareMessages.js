import { MIN_BATTERY_PERCENT } from '../../domain/firmware';

/** Why Install or Retry is disabled. */
export const BLOCKER_MESSAGES = {
  sessionActive: {
    icon: 'lightning-bolt',
    title: 'Can’t update while charging',
    message:
      'The adapter has to restart. Install it once this charge has ended.',
  },
  lowBattery: {
    icon: 'battery-alert-variant-outline',
    title: 'Your phone’s battery is too low',
    message: `Charge it to at least ${MIN_BATTERY_PERCENT}% first.`,
  },
  notConnected: {
    icon: 'bluetooth-off',
    title: 'Connect the adapter to update',
    message: 'Plug it in, and keep your phone nearby with Bluetooth on.',
  },
  offline: {
    icon: 'cloud-off-outline',
    title: 'You’re offline',
    message: 'Connect to the internet to download this update.',
  },
};

/** For each `reason` of a FirmwareUpdateError. */
export const FAILURE_MESSAGES = {
  sessionActive: {
    title: 'A charge started',
    message: 'Charging isn’t affected. Retry once it has ended.',
  },
  lowBattery: {
    title: 'Your phone’s battery ran low',
    message: `Charge it to at least ${MIN_BATTERY_PERCENT}%, then retry.`,
  },
  notConnected: {
    title: 'The connection was lost',
    message: 'Move closer to the adapter, and retry once it’s connected.',
  },
  downloadFailed: {
    title: 'The download didn’t finish',
    message: 'Check your internet connection, then retry.',
  },
  storageFailed: {
    title: 'Your phone couldn’t save the update',
    message: 'Free up some space, then retry.',
  },
  checksumMismatch: {
    title: 'The download was damaged',
    message: 'Nothing was sent to the adapter. Retry to download it again.',
  },
  transferFailed: {
    title: 'The transfer didn’t finish',
    message: 'Move closer to the adapter, and retry once it’s connected.',
  },
  transferCorrupted: {
    title: 'The update was damaged on its way',
    message: 'The adapter noticed and discarded it. Retry to send it again.',
  },
  imageRejected: {
    title: 'The adapter refused this update',
    message: 'Nothing has changed. If this happens again, contact support.',
  },
};

/** Whether the message of `failure` already says how to clear `blocker`. */
export function isBlockerExplained(blocker, failure) {
  return (
    blocker === failure ||
    (blocker === 'notConnected' && failure === 'transferFailed')
  );
}
