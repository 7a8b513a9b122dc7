/**
 * The rejection reason of every request to the server. `kind` is one of:
 *
 * - offline: the server was not reached
 * - timeout: no response arrived in time; the request may have executed
 * - server: status 5xx, or a success whose body is not JSON
 * - rateLimited: status 429; `retryAfterMs` is set
 * - unauthorized: status 401, or the request's account is no longer signed in
 * - rejected: any other 4xx status; `code` says why
 * - storage: the keychain or the disk failed
 */
export class ApiError extends Error {
  /**
   * @param {string} kind
   * @param {object} [options]
   * @param {number} [options.status] The HTTP status.
   * @param {string} [options.code] The server's error code, such as `invalidCode`.
   * @param {number} [options.retryAfterMs]
   */
  constructor(kind, { status = null, code = null, retryAfterMs = null } = {}) {
    super(`Request failed with kind ${kind}, status ${status}, code ${code}`);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}
