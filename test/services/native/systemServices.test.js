import { createDevice } from '../../../src/services/native/device';
import { createLocation } from '../../../src/services/native/location';
import { createNetwork } from '../../../src/services/native/network';
import { advanceTimers, prepareEnvironment } from '../../support/launchStore';

async function launchServices(platform) {
  const environment = await prepareEnvironment({ platform });
  return { ...environment, ...environment.launchServices() };
}

test('appState stays in the foreground under a system dialog', async () => {
  const { appState, phone } = await launchServices();
  const listener = jest.fn();
  appState.onChange(listener);

  phone.updateState({ appState: 'inactive' });

  expect(appState.isForeground()).toBe(true);
  expect(listener).not.toHaveBeenCalled();
});

test('clock fires a timeout unless it was cleared', async () => {
  const { clock } = await launchServices();
  const firedNames = [];
  clock.setTimeout(() => firedNames.push('kept'), 1000);
  clock.clearTimeout(clock.setTimeout(() => firedNames.push('cleared'), 1000));

  await advanceTimers(1000);

  expect(firedNames).toEqual(['kept']);
});

test.each([
  [0.759999, 76],
  [1, 100],
  [-1, null],
  [0, null],
])('device reads battery level %s as %s', async (level, expectedPercent) => {
  const device = createDevice(
    { getBatteryLevel: async () => level },
    { OS: 'ios' },
  );

  expect(await device.getBatteryPercent()).toBe(expectedPercent);
});

test("haptics uses the library's feedback types", async () => {
  const { haptics, phone } = await launchServices();

  ['success', 'warning', 'error'].forEach(haptics.playFeedback);

  expect(phone.calls.haptics).toEqual([
    'notificationSuccess',
    'notificationWarning',
    'notificationError',
  ]);
});

test('linking reports URLs until it is unsubscribed', async () => {
  const { controls, linking } = await launchServices();
  const listener = jest.fn();
  const unsubscribe = linking.onUrl(listener);

  controls.openDeepLink('com.voltspan.app://first');
  unsubscribe();
  controls.openDeepLink('com.voltspan.app://second');

  expect(listener.mock.calls).toEqual([['com.voltspan.app://first']]);
});

test('lockScreenAccess follows battery optimization on Android', async () => {
  const { controls, lockScreenAccess } = await launchServices('android');
  expect(await lockScreenAccess.isDisplayRestricted()).toBe(true);

  controls.setBatteryOptimized(false);

  expect(await lockScreenAccess.isDisplayRestricted()).toBe(false);
});

describe('location', () => {
  test('dates a fix by its own timestamp', async () => {
    const { controls, location } = await launchServices();
    controls.setPermission('location', 'granted');
    controls.setLocation({ lat: 52, lon: 13, ageMs: 20_000 });

    expect(await location.getCurrentFix()).toMatchObject({
      lat: 52,
      lon: 13,
      takenAt: Date.now() - 20_000,
    });
  });

  test('keeps the library from requesting the permission', () => {
    const setRNConfiguration = jest.fn();

    createLocation({ setRNConfiguration });

    expect(setRNConfiguration).toHaveBeenCalledWith(
      expect.objectContaining({ skipPermissionRequests: true }),
    );
  });

  test("replaces Android's unlimited age and 10-minute timeout", () => {
    const getCurrentPosition = jest.fn();

    createLocation({
      setRNConfiguration() {},
      getCurrentPosition,
    }).getCurrentFix();

    expect(getCurrentPosition.mock.lastCall[2]).toMatchObject({
      maximumAge: 30_000,
      timeout: 20_000,
    });
  });
});

describe('network', () => {
  test('turns off the reachability probe', () => {
    const configure = jest.fn();

    createNetwork({ configure });

    expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])('reads isConnected %s as isOnline %s', (isConnected, expected) => {
    const addEventListener = notifyListener =>
      notifyListener({ isConnected, isInternetReachable: false });
    const listener = jest.fn();

    createNetwork({ configure() {}, addEventListener }).onChange(listener);

    expect(listener).toHaveBeenCalledWith(expected);
  });
});
