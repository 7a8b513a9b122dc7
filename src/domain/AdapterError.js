/**
 * The rejection reason of every AdapterLink operation.
 *
 * `code` is either an error code that the adapter sent (see docs/protocol.md)
 * or one that arose on the phone: notConnected, disconnected,
 * connectionFailed, timeout, cancelled, bluetoothOff, bluetoothUnauthorized,
 * locationServicesOff, scanFailed, unsupportedAdapter, invalidResponse or
 * entryTooLarge.
 */
export class AdapterError extends Error {
  /**
   * @param {string} code
   * @param {object} [options]
   * @param {{remainingAttempts?: number, lockoutSeconds?: number}} [options.details]
   * @param {boolean} [options.mayHaveExecuted] True when the request was sent
   *   and its outcome is unknown.
   * @param {Error} [options.cause]
   */
  constructor(code, { details = {}, mayHaveExecuted = false, cause } = {}) {
    super(
      `Adapter operation failed with code ${code}` +
        (cause ? `: ${cause.message}` : ''),
    );
    this.name = 'AdapterError';
    this.code = code;
    this.details = details;
    this.mayHaveExecuted = mayHaveExecuted;
    this.cause = cause;
  }
}
