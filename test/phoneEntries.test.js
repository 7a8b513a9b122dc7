import { hexToBytes } from '@noble/hashes/utils.js';
import developmentRoot from '../dev/keys/developmentRoot.json';
import { mockNativeModules } from './support/nativeModuleMocks';

// No test here mounts the screens, and each would load them again.
jest.mock('../src/App', () => ({ App: () => null }));

const METRO_BUNDLE_URL = 'http://localhost:8081/dev/index.bundle';
const ROOT_KEY = 'ab'.repeat(32);

/** Evaluates a phone entry on the real libraries, as a background launch does. */
function launchEntry(entryPath, { platform = 'ios', implementations } = {}) {
  const nativeModules = mockNativeModules({ platform, implementations });
  nativeModules.SourceCode.getConstants = () => ({
    scriptURL: METRO_BUNDLE_URL,
  });
  const { AppRegistry, DevSettings } = require('react-native');
  const addMenuItem = jest.spyOn(DevSettings, 'addMenuItem').mockReturnValue();
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const createServices = jest.spyOn(
    require('../src/services/createServices'),
    'createServices',
  );
  require(entryPath);
  const [{ config }] = createServices.mock.lastCall;
  return {
    AppRegistry,
    addMenuItem,
    config,
    nativeModules,
    registerHeadlessTask,
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  process.env.VOLTSPAN_ROOT_PUBLIC_KEYS = ROOT_KEY;
});

/** AsyncStorage's native module, on a map that outlives the app process. */
function createStorageModule(initialValues) {
  const values = new Map(Object.entries(initialValues));
  return {
    getAllKeys: callback => callback(null, [...values.keys()]),
    multiGet: (keys, callback) =>
      callback(
        null,
        keys.map(key => [key, values.get(key) ?? null]),
      ),
    multiSet(entries, callback) {
      entries.forEach(([key, value]) => values.set(key, value));
      callback(null);
    },
  };
}

describe.each(['ios', 'android'])('index.js on %s', platform => {
  test('registers the root component', () => {
    const { AppRegistry } = launchEntry('../index', { platform });

    expect(AppRegistry.getAppKeys()).toContain('Voltspan');
  });

  test('trusts only the configured root key', () => {
    const { config } = launchEntry('../index', { platform });

    expect(config.rootPublicKeys).toEqual([hexToBytes(ROOT_KEY)]);
  });
});

test('index.js registers the detection task before any storage read completes', () => {
  const { registerHeadlessTask } = launchEntry('../index', {
    platform: 'android',
  });

  expect(registerHeadlessTask).toHaveBeenCalledWith(
    'AdapterDetected',
    expect.any(Function),
  );
});

describe('without a mounted component, index.js', () => {
  async function launchWithRecords(records) {
    const implementations = { RNCAsyncStorage: createStorageModule(records) };
    const { nativeModules } = launchEntry('../index', { implementations });
    await jest.advanceTimersByTimeAsync(0);
    return nativeModules;
  }

  test('restores the Bluetooth state when an adapter is paired', async () => {
    const value = { serial: 'VS26-004F2A', deviceId: 'device' };

    const { BlePlx } = await launchWithRecords({
      pairedAdapter: JSON.stringify({ version: 1, value }),
    });

    expect(BlePlx.createClient).toHaveBeenCalledWith('voltspan.adapter');
  });

  test('does not trigger the Bluetooth prompt before pairing', async () => {
    const { BlePlx } = await launchWithRecords({});

    expect(BlePlx.createClient).not.toHaveBeenCalled();
  });
});

describe('dev/index.js', () => {
  test('trusts the development root', () => {
    const { config } = launchEntry('../dev/index');

    expect(config.rootPublicKeys).toEqual([
      hexToBytes(developmentRoot.publicKey),
    ]);
  });

  test('uses the server on the host of Metro', () => {
    const { config } = launchEntry('../dev/index');

    expect(config.apiUrl).toBe('http://localhost:8000');
  });

  test('keeps the emulated adapter over a restart', async () => {
    const implementations = { RNCAsyncStorage: createStorageModule({}) };

    /** Resolves the number of the new session. */
    async function launchAndPlugIn() {
      jest.clearAllTimers();
      const { addMenuItem } = launchEntry('../dev/index', { implementations });
      await jest.advanceTimersByTimeAsync(0);
      const sessionNumber = Object.fromEntries(addMenuItem.mock.calls)[
        'Adapter: plug in'
      ]();
      await jest.advanceTimersByTimeAsync(1000);
      return sessionNumber;
    }

    const firstSessionNumber = await launchAndPlugIn();

    expect(await launchAndPlugIn()).toBe(firstSessionNumber + 1);
  });
});
