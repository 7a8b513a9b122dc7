import { sum } from 'd3-array';
import { AdapterError } from '../../domain/AdapterError';
import { buildSessionKey } from '../../domain/session/sessionKey';
import { throttleCalls } from '../../utils/timers';
import { selectPairedAdapter } from '../slices/adapterSlice';
import { selectIsConnected } from '../slices/connectionSlice';
import { selectSessionByKey } from '../slices/historySlice';
import { downloadProgressed, entriesLost } from '../slices/logDownloadSlice';
import { storeSession } from './historyThunks';

const PROGRESS_INTERVAL_MS = 100;

// The link works, but the adapter cannot send this entry.
const ENTRY_ERROR_CODES = ['internalError', 'invalidParams', 'invalidResponse'];

/**
 * Stores every complete entry that the loaded history lacks. Never rejects.
 *
 * @returns `{status, storedCount, hasOpenEntry}`; see logDownloadSlice.js.
 */
export function downloadLog() {
  return async (dispatch, getState) => {
    if (!selectIsConnected(getState())) {
      return { status: 'notConnected' };
    }
    const { serial } = selectPairedAdapter(getState());
    try {
      return await dispatch(downloadNewEntries(serial));
    } catch (error) {
      const isLinkError = error instanceof AdapterError;
      return { status: isLinkError ? 'interrupted' : 'storageFailed' };
    }
  };
}

function downloadNewEntries(serial) {
  return async (dispatch, getState, { clock, sessionRepository }) => {
    const entries = await dispatch(listNewEntries(serial));
    const missingEntries = entries.filter(
      entry => entry.isComplete && !selectIsStored(getState(), entry),
    );
    const reportProgress = createProgressReporter({
      dispatch,
      clock,
      entries: missingEntries,
    });
    const results = { stored: [], overwritten: [], failed: [] };
    for (const [entryIndex, entry] of missingEntries.entries()) {
      const result = await dispatch(
        downloadEntry(entry, receivedBytes =>
          reportProgress(entryIndex, receivedBytes),
        ),
      );
      results[result].push(entry);
    }

    const lastLogOffset = findLastSettledNumber(entries, results.failed);
    if (lastLogOffset !== null) {
      await sessionRepository.writeLastLogOffset(serial, lastLogOffset);
    }
    return {
      status: results.failed.length > 0 ? 'entryFailed' : 'upToDate',
      storedCount: results.stored.length,
      hasOpenEntry: entries.some(entry => !entry.isComplete),
    };
  };
}

function selectIsStored(state, entry) {
  return selectSessionByKey(state, buildSessionKey(entry)) !== null;
}

function listNewEntries(serial) {
  return async (dispatch, getState, { adapterLink, sessionRepository }) => {
    // Listing from 0 is safe, because stored sessions are not downloaded again.
    const lastLogOffset =
      (await sessionRepository.readLastLogOffset(serial).catch(() => null)) ??
      0;
    const entries = await adapterLink.listLogEntries(lastLogOffset);
    if (lastLogOffset > 0 && entries.length > 0) {
      const preceding = { serial, sessionNumber: entries[0].sessionNumber - 1 };
      if (
        preceding.sessionNumber > lastLogOffset &&
        !selectIsStored(getState(), preceding)
      ) {
        dispatch(entriesLost());
      }
    }
    return entries.map(entry => ({ ...entry, serial }));
  };
}

/** The last session number before the first entry that must be listed again. */
function findLastSettledNumber(entries, failedEntries) {
  let sessionNumber = null;
  for (const entry of entries) {
    if (!entry.isComplete || failedEntries.includes(entry)) {
      break;
    }
    sessionNumber = entry.sessionNumber;
  }
  return sessionNumber;
}

/** Resolves 'stored', 'overwritten' or 'failed'. Rejects when no entry can succeed. */
function downloadEntry(entry, onProgress) {
  return async (dispatch, getState, { entryDownloader }) => {
    try {
      const { summary, bytes } = await entryDownloader.readEntry(
        entry,
        onProgress,
      );
      await dispatch(storeSession({ ...entry, summary, bytes }));
      return 'stored';
    } catch (error) {
      if (error.code === 'notFound') {
        dispatch(entriesLost());
        return 'overwritten';
      }
      if (ENTRY_ERROR_CODES.includes(error.code)) {
        return 'failed';
      }
      throw error;
    }
  };
}

/** Returns a function that dispatches progress at most once per interval. */
function createProgressReporter({ dispatch, clock, entries }) {
  const sizes = entries.map(entry => entry.sizeBytes);
  const totalBytes = Math.max(1, sum(sizes));

  function reportProgress(entryIndex, receivedBytes) {
    const fraction =
      (sum(sizes.slice(0, entryIndex)) + receivedBytes) / totalBytes;
    dispatch(
      downloadProgressed({ entryIndex, entryCount: sizes.length, fraction }),
    );
  }

  return throttleCalls(reportProgress, clock, PROGRESS_INTERVAL_MS);
}
