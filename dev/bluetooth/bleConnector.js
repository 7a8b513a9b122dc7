import { createBleError, findStateError } from './bleError';

const CONNECTION_SETUP_MS = 60;
const ANDROID_DIRECT_TIMEOUT_MS = 30_000;
const ANDROID_GATT_ERROR = 133;

/** The connection attempts of one BleManager. */
export function createBleConnector({ radioState }) {
  const { events, faults, peripherals, platform } = radioState;
  /** For each device id with a pending attempt, the function that fails it. */
  const pendingAttempts = new Map();

  function createConnectionError() {
    return platform === 'android'
      ? createBleError('DeviceDisconnected', {
          androidErrorCode: ANDROID_GATT_ERROR,
        })
      : createBleError('DeviceConnectionFailed');
  }

  function findTimeout({ timeout, autoConnect }) {
    if (timeout) {
      return { delayMs: timeout, error: createBleError('OperationTimedOut') };
    }
    return platform === 'android' && !autoConnect
      ? { delayMs: ANDROID_DIRECT_TIMEOUT_MS, error: createConnectionError() }
      : null;
  }

  function startAttempt({ deviceId, timeout, resolve, reject }) {
    const timeoutId =
      timeout && setTimeout(() => failAttempt(timeout.error), timeout.delayMs);
    const canComplete = !faults.consumeFault('connectionTimeout');
    let setupTimeoutId;

    function endAttempt() {
      clearTimeout(timeoutId);
      clearTimeout(setupTimeoutId);
      events.off('availability', checkAvailability);
      pendingAttempts.delete(deviceId);
    }

    function failAttempt(error) {
      endAttempt();
      reject(error);
      events.emit('disconnection', deviceId);
    }

    function completeAttempt() {
      const peripheral = peripherals.get(deviceId);
      if (!peripheral?.isReachable()) {
        return;
      }
      if (faults.consumeFault('connectionFailure')) {
        failAttempt(createConnectionError());
      } else {
        endAttempt();
        peripheral.openLink();
        resolve();
      }
    }

    function checkAvailability() {
      const stateError = findStateError(radioState.bluetoothState);
      if (stateError) {
        failAttempt(stateError);
      } else if (canComplete && peripherals.get(deviceId)?.isReachable()) {
        clearTimeout(setupTimeoutId);
        setupTimeoutId = setTimeout(completeAttempt, CONNECTION_SETUP_MS);
      }
    }

    pendingAttempts.set(deviceId, failAttempt);
    events.on('availability', checkAvailability);
    checkAvailability();
  }

  /** Returns whether an attempt was pending. */
  function cancelAttempt(deviceId) {
    const failAttempt = pendingAttempts.get(deviceId);
    failAttempt?.(createBleError('OperationCancelled'));
    return failAttempt !== undefined;
  }

  return {
    getPendingCount: () => pendingAttempts.size,
    cancelAllAttempts: () => [...pendingAttempts.keys()].forEach(cancelAttempt),

    async connect(deviceId, options) {
      const peripheral = peripherals.get(deviceId);
      if (platform === 'android') {
        peripheral?.link?.close();
      } else if (!peripheral) {
        throw createBleError('DeviceNotFound');
      }
      if (!peripheral?.link) {
        cancelAttempt(deviceId);
        const timeout = findTimeout(options);
        await new Promise((resolve, reject) =>
          startAttempt({ deviceId, timeout, resolve, reject }),
        );
      }
    },

    async disconnect(deviceId) {
      const link = peripherals.get(deviceId)?.link;
      const wasPending = cancelAttempt(deviceId);
      link?.close();
      if (platform === 'ios' && wasPending) {
        throw createBleError('OperationCancelled');
      }
      if (platform === 'android' && !wasPending && !link) {
        throw createBleError('DeviceNotConnected');
      }
    },
  };
}
