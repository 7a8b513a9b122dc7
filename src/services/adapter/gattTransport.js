import { fromByteArray, toByteArray } from 'base64-js';
import { AdapterError } from '../../domain/AdapterError';
import { createFrameAssembler, splitFrame } from '../../protocol/frames';
import {
  getPacketSize,
  REQUEST_CHARACTERISTIC_UUID,
  RESPONSE_CHARACTERISTIC_UUID,
  SERVICE_UUID,
} from '../../protocol/gattProfile';
import { ignoreError } from '../../utils/promises';
import { awaitWithTimeout } from '../../utils/timers';
import { ConnectionPriority } from './bleConstants';
import { translateBleError } from './bleErrors';
import { ensureBluetoothOn } from './bluetoothState';
import { awaitUnlessCancelled, throwIfCancelled } from './cancellation';

const REQUESTED_MTU = 517;
const DISCONNECT_TIMEOUT_MS = 2000;

/**
 * Carries frames over one GATT connection. It is not reusable: call `connect`,
 * then `configure`, and finally `close`, which also cancels the first two.
 * `onError` reports that the connection was lost.
 */
export function createGattTransport({
  manager,
  clock,
  deviceId,
  onFrame,
  onError,
}) {
  const controller = new AbortController();
  const { signal } = controller;
  const assembler = createFrameAssembler();
  const subscriptions = [];
  let packetSize;

  function runStep(startOperation) {
    throwIfCancelled(signal);
    return awaitUnlessCancelled(startOperation(), signal);
  }

  // The library rejects when there is no connection or only a pending one.
  function cancelConnection() {
    return manager.cancelDeviceConnection(deviceId).catch(ignoreError);
  }

  async function connectToDevice(isPending) {
    // A connection that iOS restored resolves immediately.
    await manager.connectToDevice(deviceId, { autoConnect: isPending });
    // On Android the library starts an attempt asynchronously, so it misses a
    // cancellation that directly follows the call.
    if (signal.aborted) {
      await cancelConnection();
    }
  }

  async function connect({ isPending }) {
    await ensureBluetoothOn(manager, signal);
    await runStep(() => connectToDevice(isPending));
  }

  async function configure() {
    // Only Android acts on these two requests. A refusal costs speed only.
    await runStep(() =>
      manager
        .requestConnectionPriorityForDevice(deviceId, ConnectionPriority.High)
        .catch(ignoreError),
    );
    await runStep(() =>
      manager.requestMTUForDevice(deviceId, REQUESTED_MTU).catch(ignoreError),
    );
    const device = await runStep(() =>
      manager.discoverAllServicesAndCharacteristicsForDevice(deviceId),
    );
    throwIfCancelled(signal);
    packetSize = getPacketSize(device.mtu);
    subscriptions.push(
      manager.onDeviceDisconnected(deviceId, () =>
        onError(new AdapterError('disconnected')),
      ),
      manager.monitorCharacteristicForDevice(
        deviceId,
        SERVICE_UUID,
        RESPONSE_CHARACTERISTIC_UUID,
        handleNotification,
      ),
    );
  }

  function handleNotification(error, characteristic) {
    // The library still calls a monitor's listener after its removal.
    if (signal.aborted) {
      return;
    }
    if (error) {
      onError(translateBleError(error, 'disconnected'));
      return;
    }
    const frame = assembler.addPacket(toByteArray(characteristic.value ?? ''));
    if (frame) {
      onFrame(frame);
    }
  }

  /** The caller awaits each frame, because packets must not interleave. */
  async function sendFrame(frame) {
    for (const packet of splitFrame(frame, packetSize)) {
      throwIfCancelled(signal);
      try {
        // iOS has no write queue: awaiting each write is the flow control.
        await manager.writeCharacteristicWithoutResponseForDevice(
          deviceId,
          SERVICE_UUID,
          REQUEST_CHARACTERISTIC_UUID,
          fromByteArray(packet),
        );
      } catch (error) {
        throw translateBleError(error, 'disconnected');
      }
    }
  }

  /** Resolves when the system has released the connection. Never rejects. */
  function close() {
    controller.abort();
    subscriptions.forEach(subscription => subscription.remove());
    return awaitWithTimeout(cancelConnection(), clock, DISCONNECT_TIMEOUT_MS);
  }

  return {
    connect,
    configure,
    sendFrame,
    close,
    getPacketSize: () => packetSize,
  };
}
