import { AdapterError } from '../../src/domain/AdapterError';
import { decodeParams } from './requestParams';

const UNAUTHENTICATED_METHODS = ['getPinStatus', 'verifyPin', 'verifyToken'];
const MAX_RECORDED_REQUESTS = 5000;

/** @param handlers `(params, caller) => result` by method; see createRequestHandlers. */
export function createRequestDispatcher({ handlers, faults }) {
  const receivedRequests = [];

  function recordRequest({ method, params }) {
    receivedRequests.push({
      method,
      params: summarizeParams(params),
      receivedAt: Date.now(),
    });
    if (receivedRequests.length > MAX_RECORDED_REQUESTS) {
      receivedRequests.shift();
    }
  }

  function callHandler({ method, params }, caller) {
    if (caller.token === null && !UNAUTHENTICATED_METHODS.includes(method)) {
      throw new AdapterError('notAuthenticated');
    }
    if (!Object.hasOwn(handlers, method)) {
      throw new AdapterError('unknownMethod');
    }
    if (faults.consumeFault('rejectRequest', method)) {
      throw new AdapterError('internalError');
    }
    return handlers[method](decodeParams(method, params), caller);
  }

  function executeRequest(request, caller) {
    try {
      return { result: callHandler(request, caller) ?? {} };
    } catch (error) {
      if (!(error instanceof AdapterError)) {
        throw error;
      }
      return { error: { code: error.code, ...error.details } };
    }
  }

  /** Returns `{result}` or `{error}`, or null when a fault suppresses the response. */
  function dispatchRequest(request, caller) {
    const { method } = request;
    recordRequest(request);
    if (
      faults.consumeFault('ignoreRequest', method) ||
      (method === 'stopCharging' && faults.consumeFault('ignoreStop'))
    ) {
      return null;
    }
    const response = executeRequest(request, caller);
    return faults.consumeFault('loseResponse', method) ? null : response;
  }

  return { dispatchRequest, receivedRequests };
}

/** Replaces byte strings by their length, which keeps the record small and JSON. */
function summarizeParams(params) {
  return Object.fromEntries(
    Object.entries(params).map(([key, value]) => [
      key,
      value instanceof Uint8Array ? { length: value.length } : value,
    ]),
  );
}
