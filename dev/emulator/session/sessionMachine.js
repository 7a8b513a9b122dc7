import { buildSample } from '../../../src/services/simulation/chargeCurve';
import { createSessionRecorder } from '../log/sessionRecorder';
import {
  applySampleOverride,
  computeNextSoc,
  computeReadings,
} from './sessionReadings';
import { PHASES, buildStatus, isSessionActive } from './sessionState';

// The log keeps the CAN frames of this many final seconds of charging.
const RECENT_SAMPLE_COUNT = 5;

/**
 * Moves `session` (see buildSessionState) through its phases, in place. It has
 * no timer: the caller advances it one second at a time.
 */
export function createSessionMachine({
  session,
  appendRecord,
  getPowerLimitKw = () => Infinity,
  getSampleOverride = () => null,
  onStatus,
  onSample,
}) {
  const recorder = createSessionRecorder({ session, appendRecord });

  function publishStatus() {
    const status = buildStatus(session);
    recorder.recordStatus(status);
    onStatus?.(status);
  }

  function publishSample(t, readings) {
    const { phase } = session;
    const sampleOverride = getSampleOverride();
    const sample = buildSample({
      t,
      state: PHASES[phase].state,
      readings: applySampleOverride({ readings, phase, sampleOverride }),
    });
    session.recentSamples = [...session.recentSamples, sample].slice(
      -RECENT_SAMPLE_COUNT,
    );
    recorder.recordSample(sample);
    onSample?.(sample);
  }

  function publishModelSample() {
    publishSample(session.t, computeReadings(session, getPowerLimitKw()));
  }

  function publishDueReplayRows() {
    const { replayRows } = session;
    while (replayRows[session.replayRowIndex]?.[0] <= session.t) {
      const [t, soc, v, a] = replayRows[session.replayRowIndex];
      session.replayRowIndex += 1;
      session.socPercent = soc ?? session.socPercent;
      publishSample(t, { soc, v, a, vReq: null, aReq: null, remMin: null });
    }
    const isExhausted = session.replayRowIndex === replayRows.length;
    if (isExhausted && session.holdAt !== 'charging') {
      endSession(session);
    }
  }

  function enterPhase(phase) {
    session.phase = phase;
    session.phaseSeconds = 0;
    session.isNegotiated ||= phase === 'cableCheck';
    recorder.recordPhaseMessages();
    publishStatus();
  }

  /** A fault ends the session at once; any other end passes through `stopping`. */
  function beginShutdown({ endReason, faultCode = null }) {
    const isFault = endReason === 'fault' || faultCode !== null;
    if (session.phase === 'stopping' && !isFault) {
      return;
    }
    session.endReason = isFault ? 'fault' : endReason;
    session.faultCode = faultCode;
    recorder.recordShutdownMessages();
    enterPhase(isFault ? 'fault' : 'stopping');
  }

  /** Ends the session without advancing `t` or adding a sample. */
  function endSession({ endReason, faultCode }) {
    beginShutdown({ endReason, faultCode });
    if (session.phase === 'stopping') {
      enterPhase('ended');
    }
  }

  function leaveCompletedPhase() {
    const { durationSeconds, nextPhase } = PHASES[session.phase];
    if (session.phaseSeconds >= durationSeconds) {
      enterPhase(nextPhase);
    } else if (
      session.phase === 'charging' &&
      session.socPercent >= session.targetSoc
    ) {
      beginShutdown(session);
    }
  }

  function confirmStart() {
    if (session.phase === 'start') {
      enterPhase(PHASES.start.nextPhase);
    }
  }

  return {
    beginShutdown,
    confirmStart,
    endSession,

    beginSession({ isManualStart }) {
      recorder.recordPlugInMessages();
      if (session.replayRows) {
        // A replay has no samples but its rows, so its totals are theirs.
        ['payment', 'cableCheck', 'precharge', 'charging'].forEach(enterPhase);
        publishDueReplayRows();
      } else {
        const isWaiting = isManualStart || session.holdAt === 'start';
        enterPhase(isWaiting ? 'start' : 'payment');
        publishModelSample();
      }
    },

    advanceSecond() {
      session.t += 1000;
      session.phaseSeconds += 1;
      if (session.replayRows && session.phase === 'charging') {
        publishDueReplayRows();
        return;
      }
      session.socPercent = computeNextSoc(session);
      if (session.phase !== session.holdAt) {
        leaveCompletedPhase();
      }
      if (isSessionActive(session)) {
        publishModelSample();
      }
    },

    releaseHold(nextHoldAt = null) {
      session.holdAt = nextHoldAt;
      confirmStart();
    },

    updateSession(changes) {
      Object.assign(session, changes);
      publishStatus();
    },
  };
}
