import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { buildFirmwareImage } from '../../emulator/firmwareImage';
import seedData from '../../server/seedData.json';
import { buildErrorResponse } from '../responses';

/** The latest firmware release, initially the one that seeds the real server. */
export function createFirmwareArea({ state, saveState }) {
  state.firmware ??= { release: seedData.firmware, isDownloadCorrupt: false };
  let cachedFile = null;

  function getReleaseFile() {
    if (!cachedFile) {
      const image = buildFirmwareImage(state.firmware.release);
      cachedFile = { image, sha256: bytesToHex(sha256(image)) };
    }
    return cachedFile;
  }

  function listLinkedSerials(account) {
    return state.adapterLinks
      .filter(link => link.accountId === account.id)
      .map(link => link.serial);
  }

  const handlers = {
    getLatestFirmware({ account, params }) {
      if (!listLinkedSerials(account).includes(params.serial)) {
        return buildErrorResponse(403, 'adapterNotLinked');
      }
      if (!state.firmware.release) {
        return buildErrorResponse(404, 'noFirmwareRelease');
      }
      const { version, notes } = state.firmware.release;
      const file = getReleaseFile();
      const body = {
        version,
        notes,
        sizeBytes: file.image.length,
        sha256: file.sha256,
        url: `/firmware/${version}/file`,
      };
      return { status: 200, body };
    },

    downloadFirmware({ account, params }) {
      if (listLinkedSerials(account).length === 0) {
        return buildErrorResponse(403, 'adapterNotLinked');
      }
      if (state.firmware.release?.version !== params.version) {
        return buildErrorResponse(404, 'notFound');
      }
      const body = getReleaseFile().image.slice();
      if (state.firmware.isDownloadCorrupt) {
        body[body.length - 1] ^= 1;
      }
      return { status: 200, body };
    },
  };

  const controls = {
    /** @param release `{version?, notes?, sizeBytes?}`, or null to withdraw it. */
    publishFirmware(release) {
      state.firmware.release = release && { ...seedData.firmware, ...release };
      cachedFile = null;
      saveState();
    },

    setDownloadCorrupt(isDownloadCorrupt) {
      state.firmware.isDownloadCorrupt = isDownloadCorrupt;
      saveState();
    },
  };

  return { handlers, controls };
}
