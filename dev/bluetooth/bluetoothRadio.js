import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import mitt from 'mitt';
import { createFaultRegistry } from '../emulator/faultRegistry';
import { STATE_ERROR_NAMES } from './bleError';
import { createFakeBleManager } from './fakeBleManager';
import { createLinkLayer } from './linkLayer';

/** The faults that can be injected into the radio, and what each one does. */
export const RADIO_FAULTS = {
  connectionFailure: 'A connection attempt fails (GATT 133 on Android)',
  connectionTimeout: 'A connection attempt stays pending until it is cancelled',
  locationServicesOff: 'A scan fails because location services are disabled',
  scanFailure: 'A scan fails to start',
};

const DEFAULT_LINK_MODEL = { intervalMs: 15, packetsPerEvent: 5, mtu: 247 };
const DEFAULT_RSSI = -52;

/**
 * A phone's Bluetooth hardware and the adapters around it. It outlives app
 * processes, each of which gets its own BleManager.
 */
export function createBluetoothRadio({ adapters = [], platform = 'ios' } = {}) {
  // 'state' and 'disconnection' reach the app. 'availability' makes pending
  // connection attempts check again, and 'linkClosed' ends monitors.
  const events = mitt();
  const peripherals = new Map();
  const managersBySignal = new Map();
  const radioState = {
    platform,
    events,
    peripherals,
    faults: createFaultRegistry(Object.keys(RADIO_FAULTS)),
    bluetoothState: 'PoweredOn',
    linkModel: DEFAULT_LINK_MODEL,
    isStateRestorationEnabled: false,
    scanStartTimes: [],
  };

  /** A MAC address on Android, a UUID on iOS. */
  function getDeviceId({ serial }) {
    const hex = bytesToHex(sha256(utf8ToBytes(serial))).toUpperCase();
    return platform === 'android'
      ? hex.slice(0, 12).match(/../g).join(':')
      : hex.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
  }

  function addAdapter(adapter, { rssi = DEFAULT_RSSI } = {}) {
    const peripheral = {
      id: getDeviceId(adapter),
      adapter,
      rssi,
      isInRange: true,
      link: null,
      isReachable: () => peripheral.isInRange && adapter.isAdvertising(),
      openLink: () => openLink(peripheral),
    };
    peripherals.set(peripheral.id, peripheral);
    adapter.onAdvertising(() => events.emit('availability'));
    events.emit('availability');
  }

  function openLink(peripheral) {
    peripheral.link = createLinkLayer({
      adapter: peripheral.adapter,
      platform,
      getLinkModel: () => radioState.linkModel,
      onClose() {
        events.emit('linkClosed', peripheral.link);
        peripheral.link = null;
        events.emit('disconnection', peripheral.id);
      },
    });
  }

  function dropConnections() {
    peripherals.forEach(peripheral => peripheral.link?.close());
  }

  adapters.forEach(adapter => addAdapter(adapter));
  return {
    faults: radioState.faults,
    addAdapter,
    dropConnections,
    getDeviceId,

    /**
     * Like `new BleManager(options)`, a singleton whose later options are
     * ignored. `signal` identifies the app process and aborts when it ends.
     */
    createBleManager(options, signal) {
      if (!managersBySignal.has(signal)) {
        const created = createFakeBleManager({ radioState, options, signal });
        managersBySignal.set(signal, created);
        signal?.addEventListener('abort', () =>
          managersBySignal.delete(signal),
        );
      }
      return managersBySignal.get(signal).manager;
    },

    /** What running app processes hold open. */
    getSubscriptionCounts() {
      const totals = {
        stateListeners: 0,
        disconnectionListeners: 0,
        scanListeners: 0,
        monitors: 0,
        pendingConnections: 0,
      };
      for (const { getSubscriptionCounts } of managersBySignal.values()) {
        for (const [name, count] of Object.entries(getSubscriptionCounts())) {
          totals[name] += count;
        }
      }
      return totals;
    },

    getBluetoothState: () => radioState.bluetoothState,

    /** @param bluetoothState A value of ble-plx's `State`. */
    setBluetoothState(bluetoothState) {
      const knownStates = Object.keys(STATE_ERROR_NAMES);
      if (!knownStates.includes(bluetoothState)) {
        throw new RangeError(
          `bluetoothState ${bluetoothState} is not one of ${knownStates.join(', ')}`,
        );
      }
      if (bluetoothState !== radioState.bluetoothState) {
        radioState.bluetoothState = bluetoothState;
        events.emit('state', bluetoothState);
        dropConnections();
        events.emit('availability');
      }
    },

    isInRange: adapter => peripherals.get(getDeviceId(adapter)).isInRange,

    setInRange(adapter, isInRange) {
      const peripheral = peripherals.get(getDeviceId(adapter));
      peripheral.isInRange = isInRange;
      if (!isInRange) {
        peripheral.link?.close();
      }
      events.emit('availability');
    },

    /** `mtu` applies from the next connection, the other keys at once. */
    setLinkModel(changes) {
      radioState.linkModel = { ...radioState.linkModel, ...changes };
    },

    /** Whether iOS keeps connections when the app process ends, as after eviction. */
    setStateRestoration(isEnabled) {
      radioState.isStateRestorationEnabled = isEnabled;
    },
  };
}
