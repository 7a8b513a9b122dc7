import { MAX_CHUNK_BYTES } from '../../protocol/results';
import { ignoreError } from '../../utils/promises';
import { awaitUnlessCancelled, throwIfCancelled } from './cancellation';

const MAX_WINDOW_SIZE = 4;
// Frames do not interleave, so this bounds how long a chunk can delay a sample
// or a stopCharging acknowledgment.
const MAX_CHUNK_PACKETS = 9;

/**
 * Transfers the byte range from `startOffset` to `endOffset` in chunks, with
 * several requests outstanding so that the link is never idle. Rejects with
 * the first failure, and sends nothing after it.
 *
 * @param {object} options
 * @param {number} options.startOffset
 * @param {number} options.endOffset
 * @param {number} options.packetSize
 * @param {number} [options.windowSize] The receiver's limit of outstanding requests.
 * @param {AbortSignal} [options.signal]
 * @param {(chunk: {offset: number, length: number}) => Promise<object>} options.requestChunk
 * @param {(result: object, chunk: {offset: number, length: number}) => void} options.onResult
 *   Called in offset order.
 */
export async function runPipelinedTransfer({
  startOffset,
  endOffset,
  packetSize,
  windowSize = MAX_WINDOW_SIZE,
  signal,
  requestChunk,
  onResult,
}) {
  const chunkBytes = Math.min(MAX_CHUNK_BYTES, MAX_CHUNK_PACKETS * packetSize);
  const maxOutstanding = Math.min(windowSize, MAX_WINDOW_SIZE);
  const outstanding = [];
  let offset = startOffset;

  while (offset < endOffset || outstanding.length > 0) {
    throwIfCancelled(signal);
    while (offset < endOffset && outstanding.length < maxOutstanding) {
      const chunk = {
        offset,
        length: Math.min(chunkBytes, endOffset - offset),
      };
      const response = requestChunk(chunk);
      // After a failure the remaining responses are never awaited.
      response.catch(ignoreError);
      outstanding.push({ chunk, response });
      offset += chunk.length;
    }
    const { chunk, response } = outstanding.shift();
    onResult(await awaitUnlessCancelled(response, signal), chunk);
  }
}
