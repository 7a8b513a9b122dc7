import { equalBytes } from '@noble/ciphers/utils.js';
import { sha256 as computeSha256 } from '@noble/hashes/sha2.js';
import { AdapterError } from '../../src/domain/AdapterError';
import { readVerifiedVersion } from './firmwareImage';

const WINDOW_SIZE = 4;

/**
 * Stages, installs and confirms images. `state.firmware` holds the running
 * `version`, the `pendingVersion` that the next boot starts, and the
 * `fallbackVersion` that it reverts to while the running one is unconfirmed.
 * The staged image is too large for the saved state, so a reload discards it.
 */
export function createFirmwareUpdater({ state, faults, onChange }) {
  /** @type {null | {image: Uint8Array, sha256: Uint8Array, offset: number}} */
  let staging = null;

  function setVersions({
    version,
    pendingVersion = null,
    fallbackVersion = null,
  }) {
    state.firmware = { version, pendingVersion, fallbackVersion };
    onChange();
  }

  function isConfirmed() {
    return state.firmware.fallbackVersion === null;
  }

  function assertState(isValid) {
    if (!isValid) {
      throw new AdapterError('invalidState');
    }
  }

  return {
    isConfirmed,
    setVersion: version => setVersions({ version }),

    getProgress: () => ({
      stagedBytes: staging?.offset ?? 0,
      sizeBytes: staging?.image.length ?? 0,
    }),

    beginTransfer({ sizeBytes, sha256 }) {
      assertState(isConfirmed() && state.firmware.pendingVersion === null);
      const isSameImage =
        staging?.image.length === sizeBytes &&
        equalBytes(staging.sha256, sha256);
      if (!isSameImage) {
        staging = { image: new Uint8Array(sizeBytes), sha256, offset: 0 };
      }
      return { offset: staging.offset, windowSize: WINDOW_SIZE };
    },

    writeChunk({ offset, data }) {
      assertState(staging !== null);
      if (offset === staging.offset) {
        if (offset + data.length > staging.image.length) {
          throw new AdapterError('invalidParams');
        }
        staging.image.set(data, offset);
        staging.offset += data.length;
      }
      return { offset: staging.offset };
    },

    installStagedImage() {
      assertState(staging !== null && staging.offset === staging.image.length);
      const { image, sha256 } = staging;
      staging = null;
      if (
        faults.consumeFault('corruptFirmware') ||
        !equalBytes(computeSha256(image), sha256)
      ) {
        throw new AdapterError('checksumMismatch');
      }
      const pendingVersion = readVerifiedVersion(image);
      if (pendingVersion === null) {
        throw new AdapterError('invalidImage');
      }
      setVersions({ ...state.firmware, pendingVersion });
    },

    confirmImage() {
      setVersions({ ...state.firmware, fallbackVersion: null });
    },

    selectBootImage() {
      const { version, pendingVersion, fallbackVersion } = state.firmware;
      if (pendingVersion !== null && !faults.consumeFault('revertFirmware')) {
        setVersions({ version: pendingVersion, fallbackVersion: version });
      } else {
        setVersions({ version: fallbackVersion ?? version });
      }
    },
  };
}
