import {
  addSampleToReadings,
  createReadings,
} from '../../domain/session/sessionReadings';
import { getSessionKey } from '../../domain/session/sessionRecord';
import { selectPairedAdapter } from '../slices/adapterSlice';
import { selectIsConnected } from '../slices/connectionSlice';
import { backfillCompleted, selectSessionRecord } from '../slices/sessionSlice';
import { matchChange, waitForDelay } from './listenerHelpers';

const RETRY_INTERVAL_MS = 3000;

/** Completes the session's readings from the adapter's log. */
export function addBackfillListeners(startListening) {
  // The log up to `offset`, already folded, so that no byte is read twice.
  let checkpoint = null;

  startListening({
    predicate: matchChange(selectBackfillKey),
    effect: async (action, listenerApi) => {
      const { dispatch, getState, extra, signal } = listenerApi;
      listenerApi.cancelActiveListeners();
      const sessionKey = selectBackfillKey(getState());
      if (sessionKey === null) {
        return;
      }
      if (checkpoint?.sessionKey !== sessionKey) {
        checkpoint = {
          sessionKey,
          sessionNumber: selectSessionRecord(getState()).session.sessionNumber,
          offset: 0,
          decoder: extra.createLogEntryDecoder(),
          readings: createReadings(),
        };
      }
      // A backfill that leaves nothing to read cancels this effect.
      do {
        const backfill = await readBackfill(
          extra.adapterLink,
          checkpoint,
          signal,
        );
        if (backfill && !signal.aborted) {
          dispatch(backfillCompleted(backfill));
        }
      } while (await waitForDelay(listenerApi, RETRY_INTERVAL_MS));
    },
  });
}

/** The key of the session whose log should be read now, or null. */
function selectBackfillKey(state) {
  const record = selectSessionRecord(state);
  return selectIsConnected(state) &&
    record?.needsBackfill &&
    record.serial === selectPairedAdapter(state)?.serial
    ? getSessionKey(record)
    : null;
}

/** Advances `checkpoint` to the log's end. Resolves null when a request fails. */
async function readBackfill(adapterLink, checkpoint, signal) {
  const { sessionNumber, decoder } = checkpoint;
  const liveSamples = [];
  const unsubscribe = adapterLink.onSample(sample => liveSamples.push(sample));

  // A chunk holds under 100 samples, so folding it does not delay a frame.
  function foldChunk(chunk) {
    decoder.addChunk(chunk);
    checkpoint.offset += chunk.length;
    checkpoint.readings = decoder
      .takeSamples()
      .reduce(addSampleToReadings, checkpoint.readings);
  }

  try {
    const entries = await adapterLink.listLogEntries(sessionNumber - 1);
    // The adapter overwrites its oldest entries, so this one may be gone.
    const { sizeBytes = 0, isComplete = true } =
      entries.find(entry => entry.sessionNumber === sessionNumber) ?? {};
    await adapterLink.readLogEntry({
      sessionNumber,
      offset: checkpoint.offset,
      sizeBytes,
      onData: foldChunk,
      signal,
    });
    return {
      readings: liveSamples.reduce(addSampleToReadings, checkpoint.readings),
      statuses: decoder.getEntry().statuses,
      isComplete,
    };
  } catch {
    return null;
  } finally {
    unsubscribe();
  }
}
