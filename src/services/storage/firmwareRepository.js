const RECORD_KEY = 'firmware';
// Each download overwrites this file. Its hash says which release it holds.
const IMAGE_PATH = 'firmware/image.bin';

/** The `{serial, release, install}` of the paired adapter, and the cached image. */
export function createFirmwareRepository({ recordStore, fileStore }) {
  return {
    imagePath: IMAGE_PATH,

    readFirmware: () => recordStore.readRecord(RECORD_KEY),
    writeFirmware: firmware => recordStore.writeRecord(RECORD_KEY, firmware),

    async deleteFirmware() {
      await recordStore.deleteRecord(RECORD_KEY);
      await fileStore.deleteFile(IMAGE_PATH);
    },

    /** Resolves false for a missing, partial, corrupt or unreadable file. */
    async hasImage({ sha256 }) {
      const fileSha256 = await fileStore
        .getSha256(IMAGE_PATH)
        .catch(() => null);
      return fileSha256 === sha256;
    },

    readImage: () => fileStore.readFile(IMAGE_PATH),
  };
}
