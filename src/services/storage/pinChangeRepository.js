const RECORD_KEY = 'pendingPinChange';

/**
 * The `{serial, pinRevision}` from before a PIN change whose result the driver
 * has not seen yet. It holds no PIN.
 */
export function createPinChangeRepository({ recordStore }) {
  return {
    readPendingChange: () => recordStore.readRecord(RECORD_KEY),
    writePendingChange: change => recordStore.writeRecord(RECORD_KEY, change),
    deletePendingChange: () => recordStore.deleteRecord(RECORD_KEY),
  };
}
