import { serializePinFailure, getLockoutEndTime } from '../../domain/pin';
import { ignoreError } from '../../utils/promises';
import {
  pinChangeCleared,
  pinChangeFailed,
  pinChangeResponseLost,
  pinChangeStarted,
  pinChangeSucceeded,
  pinLockoutChanged,
  pinRevisionRead,
  selectPinChangeStatus,
} from '../slices/pinChangeSlice';

/** After a failure the form stays open; the adapter still enforces a lockout. */
export function readPinLockout() {
  return async (dispatch, getState, { adapterLink, clock }) => {
    const pinStatus = await adapterLink.getPinStatus().catch(() => null);
    if (pinStatus) {
      const { lockoutSeconds } = pinStatus;
      dispatch(
        pinLockoutChanged(getLockoutEndTime(lockoutSeconds, clock.now())),
      );
    }
  };
}

export function changePin({ oldPin, newPin }) {
  return async (dispatch, getState, services) => {
    const { adapterLink, clock, haptics, pinChangeRepository } = services;
    if (selectPinChangeStatus(getState()) !== 'idle') {
      return;
    }

    dispatch(pinChangeStarted());
    let previousRevision = null;
    try {
      previousRevision = (await adapterLink.getInfo()).pinRevision;
      // The record matters only if the process ends before the result is
      // known, so a full disk does not prevent the change.
      await pinChangeRepository
        .writePreviousRevision(previousRevision)
        .catch(ignoreError);
      await adapterLink.changePin({ oldPin, newPin });
      dispatch(pinChangeSucceeded());
      haptics.playFeedback('success');
    } catch (error) {
      if (previousRevision !== null && error.mayHaveExecuted) {
        dispatch(pinChangeResponseLost(previousRevision));
        haptics.playFeedback('warning');
      } else {
        dispatch(pinChangeFailed(serializePinFailure(error, clock.now())));
        haptics.playFeedback('error');
      }
    }
  };
}

/** Resolves an unconfirmed change. It stays unconfirmed if getInfo fails. */
export function checkPinChange() {
  return async (dispatch, getState, { adapterLink }) => {
    if (selectPinChangeStatus(getState()) !== 'unconfirmed') {
      return;
    }
    const info = await adapterLink.getInfo().catch(() => null);
    if (info) {
      dispatch(pinRevisionRead(info.pinRevision));
    }
  };
}

/** Clears a result that the driver has seen, and keeps one that is pending. */
export function dismissPinChange() {
  return (dispatch, getState) => {
    const status = selectPinChangeStatus(getState());
    if (status !== 'sending' && status !== 'unconfirmed') {
      dispatch(pinChangeCleared());
    }
  };
}
