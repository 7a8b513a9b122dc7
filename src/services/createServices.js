import { createApi } from '../api/createApi';
import { createLogEntryDecoder } from '../protocol/logEntry';
import { decodeLogMessages } from '../protocol/messageLog';
import { createBluetoothAdapterLink } from './adapter/bluetoothAdapterLink';
import { createEntryDownloader } from './adapter/entryDownloader';
import { createAppState } from './native/appState';
import { createBackgroundDetection } from './native/backgroundDetection';
import { createClock } from './native/clock';
import { createDevice } from './native/device';
import { createFileStore } from './native/fileStore';
import { createHaptics } from './native/haptics';
import { createLinking } from './native/linking';
import { createLocation } from './native/location';
import { createLockScreenAccess } from './native/lockScreenAccess';
import { createNetwork } from './native/network';
import { createNotifier } from './native/notifier';
import { createPermissions } from './native/permissions';
import { createRecordStore } from './native/recordStore';
import { createSecretStore } from './native/secretStore';
import { createSimulatedAdapterLink } from './simulation/simulatedAdapterLink';
import { createAccountRepository } from './storage/accountRepository';
import { createAdapterRepository } from './storage/adapterRepository';
import { createFirmwareRepository } from './storage/firmwareRepository';
import { createLastSessionRepository } from './storage/lastSessionRepository';
import { createNetworkRepository } from './storage/networkRepository';
import { createPinChangeRepository } from './storage/pinChangeRepository';
import { createPreferencesRepository } from './storage/preferencesRepository';
import { createSessionRepository } from './storage/sessionRepository';
import { createSiteRepository } from './storage/siteRepository';
import { createUploadRepository } from './storage/uploadRepository';

/**
 * Builds everything that the store and the screens use for I/O.
 *
 * @param libraries The device libraries, or objects with their APIs.
 * @param config `apiUrl`, `rootPublicKeys` and `isMapAvailable`.
 */
export function createServices({ libraries, config }) {
  const clock = createClock(libraries.BackgroundTimer);
  const permissions = createPermissions(
    libraries.Permissions,
    libraries.Platform,
  );
  const stores = {
    recordStore: createRecordStore(libraries.AsyncStorage),
    secretStore: createSecretStore(libraries.Keychain),
    fileStore: createFileStore(libraries.FileSystem),
  };
  const adapterLink = createBluetoothAdapterLink({
    createBleManager: libraries.createBleManager,
    clock,
    rootPublicKeys: config.rootPublicKeys,
  });

  return {
    config,
    clock,

    adapterLink,
    simulatedLink: createSimulatedAdapterLink({ clock }),
    entryDownloader: createEntryDownloader(adapterLink),
    createLogEntryDecoder,
    decodeLogMessages,

    api: createApi({
      axios: libraries.axios,
      WebSocket: libraries.WebSocket,
      baseUrl: config.apiUrl,
      fileStore: stores.fileStore,
    }),

    accountRepository: createAccountRepository(stores),
    adapterRepository: createAdapterRepository(stores),
    firmwareRepository: createFirmwareRepository(stores),
    lastSessionRepository: createLastSessionRepository(stores),
    networkRepository: createNetworkRepository(stores),
    pinChangeRepository: createPinChangeRepository(stores),
    preferencesRepository: createPreferencesRepository(stores),
    sessionRepository: createSessionRepository(stores, clock),
    siteRepository: createSiteRepository(stores, clock),
    uploadRepository: createUploadRepository(stores, clock),

    appState: createAppState(libraries.AppState),
    backgroundDetection: createBackgroundDetection(libraries),
    device: createDevice(libraries.DeviceInfo, libraries.Platform),
    haptics: createHaptics(libraries.HapticFeedback),
    linking: createLinking(libraries.Linking),
    location: createLocation(libraries.Geolocation),
    lockScreenAccess: createLockScreenAccess(libraries),
    network: createNetwork(libraries.NetInfo),
    notifier: createNotifier(libraries, permissions),
    permissions,

    map: libraries.Maps,
    SafeAreaProvider: libraries.SafeAreaProvider,
  };
}
