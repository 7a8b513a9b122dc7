import { fromByteArray } from 'base64-js';
import { createBluetoothRadio } from '../../../dev/bluetooth/bluetoothRadio';
import {
  REQUEST_CHARACTERISTIC_UUID,
  RESPONSE_CHARACTERISTIC_UUID,
  SERVICE_UUID,
} from '../../../src/protocol/gattProfile';

/** An adapter without a protocol, which records and sends raw packets. */
function createRawAdapter() {
  const receivedPackets = [];
  const queuedPackets = [];
  let transport = null;

  return {
    serial: 'VS26-004F2A',
    name: 'Voltspan 4F2A',
    receivedPackets,
    isAdvertising: () => transport === null,
    onAdvertising() {},

    acceptConnection(nextTransport) {
      transport = nextTransport;
      return {
        receivePacket: packet => receivedPackets.push(packet),
        hasPackets: () => queuedPackets.length > 0,
        takePacket: () => queuedPackets.shift(),
        handleClose: () => (transport = null),
      };
    },

    sendPackets(packetCount) {
      queuedPackets.push(...Array(packetCount).fill(Uint8Array.of(1)));
      transport.onQueued();
    },
  };
}

/** Advances fake time and returns `{value}`, `{error}`, or `{}` while pending. */
export async function settlePromise(promise, durationMs = 100) {
  const outcome = {};
  promise.then(
    value => (outcome.value = value),
    error => (outcome.error = error),
  );
  await jest.advanceTimersByTimeAsync(durationMs);
  return outcome;
}

export function getErrorCodes(listener) {
  return listener.mock.calls.map(([error]) => error?.errorCode);
}

export function createRadioFixture(platform, managerOptions) {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  const adapter = createRawAdapter();
  const radio = createBluetoothRadio({ adapters: [adapter], platform });
  const appProcess = new AbortController();
  const manager = radio.createBleManager(managerOptions, appProcess.signal);
  const deviceId = radio.getDeviceId(adapter);

  function startMonitor() {
    const listener = jest.fn();
    const subscription = manager.monitorCharacteristicForDevice(
      deviceId,
      SERVICE_UUID,
      RESPONSE_CHARACTERISTIC_UUID,
      listener,
    );
    return { listener, subscription };
  }

  async function connectAndDiscover() {
    await settlePromise(manager.connectToDevice(deviceId));
    const { value } = await settlePromise(
      manager.discoverAllServicesAndCharacteristicsForDevice(deviceId),
    );
    return value;
  }

  return {
    adapter,
    appProcess,
    deviceId,
    manager,
    radio,
    connectAndDiscover,
    startMonitor,

    async connectAndMonitor() {
      await connectAndDiscover();
      const monitor = startMonitor();
      await jest.advanceTimersByTimeAsync(100);
      return monitor;
    },

    writePacket: (sizeBytes = 1) =>
      manager.writeCharacteristicWithoutResponseForDevice(
        deviceId,
        SERVICE_UUID,
        REQUEST_CHARACTERISTIC_UUID,
        fromByteArray(new Uint8Array(sizeBytes)),
      ),
  };
}
