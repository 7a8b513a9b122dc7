import { createSessionMachine } from './sessionMachine';
import {
  buildSessionState,
  buildStatus,
  isSessionActive,
} from './sessionState';

// Above this rate one timer callback advances several seconds.
const MAX_TICKS_PER_SECOND = 50;

/** Runs `state.session` in real time and writes its log entry. */
export function createSessionRunner({
  state,
  clock,
  log,
  onStatus,
  onSample,
  onChange,
}) {
  let timeoutId;

  function isActive() {
    return isSessionActive(state.session);
  }

  function createMachine() {
    return createSessionMachine({
      session: state.session,
      appendRecord: log.appendRecord,
      getPowerLimitKw: () => state.settings.powerLimitKw,
      getSampleOverride: () => state.sampleOverride,
      onSample,
      onStatus(status) {
        if (!isActive()) {
          clearTimeout(timeoutId);
          log.closeEntry();
        }
        onStatus(status);
        onChange();
      },
    });
  }

  function getMachine() {
    if (!isActive()) {
      throw new Error('No session is active; call plugIn() first');
    }
    return createMachine();
  }

  function advanceSeconds(seconds) {
    const machine = getMachine();
    for (let count = 0; count < seconds && isActive(); count += 1) {
      machine.advanceSecond();
    }
    restartTimer();
    onChange();
  }

  function restartTimer() {
    clearTimeout(timeoutId);
    if (isActive() && state.speedMultiplier > 0) {
      const seconds = Math.ceil(state.speedMultiplier / MAX_TICKS_PER_SECOND);
      const delayMs = (seconds * 1000) / state.speedMultiplier;
      timeoutId = setTimeout(() => advanceSeconds(seconds), delayMs);
    }
  }

  function endActiveSession() {
    if (isActive()) {
      getMachine().endSession({ endReason: 'charger' });
    }
  }

  restartTimer();
  return {
    isActive,
    getMachine,
    getStatus: () => buildStatus(state.session),
    getLatestSample: () =>
      isActive() ? state.session.recentSamples.at(-1) : null,

    /** Returns the session number. The charger first ends an active session. */
    startSession(options) {
      endActiveSession();
      state.session = buildSessionState({
        sessionNumber: log.allocateSessionNumber(),
        startedAt: clock.getTime(),
        firmwareVersion: state.firmware.version,
        options,
      });
      log.openEntry(state.session.sessionNumber);
      createMachine().beginSession({
        isManualStart: state.settings.chargingMode === 'manual',
      });
      restartTimer();
      onChange();
      return state.session.sessionNumber;
    },

    unplug() {
      endActiveSession();
      state.session = null;
      onStatus(buildStatus(null));
      onChange();
    },

    /** Loses the session as a power loss does, without a final status. */
    abortSession() {
      clearTimeout(timeoutId);
      if (isActive()) {
        log.closeEntry({ isTruncated: true });
      }
      state.session = null;
      onChange();
    },

    /**
     * Until a phone has seen the session, its start also moves into the past,
     * so that the latest sample belongs to the present.
     */
    fastForward(seconds) {
      if (!isActive()) {
        return;
      }
      const { session } = state;
      if (!session.isObserved && session.startedAt !== null) {
        session.startedAt -= seconds * 1000;
        log.rewriteStartedAt(session.startedAt);
      }
      advanceSeconds(seconds);
    },

    markObserved() {
      if (state.session) {
        state.session.isObserved = true;
      }
    },

    fillInStartedAt() {
      if (isActive() && state.session.startedAt === null) {
        const startedAt = clock.getTime() - state.session.t;
        getMachine().updateSession({ startedAt });
      }
    },

    setSpeed(speedMultiplier) {
      state.speedMultiplier = speedMultiplier;
      restartTimer();
      onChange();
    },

    setSampleOverride(sampleOverride) {
      state.sampleOverride = sampleOverride;
      onChange();
    },
  };
}
