import { concatBytes } from '@noble/hashes/utils.js';
import { createSessionLogReader } from '../../domain/history/sessionLog';
import { summarizeLog } from '../../domain/history/storedSession';
import { buildSessionKey } from '../../domain/session/sessionKey';
import { createLogEntryDecoder } from '../../protocol/logEntry';

/**
 * Transfers complete log entries, one at a time, and summarizes each chunk as
 * it arrives. It keeps the bytes of a failed transfer, so that reading the same
 * entry again continues from there.
 */
export function createEntryDownloader(adapterLink) {
  let transfer = null;

  /**
   * @param {{serial: string, sessionNumber: number, sizeBytes: number}} entry
   * @param {(receivedBytes: number) => void} onProgress
   * @returns {Promise<{summary: object, bytes: ?Uint8Array}>} `bytes` is null
   *   for an oversized entry. Rejects with the link's AdapterError.
   */
  async function readEntry(entry, onProgress) {
    const key = buildSessionKey(entry);
    if (transfer?.key !== key) {
      const reader = createSessionLogReader(createLogEntryDecoder());
      transfer = { key, reader, chunks: [], offset: 0 };
    }
    const { reader, chunks } = transfer;

    function addChunk(chunk) {
      reader.addChunk(chunk);
      chunks.push(chunk);
      transfer.offset += chunk.length;
      onProgress(transfer.offset);
    }

    onProgress(transfer.offset);
    try {
      await adapterLink.readLogEntry({
        sessionNumber: entry.sessionNumber,
        sizeBytes: entry.sizeBytes,
        offset: transfer.offset,
        onData: addChunk,
      });
    } catch (error) {
      if (error.code !== 'entryTooLarge') {
        throw error;
      }
      const summary = summarizeLog(reader.getLog());
      return { summary: { ...summary, logStatus: 'oversized' }, bytes: null };
    }
    transfer = null;
    return {
      summary: summarizeLog(reader.getLog()),
      bytes: concatBytes(...chunks),
    };
  }

  return { readEntry };
}
