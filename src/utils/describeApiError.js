import { formatMinutes } from './formatTime';

const MINUTE_MS = 60_000;

const MESSAGES = {
  offline: 'Can’t reach Voltspan. Check your connection and try again.',
  timeout: 'Voltspan took too long to answer. Try again.',
  server: 'Something went wrong on our side. Try again in a moment.',
  unauthorized: 'Your sign-in has expired. Sign in again.',
  rejected: 'Voltspan couldn’t accept that. Try again later.',
  storage:
    'Your phone’s storage is locked or full. Free up some space and try again.',
};

/** What happened and what to do next, for an ApiError or its plain fields. */
export function describeApiError({ kind, retryAfterMs }) {
  if (kind === 'rateLimited') {
    const delay = formatMinutes(Math.ceil(retryAfterMs / MINUTE_MS));
    return `Too many tries. Try again in ${delay}.`;
  }
  return MESSAGES[kind];
}
