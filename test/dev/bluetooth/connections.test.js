import { createRadioFixture, settlePromise } from './radioFixture';

describe.each(['ios', 'android'])('on %s', platform => {
  let fixture, deviceId, manager, radio;

  beforeEach(() => {
    fixture = createRadioFixture(platform);
    ({ deviceId, manager, radio } = fixture);
  });

  test('a pending connection completes when the adapter comes into range', async () => {
    radio.setInRange(fixture.adapter, false);
    const connecting = manager.connectToDevice(deviceId, { autoConnect: true });
    expect(await settlePromise(connecting, 600_000)).toEqual({});
    radio.setInRange(fixture.adapter, true);
    expect((await settlePromise(connecting)).value.id).toBe(deviceId);
  });

  test('a lost link is reported with a null error', async () => {
    const listener = jest.fn();
    manager.onDeviceDisconnected(deviceId, listener);
    await fixture.connectAndDiscover();
    radio.dropConnections();
    await jest.advanceTimersByTimeAsync(0);
    expect(listener.mock.calls).toMatchObject([[null, { id: deviceId }]]);
  });

  test('a failed attempt is also reported as a disconnection', async () => {
    const listener = jest.fn();
    manager.onDeviceDisconnected(deviceId, listener);
    radio.faults.setFault('connectionFailure', true);
    await settlePromise(manager.connectToDevice(deviceId));
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('cancelling a pending connection rejects it with code 2', async () => {
    const [connection, cancellation] = await Promise.allSettled([
      manager.connectToDevice(deviceId),
      manager.cancelDeviceConnection(deviceId),
    ]);
    expect(connection.reason.errorCode).toBe(2);
    expect(cancellation.reason?.errorCode).toBe(
      platform === 'ios' ? 2 : undefined,
    );
  });

  test('services have to be discovered again after a reconnection', async () => {
    await fixture.connectAndDiscover();
    radio.dropConnections();
    await settlePromise(manager.connectToDevice(deviceId));
    await expect(fixture.writePacket()).rejects.toMatchObject({
      errorCode: 302,
    });
  });

  test('turning Bluetooth off ends the connection and refuses the next', async () => {
    await fixture.connectAndDiscover();
    radio.setBluetoothState('PoweredOff');
    expect(await manager.isDeviceConnected(deviceId)).toBe(false);
    await expect(manager.connectToDevice(deviceId)).rejects.toMatchObject({
      errorCode: 102,
    });
  });

  test('onStateChange emits the current state, then changes', async () => {
    const listener = jest.fn();
    manager.onStateChange(listener, true);
    radio.setBluetoothState('Unauthorized');
    await jest.advanceTimersByTimeAsync(0);
    expect(listener.mock.calls).toEqual([['PoweredOn'], ['Unauthorized']]);
  });

  test('a process has one manager', () => {
    expect(radio.createBleManager({}, fixture.appProcess.signal)).toBe(manager);
  });

  test('the end of the process drops the link without a callback', async () => {
    const { listener } = await fixture.connectAndMonitor();
    const discovery =
      manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
    fixture.appProcess.abort();
    expect(await settlePromise(discovery)).toEqual({});
    expect(listener).not.toHaveBeenCalled();
    expect(fixture.adapter.isAdvertising()).toBe(true);
  });
});

describe('only on android', () => {
  test('connecting to a connected device disconnects first', async () => {
    const { connectAndDiscover, deviceId, manager } =
      createRadioFixture('android');
    const listener = jest.fn();
    manager.onDeviceDisconnected(deviceId, listener);
    await connectAndDiscover();
    await connectAndDiscover();
    expect(listener.mock.calls).toEqual([[null, { id: deviceId }]]);
  });

  test('a direct connection fails with GATT 133 after 30 s', async () => {
    const { adapter, deviceId, manager, radio } = createRadioFixture('android');
    radio.setInRange(adapter, false);
    const { error } = await settlePromise(
      manager.connectToDevice(deviceId),
      30_000,
    );
    expect(error).toMatchObject({ errorCode: 201, androidErrorCode: 133 });
  });

  test('cancelling without a connection rejects with code 205', async () => {
    const { deviceId, manager } = createRadioFixture('android');
    await expect(
      manager.cancelDeviceConnection(deviceId),
    ).rejects.toMatchObject({ errorCode: 205 });
  });
});

describe('iOS state restoration', () => {
  const restoreStateIdentifier = 'test';

  async function relaunchWhileConnected({ isEnabled }) {
    const { appProcess, connectAndDiscover, radio } = createRadioFixture(
      'ios',
      { restoreStateIdentifier },
    );
    radio.setStateRestoration(isEnabled);
    await connectAndDiscover();
    appProcess.abort();
    return new Promise(restoreStateFunction =>
      radio.createBleManager({ restoreStateIdentifier, restoreStateFunction }),
    );
  }

  test('hands the connection to the next process', async () => {
    const restoredState = await relaunchWhileConnected({ isEnabled: true });
    expect(restoredState.connectedPeripherals).toMatchObject([
      { name: 'Voltspan 4F2A' },
    ]);
  });

  test('reports null after a force quit', async () => {
    expect(await relaunchWhileConnected({ isEnabled: false })).toBeNull();
  });
});
