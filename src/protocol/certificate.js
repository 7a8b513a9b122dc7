import { equalBytes } from '@noble/ciphers/utils.js';
import { ed25519 } from '@noble/curves/ed25519.js';
import { decodeSerialBytes, SERIAL_BYTES } from './serial';

export const CERTIFICATE_VERSION = 1;

// version:u8, serial[11], x25519PublicKey[32], ed25519PublicKey[32], signature[64]
const SERIAL_OFFSET = 1;
const X25519_KEY_OFFSET = SERIAL_OFFSET + SERIAL_BYTES;
const ED25519_KEY_OFFSET = X25519_KEY_OFFSET + 32;
const SIGNATURE_OFFSET = ED25519_KEY_OFFSET + 32;
export const CERTIFICATE_BYTES = SIGNATURE_OFFSET + 64;

/**
 * Throws unless one of `rootPublicKeys` signed `certificate` for this `serial`
 * and for `staticKey`, the X25519 key that the handshake authenticated.
 */
export function verifyCertificate(
  certificate,
  { serial, staticKey, rootPublicKeys },
) {
  if (certificate.length !== CERTIFICATE_BYTES) {
    throw new Error(
      `certificate length ${certificate.length} is not ${CERTIFICATE_BYTES}`,
    );
  }
  if (certificate[0] !== CERTIFICATE_VERSION) {
    throw new Error(`certificate version ${certificate[0]} is not supported`);
  }
  const fields = decodeCertificate(certificate);
  if (fields.serial === null || fields.serial !== serial) {
    throw new Error(`certificate serial ${fields.serial} is not ${serial}`);
  }
  if (!equalBytes(fields.x25519PublicKey, staticKey)) {
    throw new Error('certificate x25519PublicKey differs from staticKey');
  }
  if (!isSignedByRoot(certificate, rootPublicKeys)) {
    throw new Error('certificate signature matches none of rootPublicKeys');
  }
}

export function decodeCertificate(certificate) {
  return {
    serial: decodeSerialBytes(
      certificate.subarray(SERIAL_OFFSET, X25519_KEY_OFFSET),
    ),
    x25519PublicKey: certificate.subarray(
      X25519_KEY_OFFSET,
      ED25519_KEY_OFFSET,
    ),
    ed25519PublicKey: certificate.subarray(
      ED25519_KEY_OFFSET,
      SIGNATURE_OFFSET,
    ),
  };
}

export function isSignedByRoot(certificate, rootPublicKeys) {
  const signedBytes = certificate.subarray(0, SIGNATURE_OFFSET);
  const signature = certificate.subarray(SIGNATURE_OFFSET);
  return rootPublicKeys.some(rootPublicKey =>
    ed25519.verify(signature, signedBytes, rootPublicKey, { zip215: false }),
  );
}
