// Wording that the Live screen and the lock screen share.

export const PHASE_LABELS = {
  idle: 'Connected',
  handshake: 'Preparing',
  readyToStart: 'Ready to start',
  payment: 'Pay at the charger',
  autoCharge: 'Auto Charge',
  cableCheck: 'Checking the cable',
  precharge: 'Starting',
  charging: 'Charging',
  stopping: 'Stopping',
  reconnecting: 'Reconnecting…',
  ended: 'Ended',
  fault: 'Fault',
};

export const STOP_WARNING_TITLES = {
  unconfirmed: 'Couldn’t confirm the stop.',
  notConnected: 'Not connected, so Stop wasn’t sent.',
};

export const STOP_INSTRUCTION = 'Use the charger’s stop button.';
