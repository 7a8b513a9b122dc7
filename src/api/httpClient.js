import { convertAxiosError } from './httpErrors';

const REQUEST_TIMEOUT_MS = 15_000;

/** An axios instance that resolves to the body and rejects with an ApiError. */
export function createHttpClient({ axios, baseUrl, headers }) {
  const client = axios.create({
    baseURL: baseUrl,
    headers,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'json',
    // A proxy's HTML page with status 200 must not count as a success.
    transitional: { silentJSONParsing: false, clarifyTimeoutError: true },
  });
  client.interceptors.response.use(
    response => response.data,
    error => Promise.reject(convertAxiosError(error)),
  );
  return client;
}
