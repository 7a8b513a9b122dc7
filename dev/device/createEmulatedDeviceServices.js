import { hexToBytes } from '@noble/hashes/utils.js';
import { DevSettings, TurboModuleRegistry } from 'react-native';
import { getBuildConfig } from '../../src/config/buildConfig';
import { createServices } from '../../src/services/createServices';
import { deviceLibraries } from '../../src/services/native/deviceLibraries';
import { createBluetoothRadio } from '../bluetooth/bluetoothRadio';
import { createAdapterControls } from '../controls/adapterControls';
import { createAdapterEmulator } from '../emulator/adapterEmulator';
import developmentRoot from '../keys/developmentRoot.json';
import { createMenuActions } from './menuActions';

const ADAPTER_STATE_KEY = 'dev.emulatedAdapter';
const SERVER_PORT = 8000;

const { AsyncStorage, Platform } = deviceLibraries;

/** The development server runs on the machine that served the bundle. */
function getDevServerUrl() {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  return `http://${new URL(scriptURL).hostname}:${SERVER_PORT}`;
}

async function startEmulatedRadio() {
  const savedState = JSON.parse(await AsyncStorage.getItem(ADAPTER_STATE_KEY));
  const adapter = createAdapterEmulator({
    savedState: savedState ?? undefined,
  });
  const radio = createBluetoothRadio({
    adapters: [adapter],
    platform: Platform.OS,
  });

  // A fast-forward changes the state hundreds of times in one call.
  let pendingSave = null;
  adapter.onStateChange(() => {
    pendingSave ??= Promise.resolve().then(() => {
      pendingSave = null;
      const text = JSON.stringify(adapter.getSavedState());
      return AsyncStorage.setItem(ADAPTER_STATE_KEY, text);
    });
  });

  const menuActions = createMenuActions(
    createAdapterControls({ adapter, radio }),
  );
  for (const [title, runAction] of Object.entries(menuActions)) {
    DevSettings.addMenuItem(title, runAction);
  }
  return radio;
}

export function createEmulatedDeviceServices() {
  let radio;
  const radioStartup = startEmulatedRadio().then(startedRadio => {
    radio = startedRadio;
  });

  return createServices({
    libraries: {
      ...deviceLibraries,
      // The app reads its records before it uses Bluetooth, so delaying those
      // reads lets the store start synchronously, as it does in a release.
      AsyncStorage: {
        ...AsyncStorage,
        getItem: key => radioStartup.then(() => AsyncStorage.getItem(key)),
      },
      // The system cannot scan for an adapter that exists only in this process.
      AdapterDetection: null,
      createBleManager: options =>
        radio.createBleManager(options, new AbortController().signal),
    },
    config: {
      ...getBuildConfig(Platform.OS),
      apiUrl: getDevServerUrl(),
      rootPublicKeys: [hexToBytes(developmentRoot.publicKey)],
    },
  });
}
