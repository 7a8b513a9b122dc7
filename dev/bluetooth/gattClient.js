import { fromByteArray, toByteArray } from 'base64-js';
import {
  REQUEST_CHARACTERISTIC_UUID,
  RESPONSE_CHARACTERISTIC_UUID,
  SERVICE_UUID,
} from '../../src/protocol/gattProfile';
import { createBleError } from './bleError';

const DISCOVERY_ROUND_TRIPS = 2;

/**
 * The GATT operations of one BleManager. An `address` is
 * `{deviceID, serviceUUID, uuid}`, as in ble-plx's Characteristic.
 */
export function createGattClient({ radioState, deliverEvent }) {
  const { events, peripherals, platform } = radioState;
  /** For each active monitor, the function that ends it. */
  const monitors = new Set();

  function getLink(deviceId) {
    const link = peripherals.get(deviceId)?.link;
    if (!link) {
      throw createBleError('DeviceNotConnected');
    }
    return link;
  }

  function getCharacteristicLink(address, expectedUuid) {
    const link = getLink(address.deviceID);
    if (!link.isDiscovered || address.serviceUUID !== SERVICE_UUID) {
      throw createBleError('ServiceNotFound');
    }
    if (address.uuid !== expectedUuid) {
      throw createBleError('CharacteristicNotFound');
    }
    return link;
  }

  function startMonitor(address, listener) {
    const link = getCharacteristicLink(address, RESPONSE_CHARACTERISTIC_UUID);

    function handlePacket(packet) {
      deliverEvent(() =>
        listener(null, { ...address, value: fromByteArray(packet) }),
      );
    }

    function reportError(codeName) {
      deliverEvent(() => listener(createBleError(codeName), null));
    }

    function endMonitor(codeName = 'OperationCancelled') {
      if (monitors.delete(endMonitor)) {
        link.notificationListeners.delete(handlePacket);
        events.off('linkClosed', handleLinkClosed);
        reportError(codeName);
      }
    }

    function handleLinkClosed(closedLink) {
      if (closedLink === link) {
        endMonitor('DeviceDisconnected');
        if (platform === 'ios') {
          reportError('OperationCancelled');
        }
      }
    }

    monitors.add(endMonitor);
    link.notificationListeners.add(handlePacket);
    events.on('linkClosed', handleLinkClosed);
    // The only rejection is a disconnection, which handleLinkClosed reports.
    link.runProcedure({ changes: { isNotifying: true } }).catch(() => {});
    return { remove: () => endMonitor() };
  }

  return {
    getLink,
    getMonitorCount: () => monitors.size,
    endAllMonitors: () => [...monitors].forEach(endMonitor => endMonitor()),

    /** iOS ignores the request. */
    async requestMtu(deviceId, requestedMtu) {
      const link = getLink(deviceId);
      if (platform === 'android') {
        const mtu = Math.min(requestedMtu, radioState.linkModel.mtu);
        await link.runProcedure({ changes: { mtu } });
      }
    },

    /** By the end of discovery, iOS has negotiated the MTU by itself. */
    async discoverServices(deviceId) {
      const { mtu } = radioState.linkModel;
      await getLink(deviceId).runProcedure({
        roundTripCount: DISCOVERY_ROUND_TRIPS,
        changes: { isDiscovered: true, ...(platform === 'ios' && { mtu }) },
      });
    },

    async writeWithoutResponse(address, value) {
      const link = getCharacteristicLink(address, REQUEST_CHARACTERISTIC_UUID);
      await link.writePacket(toByteArray(value));
      return { ...address, value };
    },

    /** The adapter refuses reads, which takes one round trip. */
    async readValue(address) {
      const link = getCharacteristicLink(address, RESPONSE_CHARACTERISTIC_UUID);
      link.pendingReadCount += 1;
      await link.runProcedure();
      link.pendingReadCount -= 1;
      throw createBleError('CharacteristicReadFailed');
    },

    monitorValue(address, listener) {
      try {
        return startMonitor(address, listener);
      } catch (error) {
        deliverEvent(() => listener(error, null));
        return { remove() {} };
      }
    },
  };
}
