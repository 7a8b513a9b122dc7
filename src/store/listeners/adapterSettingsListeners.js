import {
  saveSucceeded,
  selectWasLimitClamped,
} from '../slices/adapterSettingsSlice';
import { adapterInfoChanged } from '../slices/adapterSlice';
import { adapterConnected } from '../slices/connectionSlice';
import { readAdapterSettings } from '../thunks/adapterSettingsThunks';

export function addAdapterSettingsListeners(startListening) {
  startListening({
    actionCreator: adapterConnected,
    effect: (action, { dispatch }) => dispatch(readAdapterSettings()),
  });

  // The adapter clamps a limit only when the stored maxPowerKw is outdated.
  startListening({
    predicate: (action, state) =>
      saveSucceeded.match(action) && selectWasLimitClamped(state),
    async effect(action, { dispatch, extra: { adapterLink } }) {
      const info = await adapterLink.getInfo().catch(() => null);
      if (info) {
        dispatch(adapterInfoChanged({ maxPowerKw: info.maxPowerKw }));
      }
    },
  });
}
