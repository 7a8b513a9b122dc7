import { hexToBytes } from '@noble/hashes/utils.js';
import { createServices } from '../src/services/createServices';
import { createBackend } from './backend/createBackend';
import { createBluetoothRadio } from './bluetooth/bluetoothRadio';
import { createAdapterControls } from './controls/adapterControls';
import { createLockScreenControls } from './controls/lockScreenControls';
import { createOutletControls } from './controls/outletControls';
import { createPhoneControls } from './controls/phoneControls';
import { createAdapterEmulator } from './emulator/adapterEmulator';
import developmentRoot from './keys/developmentRoot.json';
import { createFakeLibraries } from './phone/createFakeLibraries';
import { createFakePhone } from './phone/createFakePhone';
import { createFakeWebSocket } from './phone/fakeWebSocket';

function createControls(environment) {
  const adapterControls = createAdapterControls(environment);
  const phoneControls = createPhoneControls(environment);
  return {
    ...adapterControls,
    ...phoneControls,
    ...environment.backend.controls,
    ...createLockScreenControls(environment),
    ...createOutletControls(environment),

    /** Also moves the phone to `location`, a `{lat, lon}`. */
    replaySession({ location, ...options } = {}) {
      if (location !== undefined) {
        phoneControls.setLocation(location);
      }
      return adapterControls.replaySession(options);
    },
  };
}

/**
 * A fake phone, an emulated adapter and an in-memory backend: what the preview,
 * the tests and the benchmarks run the app on.
 *
 * @param options.openApiText The text of server/openapi.yaml. Needed only when
 *   the app sends requests.
 * @param options.hasRealServer Sends requests to `/api` instead of to the
 *   in-memory backend.
 */
export function createDevEnvironment({
  platform = 'ios',
  savedState,
  openApiText,
  hasRealServer = false,
} = {}) {
  const phone = createFakePhone({ platform, savedState: savedState?.phone });
  const adapter = createAdapterEmulator({ savedState: savedState?.adapter });
  const radio = createBluetoothRadio({ adapters: [adapter], platform });
  const config = {
    apiUrl: '/api',
    rootPublicKeys: [hexToBytes(developmentRoot.publicKey)],
    isMapAvailable: true,
  };
  const backend = createBackend({
    config,
    openApiText,
    savedState: savedState?.backend,
  });
  let isInMemoryBackendSelected = savedState?.isInMemoryBackendSelected;

  const environment = {
    phone,
    adapter,
    radio,
    backend,
    config,

    usesRealServer: () => hasRealServer && !isInMemoryBackendSelected,

    selectInMemoryBackend() {
      isInMemoryBackendSelected = true;
    },

    getSavedState: () => ({
      phone: phone.state,
      adapter: adapter.getSavedState(),
      backend: backend.state,
      isInMemoryBackendSelected,
    }),

    onStateChange(listener) {
      phone.events.on('change', listener);
      adapter.onStateChange(listener);
      backend.onStateChange(listener);
    },

    /** Ends the running app process and returns the services of a new one. */
    launchServices(extraLibraries) {
      const appProcess = phone.launchProcess();
      const httpAdapter = environment.usesRealServer()
        ? 'xhr'
        : backend.axiosAdapter;
      const libraries = {
        ...createFakeLibraries({ phone, appProcess, httpAdapter }),
        createBleManager: options =>
          radio.createBleManager(options, appProcess.signal),
        WebSocket: environment.usesRealServer()
          ? WebSocket
          : createFakeWebSocket({ phone, appProcess, backend }),
        ...extraLibraries,
      };
      return createServices({ libraries, config: environment.config });
    },
  };
  environment.controls = createControls(environment);
  return environment;
}
