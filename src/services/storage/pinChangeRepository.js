const RECORD_KEY = 'previousPinRevision';

/**
 * The adapter's pinRevision from before a PIN change whose result the driver
 * has not seen yet.
 */
export function createPinChangeRepository({ recordStore }) {
  return {
    readPreviousRevision: () => recordStore.readRecord(RECORD_KEY),
    writePreviousRevision: pinRevision =>
      recordStore.writeRecord(RECORD_KEY, pinRevision),
    deletePreviousRevision: () => recordStore.deleteRecord(RECORD_KEY),
  };
}
