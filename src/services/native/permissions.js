const FIRST_ANDROID_API_WITH_BLUETOOTH_PERMISSIONS = 31;

/**
 * The permissions 'bluetooth', 'location' and 'notifications'. A status is
 * 'granted', 'requestable' or 'blocked'. Android reports 'blocked' only from a
 * request, never from a check.
 */
export function createPermissions(Permissions, Platform) {
  const { ANDROID, IOS } = Permissions.PERMISSIONS;

  function listSystemPermissions(name) {
    if (Platform.OS === 'ios') {
      return [name === 'bluetooth' ? IOS.BLUETOOTH : IOS.LOCATION_WHEN_IN_USE];
    }
    if (
      name === 'bluetooth' &&
      Platform.Version >= FIRST_ANDROID_API_WITH_BLUETOOTH_PERMISSIONS
    ) {
      return [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT];
    }
    return [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
  }

  async function resolveStatus(name, queryMultiple, queryNotifications) {
    const results =
      name === 'notifications'
        ? [(await queryNotifications()).status]
        : Object.values(await queryMultiple(listSystemPermissions(name)));
    if (results.includes('blocked')) {
      return 'blocked';
    }
    if (results.includes('unavailable')) {
      // iOS answers 'unavailable' while Bluetooth is off. The Bluetooth state
      // tells that apart from a refusal.
      return name === 'bluetooth' ? 'granted' : 'blocked';
    }
    return results.includes('denied') ? 'requestable' : 'granted';
  }

  return {
    checkPermission: name =>
      resolveStatus(
        name,
        Permissions.checkMultiple,
        Permissions.checkNotifications,
      ),

    requestPermission: name =>
      resolveStatus(name, Permissions.requestMultiple, () =>
        Permissions.requestNotifications(['alert', 'sound']),
      ),

    openSystemSettings: () => Permissions.openSettings('application'),
  };
}
