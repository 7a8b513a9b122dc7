import {
  adapterPaired,
  adapterRestored,
  adapterUnpaired,
  selectIsUnpairing,
  unpairingChanged,
} from '../slices/adapterSlice';
import { connectionAttemptFailed } from '../slices/connectionSlice';
import { lastSessionRestored } from '../slices/sessionSlice';
import { pickAdapterFields, initializeConnection } from './connectionThunks';
import { exitSimulation } from './simulationThunks';

/** Also restores the last session, which the first status is compared with. */
export function restoreAdapter() {
  return async (dispatch, getState, services) => {
    const [adapter, lastSession] = await Promise.allSettled([
      services.adapterRepository.readAdapter(),
      services.lastSessionRepository.readLastSession(),
    ]);
    if (lastSession.value) {
      dispatch(lastSessionRestored(lastSession.value));
    }
    if (adapter.value) {
      dispatch(adapterRestored(adapter.value));
    }
  };
}

/**
 * Stores the adapter and adopts the open connection on which the PIN was
 * verified. Rejects, with nothing paired, when the adapter cannot be stored.
 */
export function completePairing({ deviceId, serial, publicKey, token }) {
  return async (dispatch, getState, services) => {
    const { adapterLink, adapterRepository, clock } = services;
    const info = await adapterLink.getInfo();
    const adapter = {
      serial,
      deviceId,
      ...pickAdapterFields(info, clock.now()),
    };
    // The record is what makes the adapter paired, so it is written last.
    await adapterRepository.writeCredentials({ publicKey, token });
    await adapterRepository.writeAdapter(adapter);

    dispatch(exitSimulation());
    dispatch(adapterPaired(adapter));
    try {
      await dispatch(initializeConnection(info));
    } catch (error) {
      // The token is stored, so ordinary reconnection takes over.
      adapterLink.disconnect();
      dispatch(connectionAttemptFailed(error.code));
    }
  };
}

/**
 * Forgets the adapter and keeps its sessions. Resolves false, still paired,
 * when its record cannot be deleted.
 */
export function unpairAdapter() {
  return async (dispatch, getState, { adapterLink, adapterRepository }) => {
    if (selectIsUnpairing(getState())) {
      return true;
    }
    dispatch(unpairingChanged(true));
    try {
      await adapterRepository.deleteAdapter();
    } catch {
      dispatch(unpairingChanged(false));
      return false;
    }
    // Best effort: the adapter may be out of range, and a token is unusable
    // once either side has dropped it.
    await Promise.allSettled([
      adapterLink.revokeToken(),
      adapterRepository.deleteCredentials(),
    ]);
    adapterLink.disconnect();
    dispatch(adapterUnpaired());
    return true;
  };
}
