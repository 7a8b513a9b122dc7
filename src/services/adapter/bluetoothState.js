import { AdapterError } from '../../domain/AdapterError';
import { State } from './bleConstants';
import { awaitUnlessCancelled } from './cancellation';

const STATES_BY_BLE_STATE = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

/** Calls `listener` with the current state and with every change. */
export function subscribeToBluetoothState(manager, listener) {
  const subscription = manager.onStateChange(
    bleState => listener(STATES_BY_BLE_STATE[bleState] ?? 'unknown'),
    true,
  );
  return () => subscription.remove();
}

/**
 * Waits while the state is unknown, as it is on iOS right after the manager is
 * constructed, and then rejects unless Bluetooth is on.
 */
export async function ensureBluetoothOn(manager, signal) {
  let unsubscribe;
  const knownState = new Promise(resolve => {
    unsubscribe = subscribeToBluetoothState(manager, state => {
      if (state !== 'unknown') {
        resolve(state);
      }
    });
  });
  const state = await awaitUnlessCancelled(knownState, signal).finally(
    unsubscribe,
  );
  if (state !== 'on') {
    throw new AdapterError(
      state === 'unauthorized' ? 'bluetoothUnauthorized' : 'bluetoothOff',
    );
  }
}
