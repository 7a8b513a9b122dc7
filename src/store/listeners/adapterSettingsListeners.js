import { adapterConnected } from '../slices/connectionSlice';
import { readAdapterSettings } from '../thunks/adapterSettingsThunks';

export function addAdapterSettingsListeners(startListening) {
  startListening({
    actionCreator: adapterConnected,
    effect: (action, { dispatch }) => dispatch(readAdapterSettings()),
  });
}
