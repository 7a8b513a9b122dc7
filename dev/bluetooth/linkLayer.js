import { getPacketSize } from '../../src/protocol/gattProfile';
import { createBleError } from './bleError';

export const DEFAULT_MTU = 23;

// A request leaves in one connection event and is answered in the next.
const EVENTS_PER_ROUND_TRIP = 2;

/**
 * One connection to `adapter`. Packets move only in connection events, every
 * `intervalMs`, at most `packetsPerEvent` in each direction. An event is
 * scheduled only while something waits for it.
 */
export function createLinkLayer({ adapter, platform, getLinkModel, onClose }) {
  const anchorTimeMs = Date.now();
  const transmitBuffer = [];
  const blockedWrites = [];
  const procedures = new Set();
  let timeoutId = null;
  let isOpen = true;

  const link = {
    mtu: DEFAULT_MTU,
    isDiscovered: false,
    isNotifying: false,
    pendingReadCount: 0,
    notificationListeners: new Set(),
    close,
    runProcedure,
    writePacket,
  };
  const endpoint = adapter.acceptConnection({ onQueued: scheduleEvent, close });

  function hasNotifications() {
    return isOpen && link.isNotifying && endpoint.hasPackets();
  }

  function hasBufferSpace() {
    return transmitBuffer.length < getLinkModel().packetsPerEvent;
  }

  function scheduleEvent() {
    const hasWork =
      transmitBuffer.length > 0 || procedures.size > 0 || hasNotifications();
    if (isOpen && hasWork && timeoutId === null) {
      const { intervalMs } = getLinkModel();
      const phaseMs = Math.abs(Date.now() - anchorTimeMs) % intervalMs;
      timeoutId = setTimeout(runEvent, Math.ceil(intervalMs - phaseMs));
    }
  }

  function runEvent() {
    advanceProcedures();
    // Notifications go first: the adapter cannot answer within the same event.
    deliverNotifications();
    deliverWrites();
    releaseBlockedWrites();
    timeoutId = null;
    scheduleEvent();
  }

  function advanceProcedures() {
    for (const procedure of procedures) {
      procedure.remainingEvents -= 1;
      if (procedure.remainingEvents === 0) {
        procedures.delete(procedure);
        Object.assign(link, procedure.changes);
        procedure.resolve();
      }
    }
  }

  function deliverNotifications() {
    const { packetsPerEvent } = getLinkModel();
    // iOS reports reads and notifications through one callback, and ble-plx
    // attributes every value to a pending read.
    const isDropped = platform === 'ios' && link.pendingReadCount > 0;
    for (let count = 0; count < packetsPerEvent; count += 1) {
      const packet =
        hasNotifications() && endpoint.takePacket(getPacketSize(link.mtu));
      if (packet && !isDropped) {
        link.notificationListeners.forEach(listener => listener(packet));
      }
    }
  }

  function deliverWrites() {
    const packets = transmitBuffer.splice(0, getLinkModel().packetsPerEvent);
    for (const packet of packets) {
      if (isOpen) {
        endpoint.receivePacket(packet);
      }
    }
  }

  // Android queues writes. iOS releases all of them at once and loses those
  // that do not fit.
  function releaseBlockedWrites() {
    while (
      blockedWrites.length > 0 &&
      (hasBufferSpace() || platform === 'ios')
    ) {
      const { packet, resolve } = blockedWrites.shift();
      if (hasBufferSpace()) {
        transmitBuffer.push(packet);
      }
      resolve();
    }
  }

  /** Resolves when the phone has buffered `packet`, which is not delivery. */
  function writePacket(packet) {
    return new Promise((resolve, reject) => {
      if (packet.length > getPacketSize(link.mtu)) {
        reject(createBleError('CharacteristicWriteFailed'));
      } else if (hasBufferSpace()) {
        transmitBuffer.push(packet);
        scheduleEvent();
        resolve();
      } else {
        blockedWrites.push({ packet, resolve, reject });
      }
    });
  }

  /** Runs a GATT procedure, at whose end `changes` apply to the link. */
  function runProcedure({ roundTripCount = 1, changes } = {}) {
    return new Promise((resolve, reject) => {
      const remainingEvents = roundTripCount * EVENTS_PER_ROUND_TRIP;
      procedures.add({ remainingEvents, changes, resolve, reject });
      scheduleEvent();
    });
  }

  function close() {
    if (!isOpen) {
      return;
    }
    isOpen = false;
    clearTimeout(timeoutId);
    for (const { reject } of [...blockedWrites.splice(0), ...procedures]) {
      reject(createBleError('DeviceDisconnected'));
    }
    onClose();
    endpoint.handleClose();
  }

  return link;
}
