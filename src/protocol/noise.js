// Noise_NX_25519_ChaChaPoly_SHA256. Names follow section 5 of the Noise
// Protocol Framework, revision 34. The NX pattern is:
//   -> e
//   <- e, ee, s, es
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

export const PROLOGUE = utf8ToBytes('voltspan/1');

// Exactly 32 bytes, so it is the initial hash without padding or hashing.
const PROTOCOL_NAME = utf8ToBytes('Noise_NX_25519_ChaChaPoly_SHA256');
export const KEY_BYTES = 32;
const TAG_BYTES = 16;
const NONCE_BYTES = 12;
const NONCE_COUNTER_OFFSET = 4;
const EMPTY_BYTES = new Uint8Array(0);

/**
 * One direction of the channel. The nonce is the count of earlier messages, so
 * `decrypt` throws for a message that is altered, replayed or out of order.
 */
function createCipherState(key) {
  let messageCount = 0;

  function createNextCipher(associatedData) {
    const nonce = new Uint8Array(NONCE_BYTES);
    const view = new DataView(nonce.buffer);
    view.setUint32(NONCE_COUNTER_OFFSET, messageCount % 2 ** 32, true);
    view.setUint32(NONCE_COUNTER_OFFSET + 4, messageCount / 2 ** 32, true);
    messageCount += 1;
    return chacha20poly1305(key, nonce, associatedData);
  }

  return {
    encrypt: (plaintext, associatedData) =>
      createNextCipher(associatedData).encrypt(plaintext),
    decrypt: (ciphertext, associatedData) =>
      createNextCipher(associatedData).decrypt(ciphertext),
  };
}

/** The handshake state that the initiator and the responder both maintain. */
export function createSymmetricState(prologue) {
  let chainingKey = PROTOCOL_NAME;
  let handshakeHash = PROTOCOL_NAME;
  let cipher = null;

  function deriveKeys(inputKeyMaterial) {
    const output = hkdf(
      sha256,
      inputKeyMaterial,
      chainingKey,
      EMPTY_BYTES,
      2 * KEY_BYTES,
    );
    return [output.slice(0, KEY_BYTES), output.slice(KEY_BYTES)];
  }

  function mixHash(data) {
    handshakeHash = sha256(concatBytes(handshakeHash, data));
  }

  function mixKey(inputKeyMaterial) {
    const [nextChainingKey, key] = deriveKeys(inputKeyMaterial);
    chainingKey = nextChainingKey;
    cipher = createCipherState(key);
  }

  function encryptAndHash(plaintext) {
    const ciphertext = cipher
      ? cipher.encrypt(plaintext, handshakeHash)
      : plaintext;
    mixHash(ciphertext);
    return ciphertext;
  }

  function decryptAndHash(ciphertext) {
    const plaintext = cipher
      ? cipher.decrypt(ciphertext, handshakeHash)
      : ciphertext;
    mixHash(ciphertext);
    return plaintext;
  }

  /** Returns [initiator-to-responder cipher, responder-to-initiator cipher]. */
  function splitCiphers() {
    return deriveKeys(EMPTY_BYTES).map(createCipherState);
  }

  mixHash(prologue);
  return { mixHash, mixKey, encryptAndHash, decryptAndHash, splitCiphers };
}

/**
 * Starts a handshake as the initiator. `readResponse` throws unless the
 * responder holds the secret key of the `remoteStaticKey` that it returns.
 */
export function initiateHandshake({
  prologue = PROLOGUE,
  ephemeralSecretKey = x25519.utils.randomSecretKey(),
  requestPayload = EMPTY_BYTES,
} = {}) {
  const state = createSymmetricState(prologue);
  const ephemeralPublicKey = x25519.getPublicKey(ephemeralSecretKey);
  state.mixHash(ephemeralPublicKey);
  const request = concatBytes(
    ephemeralPublicKey,
    state.encryptAndHash(requestPayload),
  );

  function readResponse(response) {
    const payloadOffset = 2 * KEY_BYTES + TAG_BYTES;
    const remoteEphemeralKey = response.subarray(0, KEY_BYTES);
    state.mixHash(remoteEphemeralKey);
    state.mixKey(
      x25519.getSharedSecret(ephemeralSecretKey, remoteEphemeralKey),
    );
    const remoteStaticKey = state.decryptAndHash(
      response.subarray(KEY_BYTES, payloadOffset),
    );
    state.mixKey(x25519.getSharedSecret(ephemeralSecretKey, remoteStaticKey));
    const payload = state.decryptAndHash(response.subarray(payloadOffset));
    const [sendCipher, receiveCipher] = state.splitCiphers();
    return { remoteStaticKey, payload, sendCipher, receiveCipher };
  }

  return { request, readResponse };
}
