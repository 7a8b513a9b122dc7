import { createSessionLogReader } from '../../src/domain/history/sessionLog';
import { createLogEntryDecoder } from '../../src/protocol/logEntry';

/** Folds a whole log entry into a SessionLog. */
export function readLogBytes(bytes) {
  const reader = createSessionLogReader(createLogEntryDecoder());
  reader.addChunk(bytes);
  return reader.getLog();
}
