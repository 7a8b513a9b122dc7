const ACTIVE_STATES = ['handshake', 'precharge', 'charging', 'stopping'];

const PHASES_BY_PENDING_STEP = {
  start: 'readyToStart',
  payment: 'payment',
  cableCheck: 'cableCheck',
};

/** Whether the adapter sends samples in `state`. */
export function isActiveState(state) {
  return ACTIVE_STATES.includes(state);
}

export function isStoppableState(state) {
  return state === 'precharge' || state === 'charging';
}

export function isFinalState(state) {
  return state === 'ended' || state === 'fault';
}

/** The state, with 'handshake' refined by the step that it waits for. */
export function getStatusPhase({ state, pendingStep }) {
  return state === 'handshake' && pendingStep
    ? PHASES_BY_PENDING_STEP[pendingStep]
    : state;
}

export function isStopPending(stopStep) {
  return stopStep === 'sent' || stopStep === 'acknowledged';
}

/** False when a status event was missed, so `sample` may be another session's. */
export function isSampleOfStatus(sample, { state, session }) {
  const { sessionNumber = session?.sessionNumber } = sample;
  return sample.state === state && sessionNumber === session?.sessionNumber;
}
