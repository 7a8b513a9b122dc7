import { AxiosError, CanceledError } from 'axios';

const PROGRESS_EVENT_COUNT = 10;

function parseRequest(config, apiUrl) {
  const url = (config.baseURL ?? '') + config.url;
  return {
    method: config.method,
    path: url.slice(apiUrl.length),
    query: config.params,
    body: config.data ? JSON.parse(config.data) : undefined,
    token: config.headers.get('Authorization')?.replace('Bearer ', '') ?? null,
  };
}

/** Resolves after `delayMs`, unless the request times out or is aborted first. */
function waitForDelivery(config, { delayMs, response }) {
  const timeoutIds = [];

  function scheduleCall(callback, timeMs) {
    if (Number.isFinite(timeMs)) {
      timeoutIds.push(setTimeout(callback, timeMs));
    }
  }

  if (config.onDownloadProgress && response?.status === 200) {
    for (let index = 1; index <= PROGRESS_EVENT_COUNT; index += 1) {
      const fraction = index / PROGRESS_EVENT_COUNT;
      const loaded = Math.round(response.body.length * fraction);
      scheduleCall(
        () => config.onDownloadProgress({ loaded }),
        delayMs * fraction,
      );
    }
  }
  return new Promise((resolve, reject) => {
    scheduleCall(resolve, delayMs);
    scheduleCall(
      () => reject(new AxiosError('timeout', AxiosError.ETIMEDOUT, config)),
      config.timeout || Infinity,
    );
    config.signal?.addEventListener('abort', () => reject(new CanceledError()));
  }).finally(() => timeoutIds.forEach(timeoutId => clearTimeout(timeoutId)));
}

/** An axios adapter that passes requests below `apiUrl` to `handleRequest`. */
export function createAxiosAdapter({ apiUrl, handleRequest }) {
  return async function sendRequest(config) {
    const delivery = handleRequest(parseRequest(config, apiUrl));
    await waitForDelivery(config, delivery);

    const { status, headers, body } = delivery.response;
    const response = { status, headers, data: body, config };
    if (config.validateStatus && !config.validateStatus(status)) {
      throw new AxiosError(`status ${status}`, null, config, null, response);
    }
    return response;
  };
}
