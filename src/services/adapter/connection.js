import { AdapterError } from '../../domain/AdapterError';
import { FrameKind } from '../../protocol/frames';
import { decodeAdapterMessage } from '../../protocol/messages';
import { startAuthorization } from '../../protocol/secureChannel';
import { translateBleError } from './bleErrors';
import { createGattTransport } from './gattTransport';
import { createRequestDispatcher } from './requestDispatcher';

const CONNECT_TIMEOUT_MS = 10_000;
// Covers service discovery and the handshake, also of a pending connection.
const SETUP_TIMEOUT_MS = 10_000;

/**
 * One connection attempt and, if it succeeds, the connection. Keys, request
 * ids and partial frames live and end with this object.
 *
 * `emit` receives the events `status`, `sample` and, once and only after
 * `open` has succeeded, `disconnect`.
 */
export function createConnection({
  manager,
  clock,
  rootPublicKeys,
  target: { deviceId, serial, publicKey, isPending = false },
  emit,
}) {
  const transport = createGattTransport({
    manager,
    clock,
    deviceId,
    onFrame: handleFrame,
    onError: close,
  });
  const dispatcher = createRequestDispatcher({
    clock,
    sendMessage: message =>
      transport.sendFrame(channel.encryptMessage(message)),
    onSendError: error => close(translateBleError(error, 'disconnected')),
  });
  let openResolvers;
  let timeoutId;
  let authorization;
  let channel = null;
  let hasStatus = false;
  let closePromise = null;

  /** Closes `previousConnection` first, because they may share a GATT link. */
  function open(previousConnection) {
    return new Promise((resolve, reject) => {
      openResolvers = { resolve, reject };
      sendHandshake(previousConnection).catch(error =>
        close(translateBleError(error, 'connectionFailed')),
      );
    });
  }

  async function sendHandshake(previousConnection) {
    if (!isPending) {
      restartTimeout(CONNECT_TIMEOUT_MS);
    }
    await previousConnection?.close();
    await transport.connect({ isPending });
    restartTimeout(SETUP_TIMEOUT_MS);
    authorization = startAuthorization({ serial, publicKey, rootPublicKeys });
    await transport.configure();
    await transport.sendFrame(authorization.requestFrame);
  }

  function restartTimeout(timeoutMs) {
    clock.clearTimeout(timeoutId);
    if (!closePromise) {
      timeoutId = clock.setTimeout(
        () => close(new AdapterError('timeout')),
        timeoutMs,
      );
    }
  }

  // Other frames are dropped. A restored connection, for example, delivers
  // messages for the previous process until the adapter sees the handshake.
  function handleFrame(frame) {
    if (!channel && frame.kind === FrameKind.HANDSHAKE_RESPONSE) {
      handleHandshakeResponse(frame);
    } else if (channel && frame.kind === FrameKind.ENCRYPTED_MESSAGE) {
      handleEncryptedMessage(frame);
    }
  }

  function handleHandshakeResponse(frame) {
    try {
      channel = authorization.acceptResponse(frame);
    } catch (cause) {
      close(new AdapterError('unsupportedAdapter', { cause }));
      return;
    }
    clock.clearTimeout(timeoutId);
    openResolvers.resolve({ publicKey: channel.publicKey });
  }

  function handleEncryptedMessage(frame) {
    let message;
    try {
      message = decodeAdapterMessage(channel.decryptFrame(frame));
    } catch (cause) {
      // A status may have been missed. Reconnecting delivers the current one.
      close(new AdapterError('disconnected', { cause }));
      return;
    }
    if (message.type === 'response') {
      dispatcher.handleResponse(message);
    } else if (message.type === 'status') {
      hasStatus = true;
      emit('status', message.status);
    } else if (message.type === 'sample' && hasStatus) {
      emit('sample', message.sample);
    }
  }

  /** Fails everything unsettled with `error`. Idempotent; never rejects. */
  function close(error) {
    if (!closePromise) {
      clock.clearTimeout(timeoutId);
      closePromise = transport.close();
      if (channel) {
        dispatcher.failAllRequests(error);
        emit('disconnect');
      } else {
        openResolvers.reject(error);
      }
    }
    return closePromise;
  }

  function isOpen() {
    return channel !== null && closePromise === null;
  }

  // A transfer keeps this object, and may call it after the connection ended.
  async function sendRequest(method, params, options) {
    if (!isOpen()) {
      throw new AdapterError('disconnected');
    }
    return dispatcher.sendRequest(method, params, options);
  }

  return {
    open,
    close: () =>
      close(new AdapterError(channel ? 'disconnected' : 'cancelled')),
    isOpen,
    sendRequest,
    getPacketSize: transport.getPacketSize,
  };
}
