import { decodeMessage, encodeMessage } from '../../src/protocol/messages';
import { createPeripheralChannel } from './peripheralChannel';

const AUTHENTICATION_TIMEOUT_MS = 60_000;

/**
 * One phone's connection: its channel, its authentication and its messages.
 *
 * @param {object} options
 * @param {{onQueued: Function, close: Function}} options.transport The radio's side.
 * @param {Function} options.dispatchRequest See createRequestDispatcher.
 */
export function createPhoneConnection({
  transport,
  faults,
  getIdentity,
  dispatchRequest,
  onAuthenticated,
}) {
  const caller = { token: null };
  let timeoutId;

  const channel = createPeripheralChannel({
    getIdentity,
    isMuted: () => faults.consumeFault('stopNotifying'),
    onQueued: transport.onQueued,
    onHandshake: requireAuthentication,
    onPlaintext: receiveRequest,
    onFailure: transport.close,
  });

  function requireAuthentication() {
    caller.token = null;
    clearTimeout(timeoutId);
    timeoutId = setTimeout(transport.close, AUTHENTICATION_TIMEOUT_MS);
  }

  function receiveRequest(plaintext) {
    const request = decodeRequest(plaintext);
    const wasAuthenticated = caller.token !== null;
    const response = request && dispatchRequest(request, caller);
    if (response) {
      channel.sendPlaintext(encodeMessage({ id: request.id, ...response }), {
        isUrgent: request.method === 'stopCharging',
      });
    }
    if (!wasAuthenticated && caller.token !== null) {
      clearTimeout(timeoutId);
      onAuthenticated();
    }
  }

  return {
    channel,
    close: transport.close,
    isAuthenticated: () => caller.token !== null,
    cancelTimeout: () => clearTimeout(timeoutId),
    sendEvent: (event, data) =>
      channel.sendPlaintext(encodeMessage({ event, data })),
  };
}

/** Returns null for a message that has no `id` to respond to. */
function decodeRequest(plaintext) {
  try {
    const { id, method, params } = decodeMessage(plaintext);
    return Number.isInteger(id) ? { id, method, params: params ?? {} } : null;
  } catch {
    return null;
  }
}
