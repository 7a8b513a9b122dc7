import {
  FrameKind,
  createFrameAssembler,
  splitFrame,
} from '../../src/protocol/frames';
import { respondToHandshake } from './handshakeResponder';

/**
 * The adapter's side of frames and the secure channel, for one connection.
 * `onFailure` is called for a frame that must end the connection.
 */
export function createPeripheralChannel({
  getIdentity,
  isMuted,
  onQueued,
  onHandshake,
  onPlaintext,
  onFailure,
}) {
  const assembler = createFrameAssembler();
  let ciphers = null;
  // Each item is `packetSize => packets`. Nonces are implicit, so a message is
  // encrypted only when it leaves the queue.
  let sendQueue = [];
  let framePackets = [];
  let lastEncryptedFrame = null;

  function enqueuePackets(buildPackets, { isUrgent = false } = {}) {
    if (isMuted()) {
      return;
    }
    sendQueue.splice(isUrgent ? 0 : sendQueue.length, 0, buildPackets);
    onQueued();
  }

  function sendFrame(frame) {
    enqueuePackets(packetSize => splitFrame(frame, packetSize));
  }

  function sendPlaintext(plaintext, options) {
    enqueuePackets(packetSize => {
      lastEncryptedFrame = {
        kind: FrameKind.ENCRYPTED_MESSAGE,
        data: ciphers.sendCipher.encrypt(plaintext),
      };
      return splitFrame(lastEncryptedFrame, packetSize);
    }, options);
  }

  function acceptHandshake(request) {
    const { staticSecretKey, staticPublicKey, certificate } = getIdentity();
    const { response, ...nextCiphers } = respondToHandshake({
      request,
      staticSecretKey,
      staticPublicKey,
      payload: certificate,
    });
    ciphers = nextCiphers;
    sendQueue = [];
    framePackets = [];
    onHandshake();
    sendFrame({ kind: FrameKind.HANDSHAKE_RESPONSE, data: response });
  }

  /** Returns the plaintext of an encrypted frame, or null for another kind. */
  function openFrame({ kind, data }) {
    if (kind === FrameKind.HANDSHAKE_REQUEST) {
      acceptHandshake(data);
    }
    if (kind !== FrameKind.ENCRYPTED_MESSAGE) {
      return null;
    }
    if (!ciphers) {
      throw new Error('encrypted frame received before a handshake');
    }
    return ciphers.receiveCipher.decrypt(data);
  }

  function receivePacket(packet) {
    const frame = assembler.addPacket(packet);
    let plaintext;
    try {
      plaintext = frame && openFrame(frame);
    } catch {
      onFailure();
    }
    if (plaintext) {
      onPlaintext(plaintext);
    }
  }

  function takePacket(packetSize) {
    if (framePackets.length === 0) {
      framePackets = sendQueue.shift()(packetSize);
    }
    return framePackets.shift();
  }

  return {
    receivePacket,
    hasPackets: () => framePackets.length > 0 || sendQueue.length > 0,
    takePacket,
    sendPlaintext,
    sendFrame,
    sendPacket: packet => enqueuePackets(() => [packet]),
    getLastEncryptedFrame: () => lastEncryptedFrame,
  };
}
