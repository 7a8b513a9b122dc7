/**
 * Ends a firmware update. `reason` is a blocker of `listUpdateBlockers`, or
 * downloadFailed, storageFailed, checksumMismatch, transferFailed,
 * transferCorrupted or imageRejected.
 */
export class FirmwareUpdateError extends Error {
  constructor(reason) {
    super(`Firmware update failed with reason ${reason}`);
    this.name = 'FirmwareUpdateError';
    this.reason = reason;
  }
}
