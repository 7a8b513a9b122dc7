import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { buildLogEntry } from '../emulator/log/logEntryBuilder';
import { buildReplayOptions } from '../emulator/session/replayOptions';

/** What the car, the charger and time do to the adapter's sessions and log. */
export function createSessionControls({ adapter }) {
  const { log, sessions } = adapter;

  function plugIn(options = {}) {
    adapter.power.powerOn();
    return sessions.startSession(options);
  }

  return {
    /**
     * Starts a session and returns its number. Without `unplug()` in between,
     * it is a new start at the charger. See DEFAULT_SESSION_OPTIONS.
     */
    plugIn,

    unplug: sessions.unplug,

    /** Leaves the phase `holdAt`, and optionally holds at a later one. */
    releaseHold: nextHoldAt => sessions.getMachine().releaseHold(nextHoldAt),

    /** Changes session options, such as `chargerMaxA`, and sends a status. */
    updateSession: changes => sessions.getMachine().updateSession(changes),

    /** Ends the session at once. A `faultCode` implies `endReason: 'fault'`. */
    endSession: ({ endReason = 'car', faultCode } = {}) =>
      sessions.getMachine().endSession({ endReason, faultCode }),

    /** Advances the session and a PIN lockout synchronously. */
    fastForward(seconds) {
      sessions.fastForward(seconds);
      adapter.access.advanceUptime(seconds);
    },

    /** Sets the session seconds per real second; 0 pauses the session. */
    setSpeed: sessions.setSpeed,

    /** Replaces these fields (kW, V, A) in every later sample; null restores them. */
    overrideSample: (fields = null) => sessions.setSampleOverride(fields),

    /** Plays `csvText`, else the default car, and returns the session number. */
    replaySession({ csvText, speedMultiplier = 1, ...options } = {}) {
      const replayOptions = csvText && buildReplayOptions(csvText);
      sessions.setSpeed(speedMultiplier);
      return plugIn({ ...replayOptions, ...options });
    },

    /**
     * Adds a complete entry and returns its session number. It holds
     * `bytesHex`, else a session that buildLogEntry runs with `options`.
     * `startedAt` may also be ISO 8601 text.
     */
    addLogEntry({ bytesHex, startedAt, ...options } = {}) {
      const sessionNumber = log.allocateSessionNumber();
      const bytes =
        bytesHex === undefined
          ? buildLogEntry({
              firmwareVersion: adapter.getInfo().firmwareVersion,
              ...options,
              sessionNumber,
              startedAt:
                typeof startedAt === 'string'
                  ? Date.parse(startedAt)
                  : startedAt,
            })
          : hexToBytes(bytesHex);
      log.addEntry({ sessionNumber, bytes });
      return sessionNumber;
    },

    getLogEntryHex: sessionNumber => bytesToHex(log.readEntry(sessionNumber)),

    /** Overwrites all but the newest `entryCount` complete entries, from now on. */
    setLogCapacity: entryCount => log.setMaxEntryCount(entryCount),
  };
}
