import { createBleConnector } from './bleConnector';
import { createBleScanner } from './bleScanner';
import { createGattClient } from './gattClient';
import { DEFAULT_MTU } from './linkLayer';

/**
 * One app process's BleManager. Devices and characteristics are plain data,
 * without ble-plx's convenience methods. Once `signal` aborts, no listener is
 * called and no promise settles.
 */
export function createFakeBleManager({ radioState, options, signal }) {
  const { events, peripherals, platform } = radioState;
  const subscriptions = new Set();
  const isRestorable =
    platform === 'ios' && Boolean(options?.restoreStateIdentifier);
  const scanner = createBleScanner({ radioState, deliverEvent });
  const connector = createBleConnector({ radioState });
  const gatt = createGattClient({ radioState, deliverEvent });

  /** Native events reach JavaScript asynchronously. */
  function deliverEvent(callback) {
    Promise.resolve().then(() => signal?.aborted || callback());
  }

  function callNative(operation) {
    return new Promise((resolve, reject) => {
      if (!signal?.aborted) {
        operation().then(
          result => signal?.aborted || resolve(result),
          error => signal?.aborted || reject(error),
        );
      }
    });
  }

  function callForDevice(deviceId, operation) {
    return callNative(async () => {
      await operation();
      return buildDevice(deviceId);
    });
  }

  function buildDevice(id) {
    const peripheral = peripherals.get(id);
    return {
      id,
      name: peripheral?.adapter.name ?? null,
      mtu: peripheral?.link?.mtu ?? DEFAULT_MTU,
    };
  }

  function subscribe(eventName, listener) {
    const subscription = { eventName, notify, remove };

    function notify(value) {
      deliverEvent(() => subscriptions.has(subscription) && listener(value));
    }

    function remove() {
      subscriptions.delete(subscription);
      events.off(eventName, notify);
    }

    subscriptions.add(subscription);
    events.on(eventName, notify);
    return subscription;
  }

  function countSubscriptions(eventName) {
    return [...subscriptions].filter(entry => entry.eventName === eventName)
      .length;
  }

  function restoreState() {
    const connectedPeripherals = [...peripherals.values()]
      .filter(peripheral => peripheral.link)
      .map(peripheral => buildDevice(peripheral.id));
    options.restoreStateFunction?.(
      connectedPeripherals.length > 0 ? { connectedPeripherals } : null,
    );
  }

  function endProcess() {
    subscriptions.forEach(subscription => subscription.remove());
    scanner.stopDeviceScan();
    connector.cancelAllAttempts();
    gatt.endAllMonitors();
    if (!(isRestorable && radioState.isStateRestorationEnabled)) {
      peripherals.forEach(peripheral => peripheral.link?.close());
    }
  }

  const manager = {
    onStateChange(listener, emitCurrentState = false) {
      const { notify, remove } = subscribe('state', listener);
      if (emitCurrentState) {
        notify(radioState.bluetoothState);
      }
      return { remove };
    },

    startDeviceScan: (...args) =>
      callNative(() => scanner.startDeviceScan(...args)),

    stopDeviceScan: () => callNative(scanner.stopDeviceScan),

    connectToDevice: (deviceId, connectionOptions) =>
      callForDevice(deviceId, () =>
        connector.connect(deviceId, connectionOptions ?? {}),
      ),

    cancelDeviceConnection: deviceId =>
      callForDevice(deviceId, () => connector.disconnect(deviceId)),

    isDeviceConnected: deviceId =>
      callNative(async () => Boolean(peripherals.get(deviceId)?.link)),

    onDeviceDisconnected(deviceId, listener) {
      const { remove } = subscribe('disconnection', id => {
        if (id === deviceId) {
          listener(null, platform === 'android' ? { id } : buildDevice(id));
        }
      });
      return { remove };
    },

    requestMTUForDevice: (deviceId, mtu) =>
      callForDevice(deviceId, () => gatt.requestMtu(deviceId, mtu)),

    // The link model alone sets the connection interval.
    requestConnectionPriorityForDevice: deviceId =>
      callForDevice(deviceId, () => gatt.getLink(deviceId)),

    discoverAllServicesAndCharacteristicsForDevice: deviceId =>
      callForDevice(deviceId, () => gatt.discoverServices(deviceId)),

    readCharacteristicForDevice: (deviceID, serviceUUID, uuid) =>
      callNative(() => gatt.readValue({ deviceID, serviceUUID, uuid })),

    writeCharacteristicWithoutResponseForDevice: (
      deviceID,
      serviceUUID,
      uuid,
      value,
    ) =>
      callNative(() =>
        gatt.writeWithoutResponse({ deviceID, serviceUUID, uuid }, value),
      ),

    monitorCharacteristicForDevice: (deviceID, serviceUUID, uuid, listener) =>
      gatt.monitorValue({ deviceID, serviceUUID, uuid }, listener),
  };

  function getSubscriptionCounts() {
    return {
      stateListeners: countSubscriptions('state'),
      disconnectionListeners: countSubscriptions('disconnection'),
      scanListeners: scanner.getListenerCount(),
      monitors: gatt.getMonitorCount(),
      pendingConnections: connector.getPendingCount(),
    };
  }

  signal?.addEventListener('abort', endProcess);
  if (isRestorable) {
    deliverEvent(restoreState);
  }
  return { manager, getSubscriptionCounts };
}
