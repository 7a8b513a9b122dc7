/**
 * A phase is a protocol state, with `handshake` split into its pending steps.
 * One without `durationSeconds` ends on a command or at the target SoC.
 */
export const PHASES = {
  start: { state: 'handshake', nextPhase: 'payment' },
  payment: { state: 'handshake', nextPhase: 'cableCheck', durationSeconds: 2 },
  cableCheck: {
    state: 'handshake',
    nextPhase: 'precharge',
    durationSeconds: 2,
  },
  precharge: { state: 'precharge', nextPhase: 'charging', durationSeconds: 2 },
  charging: { state: 'charging' },
  stopping: { state: 'stopping', nextPhase: 'ended', durationSeconds: 2 },
  ended: { state: 'ended', isFinal: true },
  fault: { state: 'fault', isFinal: true },
};

// The adapter learns these from the car and the charger after payment.
const NEGOTIATED_FIELDS = [
  'carVin',
  'capacityWh',
  'carMaxV',
  'carMaxA',
  'chargerMaxV',
  'chargerMaxA',
  'chargerMaxKw',
];

export const DEFAULT_SESSION_OPTIONS = {
  chargerId: 'DE*ABC*E1042*1',
  chargerMaxV: 920,
  chargerMaxA: 250,
  chargerMaxKw: 150,
  carVin: 'LVSPN4E27R0014217',
  capacityWh: 78_000,
  carMaxV: 480,
  carMaxA: 320,
  startSoc: 20,
  taperStartSoc: 55,
  targetSoc: 80,
  // A phase that lasts until it is released.
  holdAt: null,
  // How the session ends at targetSoc or after the last of replayRows.
  endReason: 'car',
  faultCode: null,
  // `[t, soc, v, a]` rows that replace the battery model.
  replayRows: null,
};

/** The JSON state of a session that has not begun yet. */
export function buildSessionState({
  sessionNumber,
  startedAt,
  firmwareVersion,
  options,
}) {
  const resolvedOptions = Object.fromEntries(
    Object.entries(DEFAULT_SESSION_OPTIONS).map(([key, defaultValue]) => [
      key,
      options[key] === undefined ? defaultValue : options[key],
    ]),
  );
  if (resolvedOptions.holdAt !== null && !PHASES[resolvedOptions.holdAt]) {
    throw new RangeError(
      `holdAt ${options.holdAt} is not one of ${Object.keys(PHASES).join(', ')}`,
    );
  }
  return {
    ...resolvedOptions,
    sessionNumber,
    startedAt,
    firmwareVersion,
    phase: null,
    phaseSeconds: 0,
    t: 0,
    socPercent: resolvedOptions.startSoc,
    replayRowIndex: 0,
    recentSamples: [],
    lastCanFrameTimeMs: 0,
    isNegotiated: false,
    // Whether a phone has received this session's status.
    isObserved: false,
  };
}

export function isSessionActive(session) {
  return session !== null && !PHASES[session.phase].isFinal;
}

export function buildStatus(session) {
  if (session === null) {
    return { state: 'idle', pendingStep: null, session: null };
  }
  const { state, isFinal } = PHASES[session.phase];
  const negotiatedEntries = NEGOTIATED_FIELDS.map(key => [
    key,
    session.isNegotiated ? session[key] : null,
  ]);
  return {
    state,
    pendingStep: state === 'handshake' ? session.phase : null,
    session: {
      sessionNumber: session.sessionNumber,
      startedAt: session.startedAt,
      firmwareVersion: session.firmwareVersion,
      chargerId: session.chargerId,
      ...Object.fromEntries(negotiatedEntries),
      endReason: isFinal ? session.endReason : null,
      faultCode: isFinal ? session.faultCode : null,
    },
  };
}
