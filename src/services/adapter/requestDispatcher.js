import { AdapterError } from '../../domain/AdapterError';
import { encodeMessage } from '../../protocol/messages';
import { decodeError, decodeResult } from '../../protocol/results';

const DEFAULT_TIMEOUT_MS = 5000;

/**
 * Sends requests one at a time and matches responses to them. Requests leave
 * in call order, except that stopCharging precedes all that are still queued.
 *
 * @param {object} options
 * @param {object} options.clock
 * @param {(message: Uint8Array) => Promise<void>} options.sendMessage
 * @param {(error: Error) => void} options.onSendError
 */
export function createRequestDispatcher({ clock, sendMessage, onSendError }) {
  // Unsettled requests by id, in call order. The unsent ones are the send queue.
  const requests = new Map();
  let nextId = 1;
  let isSending = false;

  function sendRequest(
    method,
    params = {},
    { timeoutMs = DEFAULT_TIMEOUT_MS } = {},
  ) {
    return new Promise((resolve, reject) => {
      const id = nextId++;
      requests.set(id, {
        method,
        message: encodeMessage({ id, method, params }),
        isSent: false,
        timeoutId: clock.setTimeout(
          () => failRequest(id, 'timeout'),
          timeoutMs,
        ),
        resolve,
        reject,
      });
      if (!isSending) {
        drainSendQueue().catch(onSendError);
      }
    });
  }

  function findNextRequest() {
    const queue = [...requests.values()].filter(({ isSent }) => !isSent);
    return queue.find(({ method }) => method === 'stopCharging') ?? queue[0];
  }

  async function drainSendQueue() {
    isSending = true;
    let request = findNextRequest();
    while (request) {
      request.isSent = true;
      await sendMessage(request.message);
      request = findNextRequest();
    }
    isSending = false;
  }

  function removeRequest(id) {
    const request = requests.get(id);
    requests.delete(id);
    clock.clearTimeout(request.timeoutId);
    return request;
  }

  function failRequest(id, code, cause) {
    const { reject, isSent } = removeRequest(id);
    reject(new AdapterError(code, { mayHaveExecuted: isSent, cause }));
  }

  /** Ignores a response whose request timed out or was never sent. */
  function handleResponse({ id, result, error }) {
    const request = requests.get(id);
    if (!request?.isSent) {
      return;
    }
    try {
      if (error === undefined) {
        request.resolve(decodeResult(request.method, result));
      } else {
        const { code, details } = decodeError(error);
        request.reject(new AdapterError(code, { details }));
      }
      removeRequest(id);
    } catch (cause) {
      failRequest(id, 'invalidResponse', cause);
    }
  }

  function failAllRequests({ code, cause }) {
    [...requests.keys()].forEach(id => failRequest(id, code, cause));
  }

  return { sendRequest, handleResponse, failAllRequests };
}
