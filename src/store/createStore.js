import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';
import { addAccountListeners } from './listeners/accountListeners';
import { addAdapterSettingsListeners } from './listeners/adapterSettingsListeners';
import { addAutoChargeListeners } from './listeners/autoChargeListeners';
import { addConnectionListeners } from './listeners/connectionListeners';
import { addFirmwareListeners } from './listeners/firmwareListeners';
import { addHistoryListeners } from './listeners/historyListeners';
import { addLocationListeners } from './listeners/locationListeners';
import { addLockScreenListeners } from './listeners/lockScreenListeners';
import { addPinChangeListeners } from './listeners/pinChangeListeners';
import { addSessionListeners } from './listeners/sessionListeners';
import { addUploadListeners } from './listeners/uploadListeners';
import { addWakeLockListeners } from './listeners/wakeLockListeners';
import { accountSlice } from './slices/accountSlice';
import { adapterSettingsSlice } from './slices/adapterSettingsSlice';
import { adapterSlice } from './slices/adapterSlice';
import { autoChargeSlice } from './slices/autoChargeSlice';
import { connectionSlice } from './slices/connectionSlice';
import { firmwareSlice } from './slices/firmwareSlice';
import { historyLoaded, historySlice } from './slices/historySlice';
import { locationSlice } from './slices/locationSlice';
import { lockScreenSlice } from './slices/lockScreenSlice';
import { logDownloadSlice } from './slices/logDownloadSlice';
import { networksSlice } from './slices/networksSlice';
import { pairingSlice } from './slices/pairingSlice';
import { phoneSlice } from './slices/phoneSlice';
import { pinChangeSlice } from './slices/pinChangeSlice';
import { pinEntrySlice } from './slices/pinEntrySlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { sessionSlice } from './slices/sessionSlice';
import { uploadsSlice } from './slices/uploadsSlice';
import { startApp } from './thunks/startupThunks';

const rootReducer = combineSlices(
  accountSlice,
  adapterSettingsSlice,
  adapterSlice,
  autoChargeSlice,
  connectionSlice,
  firmwareSlice,
  historySlice,
  locationSlice,
  lockScreenSlice,
  logDownloadSlice,
  networksSlice,
  pairingSlice,
  phoneSlice,
  pinChangeSlice,
  pinEntrySlice,
  preferencesSlice,
  sessionSlice,
  uploadsSlice,
);

/** Creates the store and starts the app's logic, which needs no screen. */
export function createStore(services) {
  const { middleware, startListening } = createListenerMiddleware({
    extra: services,
  });
  addConnectionListeners(startListening);
  addSessionListeners(startListening);
  addPinChangeListeners(startListening);
  addAdapterSettingsListeners(startListening);
  addLockScreenListeners(startListening);
  addAutoChargeListeners(startListening);
  addAccountListeners(startListening);
  addFirmwareListeners(startListening);
  addHistoryListeners(startListening);
  addLocationListeners(startListening);
  addUploadListeners(startListening);
  addWakeLockListeners(startListening);

  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks would walk the whole history on every sample.
        immutableCheck: false,
        serializableCheck: {
          ignoreState: true,
          ignoredActions: [historyLoaded.type],
          warnAfter: Infinity,
        },
      }).prepend(middleware),
  });
  store.dispatch(startApp());
  return store;
}
