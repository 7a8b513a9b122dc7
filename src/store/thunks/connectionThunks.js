import { AdapterError } from '../../domain/AdapterError';
import {
  adapterInfoChanged,
  selectIsPaired,
  selectPairedAdapter,
} from '../slices/adapterSlice';
import {
  adapterConnected,
  connectionAttemptFailed,
  connectionAttemptStarted,
  connectionWaiterAdded,
  connectionWaiterRemoved,
  selectConnectionStatus,
  selectIsConnected,
} from '../slices/connectionSlice';
import { selectIsStarted } from '../slices/phoneSlice';
import {
  selectAdapterStatus,
  selectIsStatusCurrent,
  statusReceived,
} from '../slices/sessionSlice';
import { waitForState } from './waitForState';

/** Resolves whether the adapter is connected, as soon as that is decided. */
export function waitForConnection({ timeoutMs }) {
  return async (dispatch, getState) => {
    dispatch(connectionWaiterAdded());
    await dispatch(waitForState(selectIsConnectionDecided, timeoutMs));
    dispatch(connectionWaiterRemoved());
    return selectIsConnected(getState());
  };
}

function selectIsConnectionDecided(state) {
  const isRetrying =
    selectIsPaired(state) &&
    ['disconnected', 'connecting'].includes(selectConnectionStatus(state));
  return selectIsStarted(state) && !isRetrying;
}

/** One attempt to connect with the stored token. Never rejects. */
export function connectToPairedAdapter({ isPending, signal }) {
  return async (dispatch, getState, services) => {
    const { adapterLink } = services;
    const { deviceId, serial } = selectPairedAdapter(getState());

    function failAttempt(errorCode) {
      adapterLink.disconnect();
      dispatch(connectionAttemptFailed(errorCode));
    }
    // Success also aborts `signal`, because no more attempts are needed.
    function handleAbort() {
      if (!selectIsConnected(getState())) {
        failAttempt('cancelled');
      }
    }

    signal.addEventListener('abort', handleAbort);
    try {
      await assertBluetoothPermission(services);
      const { publicKey, token } = await readCredentials(services);
      if (!signal.aborted) {
        dispatch(connectionAttemptStarted());
        await adapterLink.connect({ deviceId, serial, publicKey, isPending });
        await adapterLink.verifyToken(token);
        await dispatch(initializeConnection(await adapterLink.getInfo()));
      }
    } catch (error) {
      signal.removeEventListener('abort', handleAbort);
      if (!signal.aborted) {
        failAttempt(error.code);
      }
    }
  };
}

/** Android's Bluetooth state is 'on' even after the permission was revoked. */
async function assertBluetoothPermission({ device, permissions }) {
  if (
    device.platform === 'android' &&
    (await permissions.checkPermission('bluetooth')) !== 'granted'
  ) {
    throw new AdapterError('bluetoothUnauthorized');
  }
}

/** A backup restores the adapter record, but not its keychain entry. */
async function readCredentials({ adapterRepository }) {
  const credentials = await adapterRepository.readCredentials();
  if (!credentials) {
    throw new AdapterError('invalidToken');
  }
  return credentials;
}

/** Takes an authenticated connection to `adapterConnected`, or rejects. */
export function initializeConnection(info) {
  return async (dispatch, getState, { adapterLink, clock }) => {
    // Neither failure may cost the driver the readings or Stop. The next
    // connection repeats both requests.
    const [, confirmation] = await Promise.allSettled([
      adapterLink.setClock(clock.now()),
      info.isFirmwareConfirmed || adapterLink.confirmFirmware(),
    ]);
    // The status event is missed when it precedes pairing's completion.
    if (!selectIsStatusCurrent(getState())) {
      await dispatch(refreshStatus());
    }
    // A disconnection clears this flag, also one that followed the last response.
    if (!selectIsStatusCurrent(getState())) {
      throw new AdapterError('disconnected');
    }
    const isFirmwareConfirmed = confirmation.status === 'fulfilled';
    dispatch(adapterInfoChanged(pickAdapterFields(info, clock.now())));
    dispatch(adapterConnected({ ...info, isFirmwareConfirmed }));
  };
}

/** Requests the status, and ends a connection that does not deliver it. */
export function refreshStatus() {
  return async (dispatch, getState, { adapterLink }) => {
    const { serial } = selectPairedAdapter(getState());
    const previousStatus = selectAdapterStatus(getState());
    let isLinkOpen = true;
    const unsubscribe = adapterLink.onDisconnect(() => {
      isLinkOpen = false;
    });
    const status = await adapterLink.getStatus().catch(() => null);
    unsubscribe();
    // A status event that arrived meanwhile may be more recent than the response.
    const isSuperseded = selectAdapterStatus(getState()) !== previousStatus;
    if (!isLinkOpen || isSuperseded) {
      return;
    }
    if (status) {
      dispatch(statusReceived({ serial, status }));
    } else {
      adapterLink.disconnect();
    }
  };
}

/** The fields of the paired adapter that each connection refreshes. */
export function pickAdapterFields(info, lastSeenAt) {
  const { name, firmwareVersion, maxPowerKw, pinRevision } = info;
  return { name, firmwareVersion, maxPowerKw, pinRevision, lastSeenAt };
}
