import { ApiError } from '../domain/ApiError';
import { convertErrorResponse } from './httpErrors';

/** @typedef {import('./schema').components['schemas']} Schemas */

// react-native-fs reports a full disk only through the system's message.
const DISK_FULL_PATTERN = /ENOSPC|no space|enough space/i;

/** The routes that need an account. `headers` are those that `client` sends. */
export function createAccountApi({ client, baseUrl, headers, fileStore }) {
  return {
    /** @type {() => Promise<void>} */
    signOut: () => client.post('/auth/sign-out'),

    /** @type {() => Promise<void>} */
    deleteAccount: () => client.delete('/account'),

    /** @type {() => Promise<Schemas['AdapterLink'][]>} */
    listLinkedAdapters: () => client.get('/adapters'),

    /** @type {() => Promise<Schemas['LinkChallenge']>} */
    createLinkChallenge: () => client.post('/adapters/link-challenge'),

    /** @type {(body: Schemas['LinkProofRequest']) => Promise<Schemas['AdapterLink']>} */
    linkAdapter: body => client.post('/adapters/link', body),

    /** @type {(linkId: string) => Promise<void>} */
    unlinkAdapter: linkId => client.delete(`/adapters/${linkId}/link`),

    /** @type {(body: Schemas['ReportRequest']) => Promise<Schemas['UploadReceipt']>} */
    sendReport: body => client.post('/reports', body),

    /** @type {(body: Schemas['UploadRequest']) => Promise<Schemas['UploadReceipt']>} */
    sendDiagnostics: body => client.post('/diagnostics', body),

    /** @type {(serial: string) => Promise<Schemas['FirmwareRelease']>} */
    getLatestFirmware: serial =>
      client.get('/firmware/latest', { params: { serial } }),

    /**
     * Writes the image at a release's `url` to `path`. The file system
     * downloads it, so the client's interceptors do not apply.
     */
    async downloadFirmware({ url, path, onProgress, signal }) {
      const { statusCode } = await fileStore
        .downloadFile({ url: baseUrl + url, headers, path, onProgress, signal })
        .catch(error => {
          const isDiskFull = DISK_FULL_PATTERN.test(error.message);
          throw new ApiError(isDiskFull ? 'storage' : 'offline');
        });
      if (statusCode !== 200) {
        throw convertErrorResponse({ status: statusCode });
      }
    },
  };
}
