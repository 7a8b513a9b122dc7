import { createSessionLogReader } from '../../domain/history/sessionLog';
import { yieldToEventLoop } from '../../utils/timers';

// Each is less than half a frame of work on Hermes.
export const DECODE_SLICE_BYTES = 6 * 1024;
export const DECODE_SLICE_MESSAGE_COUNT = 300;

/**
 * Decodes a stored session's log in slices. Rejects when its file is missing.
 * After the optional `signal` aborts, the result is incomplete.
 *
 * @returns The SessionLog of src/domain/history/sessionLog.js.
 */
export function readSessionLog({ logBlobRef, signal }) {
  return async (dispatch, getState, services) => {
    const bytes = await services.sessionRepository.readLog(logBlobRef);
    const reader = createSessionLogReader(services.createLogEntryDecoder());
    let offset = 0;
    while (offset < bytes.length && !signal?.aborted) {
      await yieldToEventLoop(services.clock);
      reader.addChunk(bytes.subarray(offset, offset + DECODE_SLICE_BYTES));
      offset += DECODE_SLICE_BYTES;
    }
    return reader.getLog();
  };
}

/** As `readSessionLog`, but resolves `{statuses, messages}`. */
export function readConversation({ logBlobRef, signal }) {
  return async (dispatch, getState, { clock, decodeLogMessages }) => {
    const log = await dispatch(readSessionLog({ logBlobRef, signal }));
    const messages = [];
    for (const message of decodeLogMessages(log)) {
      if (messages.length % DECODE_SLICE_MESSAGE_COUNT === 0) {
        await yieldToEventLoop(clock);
      }
      if (signal.aborted) {
        break;
      }
      messages.push(message);
    }
    return { statuses: log.statuses, messages };
  };
}
