import packageJson from '../../package.json';
import { createFakeAsyncStorage } from './fakeAsyncStorage';
import { createFakeAxios } from './fakeAxios';
import { createFakeFileSystem } from './fakeFileSystem';
import { createFakeGeolocation } from './fakeGeolocation';
import { createFakeKeychain } from './fakeKeychain';
import { createFakeLockScreenLibraries } from './fakeLockScreenLibraries';
import { createFakePermissions } from './fakePermissions';
import {
  createFakeAppState,
  createFakeBackgroundTimer,
  createFakeLinking,
  createFakeNetInfo,
} from './fakeSystem';

const PLATFORM_VERSIONS = { ios: '18.0', android: 35 };

/** Fakes of the device libraries, bound to one app process on `phone`. */
export function createFakeLibraries({ phone, appProcess, httpAdapter }) {
  const axios = createFakeAxios(phone, appProcess, httpAdapter);

  return {
    ...createFakeLockScreenLibraries(phone, appProcess),
    axios,
    AppState: createFakeAppState(phone, appProcess),
    AsyncStorage: createFakeAsyncStorage(phone, appProcess),
    BackgroundTimer: createFakeBackgroundTimer(appProcess),
    DeviceInfo: {
      getVersion: () => packageJson.version,
      getBatteryLevel: async () => phone.state.batteryLevel,
    },
    FileSystem: createFakeFileSystem(phone, appProcess, axios),
    Geolocation: createFakeGeolocation(phone, appProcess),
    HapticFeedback: { trigger: type => phone.calls.haptics.push(type) },
    Keychain: createFakeKeychain(phone, appProcess),
    Linking: createFakeLinking(phone, appProcess),
    NetInfo: createFakeNetInfo(phone, appProcess),
    Permissions: createFakePermissions(phone, appProcess),
    Platform: {
      OS: phone.platform,
      Version: PLATFORM_VERSIONS[phone.platform],
    },
  };
}
