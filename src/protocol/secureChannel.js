import { ed25519 } from '@noble/curves/ed25519.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { verifyCertificate } from './certificate';
import { FrameKind } from './frames';
import { initiateHandshake } from './noise';

// By default the first key generation builds a table of base point multiples,
// which blocks Hermes for half a second. One handshake per connection does not
// repay that, and a window size of 1 disables the table.
ed25519.Point.BASE.precompute(1);

/**
 * @typedef {object} SecureChannel
 * @property {string} publicKey The adapter's X25519 key, in hexadecimal.
 * @property {(message: Uint8Array) => import('./frames').Frame} encryptMessage
 *   Frames must be sent in the order of these calls.
 * @property {(frame: import('./frames').Frame) => Uint8Array} decryptFrame
 *   Throws for an altered or replayed frame, and after a lost one.
 */

/**
 * Starts the authorization challenge. `acceptResponse` is the only source of a
 * SecureChannel, and it throws unless the adapter is certified for `serial`
 * and, when `publicKey` is given, holds that key. No message can therefore be
 * encrypted for a counterfeit.
 */
export function startAuthorization({ serial, publicKey, rootPublicKeys }) {
  const handshake = initiateHandshake();

  /** @returns {SecureChannel} */
  function acceptResponse(responseFrame) {
    const { remoteStaticKey, payload, sendCipher, receiveCipher } =
      handshake.readResponse(responseFrame.data);
    const remotePublicKey = bytesToHex(remoteStaticKey);
    if (publicKey && remotePublicKey !== publicKey) {
      throw new Error(`adapter key ${remotePublicKey} is not ${publicKey}`);
    }
    verifyCertificate(payload, {
      serial,
      staticKey: remoteStaticKey,
      rootPublicKeys,
    });
    return {
      publicKey: remotePublicKey,
      encryptMessage: message => ({
        kind: FrameKind.ENCRYPTED_MESSAGE,
        data: sendCipher.encrypt(message),
      }),
      decryptFrame: frame => receiveCipher.decrypt(frame.data),
    };
  }

  return {
    requestFrame: {
      kind: FrameKind.HANDSHAKE_REQUEST,
      data: handshake.request,
    },
    acceptResponse,
  };
}
