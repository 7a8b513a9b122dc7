import { bytesToHex } from '@noble/hashes/utils.js';
import { createAdapterEmulator } from '../emulator/adapterEmulator';
import { createFrameControls } from './frameControls';
import { createSessionControls } from './sessionControls';

const SECOND_ADAPTER = { serial: 'VS26-0091C7', name: 'Voltspan 91C7' };
const SECOND_ADAPTER_RSSI = -84;

/**
 * Controls for the emulated adapter and the radio. Arguments and results are
 * JSON, so that browser tests can call them too.
 */
export function createAdapterControls({ adapter, radio }) {
  const { access, clock, firmware, power, sessions, settings } = adapter;
  let secondAdapter = null;

  function getAdapterState() {
    const connection = adapter.getConnection();
    const info = adapter.getInfo();
    return {
      ...sessions.getStatus(),
      sample: sessions.getLatestSample(),
      info,
      settings: settings.readSettings(),
      firmware: {
        version: info.firmwareVersion,
        isConfirmed: info.isFirmwareConfirmed,
        ...firmware.getProgress(),
      },
      pin: adapter.getSavedState().access.pin,
      pinStatus: access.getPinStatus(),
      tokenCount: adapter.getSavedState().access.tokens.length,
      logEntries: adapter.log.listEntries(),
      speedMultiplier: adapter.getSavedState().speedMultiplier,
      isClockSet: clock.getTime() !== null,
      isConnected: connection !== null,
      isAuthenticated: connection?.isAuthenticated() ?? false,
      isInRange: radio.isInRange(adapter),
      bluetoothState: radio.getBluetoothState(),
      activeFaults: [adapter, radio].flatMap(({ faults }) =>
        faults.listActiveFaults(),
      ),
      receivedRequests: adapter.getReceivedRequests(),
    };
  }

  return {
    ...createSessionControls({ adapter }),
    ...createFrameControls({ adapter }),
    getAdapterState,

    /** The `{method, params, receivedAt}` of every received request for `method`. */
    getReceivedRequests: method =>
      adapter
        .getReceivedRequests()
        .filter(request => request.method === method),

    /** What a phone holds after pairing, without the Bluetooth exchange. */
    issuePairing: () => ({
      ...adapter.getInfo(),
      deviceId: radio.getDeviceId(adapter),
      publicKey: bytesToHex(adapter.getIdentity().staticPublicKey),
      token: access.issueToken(),
    }),

    /** See ADAPTER_FAULTS and RADIO_FAULTS for `name`, createFaultRegistry for `value`. */
    setFault(name, value = true) {
      const { faults } = radio.faults.hasFaultName(name) ? radio : adapter;
      faults.setFault(name, value);
    },

    /** Like writeSettings, except that it also adds unknown `features`. */
    setAdapterSettings(changes) {
      settings.addFeatures(changes.features);
      settings.writeSettings(changes);
    },

    setMaxPowerKw: settings.setMaxPowerKw,
    setFirmwareVersion: firmware.setVersion,

    /** Revokes every token, so a paired phone has to enter `pin`. */
    changePinFromAnotherPhone: (pin = '654321') => access.setPin(pin),

    /** 5 failures start the lockout; fewer end it. */
    setPinFailureCount: access.setFailureCount,

    unsetClock: () => clock.setTime(null),
    rebootAdapter: power.reboot,

    /** Cuts the open log entry and unsets the clock. `plugIn` also restores power. */
    cutPower() {
      power.powerOff();
      clock.setTime(null);
    },

    restorePower: power.powerOn,
    setInRange: isInRange => radio.setInRange(adapter, isInRange),

    setSecondAdapterInRange(isInRange) {
      if (!secondAdapter) {
        secondAdapter = createAdapterEmulator(SECOND_ADAPTER);
        radio.addAdapter(secondAdapter, { rssi: SECOND_ADAPTER_RSSI });
      }
      radio.setInRange(secondAdapter, isInRange);
    },

    dropConnection: radio.dropConnections,
    setBluetoothState: radio.setBluetoothState,
    setLinkModel: radio.setLinkModel,
    setStateRestoration: radio.setStateRestoration,
    getSubscriptionCounts: radio.getSubscriptionCounts,
  };
}
