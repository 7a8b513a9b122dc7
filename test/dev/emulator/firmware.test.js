import { sha256 } from '@noble/hashes/sha2.js';
import { buildFirmwareImage } from '../../../dev/emulator/firmwareImage';
import { createEmulatorFixture } from './emulatorFixture';

const IMAGE = buildFirmwareImage({ version: '1.5.0', sizeBytes: 1000 });

let adapter, client, controls, authenticateClient;

beforeEach(() => {
  ({ adapter, controls, authenticateClient } = createEmulatorFixture());
  client = authenticateClient();
});

function beginTransfer(image = IMAGE) {
  return client.sendRequest('beginFirmware', {
    sizeBytes: image.length,
    sha256: sha256(image),
  });
}

function writeChunk(offset, data) {
  return client.sendRequest('writeFirmware', { offset, data });
}

function installImage(image = IMAGE) {
  beginTransfer(image);
  writeChunk(0, image);
  return client.sendRequest('installFirmware');
}

function waitForBoot() {
  jest.runAllTimers();
  client = authenticateClient();
  return client.sendRequest('getInfo').result;
}

describe('a transfer', () => {
  test('resumes the same image on a new connection', () => {
    beginTransfer();
    writeChunk(0, IMAGE.subarray(0, 400));
    client = authenticateClient();
    expect(beginTransfer().result.offset).toBe(400);
  });

  test('starts another image from offset 0', () => {
    beginTransfer();
    writeChunk(0, IMAGE.subarray(0, 400));
    expect(beginTransfer(new Uint8Array(1000)).result.offset).toBe(0);
  });

  test('ignores a write at an unexpected offset', () => {
    beginTransfer();
    expect(writeChunk(400, IMAGE.subarray(400)).result.offset).toBe(0);
  });

  test('is refused during a session', () => {
    controls.plugIn();
    expect(beginTransfer().error.code).toBe('invalidState');
  });

  test('is refused while the running image is unconfirmed', () => {
    installImage();
    waitForBoot();
    expect(beginTransfer().error.code).toBe('invalidState');
  });
});

describe('installFirmware', () => {
  test('discards an image with another checksum', () => {
    beginTransfer();
    writeChunk(0, new Uint8Array(IMAGE.length));
    expect(client.sendRequest('installFirmware').error.code).toBe(
      'checksumMismatch',
    );
    expect(beginTransfer().result.offset).toBe(0);
  });

  test('refuses an image that was altered after signing', () => {
    expect(installImage(IMAGE.with(500, 0)).error.code).toBe('invalidImage');
  });

  test('reboots into the new version, unconfirmed', () => {
    installImage();
    expect(waitForBoot()).toMatchObject({
      firmwareVersion: '1.5.0',
      isFirmwareConfirmed: false,
    });
  });

  test('completes its reboot after a restore from saved state', () => {
    installImage();
    ({ authenticateClient } = createEmulatorFixture({
      savedState: adapter.getSavedState(),
    }));
    expect(waitForBoot().firmwareVersion).toBe('1.5.0');
  });

  test('boots the old version with the revertFirmware fault', () => {
    controls.setFault('revertFirmware');
    installImage();
    expect(waitForBoot()).toMatchObject({
      firmwareVersion: '1.4.2',
      isFirmwareConfirmed: true,
    });
  });
});

describe('the boot after an update', () => {
  beforeEach(() => {
    installImage();
    waitForBoot();
  });

  test('reverts an unconfirmed image', () => {
    controls.rebootAdapter();
    expect(waitForBoot().firmwareVersion).toBe('1.4.2');
  });

  test('keeps a confirmed image', () => {
    client.sendRequest('confirmFirmware');
    controls.rebootAdapter();
    expect(waitForBoot().firmwareVersion).toBe('1.5.0');
  });
});
