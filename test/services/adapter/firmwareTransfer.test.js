import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { buildFirmwareImage } from '../../../dev/emulator/firmwareImage';
import { sendFirmware } from '../../../src/services/adapter/firmwareTransfer';
import {
  advanceUntilSettled,
  authenticateLink,
  captureError,
  createAuthenticatedFixture,
} from './linkFixture';

const image = buildFirmwareImage({ version: '1.5.0', sizeBytes: 10_001 });
const FIRMWARE = { image, sha256: bytesToHex(sha256(image)) };

function createStubConnection(resultsByMethod) {
  return {
    getPacketSize: () => 244,
    sendRequest: jest.fn(async method => resultsByMethod[method]),
  };
}

test.each([
  ['ios', 20],
  ['ios', 182],
  ['android', 244],
])(
  'installs an image from %s with %i-byte packets',
  async (platform, packetSize) => {
    const fixture = await createAuthenticatedFixture({ platform, packetSize });
    const { link } = fixture;

    await advanceUntilSettled(link.sendFirmware(FIRMWARE));
    await advanceUntilSettled(link.installFirmware());
    await jest.advanceTimersByTimeAsync(30_000);
    await authenticateLink(fixture);
    await advanceUntilSettled(link.confirmFirmware());

    expect(await advanceUntilSettled(link.getInfo())).toMatchObject({
      firmwareVersion: '1.5.0',
      isFirmwareConfirmed: true,
    });
  },
);

test('reports the acknowledged byte count to onProgress', async () => {
  const { link } = await createAuthenticatedFixture();
  const onProgress = jest.fn();

  await advanceUntilSettled(link.sendFirmware({ ...FIRMWARE, onProgress }));

  expect(onProgress.mock.calls.flat()).toEqual([
    0, 2048, 4096, 6144, 8192, 10_001,
  ]);
});

test('resumes after the staged bytes of an interrupted transfer', async () => {
  const fixture = await createAuthenticatedFixture();
  const { link, controls } = fixture;
  const onProgress = jest.fn();
  controls.setFault('failTransfer', 1);
  await captureError(link.sendFirmware(FIRMWARE));
  await authenticateLink(fixture);

  await advanceUntilSettled(link.sendFirmware({ ...FIRMWARE, onProgress }));

  expect(onProgress.mock.calls.flat()).toEqual([4096, 6144, 8192, 10_001]);
});

test('rejects a resume offset beyond the image', async () => {
  const connection = createStubConnection({
    beginFirmware: { offset: 10_002, windowSize: 4 },
  });

  await expect(sendFirmware(connection, FIRMWARE)).rejects.toThrow(
    'offset 10002 exceeds sizeBytes 10001',
  );
});

test('stops after one window when the adapter ignores a write', async () => {
  const connection = createStubConnection({
    beginFirmware: { offset: 0, windowSize: 2 },
    writeFirmware: { offset: 0 },
  });

  await expect(sendFirmware(connection, FIRMWARE)).rejects.toMatchObject({
    code: 'invalidResponse',
  });
  expect(connection.sendRequest.mock.calls.map(([method]) => method)).toEqual([
    'beginFirmware',
    'writeFirmware',
    'writeFirmware',
  ]);
});
