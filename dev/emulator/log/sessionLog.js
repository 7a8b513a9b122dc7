import { byteLength, fromByteArray, toByteArray } from 'base64-js';
import { AdapterError } from '../../../src/domain/AdapterError';
import { MAX_LOG_ENTRY_BYTES } from '../../../src/protocol/logEntry';
import { encodeRecords, setStartedAt } from './logRecords';

const PAGE_SIZE = 50;
const EMPTY_ENCODING = { bytes: new Uint8Array(0), recordCount: 0 };

/**
 * The log, kept in `state.log`. Complete entries are base64 text. The open
 * entry is a list of records, which are encoded only when they are read.
 */
export function createSessionLog({ state, onChange }) {
  const { log } = state;
  const decodedEntries = new WeakMap();
  let openEncoding = EMPTY_ENCODING;

  function encodeOpenEntry({ isTruncated } = {}) {
    const { records } = log.openEntry;
    openEncoding = {
      bytes: encodeRecords(records.slice(openEncoding.recordCount), {
        precedingBytes: openEncoding.bytes,
        isTruncated,
      }).subarray(0, MAX_LOG_ENTRY_BYTES),
      recordCount: records.length,
    };
    return openEncoding.bytes;
  }

  function overwriteOldestEntries() {
    log.entries.splice(0, log.entries.length - log.maxEntryCount);
    onChange();
  }

  function addEntry({ sessionNumber, bytes }) {
    log.entries.push({ sessionNumber, base64: fromByteArray(bytes) });
    log.entries.sort(compareSessionNumbers);
    overwriteOldestEntries();
  }

  function listEntries() {
    const entries = log.entries.map(({ sessionNumber, base64 }) => ({
      sessionNumber,
      sizeBytes: byteLength(base64),
      isComplete: true,
    }));
    if (log.openEntry) {
      entries.push({
        sessionNumber: log.openEntry.sessionNumber,
        sizeBytes: encodeOpenEntry().length,
        isComplete: false,
      });
    }
    return entries.sort(compareSessionNumbers);
  }

  return {
    addEntry,
    listEntries,

    allocateSessionNumber() {
      log.lastSessionNumber += 1;
      return log.lastSessionNumber;
    },

    skipSessionNumbers(lastSkippedNumber) {
      log.lastSessionNumber = Math.max(
        log.lastSessionNumber,
        lastSkippedNumber,
      );
    },

    openEntry(sessionNumber) {
      log.openEntry = { sessionNumber, records: [] };
      openEncoding = EMPTY_ENCODING;
    },

    appendRecord(record) {
      log.openEntry.records.push(record);
    },

    /** Only for an open entry that no phone has read. */
    rewriteStartedAt(startedAt) {
      setStartedAt(log.openEntry.records, startedAt);
      openEncoding = EMPTY_ENCODING;
    },

    closeEntry(options) {
      const { sessionNumber } = log.openEntry;
      const bytes = encodeOpenEntry(options);
      log.openEntry = null;
      addEntry({ sessionNumber, bytes });
    },

    setMaxEntryCount(maxEntryCount) {
      log.maxEntryCount = maxEntryCount;
      overwriteOldestEntries();
    },

    listEntryPage(afterSessionNumber) {
      const entries = listEntries().filter(
        entry => entry.sessionNumber > afterSessionNumber,
      );
      return {
        entries: entries.slice(0, PAGE_SIZE),
        hasMore: entries.length > PAGE_SIZE,
      };
    },

    readEntry(sessionNumber) {
      if (log.openEntry?.sessionNumber === sessionNumber) {
        return encodeOpenEntry();
      }
      const entry = log.entries.find(
        candidate => candidate.sessionNumber === sessionNumber,
      );
      if (!entry) {
        throw new AdapterError('notFound');
      }
      if (!decodedEntries.has(entry)) {
        decodedEntries.set(entry, toByteArray(entry.base64));
      }
      return decodedEntries.get(entry);
    },
  };
}

function compareSessionNumbers(first, second) {
  return first.sessionNumber - second.sessionNumber;
}
