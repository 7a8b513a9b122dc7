/** Props of HeroMessage for the phases that have no session to show. */
export const STANDBY_MESSAGES = {
  notConnected: {
    icon: 'power-plug-off-outline',
    title: 'Adapter not connected',
    description:
      'Plug it in and keep your phone nearby. It connects by itself.',
  },
  bluetoothOff: {
    icon: 'bluetooth-off',
    title: 'Bluetooth is off',
    description:
      'Turn on Bluetooth on your phone. The adapter then connects by itself.',
  },
  bluetoothUnauthorized: {
    icon: 'bluetooth-settings',
    title: 'Allow Bluetooth access',
    description:
      'Voltspan can’t reach your adapter until you allow it in your phone’s settings.',
  },
  pinRequired: {
    icon: 'shield-key-outline',
    title: 'Enter the PIN again',
    description: 'The adapter’s PIN was changed, perhaps on another phone.',
  },
  unsupportedAdapter: {
    icon: 'shield-alert-outline',
    tone: 'caution',
    title: 'Unsupported adapter',
    description:
      'The device that answered couldn’t prove that it is your Voltspan adapter.',
  },
  idle: {
    icon: 'ev-plug-ccs2',
    title: 'Ready to charge',
    description:
      'Put the adapter in your car’s socket, then plug in the charger’s cable.',
  },
};

/** Props of HeroMessage for the phases between plugging in and charging. */
export const SETUP_MESSAGES = {
  readyToStart: {
    icon: 'power-plug-outline',
    tone: 'accent',
    title: 'You’re plugged in',
    description:
      'The adapter is waiting for you. Tap Start charging when you’re ready.',
  },
  handshake: {
    icon: 'swap-horizontal',
    title: 'Getting ready',
    description: 'The car and the charger are agreeing on how to charge.',
  },
  payment: {
    icon: 'contactless-payment',
    tone: 'accent',
    title: 'Waiting for payment',
    description:
      'Tap your card on the charger, or start it from your charging app.',
  },
  cableCheck: {
    icon: 'shield-search',
    title: 'Safety check',
    description:
      'The charger is testing the cable. This can take up to 40 seconds.',
  },
  precharge: {
    icon: 'lightning-bolt-outline',
    title: 'Almost there',
    description: 'The checks have passed. Charging starts in a few seconds.',
  },
};

/** Replaces a message of SETUP_MESSAGES that may no longer be true. */
export const STALE_SETUP_MESSAGE = {
  icon: 'bluetooth-connect',
  title: 'Connection lost',
  description:
    'Move your phone closer to the adapter. It reconnects by itself.',
};
