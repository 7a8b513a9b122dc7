import { ed25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import developmentRoot from '../keys/developmentRoot.json';

const SIGNATURE_BYTES = 64;

/**
 * Builds a deterministic image that the emulator accepts: `versionLength:u8`,
 * the ASCII version, padding, then the development root's Ed25519 signature
 * over the SHA-256 of the preceding bytes.
 */
export function buildFirmwareImage({ version, sizeBytes = 512 * 1024 }) {
  const header = Uint8Array.of(version.length, ...utf8ToBytes(version));
  const minSizeBytes = header.length + SIGNATURE_BYTES;
  if (sizeBytes < minSizeBytes) {
    throw new RangeError(`sizeBytes ${sizeBytes} is below ${minSizeBytes}`);
  }
  // A prime period makes a chunk that is written at a wrong offset detectable.
  const image = new Uint8Array(sizeBytes).map((_, index) => index % 251);
  image.set(header);
  image.set(
    ed25519.sign(hashContent(image), hexToBytes(developmentRoot.secretKey)),
    sizeBytes - SIGNATURE_BYTES,
  );
  return image;
}

/** Returns the version of `image`, or null when its signature is invalid. */
export function readVerifiedVersion(image) {
  const isSigned =
    image.length > SIGNATURE_BYTES &&
    ed25519.verify(
      image.subarray(-SIGNATURE_BYTES),
      hashContent(image),
      hexToBytes(developmentRoot.publicKey),
    );
  return isSigned
    ? String.fromCharCode(...image.subarray(1, 1 + image[0]))
    : null;
}

function hashContent(image) {
  return sha256(image.subarray(0, -SIGNATURE_BYTES));
}
