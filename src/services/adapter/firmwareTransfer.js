import { hexToBytes } from '@noble/hashes/utils.js';
import { assertResponse } from './assertResponse';
import { runPipelinedTransfer } from './pipelinedTransfer';
import { throwIfCancelled } from './cancellation';

/** Stages `image` on the adapter, resuming after the bytes that it has. */
export async function sendFirmware(
  connection,
  { image, sha256, onProgress, signal },
) {
  throwIfCancelled(signal);
  const { offset: startOffset, windowSize } = await connection.sendRequest(
    'beginFirmware',
    { sizeBytes: image.length, sha256: hexToBytes(sha256) },
  );
  assertResponse(
    startOffset <= image.length,
    `offset ${startOffset} exceeds sizeBytes ${image.length}`,
  );
  onProgress?.(startOffset);
  await runPipelinedTransfer({
    startOffset,
    endOffset: image.length,
    packetSize: connection.getPacketSize(),
    windowSize,
    signal,
    requestChunk: ({ offset, length }) =>
      connection.sendRequest('writeFirmware', {
        offset,
        data: image.subarray(offset, offset + length),
      }),
    onResult: ({ offset }, chunk) => {
      const expectedOffset = chunk.offset + chunk.length;
      assertResponse(
        offset === expectedOffset,
        `offset ${offset} is not the expected ${expectedOffset}`,
      );
      onProgress?.(offset);
    },
  });
}
