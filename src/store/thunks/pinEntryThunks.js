import { AdapterError } from '../../domain/AdapterError';
import { serializePinFailure, getLockoutEndTime } from '../../domain/pin';
import { selectIsPaired } from '../slices/adapterSlice';
import { unsupportedAdapterFound } from '../slices/pairingSlice';
import {
  pinEntryClosed,
  pinEntryOpened,
  pinEntryUpdated,
  selectPinEntry,
} from '../slices/pinEntrySlice';
import { completePairing } from './adapterThunks';

function serializeFailure(error, now) {
  return error instanceof AdapterError
    ? serializePinFailure(error, now)
    : { errorCode: 'storageFailed' };
}

function isEntryOpen(state, entryId) {
  return selectPinEntry(state).entryId === entryId;
}

function reportFailure({ entryId, step, error }) {
  return (dispatch, getState, { clock, haptics }) => {
    if (!isEntryOpen(getState(), entryId)) {
      return;
    }
    if (error.code === 'unsupportedAdapter') {
      const { deviceId } = selectPinEntry(getState()).target;
      dispatch(unsupportedAdapterFound(deviceId));
    }
    const failure = serializeFailure(error, clock.now());
    dispatch(pinEntryUpdated({ entryId, step, ...failure }));
    haptics.playFeedback('error');
  };
}

/**
 * Connects, which runs the authorization challenge, and reads the PIN status.
 * While an adapter is paired, only its stored public key is accepted.
 */
export function openPinEntry({ deviceId, serial }) {
  return async (dispatch, getState, services) => {
    const { adapterLink, adapterRepository, clock } = services;
    const { entryId } = dispatch(pinEntryOpened({ deviceId, serial })).payload;
    try {
      const credentials = selectIsPaired(getState())
        ? await adapterRepository.readCredentials()
        : null;
      if (!isEntryOpen(getState(), entryId)) {
        return;
      }
      const { publicKey } = await adapterLink.connect({
        deviceId,
        serial,
        publicKey: credentials?.publicKey,
      });
      const { lockoutSeconds } = await adapterLink.getPinStatus();
      dispatch(
        pinEntryUpdated({
          entryId,
          step: 'ready',
          target: { deviceId, serial, publicKey },
          lockedUntil: getLockoutEndTime(lockoutSeconds, clock.now()),
        }),
      );
    } catch (error) {
      dispatch(reportFailure({ entryId, step: 'connectionFailed', error }));
    }
  };
}

/**
 * The adapter disconnects a phone that has not authenticated within 60 s. A
 * PIN that may have been sent is never repeated, as that could use two attempts.
 */
async function verifyPin(adapterLink, target, pin) {
  try {
    return await adapterLink.verifyPin(pin);
  } catch (error) {
    if (error.code !== 'notConnected') {
      throw error;
    }
    await adapterLink.connect(target);
    return adapterLink.verifyPin(pin);
  }
}

export function submitPin(pin) {
  return async (dispatch, getState, { adapterLink, haptics }) => {
    const { entryId, step, target } = selectPinEntry(getState());
    if (step !== 'ready') {
      return;
    }
    dispatch(pinEntryUpdated({ entryId, step: 'verifying', errorCode: null }));
    try {
      const token = await verifyPin(adapterLink, target, pin);
      dispatch(pinEntryUpdated({ entryId, step: 'storing' }));
      await dispatch(completePairing({ ...target, token })).catch(
        async error => {
          await adapterLink.disconnect();
          throw error;
        },
      );
      dispatch(pinEntryUpdated({ entryId, step: 'paired' }));
      haptics.playFeedback('success');
    } catch (error) {
      dispatch(reportFailure({ entryId, step: 'ready', error }));
    }
  };
}

/** Disconnects, unless completePairing has taken over the connection. */
export function closePinEntry() {
  return (dispatch, getState, { adapterLink }) => {
    const { step } = selectPinEntry(getState());
    dispatch(pinEntryClosed());
    if (step !== 'storing' && step !== 'paired') {
      adapterLink.disconnect();
    }
  };
}
