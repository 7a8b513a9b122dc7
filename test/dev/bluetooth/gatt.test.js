import {
  RESPONSE_CHARACTERISTIC_UUID,
  SERVICE_UUID,
} from '../../../src/protocol/gattProfile';
import {
  createRadioFixture,
  getErrorCodes,
  settlePromise,
} from './radioFixture';

describe('the MTU', () => {
  test.each([
    ['ios', 247],
    ['android', 23],
  ])('after discovery on %s is %i', async (platform, expectedMtu) => {
    const device = await createRadioFixture(platform).connectAndDiscover();
    expect(device.mtu).toBe(expectedMtu);
  });

  test.each([
    ['ios', 100, 247],
    ['android', 100, 100],
    ['android', 517, 247],
  ])('on %s, requested as %i, is %i', async (platform, mtu, expectedMtu) => {
    const { connectAndDiscover, deviceId, manager } =
      createRadioFixture(platform);
    await connectAndDiscover();
    const { value } = await settlePromise(
      manager.requestMTUForDevice(deviceId, mtu),
    );
    expect(value.mtu).toBe(expectedMtu);
  });
});

describe('a monitor', () => {
  test.each([
    ['ios', [201, 2]],
    ['android', [201]],
  ])('on %s reports a lost link as %j', async (platform, expectedCodes) => {
    const { connectAndMonitor, radio } = createRadioFixture(platform);
    const { listener } = await connectAndMonitor();
    radio.dropConnections();
    await jest.advanceTimersByTimeAsync(0);
    expect(getErrorCodes(listener)).toEqual(expectedCodes);
  });

  test('reports its removal asynchronously as code 2', async () => {
    const { listener, subscription } =
      await createRadioFixture('ios').connectAndMonitor();
    subscription.remove();
    expect(listener).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(0);
    expect(getErrorCodes(listener)).toEqual([2]);
  });

  test('is counted until it is removed', async () => {
    const { connectAndMonitor, radio } = createRadioFixture('ios');
    const { subscription } = await connectAndMonitor();
    expect(radio.getSubscriptionCounts().monitors).toBe(1);
    subscription.remove();
    expect(radio.getSubscriptionCounts().monitors).toBe(0);
  });

  test('receives a packet that was queued before it started', async () => {
    const { adapter, connectAndDiscover, startMonitor } =
      createRadioFixture('ios');
    await connectAndDiscover();
    adapter.sendPackets(1);
    await jest.advanceTimersByTimeAsync(100);
    const { listener } = startMonitor();
    await jest.advanceTimersByTimeAsync(100);
    expect(listener.mock.calls).toMatchObject([[null, { value: 'AQ==' }]]);
  });

  test.each([
    ['ios', 0],
    ['android', 1],
  ])(
    'on %s receives %i packets during a read',
    async (platform, expectedCount) => {
      const { adapter, connectAndMonitor, deviceId, manager } =
        createRadioFixture(platform);
      const { listener } = await connectAndMonitor();
      adapter.sendPackets(1);
      await settlePromise(
        manager.readCharacteristicForDevice(
          deviceId,
          SERVICE_UUID,
          RESPONSE_CHARACTERISTIC_UUID,
        ),
      );
      expect(listener).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

describe('the link model', () => {
  test('notifies packetsPerEvent packets per interval', async () => {
    const { adapter, connectAndMonitor } = createRadioFixture('ios');
    const { listener } = await connectAndMonitor();
    adapter.sendPackets(100);
    await jest.advanceTimersByTimeAsync(4 * 15);
    expect(listener).toHaveBeenCalledTimes(4 * 5);
  });

  test('delivers packetsPerEvent awaited writes per interval', async () => {
    const { adapter, connectAndDiscover, writePacket } =
      createRadioFixture('ios');
    async function writePackets(packetCount) {
      for (let index = 0; index < packetCount; index += 1) {
        await writePacket();
      }
    }
    await connectAndDiscover();
    expect(await settlePromise(writePackets(100), 4 * 15)).toStrictEqual({});
    expect(adapter.receivedPackets).toHaveLength(4 * 5);
  });

  test.each([
    ['ios', 10],
    ['android', 20],
  ])(
    'on %s delivers %i of 20 concurrent writes',
    async (platform, expectedCount) => {
      const { adapter, connectAndDiscover, writePacket } =
        createRadioFixture(platform);
      await connectAndDiscover();
      await settlePromise(
        Promise.all(Array.from({ length: 20 }, () => writePacket())),
      );
      expect(adapter.receivedPackets).toHaveLength(expectedCount);
    },
  );

  test('rejects a write that exceeds the MTU', async () => {
    const { connectAndDiscover, writePacket } = createRadioFixture('android');
    await connectAndDiscover();
    await expect(writePacket(21)).rejects.toMatchObject({ errorCode: 401 });
  });

  test('holds no timer while nothing is sent', async () => {
    await createRadioFixture('ios').connectAndMonitor();
    expect(jest.getTimerCount()).toBe(0);
  });
});
