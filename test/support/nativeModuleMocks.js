const MODULE_NAMES = [
  'BlePlx',
  'DevSettings',
  'NotifeeApiModule',
  'ReactNativeFs',
  'RNBackgroundTimer',
  'RNCAsyncStorage',
  'RNCGeolocation',
  'RNCNetInfo',
  'RNDeviceInfo',
  'RNGetRandomValues',
  'RNHapticFeedback',
  'RNKeychainManager',
  'RNMapsAirModule',
  'RNPermissions',
];

function createModuleMock(implementation) {
  const methods = { getConstants: () => ({}), ...implementation };
  return new Proxy(methods, {
    get: (target, name) => (target[name] ??= jest.fn(async () => null)),
  });
}

/**
 * Resets the module registry and mocks the native half of every device library,
 * so that the libraries' own JavaScript runs. Each method of a mock resolves
 * null, unless `implementations[moduleName]` defines it. Returns the mocks.
 */
export function mockNativeModules({ platform, implementations = {} }) {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  Platform.OS = platform;
  global.WebSocket = jest.fn();

  for (const name of MODULE_NAMES) {
    NativeModules[name] = createModuleMock(implementations[name]);
  }
  NativeModules.NotifeeApiModule.ANDROID_API_LEVEL = 35;
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
    isConnected: true,
  });

  const ownModuleName =
    platform === 'ios' ? 'LiveActivity' : 'AdapterDetection';
  NativeModules[ownModuleName] = createModuleMock({
    waitForStopRequest: () => new Promise(() => {}),
    ...implementations[ownModuleName],
  });
  return NativeModules;
}
