import { createLogEntryDecoder } from '../../src/protocol/logEntry';

/** Decodes a whole log entry in one call. */
export function decodeLogEntry(bytes) {
  const decoder = createLogEntryDecoder();
  decoder.addChunk(bytes);
  return decoder.getEntry();
}
