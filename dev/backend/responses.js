/** A response with the server's error shape. */
export function buildErrorResponse(status, code, retryAfterSeconds) {
  return {
    status,
    body: { code, message: `Request failed with ${code}.`, fieldErrors: [] },
    headers: retryAfterSeconds ? { 'retry-after': `${retryAfterSeconds}` } : {},
  };
}
