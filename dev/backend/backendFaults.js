/**
 * Holds one fault per operationId, or for '*', which matches every operation.
 *
 * @typedef {object} BackendFault
 * @property {number} [status] Responds with this status instead of executing.
 * @property {string} [code] The error code of that response.
 * @property {number} [retryAfterSeconds] Its Retry-After header.
 * @property {number} [delayMs] The time between execution and response.
 * @property {boolean} [isHanging] Neither executes nor responds.
 * @property {boolean} [isResponseLost] Executes but does not respond.
 * @property {number} [count] The number of requests to affect; default all.
 */
export function createBackendFaults() {
  const faults = new Map();

  return {
    /** @param {?BackendFault} fault Null clears it. */
    setFault(operationId, fault) {
      if (fault) {
        faults.set(operationId, { count: Infinity, ...fault });
      } else {
        faults.delete(operationId);
      }
    },

    /** Returns the fault that applies now, or `{}`, and counts that occurrence. */
    consumeFault(operationId) {
      const key = faults.has(operationId) ? operationId : '*';
      const fault = faults.get(key);
      if (!fault) {
        return {};
      }
      fault.count -= 1;
      if (fault.count <= 0) {
        faults.delete(key);
      }
      return fault;
    },
  };
}
