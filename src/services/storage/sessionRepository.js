import { readRecordBatches } from './readRecordBatches';

const SESSION_PREFIX = 'session/';
const LOCATION_PREFIX = 'sessionLocation/';
const LOG_OFFSET_PREFIX = 'lastLogOffset/';

function isStoredSession(record) {
  return (
    typeof record.key === 'string' &&
    Number.isFinite(record.energyKwh) &&
    Array.isArray(record.sparkline)
  );
}

function getLogBlobRef(sessionKey) {
  return `logs/${sessionKey.replace(/[^\w-]/g, '_')}.cbor`;
}

/** Downloaded sessions, their logs, and how far each adapter's log is stored. */
export function createSessionRepository({ recordStore, fileStore }, clock) {
  return {
    readSessions: () =>
      readRecordBatches({
        recordStore,
        clock,
        prefix: SESSION_PREFIX,
        isValid: isStoredSession,
      }),
    writeSession: session =>
      recordStore.writeRecord(SESSION_PREFIX + session.key, session),

    getLogBlobRef,

    /** Resolves the entry's bytes as the adapter sent them. Rejects without the file. */
    readLog: logBlobRef => fileStore.readFile(logBlobRef),
    readLogAsBase64: logBlobRef => fileStore.readFileAsBase64(logBlobRef),
    hasLog: logBlobRef => fileStore.hasFile(logBlobRef),

    /** Resolves the `logBlobRef`. Writing again replaces an interrupted write. */
    async writeLog(sessionKey, bytes) {
      const logBlobRef = getLogBlobRef(sessionKey);
      await fileStore.writeFile(logBlobRef, bytes);
      return logBlobRef;
    },

    readLocation: sessionKey =>
      recordStore.readRecord(LOCATION_PREFIX + sessionKey),
    writeLocation: (sessionKey, { lat, lon }) =>
      recordStore.writeRecord(LOCATION_PREFIX + sessionKey, { lat, lon }),

    readLastLogOffset: serial =>
      recordStore.readRecord(LOG_OFFSET_PREFIX + serial),
    writeLastLogOffset: (serial, sessionNumber) =>
      recordStore.writeRecord(LOG_OFFSET_PREFIX + serial, sessionNumber),
  };
}
