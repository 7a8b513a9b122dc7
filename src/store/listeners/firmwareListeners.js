import { ignoreError } from '../../utils/promises';
import {
  selectAccountLinkStatus,
  selectCanRefreshAccountData,
} from '../selectors/accountSelectors';
import { adapterUnpaired, selectIsPaired } from '../slices/adapterSlice';
import {
  selectInstall,
  selectIsUpdateRunning,
  selectRelease,
} from '../slices/firmwareSlice';
import { checkFirmware, storeFirmware } from '../thunks/firmwareThunks';
import { runFirmwareUpdate } from '../thunks/firmwareUpdateThunks';
import { matchChange } from './listenerHelpers';

function selectCanCheckFirmware(state) {
  return (
    selectCanRefreshAccountData(state) &&
    selectAccountLinkStatus(state) === 'linked'
  );
}

export function addFirmwareListeners(startListening) {
  startListening({
    predicate: matchChange(selectCanCheckFirmware),
    async effect(action, { dispatch, getState }) {
      if (selectCanCheckFirmware(getState())) {
        await dispatch(checkFirmware());
      }
    },
  });

  // Cancel and Unpair end the update in the state, which aborts `signal`.
  startListening({
    predicate: matchChange(selectIsUpdateRunning),
    async effect(
      action,
      { cancelActiveListeners, dispatch, getState, signal },
    ) {
      cancelActiveListeners();
      if (selectIsUpdateRunning(getState())) {
        await dispatch(runFirmwareUpdate(signal));
      }
    },
  });

  // After a failed write, the next check and connection report the same values.
  startListening({
    predicate: matchChange(selectRelease, selectInstall),
    async effect(action, { dispatch, getState }) {
      if (selectIsPaired(getState())) {
        await dispatch(storeFirmware()).catch(ignoreError);
      }
    },
  });

  startListening({
    actionCreator: adapterUnpaired,
    effect: (action, { extra: { firmwareRepository } }) =>
      firmwareRepository.deleteFirmware().catch(ignoreError),
  });
}
