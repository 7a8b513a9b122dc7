import { AdapterError } from '../../domain/AdapterError';
import { MAX_LOG_ENTRY_BYTES } from '../../protocol/logEntry';
import { assertResponse } from './assertResponse';
import { runPipelinedTransfer } from './pipelinedTransfer';

/** Requests every page of the listing after `afterSessionNumber`. */
export async function listLogEntries(connection, afterSessionNumber) {
  const entries = [];
  let cursor = afterSessionNumber;
  let page;
  do {
    page = await connection.sendRequest('listLogEntries', {
      afterSessionNumber: cursor,
    });
    assertResponse(
      page.entries.length > 0 || !page.hasMore,
      'hasMore is true but entries is empty',
    );
    for (const entry of page.entries) {
      assertResponse(
        entry.sessionNumber > cursor,
        `sessionNumber ${entry.sessionNumber} is not greater than ${cursor}`,
      );
      cursor = entry.sessionNumber;
      entries.push(entry);
    }
  } while (page.hasMore);
  return entries;
}

export async function readLogEntry(
  connection,
  { sessionNumber, offset = 0, sizeBytes, onData, signal },
) {
  if (sizeBytes > MAX_LOG_ENTRY_BYTES) {
    throw new AdapterError('entryTooLarge');
  }
  const bytes = new Uint8Array(Math.max(0, sizeBytes - offset));
  await runPipelinedTransfer({
    startOffset: offset,
    endOffset: sizeBytes,
    packetSize: connection.getPacketSize(),
    signal,
    requestChunk: chunk =>
      connection.sendRequest('readLogEntry', { sessionNumber, ...chunk }),
    onResult: ({ data }, chunk) => {
      assertResponse(
        data.length === chunk.length,
        `data length ${data.length} is not the requested ${chunk.length}`,
      );
      bytes.set(data, chunk.offset - offset);
      onData?.(data);
    },
  });
  return bytes;
}
