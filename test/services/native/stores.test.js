import { createFakeLibraries } from '../../../dev/phone/createFakeLibraries';
import { createFakePhone } from '../../../dev/phone/createFakePhone';
import { createFileStore } from '../../../src/services/native/fileStore';
import { createRecordStore } from '../../../src/services/native/recordStore';
import { createSecretStore } from '../../../src/services/native/secretStore';

let phone;
let libraries;

beforeEach(() => {
  phone = createFakePhone({ platform: 'ios' });
  libraries = createFakeLibraries({ phone, appProcess: phone.launchProcess() });
});

describe('recordStore', () => {
  test('lists only the existing keys with a prefix', async () => {
    const store = createRecordStore(libraries.AsyncStorage);
    for (const key of ['session/1', 'session/2', 'preferences']) {
      await store.writeRecord(key, {});
    }

    await store.deleteRecord('session/1');

    expect(await store.listKeys('session/')).toEqual(['session/2']);
  });

  test('rejects a record of another format version', async () => {
    await libraries.AsyncStorage.setItem('key', '{"version":2,"value":1}');

    await expect(
      createRecordStore(libraries.AsyncStorage).readRecord('key'),
    ).rejects.toThrow('has version 2, expected 1');
  });
});

describe('secretStore', () => {
  test('stores each secret separately', async () => {
    const store = createSecretStore(libraries.Keychain);
    await store.writeSecret('first', { token: 'a' });
    await store.writeSecret('second', { token: 'b' });

    await store.deleteSecret('first');

    expect(await store.readSecret('first')).toBeNull();
    expect(await store.readSecret('second')).toEqual({ token: 'b' });
  });

  test('keeps a secret readable on a locked phone, and out of backups', async () => {
    await createSecretStore(libraries.Keychain).writeSecret('name', 'value');

    expect(Object.values(phone.state.secrets)).toMatchObject([
      { accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    ]);
  });

  test('does not report an inaccessible secret as absent', async () => {
    phone.updateState({ isKeychainLocked: true });

    await expect(
      createSecretStore(libraries.Keychain).readSecret('name'),
    ).rejects.toThrow();
  });
});

describe('fileStore', () => {
  async function startPendingDownload() {
    const { FileSystem } = libraries;
    const controller = new AbortController();
    FileSystem.stopDownload = jest.fn();
    const start = new Promise(resolve => {
      FileSystem.downloadFile = options => {
        resolve(options);
        return { jobId: 7, promise: new Promise(() => {}) };
      };
    });
    const download = createFileStore(FileSystem).downloadFile({
      url: '/image',
      path: 'firmware/image',
      signal: controller.signal,
    });
    return { controller, download, options: await start };
  }

  test('writes every byte value into a new directory', async () => {
    const store = createFileStore(libraries.FileSystem);
    const bytes = Uint8Array.from({ length: 256 }, (value, index) => index);

    await store.writeFile('logs/serial/1.cbor', bytes);

    expect(await store.readFile('logs/serial/1.cbor')).toEqual(bytes);
  });

  test('deletes a missing file without an error', async () => {
    await expect(
      createFileStore(libraries.FileSystem).deleteFile('missing'),
    ).resolves.toBeUndefined();
  });

  test('rejects a download that iOS leaves pending as resumable', async () => {
    const { download, options } = await startPendingDownload();

    options.resumable();

    await expect(download).rejects.toThrow('was interrupted');
  });

  test('stops the download when its signal aborts', async () => {
    const { controller } = await startPendingDownload();

    controller.abort();

    expect(libraries.FileSystem.stopDownload).toHaveBeenCalledWith(7);
  });
});
