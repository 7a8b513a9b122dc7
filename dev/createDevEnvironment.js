import { createServices } from '../src/services/createServices';
import { createLockScreenControls } from './controls/lockScreenControls';
import { createPhoneControls } from './controls/phoneControls';
import { createFakeLibraries } from './phone/createFakeLibraries';
import { createFakePhone } from './phone/createFakePhone';

/**
 * A fake phone beside an emulated adapter: what the preview, the tests and the
 * benchmarks run the app on.
 */
export function createDevEnvironment({ platform = 'ios', savedState } = {}) {
  const phone = createFakePhone({ platform, savedState: savedState?.phone });

  const environment = {
    phone,
    config: { apiUrl: '/api', rootPublicKeys: [], isMapAvailable: true },

    getSavedState: () => ({ phone: phone.state }),

    onStateChange: listener => phone.events.on('change', listener),

    /** Ends the running app process and returns the services of a new one. */
    launchServices(extraLibraries) {
      const appProcess = phone.launchProcess();
      const libraries = {
        ...createFakeLibraries({ phone, appProcess, httpAdapter: 'xhr' }),
        ...extraLibraries,
      };
      return createServices({ libraries, config: environment.config });
    },
  };
  environment.controls = {
    ...createPhoneControls(environment),
    ...createLockScreenControls(environment),
  };
  return environment;
}
