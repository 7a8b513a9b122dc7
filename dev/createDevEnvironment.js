import { hexToBytes } from '@noble/hashes/utils.js';
import { createServices } from '../src/services/createServices';
import { createBluetoothRadio } from './bluetooth/bluetoothRadio';
import { createAdapterControls } from './controls/adapterControls';
import { createLockScreenControls } from './controls/lockScreenControls';
import { createPhoneControls } from './controls/phoneControls';
import { createAdapterEmulator } from './emulator/adapterEmulator';
import developmentRoot from './keys/developmentRoot.json';
import { createFakeLibraries } from './phone/createFakeLibraries';
import { createFakePhone } from './phone/createFakePhone';

function createControls(environment) {
  const adapterControls = createAdapterControls(environment);
  const phoneControls = createPhoneControls(environment);
  return {
    ...adapterControls,
    ...phoneControls,
    ...createLockScreenControls(environment),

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
 * A fake phone beside an emulated adapter: what the preview, the tests and the
 * benchmarks run the app on.
 */
export function createDevEnvironment({ platform = 'ios', savedState } = {}) {
  const phone = createFakePhone({ platform, savedState: savedState?.phone });
  const adapter = createAdapterEmulator({ savedState: savedState?.adapter });
  const radio = createBluetoothRadio({ adapters: [adapter], platform });

  const environment = {
    phone,
    adapter,
    radio,
    config: {
      apiUrl: '/api',
      rootPublicKeys: [hexToBytes(developmentRoot.publicKey)],
      isMapAvailable: true,
    },

    getSavedState: () => ({
      phone: phone.state,
      adapter: adapter.getSavedState(),
    }),

    onStateChange(listener) {
      phone.events.on('change', listener);
      adapter.onStateChange(listener);
    },

    /** Ends the running app process and returns the services of a new one. */
    launchServices(extraLibraries) {
      const appProcess = phone.launchProcess();
      const libraries = {
        ...createFakeLibraries({ phone, appProcess, httpAdapter: 'xhr' }),
        createBleManager: options =>
          radio.createBleManager(options, appProcess.signal),
        ...extraLibraries,
      };
      return createServices({ libraries, config: environment.config });
    },
  };
  environment.controls = createControls(environment);
  return environment;
}
