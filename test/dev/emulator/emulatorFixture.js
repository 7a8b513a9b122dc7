import { hexToBytes } from '@noble/hashes/utils.js';
import { createBluetoothRadio } from '../../../dev/bluetooth/bluetoothRadio';
import { createAdapterControls } from '../../../dev/controls/adapterControls';
import { createAdapterEmulator } from '../../../dev/emulator/adapterEmulator';
import {
  FrameKind,
  createFrameAssembler,
  splitFrame,
} from '../../../src/protocol/frames';
import { decodeMessage, encodeMessage } from '../../../src/protocol/messages';
import { initiateHandshake } from '../../../src/protocol/noise';
import { decodeLogEntry } from '../../support/decodeLogEntry';

export const NOW_MS = Date.parse('2027-01-08T13:32:00Z');

const PACKET_SIZE = 244;

/** An emulated adapter, its radio and its controls, on fake timers. */
export function createEmulatorFixture({ platform, savedState } = {}) {
  jest.useFakeTimers({ now: NOW_MS, doNotFake: ['nextTick'] });
  const adapter = createAdapterEmulator({ savedState });
  const radio = createBluetoothRadio({ adapters: [adapter], platform });
  const controls = createAdapterControls({ adapter, radio });

  return {
    adapter,
    radio,
    controls,
    connectClient: () => connectClient(adapter),

    authenticateClient(token = controls.issuePairing().token) {
      const client = connectClient(adapter);
      client.sendRequest('verifyToken', { token: hexToBytes(token) });
      return client;
    },

    readLogEntry: sessionNumber =>
      decodeLogEntry(adapter.log.readEntry(sessionNumber)),
  };
}

/**
 * A synchronous client without the radio or the app's validation, so that it
 * can send any request and see exactly what the adapter sends.
 */
function connectClient(adapter) {
  adapter.getConnection()?.close();
  const assembler = createFrameAssembler();
  const messages = [];
  const endpoint = adapter.acceptConnection({
    onQueued() {},
    close: () => endpoint.handleClose(),
  });
  let ciphers;

  function sendFrame(kind, data) {
    splitFrame({ kind, data }, PACKET_SIZE).forEach(endpoint.receivePacket);
  }

  function receiveFrames() {
    const frames = [];
    while (endpoint.hasPackets()) {
      frames.push(assembler.addPacket(endpoint.takePacket(PACKET_SIZE)));
    }
    return frames.filter(Boolean);
  }

  function performHandshake() {
    const { request, readResponse } = initiateHandshake();
    sendFrame(FrameKind.HANDSHAKE_REQUEST, request);
    ciphers = readResponse(receiveFrames()[0].data);
  }

  /** Returns every message that the adapter has sent so far. */
  function receiveMessages() {
    for (const { data } of receiveFrames()) {
      messages.push(decodeMessage(ciphers.receiveCipher.decrypt(data)));
    }
    return messages;
  }

  let lastRequestId = 0;

  /** Sends a request without receiving anything, and returns its id. */
  function queueRequest(method, params) {
    lastRequestId += 1;
    const plaintext = encodeMessage({ id: lastRequestId, method, params });
    sendFrame(
      FrameKind.ENCRYPTED_MESSAGE,
      ciphers.sendCipher.encrypt(plaintext),
    );
    return lastRequestId;
  }

  performHandshake();
  return {
    performHandshake,
    queueRequest,
    receiveMessages,
    sendFrame,

    /** Returns the response, or undefined when there is none. */
    sendRequest(method, params) {
      const id = queueRequest(method, params);
      return receiveMessages().find(message => message.id === id);
    },

    receiveEvents: eventName =>
      receiveMessages()
        .filter(({ event }) => event === eventName)
        .map(({ data }) => data),
  };
}
