import { ApiError } from '../domain/ApiError';

const DEFAULT_RETRY_AFTER_SECONDS = 60;

/** The server sends whole seconds. A proxy may send a date or no header. */
function parseRetryAfterMs(header) {
  const seconds = /^\d+$/.test(header)
    ? Math.max(1, Number(header))
    : DEFAULT_RETRY_AFTER_SECONDS;
  return seconds * 1000;
}

export function convertErrorResponse({ status, data, headers }) {
  const details = { status, code: data?.code };
  if (status === 401) {
    return new ApiError('unauthorized', details);
  }
  if (status === 429) {
    const retryAfterMs = parseRetryAfterMs(headers?.['retry-after']);
    return new ApiError('rateLimited', { ...details, retryAfterMs });
  }
  const isClientError = status >= 400 && status < 500;
  return new ApiError(isClientError ? 'rejected' : 'server', details);
}

/** The result has no `cause`, because an AxiosError holds the bearer token. */
export function convertAxiosError({ response, request, code }) {
  if (response) {
    return convertErrorResponse(response);
  }
  // On Android, React Native reports OkHttp's call timeout as a network error
  // with the exception's message as the response text.
  const isTimeout = code === 'ETIMEDOUT' || request?.responseText === 'timeout';
  return new ApiError(isTimeout ? 'timeout' : 'offline');
}
