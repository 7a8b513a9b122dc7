import mitt from 'mitt';
import { AdapterError } from '../../domain/AdapterError';
import { createAdapterCommands } from './adapterCommands';
import { subscribeToBluetoothState } from './bluetoothState';
import { createConnection } from './connection';
import { scanForAdapters } from './scanner';

// With these two options iOS keeps connections and pending connections after
// it terminates the app, and relaunches the app for their events. The callback
// has nothing to do: the keys ended with the previous process, so `connect`
// takes over a restored connection and performs a new handshake on it.
const MANAGER_OPTIONS = {
  restoreStateIdentifier: 'voltspan.adapter',
  restoreStateFunction: () => {},
};

/**
 * @param {object} options
 * @param {(managerOptions: object) => object} options.createBleManager Returns
 *   a BleManager. Called on first use, because it prompts for permission on iOS.
 * @param {object} options.clock
 * @param {Uint8Array[]} options.rootPublicKeys Trusted Ed25519 root keys.
 * @returns {import('./adapterLink').AdapterLink}
 */
export function createBluetoothAdapterLink({
  createBleManager,
  clock,
  rootPublicKeys,
}) {
  const emitter = mitt();
  let manager = null;
  let connection = null;
  let stopScan = null;

  function getManager() {
    manager ??= createBleManager(MANAGER_OPTIONS);
    return manager;
  }

  function getConnection() {
    if (!connection?.isOpen()) {
      throw new AdapterError('notConnected');
    }
    return connection;
  }

  /** A listener's exception reaches neither the connection nor other listeners. */
  function subscribe(eventName, listener) {
    function handleEvent(value) {
      try {
        listener(value);
      } catch (error) {
        console.error(`AdapterLink ${eventName} listener threw`, error);
      }
    }
    emitter.on(eventName, handleEvent);
    return () => emitter.off(eventName, handleEvent);
  }

  function scan(callbacks) {
    stopScan?.();
    stopScan = scanForAdapters(getManager(), callbacks);
    return stopScan;
  }

  async function connect(target) {
    const previousConnection = connection;
    connection = createConnection({
      manager: getManager(),
      clock,
      rootPublicKeys,
      target,
      emit: emitter.emit,
    });
    return connection.open(previousConnection);
  }

  async function disconnect() {
    await connection?.close();
  }

  return {
    onBluetoothState: listener =>
      subscribeToBluetoothState(getManager(), listener),
    scan,
    connect,
    disconnect,
    onDisconnect: listener => subscribe('disconnect', listener),
    onStatus: listener => subscribe('status', listener),
    onSample: listener => subscribe('sample', listener),
    ...createAdapterCommands(getConnection),
  };
}
