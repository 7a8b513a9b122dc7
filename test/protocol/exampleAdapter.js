import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { issueCertificate } from '../../dev/emulator/adapterIdentity';

// The adapter of the examples in docs/protocol.md.
export const SERIAL = 'VS26-000001';
export const STATIC_SECRET_KEY = buildKey(0x22);
export const ROOT_PUBLIC_KEY = ed25519.getPublicKey(buildKey(0x11));

export function buildKey(byteValue) {
  return new Uint8Array(32).fill(byteValue);
}

export function buildCertificate(overrides) {
  return issueCertificate({
    serial: SERIAL,
    x25519PublicKey: x25519.getPublicKey(STATIC_SECRET_KEY),
    ed25519PublicKey: ed25519.getPublicKey(buildKey(0x33)),
    rootSecretKey: buildKey(0x11),
    ...overrides,
  });
}
