import { x25519 } from '@noble/curves/ed25519.js';
import { concatBytes } from '@noble/hashes/utils.js';
import {
  KEY_BYTES,
  PROLOGUE,
  createSymmetricState,
} from '../../src/protocol/noise';

/** Answers `-> e` with `<- e, ee, s, es`. Throws for a malformed `request`. */
export function respondToHandshake({
  request,
  staticSecretKey,
  staticPublicKey = x25519.getPublicKey(staticSecretKey),
  payload,
  prologue = PROLOGUE,
  ephemeralSecretKey = x25519.utils.randomSecretKey(),
}) {
  const state = createSymmetricState(prologue);
  const remoteEphemeralKey = request.subarray(0, KEY_BYTES);
  state.mixHash(remoteEphemeralKey);
  state.decryptAndHash(request.subarray(KEY_BYTES));

  const ephemeralPublicKey = x25519.getPublicKey(ephemeralSecretKey);
  state.mixHash(ephemeralPublicKey);
  state.mixKey(x25519.getSharedSecret(ephemeralSecretKey, remoteEphemeralKey));
  const encryptedStaticKey = state.encryptAndHash(staticPublicKey);
  state.mixKey(x25519.getSharedSecret(staticSecretKey, remoteEphemeralKey));
  const response = concatBytes(
    ephemeralPublicKey,
    encryptedStaticKey,
    state.encryptAndHash(payload),
  );
  const [receiveCipher, sendCipher] = state.splitCiphers();
  return { response, sendCipher, receiveCipher };
}
