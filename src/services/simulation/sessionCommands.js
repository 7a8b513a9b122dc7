// Both commands are idempotent, so they also succeed in the states they lead to.
const ACCEPTING_STATES = {
  startCharging: ['handshake', 'precharge', 'charging'],
  stopCharging: ['precharge', 'charging', 'stopping', 'ended', 'fault'],
};

/** The error code with which an adapter in `status` refuses `method`, or null. */
export function findCommandErrorCode({ method, sessionNumber, status }) {
  if (status.session && status.session.sessionNumber !== sessionNumber) {
    return 'sessionMismatch';
  }
  return ACCEPTING_STATES[method].includes(status.state)
    ? null
    : 'invalidState';
}
