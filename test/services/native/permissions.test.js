import { PERMISSIONS } from 'react-native-permissions/mock';
import { createPermissions } from '../../../src/services/native/permissions';

const { ANDROID, IOS } = PERMISSIONS;
const ANDROID_LOCATION = [
  ANDROID.ACCESS_FINE_LOCATION,
  ANDROID.ACCESS_COARSE_LOCATION,
];

test.each([
  ['bluetooth', 'ios', '18.0', [IOS.BLUETOOTH]],
  [
    'bluetooth',
    'android',
    31,
    [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT],
  ],
  ['bluetooth', 'android', 30, ANDROID_LOCATION],
  ['location', 'ios', '18.0', [IOS.LOCATION_WHEN_IN_USE]],
  ['location', 'android', 35, ANDROID_LOCATION],
])(
  '%s on %s %s requests %j',
  async (name, OS, Version, expectedPermissions) => {
    const requestMultiple = jest.fn(async () => ({}));

    await createPermissions(
      { PERMISSIONS, requestMultiple },
      { OS, Version },
    ).requestPermission(name);

    expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions);
  },
);

test.each([
  ['bluetooth', ['granted', 'granted'], 'granted'],
  ['bluetooth', ['granted', 'denied'], 'requestable'],
  ['bluetooth', ['denied', 'blocked'], 'blocked'],
  ['bluetooth', ['unavailable'], 'granted'],
  ['location', ['unavailable'], 'blocked'],
])('%s with the results %j is %s', async (name, results, expectedStatus) => {
  const checkMultiple = async () => ({ ...results });
  const permissions = createPermissions(
    { PERMISSIONS, checkMultiple },
    { OS: 'ios' },
  );

  expect(await permissions.checkPermission(name)).toBe(expectedStatus);
});

test('notifications are requested with sound', async () => {
  const requestNotifications = jest.fn(async () => ({ status: 'granted' }));
  const permissions = createPermissions(
    { PERMISSIONS, requestNotifications },
    { OS: 'ios' },
  );

  await permissions.requestPermission('notifications');

  expect(requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
});
