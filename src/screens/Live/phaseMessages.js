import { CONNECTION_MESSAGES } from '../../components/pairing/connectionMessages';

/** Props of HeroMessage for the phases that have no session to show. */
export const STANDBY_MESSAGES = {
  notConnected: {
    icon: 'power-plug-off-outline',
    title: 'Adapter not connected',
    message: 'Plug it in and keep your phone nearby. It connects by itself.',
  },
  bluetoothOff: CONNECTION_MESSAGES.bluetoothOff,
  bluetoothUnauthorized: {
    ...CONNECTION_MESSAGES.bluetoothUnauthorized,
    tone: 'caution',
  },
  pinRequired: CONNECTION_MESSAGES.pinRequired,
  unsupportedAdapter: {
    icon: 'shield-alert-outline',
    tone: 'danger',
    title: 'Unsupported adapter',
    message:
      'The device that answered couldn’t prove that it’s your Voltspan adapter.',
  },
  idle: {
    icon: 'ev-plug-ccs2',
    title: 'Ready to charge',
    message:
      'Put the adapter in your car’s socket, then plug in the charger’s cable.',
  },
};

/** Props of HeroMessage for the phases between plugging in and charging. */
export const SETUP_MESSAGES = {
  readyToStart: {
    icon: 'power-plug-outline',
    tone: 'accent',
    title: 'You’re plugged in',
    message:
      'The adapter is waiting for you. Tap Start charging when you’re ready.',
  },
  handshake: {
    icon: 'swap-horizontal',
    title: 'Getting ready',
    message: 'The car and the charger are agreeing on how to charge.',
  },
  payment: {
    icon: 'contactless-payment',
    tone: 'accent',
    title: 'Waiting for payment',
    message:
      'Tap your card on the charger, or start it from your charging app.',
  },
  cableCheck: {
    icon: 'shield-search',
    title: 'Cable check',
    message:
      'The charger is running a safety test. This can take up to 40 seconds.',
  },
  precharge: {
    icon: 'lightning-bolt-outline',
    title: 'Almost there',
    message: 'The checks have passed. Charging starts in a few seconds.',
  },
};

/** Replaces a message of SETUP_MESSAGES that may no longer be true. */
export const STALE_SETUP_MESSAGE = {
  icon: 'bluetooth-connect',
  title: 'Connection lost',
  message: 'Move your phone closer to the adapter. It reconnects by itself.',
};
