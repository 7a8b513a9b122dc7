import { fromByteArray, toByteArray } from 'base64-js';

const PROGRESS_INTERVAL_MS = 100;
// Bytes cross to native code as base64. One slice converts within a frame.
export const FILE_SLICE_BYTES = 24 * 1024;

/**
 * Files in the app's document directory. Every `path` is relative to it,
 * because iOS moves the directory when the app is updated.
 */
export function createFileStore(FileSystem) {
  function resolvePath(path) {
    return `${FileSystem.DocumentDirectoryPath}/${path}`;
  }

  function createParentDirectory(path) {
    const fullPath = resolvePath(path);
    return FileSystem.mkdir(fullPath.slice(0, fullPath.lastIndexOf('/')));
  }

  function hasFile(path) {
    return FileSystem.exists(resolvePath(path));
  }

  return {
    hasFile,

    /** Not atomic: store the reference to a file only after this resolves. */
    async writeFile(path, bytes) {
      await createParentDirectory(path);
      const fullPath = resolvePath(path);
      await FileSystem.writeFile(fullPath, '', 'base64');
      for (let offset = 0; offset < bytes.length; offset += FILE_SLICE_BYTES) {
        const slice = bytes.subarray(offset, offset + FILE_SLICE_BYTES);
        await FileSystem.appendFile(fullPath, fromByteArray(slice), 'base64');
      }
    },

    async readFile(path) {
      const fullPath = resolvePath(path);
      const bytes = new Uint8Array((await FileSystem.stat(fullPath)).size);
      for (let offset = 0; offset < bytes.length; offset += FILE_SLICE_BYTES) {
        const base64 = await FileSystem.read(
          fullPath,
          FILE_SLICE_BYTES,
          offset,
          'base64',
        );
        bytes.set(toByteArray(base64), offset);
      }
      return bytes;
    },

    /** Native code encodes the file, so its size costs no JavaScript time. */
    readFileAsBase64: path => FileSystem.readFile(resolvePath(path), 'base64'),

    async deleteFile(path) {
      if (await hasFile(path)) {
        await FileSystem.unlink(resolvePath(path));
      }
    },

    getSha256: path => FileSystem.hash(resolvePath(path), 'sha256'),

    /** Resolves for every HTTP status; only a 2xx status writes the file. */
    async downloadFile({ url, headers, path, onProgress, signal }) {
      await createParentDirectory(path);
      if (signal.aborted) {
        throw new Error(`download of ${url} was aborted`);
      }
      const { statusCode } = await new Promise((resolve, reject) => {
        const { jobId, promise } = FileSystem.downloadFile({
          fromUrl: url,
          toFile: resolvePath(path),
          headers,
          progressInterval: PROGRESS_INTERVAL_MS,
          progress: event => onProgress(event.bytesWritten),
          // iOS leaves `promise` pending when a broken download is resumable.
          resumable: () =>
            reject(new Error(`download of ${url} was interrupted`)),
        });
        signal.addEventListener('abort', () => FileSystem.stopDownload(jobId));
        promise.then(resolve, reject);
      });
      return { statusCode };
    },
  };
}
