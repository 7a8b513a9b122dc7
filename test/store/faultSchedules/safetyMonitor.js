import {
  selectIsSessionActive,
  selectIsStale,
  selectPhase,
  selectSessionSummary,
} from '../../../src/store/selectors/sessionSelectors';
import { selectSessionRecord } from '../../../src/store/slices/sessionSlice';
import { trackLinkSubscriptions } from '../../support/linkSubscriptions';

const POLL_INTERVAL_MS = 250;
const LINK_LATENCY_MS = 250;
const MAX_LIVE_AGE_MS = 5000 + LINK_LATENCY_MS;
const MAX_STOP_DELAY_MS = 10_000 + LINK_LATENCY_MS;

/**
 * Compares what the store presents with what the emulated adapter really did,
 * after every state change and periodically, and collects the `violations`.
 */
export function createSafetyMonitor({ adapter }) {
  const violations = new Set();
  const measurementTimes = new Map();
  const stopConfirmationTimes = new Map();
  const endedSessionNumbers = new Set();
  const stoppedSessionNumbers = new Set();
  let clockOffsetMs = 0;
  let lastSuspension = null;
  let store = null;
  let linkSubscriptions;

  function getTrueTime() {
    return Date.now() - clockOffsetMs;
  }

  function observeAdapter() {
    const { session } = adapter.getSavedState();
    if (!session) {
      return;
    }
    const { sessionNumber } = session;
    for (
      let t = session.t;
      t >= 0 && !measurementTimes.has(`${sessionNumber}/${t}`);
      t -= 1000
    ) {
      measurementTimes.set(`${sessionNumber}/${t}`, getTrueTime());
    }
    if (!adapter.sessions.isActive()) {
      endedSessionNumbers.add(sessionNumber);
    }
    if (
      session.endReason === 'user' &&
      !stoppedSessionNumbers.has(sessionNumber)
    ) {
      stoppedSessionNumbers.add(sessionNumber);
      checkStopWasRequested(sessionNumber);
    }
  }

  // A simulated suspension also freezes the radio, with the packets that it holds.
  function getRequestSendTime() {
    const wasInFlight =
      lastSuspension &&
      getTrueTime() - lastSuspension.endedAt <= LINK_LATENCY_MS;
    return wasInFlight ? lastSuspension.startedAt : getTrueTime();
  }

  function checkStopWasRequested(sessionNumber) {
    if (!stopConfirmationTimes.has(sessionNumber)) {
      violations.add(
        `session ${sessionNumber} received another session's Stop`,
      );
    } else if (
      getRequestSendTime() - stopConfirmationTimes.get(sessionNumber) >
      MAX_STOP_DELAY_MS
    ) {
      violations.add(`session ${sessionNumber} received a queued Stop`);
    }
  }

  function checkPresentation() {
    const state = store?.getState();
    const summary = state && selectSessionSummary(state);
    if (!summary) {
      return;
    }
    const { sessionNumber, isEndKnown } = summary;
    const claimsEnd = isEndKnown || selectPhase(state) === 'ended';
    if (claimsEnd && !endedSessionNumbers.has(sessionNumber)) {
      violations.add(
        `session ${sessionNumber} is presented as ended too early`,
      );
    }
    const { latestSample } = selectSessionRecord(state);
    if (latestSample && selectIsSessionActive(state) && !selectIsStale(state)) {
      const sampleKey = `${sessionNumber}/${latestSample.t}`;
      const measuredAt = measurementTimes.get(sampleKey) ?? -Infinity;
      if (getTrueTime() - measuredAt > MAX_LIVE_AGE_MS) {
        violations.add(`stale sample ${sampleKey} is presented as live`);
      }
    }
  }

  observeAdapter();
  adapter.onStateChange(observeAdapter);
  setInterval(checkPresentation, POLL_INTERVAL_MS);

  return {
    violations,
    countLinkSubscriptions: () => linkSubscriptions.size,

    observeStore(nextStore) {
      store = nextStore;
      store.subscribe(checkPresentation);
      linkSubscriptions = trackLinkSubscriptions(store);
    },

    runSuspension(callback) {
      const observedStore = store;
      store = null;
      const startedAt = getTrueTime();
      callback();
      lastSuspension = { startedAt, endedAt: getTrueTime() };
      store = observedStore;
      checkPresentation();
    },

    addClockOffset(offsetMs) {
      clockOffsetMs += offsetMs;
    },

    async recordStop(sessionNumber, outcome) {
      stopConfirmationTimes.set(sessionNumber, getTrueTime());
      if (
        (await outcome) === 'ended' &&
        adapter.sessions.isActive() &&
        adapter.getSavedState().session.sessionNumber === sessionNumber
      ) {
        violations.add(`Stop of session ${sessionNumber} claims a false end`);
      }
    },
  };
}
