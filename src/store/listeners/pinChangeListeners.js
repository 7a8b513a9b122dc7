import { isAnyOf } from '@reduxjs/toolkit';
import { adapterPaired } from '../slices/adapterSlice';
import { adapterConnected } from '../slices/connectionSlice';
import { appStarted } from '../slices/phoneSlice';
import {
  pinChangeCleared,
  pinChangeFailed,
  pinChangeResponseLost,
} from '../slices/pinChangeSlice';
import { checkPinChange } from '../thunks/pinChangeThunks';

export function addPinChangeListeners(startListening) {
  startListening({
    actionCreator: appStarted,
    async effect(action, { dispatch, extra: { pinChangeRepository } }) {
      const previousRevision = await pinChangeRepository
        .readPreviousRevision()
        .catch(() => null);
      if (previousRevision !== null) {
        dispatch(pinChangeResponseLost(previousRevision));
      }
    },
  });

  startListening({
    matcher: isAnyOf(pinChangeResponseLost, adapterConnected),
    effect: (action, { dispatch }) => dispatch(checkPinChange()),
  });

  // The driver has just entered the current PIN, so no earlier result matters.
  startListening({
    actionCreator: adapterPaired,
    effect: (action, { dispatch }) => dispatch(pinChangeCleared()),
  });

  startListening({
    matcher: isAnyOf(pinChangeCleared, pinChangeFailed),
    effect: (action, { extra: { pinChangeRepository } }) =>
      pinChangeRepository.deletePreviousRevision(),
  });
}
