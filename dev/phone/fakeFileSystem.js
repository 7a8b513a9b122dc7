import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import { byteLength, fromByteArray, toByteArray } from 'base64-js';
import { createStorageAccess } from './storageAccess';

/** The base64 subset of react-native-fs. Downloads go through `axios`. */
export function createFakeFileSystem(phone, appProcess, axios) {
  const files = createStorageAccess(phone, appProcess, 'files');
  const downloadControllers = [];

  async function readFile(path) {
    const base64 = await files.readValue(path);
    if (base64 === null) {
      throw new Error(`ENOENT: no such file or directory, open '${path}'`);
    }
    return base64;
  }

  async function writeFile(path, base64) {
    const directory = path.slice(0, path.lastIndexOf('/'));
    if (!phone.state.directories[directory]) {
      throw new Error(`ENOENT: no such directory '${directory}'`);
    }
    await files.writeValue(path, base64);
  }

  async function runDownload({ fromUrl, toFile, headers, progress }, signal) {
    const { status, data } = await axios.get(fromUrl, {
      headers,
      signal,
      responseType: 'arraybuffer',
      validateStatus: null,
      onDownloadProgress: ({ loaded }) => progress({ bytesWritten: loaded }),
    });
    if (status >= 300) {
      return { statusCode: status, bytesWritten: 0 };
    }
    await writeFile(toFile, fromByteArray(new Uint8Array(data)));
    return { statusCode: status, bytesWritten: data.byteLength };
  }

  return {
    DocumentDirectoryPath: '/Documents',
    readFile,
    writeFile,

    // These two convert only the 4-character groups that they touch.
    async appendFile(path, base64) {
      const existing = phone.state.files[path] ?? '';
      const tail = concatBytes(
        toByteArray(existing.slice(-4)),
        toByteArray(base64),
      );
      await writeFile(path, existing.slice(0, -4) + fromByteArray(tail));
    },

    async read(path, length, position) {
      const groups = (await readFile(path)).slice(
        4 * Math.floor(position / 3),
        4 * Math.ceil((position + length) / 3),
      );
      const offset = position % 3;
      return fromByteArray(
        toByteArray(groups).subarray(offset, offset + length),
      );
    },

    stat: async path => ({ size: byteLength(await readFile(path)) }),

    exists: async path => (await files.listKeys()).includes(path),

    hash: async path => bytesToHex(sha256(toByteArray(await readFile(path)))),

    async mkdir(path) {
      await appProcess.waitIfTerminated();
      phone.state.directories[path] = true;
    },

    async unlink(path) {
      await readFile(path);
      await files.deleteValue(path);
    },

    downloadFile(options) {
      const controller = new AbortController();
      const jobId = downloadControllers.push(controller) - 1;
      return { jobId, promise: runDownload(options, controller.signal) };
    },

    stopDownload: jobId => downloadControllers[jobId].abort(),
  };
}
