import { createBluetoothAdapterLink } from '../../../src/services/adapter/bluetoothAdapterLink';
import {
  createLinkFixture,
  NO_SUBSCRIPTIONS,
  recordEvents,
} from './linkFixture';

async function startScan(link) {
  const callbacks = { onAdapter: jest.fn(), onError: jest.fn() };
  const stopScan = link.scan(callbacks);
  await jest.advanceTimersByTimeAsync(1000);
  return { ...callbacks, stopScan };
}

test('does not construct the manager for event subscriptions or disconnect', async () => {
  const createBleManager = jest.fn();
  const link = createBluetoothAdapterLink({ createBleManager });

  recordEvents(link);
  await link.disconnect();

  expect(createBleManager).not.toHaveBeenCalled();
});

describe('onBluetoothState', () => {
  test.each([
    ['PoweredOff', 'off'],
    ['Unauthorized', 'unauthorized'],
    ['Unsupported', 'unsupported'],
    ['Resetting', 'unknown'],
  ])(
    'reports the current state, then %s as %s',
    async (bleState, expectedState) => {
      const { link, controls } = createLinkFixture();
      const states = [];
      link.onBluetoothState(state => states.push(state));

      controls.setBluetoothState(bleState);
      await jest.advanceTimersByTimeAsync(100);

      expect(states).toEqual(['on', expectedState]);
    },
  );
});

describe('scan', () => {
  test('reports the id, name, serial and signal strength', async () => {
    const { link, adapter, target } = createLinkFixture();

    const { onAdapter } = await startScan(link);

    expect(onAdapter).toHaveBeenCalledWith({
      deviceId: target.deviceId,
      name: adapter.name,
      serial: adapter.serial,
      rssi: expect.any(Number),
    });
  });

  test('skips an advertisement without a serial', async () => {
    const { link, getManager } = createLinkFixture();
    jest
      .spyOn(getManager(), 'startDeviceScan')
      .mockImplementation(async (uuids, options, listener) =>
        listener(null, { id: 'other', manufacturerData: null }),
      );

    const { onAdapter, onError } = await startScan(link);

    expect(onAdapter).not.toHaveBeenCalled();
    expect(onError).not.toHaveBeenCalled();
  });

  test('waits while the Bluetooth state is unknown', async () => {
    const { link, controls } = createLinkFixture();
    controls.setBluetoothState('Unknown');
    const { onAdapter } = await startScan(link);

    controls.setBluetoothState('PoweredOn');
    await jest.advanceTimersByTimeAsync(1000);

    expect(onAdapter).toHaveBeenCalled();
  });

  test.each([
    ['bluetoothOff', controls => controls.setBluetoothState('PoweredOff')],
    ['scanFailed', controls => controls.setFault('scanFailure')],
  ])('reports %s once and ends', async (code, injectFailure) => {
    const { link, controls } = createLinkFixture();
    injectFailure(controls);

    const { onError } = await startScan(link);

    expect(onError.mock.calls).toEqual([[expect.objectContaining({ code })]]);
    expect(controls.getSubscriptionCounts()).toEqual(NO_SUBSCRIPTIONS);
  });

  test('leaves no listener when it is stopped before it has started', async () => {
    const { link, controls } = createLinkFixture();

    const stopScan = link.scan({});
    stopScan();
    await jest.advanceTimersByTimeAsync(1000);

    expect(controls.getSubscriptionCounts()).toEqual(NO_SUBSCRIPTIONS);
  });

  test('replaces an earlier scan, whose stop function then has no effect', async () => {
    const { link } = createLinkFixture();
    const firstScan = await startScan(link);
    const secondScan = await startScan(link);
    jest.clearAllMocks();

    firstScan.stopScan();
    await jest.advanceTimersByTimeAsync(1000);

    expect(firstScan.onAdapter).not.toHaveBeenCalled();
    expect(secondScan.onAdapter).toHaveBeenCalled();
  });
});
