import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { CERTIFICATE_VERSION } from '../../src/protocol/certificate';
import developmentRoot from '../keys/developmentRoot.json';

export const LINK_CHALLENGE_PREFIX = utf8ToBytes('voltspan-link');

export function issueCertificate({
  serial,
  x25519PublicKey,
  ed25519PublicKey,
  rootSecretKey,
}) {
  const signedBytes = concatBytes(
    Uint8Array.of(CERTIFICATE_VERSION),
    utf8ToBytes(serial),
    x25519PublicKey,
    ed25519PublicKey,
  );
  return concatBytes(signedBytes, ed25519.sign(signedBytes, rootSecretKey));
}

/**
 * The keys that a factory would provision. They are derived from `serial`, so
 * a pairing stays valid without saving them. A counterfeit has its certificate
 * signed by a key other than the development root.
 */
export function createAdapterIdentity({ serial, isCounterfeit = false }) {
  function deriveSecretKey(purpose) {
    return sha256(utf8ToBytes(`${serial}/${purpose}`));
  }

  const staticSecretKey = deriveSecretKey('x25519');
  const staticPublicKey = x25519.getPublicKey(staticSecretKey);
  const signingKey = deriveSecretKey('ed25519');
  return {
    staticSecretKey,
    staticPublicKey,
    certificate: issueCertificate({
      serial,
      x25519PublicKey: staticPublicKey,
      ed25519PublicKey: ed25519.getPublicKey(signingKey),
      rootSecretKey: isCounterfeit
        ? deriveSecretKey('counterfeitRoot')
        : hexToBytes(developmentRoot.secretKey),
    }),
    signLinkChallenge: nonce =>
      ed25519.sign(concatBytes(LINK_CHALLENGE_PREFIX, nonce), signingKey),
  };
}
