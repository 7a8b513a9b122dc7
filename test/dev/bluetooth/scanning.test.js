import { toByteArray } from 'base64-js';
import {
  SERVICE_UUID,
  decodeAdvertisedSerial,
} from '../../../src/protocol/gattProfile';
import {
  createRadioFixture,
  getErrorCodes,
  settlePromise,
} from './radioFixture';

async function scanForOneSecond(manager) {
  const listener = jest.fn();
  await settlePromise(
    manager.startDeviceScan([SERVICE_UUID], {}, listener),
    1000,
  );
  return listener;
}

test.each([
  ['ios', /^[\dA-F]{8}(-[\dA-F]{4}){3}-[\dA-F]{12}$/],
  ['android', /^[\dA-F]{2}(:[\dA-F]{2}){5}$/],
])(
  "a result on %s has the serial and that platform's kind of id",
  async (platform, idPattern) => {
    const listener = await scanForOneSecond(
      createRadioFixture(platform).manager,
    );
    const [, device] = listener.mock.calls[0];
    expect(device.id).toMatch(idPattern);
    expect(decodeAdvertisedSerial(toByteArray(device.manufacturerData))).toBe(
      'VS26-004F2A',
    );
  },
);

test('an adapter out of range is not found', async () => {
  const { adapter, manager, radio } = createRadioFixture('ios');
  radio.setInRange(adapter, false);
  expect(await scanForOneSecond(manager)).not.toHaveBeenCalled();
});

test('the sixth Android scan in 30 s fails with code 600', async () => {
  const { manager } = createRadioFixture('android');
  for (let scanCount = 0; scanCount < 5; scanCount += 1) {
    expect(getErrorCodes(await scanForOneSecond(manager))).not.toContain(600);
    await manager.stopDeviceScan();
  }
  expect(getErrorCodes(await scanForOneSecond(manager))).toEqual([600]);
});

test('a second scan without a stop leaks the first listener', async () => {
  const { manager, radio } = createRadioFixture('ios');
  await scanForOneSecond(manager);
  await scanForOneSecond(manager);
  await manager.stopDeviceScan();
  await manager.stopDeviceScan();
  expect(radio.getSubscriptionCounts().scanListeners).toBe(1);
});
